import { StyleSheet } from 'react-native';

export const createStyles = (colors) =>
  StyleSheet.create({
    button: { borderColor: colors.border, borderWidth: 1 },
  });
