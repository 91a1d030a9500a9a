import { StyleSheet } from 'react-native';

import { radius, shadows, sizes } from '@themes/layout';

/** The look of everything that floats above a map. The border replaces the shadow, which a dark map hides. */
export function createFloatingStyle(colors) {
  return {
    backgroundColor: colors.surface,
    borderColor: colors.surfaceRaised,
    borderWidth: 1,
    boxShadow: shadows.floating,
  };
}

export const createStyles = (colors) =>
  StyleSheet.create({
    button: {
      ...createFloatingStyle(colors),
      alignItems: 'center',
      justifyContent: 'center',
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      borderRadius: radius.control,
    },
  });
