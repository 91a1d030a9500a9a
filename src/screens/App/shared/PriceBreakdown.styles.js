import { StyleSheet } from 'react-native';

import { spacing } from '@themes/layout';

const numberCell = { flex: 2, textAlign: 'right', fontVariant: ['tabular-nums'] };

export const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: spacing.md },
  amounts: { maxWidth: '60%' },
  itemCell: { flex: 3 },
  detailCell: { flex: 4.5 },
  quantityCell: numberCell,
  costCell: numberCell,
  revenueCell: numberCell,
});
