import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@themes/layout';

export const createStyles = (colors) =>
  StyleSheet.create({
    selected: { backgroundColor: colors.primaryContainer },
    main: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: sizes.mainButton,
      paddingHorizontal: 14,
      paddingVertical: spacing.md,
    },
    texts: { flex: 1, gap: 2 },
    trailing: { alignItems: 'flex-end', maxWidth: '50%' },
    stackedValue: { alignItems: 'flex-start' },
    actions: { paddingRight: 14, paddingVertical: spacing.sm },
  });
