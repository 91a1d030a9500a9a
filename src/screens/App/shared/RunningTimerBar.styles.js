import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@themes/layout';

export const createStyles = (colors) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.lg,
      backgroundColor: colors.accent,
    },
    paused: { backgroundColor: colors.warningContainer },
    title: { flex: 1 },
    digits: { flexShrink: 0 },
  });
