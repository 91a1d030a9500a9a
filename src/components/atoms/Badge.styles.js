import { StyleSheet } from 'react-native';

import { brandColors } from '@themes/colors';
import { radius } from '@themes/layout';

export const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 2,
    backgroundColor: brandColors.amber,
    borderRadius: radius.full,
  },
});
