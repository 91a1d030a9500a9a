import { StyleSheet } from 'react-native';

import { spacing } from '@themes/layout';

export const styles = StyleSheet.create({
  content: { gap: spacing.xl, padding: spacing.xl },
  bullet: { flexShrink: 0 },
});
