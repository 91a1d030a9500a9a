import { StyleSheet } from 'react-native';

import { spacing } from '@themes/layout';

export const styles = StyleSheet.create({
  introduction: { paddingVertical: spacing.xs },
  heading: { flex: 1 },
});
