import { StyleSheet } from 'react-native';

import { radius } from '@themes/layout';

export const createStyles = (colors) =>
  StyleSheet.create({
    badge: {
      position: 'absolute',
      left: 111,
      top: 41,
      alignItems: 'center',
      justifyContent: 'center',
      width: 42,
      height: 42,
      backgroundColor: colors.primary,
      borderRadius: radius.full,
    },
  });
