import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: 10 },
  title: { flexGrow: 1, flexShrink: 1 },
  // Without a basis, a name of two words would move the controls to a line of their own instead of wrapping.
  narrowTitle: { flexBasis: 96 },
  controls: { flexShrink: 1 },
});
