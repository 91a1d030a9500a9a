import { StyleSheet } from 'react-native';

import { spacing } from '@themes/layout';

export const createStyles = (colors) =>
  StyleSheet.create({
    banner: { backgroundColor: colors.warningContainer, paddingLeft: spacing.lg },
    button: { justifyContent: 'center', minHeight: 44, paddingHorizontal: spacing.lg },
  });
