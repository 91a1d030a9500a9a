import { StyleSheet } from 'react-native';

import { radius, spacing } from '@themes/layout';

export const createStyles = (colors) =>
  StyleSheet.create({
    track: { height: spacing.md, overflow: 'hidden', backgroundColor: colors.border, borderRadius: radius.full },
    fill: { height: '100%', backgroundColor: colors.primary, borderRadius: radius.full },
  });
