import { radius, spacing } from '@themes/layout';
import { typography } from '@themes/typography';

/** Returns CSS for a DOM element, not a React Native style. */
export const createInputStyle = ({ colors, isDark }) => ({
  boxSizing: 'border-box',
  width: '100%',
  padding: spacing.lg,
  border: `2px solid ${colors.primary}`,
  borderRadius: radius.control,
  outline: 'none',
  color: colors.onSurface,
  colorScheme: isDark ? 'dark' : 'light',
  backgroundColor: colors.surface,
  fontFamily: typography.figure.fontFamily,
  fontSize: typography.figure.fontSize,
});
