import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  revenue: { padding: 14 },
});
