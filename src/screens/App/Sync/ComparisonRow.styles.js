import { StyleSheet } from 'react-native';

import { radius, sizes, spacing } from '@themes/layout';

export const createStyles = (colors) =>
  StyleSheet.create({
    option: {
      flex: 1,
      justifyContent: 'center',
      minHeight: sizes.mainButton,
      padding: spacing.md,
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderRadius: radius.control,
      borderWidth: 1,
    },
    selectedOption: { backgroundColor: colors.primaryContainer, borderColor: colors.primary },
    mark: {
      position: 'absolute',
      top: -spacing.sm,
      right: spacing.sm,
      backgroundColor: colors.background,
      borderRadius: radius.full,
    },
  });
