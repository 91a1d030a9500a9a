import { createContext, use, useMemo } from 'react';

export const ThemeContext = createContext(null);

/** @returns {ReturnType<typeof import('@themes/appTheme').createAppTheme>} */
export function useTheme() {
  return use(ThemeContext);
}

/** Returns the styles that a component's style factory builds from the active colours. */
export function useStyles(createStyles) {
  const { colors } = useTheme();
  return useMemo(() => createStyles(colors), [createStyles, colors]);
}
