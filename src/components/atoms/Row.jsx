import { View } from 'react-native';

import { spacing } from '@themes/layout';

/** Lays children out horizontally. `gap` is a step of the spacing scale, or "none". */
export function Row({ gap = 'sm', align = 'center', justify, flex, isWrapping, style, ...viewProps }) {
  const layout = {
    flexDirection: 'row',
    flexWrap: isWrapping ? 'wrap' : 'nowrap',
    gap: spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex,
  };

  return <View style={[layout, style]} {...viewProps} />;
}
