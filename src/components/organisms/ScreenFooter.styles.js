import { StyleSheet } from 'react-native';

import { spacing } from '@themes/layout';

export const createStyles = (colors) =>
  StyleSheet.create({
    footer: { backgroundColor: colors.surface, borderTopColor: colors.border, borderTopWidth: 1 },
    content: {
      alignSelf: 'center',
      width: '100%',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: 10,
    },
  });
