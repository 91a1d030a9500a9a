import { StyleSheet } from 'react-native';

import { radius, sizes, spacing } from '@themes/layout';

export const createStyles = (colors) =>
  StyleSheet.create({
    // The bottom padding lets the last row scroll clear of a floating button.
    content: { paddingHorizontal: spacing.lg, paddingBottom: sizes.mainButton + spacing.xxxl },
    emptyContent: { flexGrow: 1, paddingHorizontal: spacing.lg },
    header: { gap: spacing.md, paddingTop: spacing.md },
    sectionHeader: { paddingTop: spacing.md },
    row: {
      overflow: 'hidden',
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderTopWidth: 0,
      borderWidth: 1,
    },
    firstRow: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card, borderTopWidth: 1 },
    lastRow: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  });
