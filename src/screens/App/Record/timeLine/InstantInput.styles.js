import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@themes/layout';

export const createStyles = (colors) =>
  StyleSheet.create({
    card: { flexGrow: 1, flexShrink: 1 },
    invalid: { borderColor: colors.error },
    time: { flexGrow: 1, gap: spacing.xs, padding: 14 },
    date: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.xs,
      minHeight: sizes.touchTarget,
      paddingHorizontal: 14,
    },
  });
