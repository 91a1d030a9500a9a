import { StyleSheet } from 'react-native';

import { radius, shadows, sizes } from '@themes/layout';

export const createStyles = (colors) =>
  StyleSheet.create({
    button: {
      alignItems: 'center',
      justifyContent: 'center',
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      backgroundColor: colors.surface,
      borderRadius: radius.control,
      boxShadow: shadows.floating,
    },
  });
