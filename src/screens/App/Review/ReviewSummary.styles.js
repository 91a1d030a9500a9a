import { StyleSheet } from 'react-native';

import { spacing } from '@themes/layout';

export const TWO_COLUMN_MAP_HEIGHT = 232;

export const styles = StyleSheet.create({
  container: { gap: spacing.md },
  columns: { flexDirection: 'row-reverse' },
  column: { flex: 1 },
  notes: { padding: 14 },
});
