import { StyleSheet } from 'react-native';

import { radius, spacing } from '@themes/layout';

export const createStyles = (colors) =>
  StyleSheet.create({
    sheet: {
      alignSelf: 'stretch',
      overflow: 'hidden',
      backgroundColor: colors.background,
      borderRadius: radius.control,
    },
    headerRow: { backgroundColor: colors.primary },
    row: { paddingVertical: spacing.xs, borderTopColor: colors.border, borderTopWidth: 1 },
    cell: { flex: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
    bar: { height: spacing.sm, backgroundColor: colors.outline, borderRadius: radius.full, opacity: 0.35 },
    nameBar: { backgroundColor: colors.primary, opacity: 0.5 },
  });
