import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: 10 },
  // The title takes the spare width of a shared line. The controls grow only once they wrap onto their own.
  title: { flexGrow: 1000, flexShrink: 1 },
  controls: { flexGrow: 1, flexShrink: 1 },
});
