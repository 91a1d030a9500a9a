import { StyleSheet } from 'react-native';

import { radius, shadows, sizes, spacing } from '@themes/layout';

export const styles = StyleSheet.create({
  toast: {
    width: '92%',
    maxWidth: 480,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.lg },
  action: { justifyContent: 'center', minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
});
