import { StyleSheet } from 'react-native';

import { radius, shadows, spacing } from '@themes/layout';

export const createStyles = (colors) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      padding: spacing.xs,
      backgroundColor: colors.surfaceVariant,
      borderRadius: radius.card,
    },
    segment: {
      flexGrow: 1,
      justifyContent: 'center',
      maxWidth: '100%',
      minWidth: 44,
      minHeight: 42,
      paddingHorizontal: spacing.sm,
      borderRadius: radius.control,
    },
    selected: { backgroundColor: colors.surfaceRaised, boxShadow: shadows.raised },
  });
