import { StyleSheet } from 'react-native';

import { radius, spacing } from '@themes/layout';

export const createStyles = (colors) =>
  StyleSheet.create({
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      maxWidth: '100%',
      minHeight: 44,
      paddingHorizontal: spacing.lg,
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderRadius: radius.full,
      borderWidth: 1,
    },
    selected: { backgroundColor: colors.primary, borderColor: colors.primary },
    count: { flexShrink: 0 },
  });
