import { StyleSheet } from 'react-native';

import { shadows, spacing } from '@themes/layout';

export const styles = StyleSheet.create({
  button: { position: 'absolute', right: spacing.lg, bottom: spacing.lg, boxShadow: shadows.floating },
});
