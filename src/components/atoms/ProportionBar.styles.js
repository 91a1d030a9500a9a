import { StyleSheet } from 'react-native';

import { radius, spacing } from '@themes/layout';

export const createStyles = (colors) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      gap: 2,
      height: 10,
      marginVertical: spacing.xs,
      overflow: 'hidden',
      borderRadius: radius.full,
      backgroundColor: colors.surfaceVariant,
    },
    segment: { flexShrink: 1, minWidth: 2 },
  });
