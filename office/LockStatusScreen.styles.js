import { spacing } from '@themes/layout';
import { StyleSheet } from 'react-native';

export const createStyles = (colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    brand: { padding: spacing.xxl },
  });
