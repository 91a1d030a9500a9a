import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: 10 },
  title: { flexGrow: 1, flexShrink: 1 },
  controls: { flexShrink: 1 },
});
