import { View } from 'react-native';

import { spacing } from '@themes/layout';

/** Lays children out vertically. `gap` is a step of the spacing scale, or "none". */
export function Column({ gap = 'none', align, justify, flex, style, ...viewProps }) {
  return (
    <View style={[{ gap: spacing[gap], alignItems: align, justifyContent: justify, flex }, style]} {...viewProps} />
  );
}
