import { StyleSheet } from 'react-native';

import { sizes } from '@themes/layout';

export const styles = StyleSheet.create({
  checkbox: { alignItems: 'flex-end', justifyContent: 'center', width: sizes.touchTarget, height: sizes.mainButton },
});
