import { StyleSheet } from 'react-native';

import { radius, spacing } from '@themes/layout';

export const createStyles = (colors) =>
  StyleSheet.create({
    chart: { padding: spacing.lg },
    track: { flex: 1, borderRadius: radius.full, backgroundColor: colors.surfaceVariant, overflow: 'hidden' },
    bar: { height: spacing.md, borderRadius: radius.full, backgroundColor: colors.chart },
    todayBar: { backgroundColor: colors.accent },
  });
