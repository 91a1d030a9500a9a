import { StyleSheet } from 'react-native';

import { radius } from '@themes/layout';

export const createStyles = (colors) =>
  StyleSheet.create({
    card: {
      alignSelf: 'center',
      backgroundColor: colors.surface,
      borderRadius: radius.sheet,
    },
    content: { overflow: 'hidden', borderRadius: radius.sheet },
  });
