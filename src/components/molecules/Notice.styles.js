import { StyleSheet } from 'react-native';

import { radius, spacing } from '@themes/layout';

export const styles = StyleSheet.create({
  notice: { borderRadius: radius.card, padding: 14 },
  action: { alignSelf: 'flex-start', marginTop: spacing.xs, maxWidth: '100%', paddingHorizontal: spacing.lg },
});
