import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@themes/layout';

export const styles = StyleSheet.create({
  // The action's touch target reaches into the gap above the section.
  header: { rowGap: 0, minHeight: sizes.touchTarget, marginTop: -spacing.md, paddingHorizontal: 2 },
  action: { justifyContent: 'center', minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, maxWidth: '70%' },
  wrappedAction: { maxWidth: '100%' },
  text: { paddingTop: spacing.md, paddingBottom: spacing.xs },
});
