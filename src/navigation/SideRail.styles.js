import { StyleSheet } from 'react-native';

import { radius, sizes, spacing } from '@themes/layout';

export const createStyles = (colors) =>
  StyleSheet.create({
    rail: { width: sizes.railWidth, backgroundColor: colors.brand },
    brand: { padding: spacing.xxl },
    tabs: { gap: 2, paddingHorizontal: spacing.md },
    tab: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.md,
      borderRadius: radius.control,
    },
    selectedTab: { backgroundColor: colors.brandControl },
    label: { flex: 1 },
    footer: { alignItems: 'flex-start', paddingHorizontal: spacing.xxl, paddingVertical: spacing.lg },
  });
