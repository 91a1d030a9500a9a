import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, pointerEvents: 'none' },
});
