import { StyleSheet } from 'react-native';

import { spacing } from '@themes/layout';

export const createStyles = (colors) =>
  StyleSheet.create({
    chart: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
    column: { flex: 1, gap: spacing.xs, paddingHorizontal: 2.5 },
    track: { alignSelf: 'center', justifyContent: 'flex-end', width: '100%', maxWidth: 40 },
    bar: { minHeight: 4, borderRadius: 5, backgroundColor: colors.chart },
    dimmed: { opacity: 0.3 },
    baseline: { height: 2, borderRadius: 1, backgroundColor: colors.border },
  });
