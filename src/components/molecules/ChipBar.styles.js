import { StyleSheet } from 'react-native';

import { spacing } from '@themes/layout';

export const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
