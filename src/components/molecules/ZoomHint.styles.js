import { StyleSheet } from 'react-native';

import { shadows, spacing } from '@themes/layout';

export const styles = StyleSheet.create({
  container: { position: 'absolute', paddingHorizontal: spacing.lg, paddingTop: spacing.md, pointerEvents: 'none' },
  pill: { alignSelf: 'flex-start', boxShadow: shadows.raised },
});
