import { StyleSheet } from 'react-native';

import { radius, spacing } from '@themes/layout';

export const createStyles = (colors) =>
  StyleSheet.create({
    bar: { flexDirection: 'row', backgroundColor: colors.surface, borderTopColor: colors.border, borderTopWidth: 1 },
    tab: { flexGrow: 1, alignItems: 'center', gap: 3, paddingVertical: spacing.sm },
    indicator: {
      alignItems: 'center',
      justifyContent: 'center',
      width: 56,
      height: 32,
      backgroundColor: colors.surface,
      borderRadius: radius.card,
    },
    selectedIndicator: { backgroundColor: colors.primaryContainer },
    badge: { position: 'absolute', top: -4, left: 34 },
  });
