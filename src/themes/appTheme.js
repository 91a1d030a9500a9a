import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { darkColors, lightColors } from './colors';

/** In the wide layout the side rail carries the brand colour, so headers blend into the page. */
function applyPlainHeader(colors) {
  return {
    ...colors,
    header: colors.background,
    onHeader: colors.onSurface,
    onHeaderVariant: colors.onSurfaceVariant,
    headerControl: colors.border,
  };
}

/** Returns one colour set, and the Paper and React Navigation themes derived from it. */
export function createAppTheme({ isDark, isWideLayout, isLargeText = false }) {
  const baseColors = isDark ? darkColors : lightColors;
  const colors = isWideLayout ? applyPlainHeader(baseColors) : baseColors;
  const paperTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const navigationTheme = isDark ? DarkTheme : DefaultTheme;

  return {
    isDark,
    isWideLayout,
    isLargeText,
    colors,
    paperTheme: { ...paperTheme, colors: { ...paperTheme.colors, ...colors } },
    navigationTheme: {
      ...navigationTheme,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.onSurface,
        border: colors.border,
        notification: colors.accent,
      },
    },
  };
}
