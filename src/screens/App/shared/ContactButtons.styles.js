import { StyleSheet } from 'react-native';

import { spacing } from '@themes/layout';

export const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: 80, paddingHorizontal: spacing.sm },
});
