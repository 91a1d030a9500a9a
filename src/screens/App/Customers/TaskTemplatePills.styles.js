import { StyleSheet } from 'react-native';

import { spacing } from '@themes/layout';

export const styles = StyleSheet.create({
  row: { marginTop: spacing.xs },
  pill: { flexShrink: 1 },
});
