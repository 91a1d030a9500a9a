import { StyleSheet } from 'react-native';

import { radius } from '@themes/layout';

export const createStyles = (colors) =>
  StyleSheet.create({
    mark: {
      alignItems: 'center',
      justifyContent: 'center',
      width: 26,
      height: 26,
      borderColor: colors.outline,
      borderRadius: 8,
      borderWidth: 2,
    },
    round: { borderRadius: radius.full },
    checked: { backgroundColor: colors.primary, borderColor: colors.primary },
  });
