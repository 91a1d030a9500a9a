import { StyleSheet } from 'react-native';

import { spacing } from '@themes/layout';

export const styles = StyleSheet.create({
  details: { marginTop: 2, rowGap: spacing.xs },
});
