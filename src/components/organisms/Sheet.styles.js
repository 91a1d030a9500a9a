import { StyleSheet } from 'react-native';

import { radius, spacing } from '@themes/layout';

export const createStyles = (colors) =>
  StyleSheet.create({
    background: {
      backgroundColor: colors.surface,
      borderRadius: 0,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
    },
    handle: { width: 40, backgroundColor: colors.outline, opacity: 0.4 },
    content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
    footerBackground: { backgroundColor: colors.surface, borderTopColor: colors.border, borderTopWidth: 1 },
    footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
    wideContent: { paddingTop: spacing.md },
  });
