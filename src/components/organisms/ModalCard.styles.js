import { StyleSheet } from 'react-native';

import { radius, spacing } from '@themes/layout';

export const createStyles = (colors) =>
  StyleSheet.create({
    wrapper: { paddingHorizontal: spacing.lg },
    card: {
      alignSelf: 'center',
      width: '100%',
      maxWidth: 460,
      backgroundColor: colors.surface,
      borderRadius: radius.sheet,
    },
  });
