import { StyleSheet } from 'react-native';

import { radius, spacing } from '@themes/layout';

export const styles = StyleSheet.create({
  pill: { borderRadius: radius.full, gap: 5, maxWidth: '100%' },
  small: { paddingHorizontal: 10, paddingVertical: spacing.xs },
  medium: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
