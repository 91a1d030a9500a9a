import { StyleSheet } from 'react-native';

import { spacing } from '@themes/layout';

export const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.xxl },
  content: { width: '100%', maxWidth: 360 },
});
