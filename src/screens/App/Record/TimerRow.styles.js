import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@themes/layout';

export const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: spacing.md },
  main: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
  wideButton: { minHeight: sizes.mainButton },
});
