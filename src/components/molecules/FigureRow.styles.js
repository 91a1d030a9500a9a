import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  row: { padding: 14 },
  figure: { flexGrow: 1, maxWidth: '100%' },
});
