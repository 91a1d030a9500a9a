import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@themes/layout';

export const styles = StyleSheet.create({
  name: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: sizes.touchTarget },
});
