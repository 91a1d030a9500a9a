import { StyleSheet } from 'react-native';

import { radius, sizes, spacing } from '@themes/layout';

export const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  large: { minHeight: sizes.mainButton, borderRadius: radius.card, paddingHorizontal: spacing.xl },
  medium: { minHeight: sizes.touchTarget, borderRadius: radius.control, paddingHorizontal: spacing.md },
});
