import { StyleSheet } from 'react-native';

import { radius, sizes } from '@themes/layout';
import { typography } from '@themes/typography';

export const styles = StyleSheet.create({
  box: { borderRadius: radius.control, paddingLeft: 14 },
  text: {
    ...typography.input,
    flex: 1,
    minHeight: sizes.touchTarget,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
