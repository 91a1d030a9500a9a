import { StyleSheet } from 'react-native';

import { radius, sizes } from '@themes/layout';

export const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  large: { width: sizes.mainButton, height: sizes.mainButton, borderRadius: radius.card },
  medium: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radius.control },
  round: { borderRadius: radius.full },
});
