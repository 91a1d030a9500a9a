import { StyleSheet } from 'react-native';

import { radius, shadows, sizes } from '@themes/layout';

const circle = { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full };

export const styles = StyleSheet.create({
  box: { ...circle, width: sizes.touchTarget, height: sizes.touchTarget },
  disc: { ...circle, borderWidth: 3, boxShadow: shadows.raised },
});
