import { StyleSheet } from 'react-native';

import { radius, sizes, spacing } from '@themes/layout';

export const createStyles = (colors) =>
  StyleSheet.create({
    header: { paddingHorizontal: 2, paddingTop: spacing.sm },
    row: { paddingHorizontal: 14, paddingVertical: spacing.md },
    thumbnail: {
      width: sizes.thumbnail,
      height: sizes.thumbnail,
      backgroundColor: colors.surfaceVariant,
      borderRadius: radius.control,
    },
    title: { height: 14, backgroundColor: colors.border, borderRadius: radius.full },
    subtitle: { width: '36%', height: 10, backgroundColor: colors.surfaceVariant, borderRadius: radius.full },
  });
