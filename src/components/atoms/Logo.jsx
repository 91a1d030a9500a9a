import { Path, Rect, Svg } from 'react-native-svg';

import { brandColors } from '@themes/colors';

const ROWS_PATH =
  'M8 50C10 34 22 20 38 14L41 14C28 23 21 36 20 50Z' +
  'M26 50C26 36 33 22 44 14L47 14C40 24 37 37 38 50Z' +
  'M44 50C42 37 44 24 50 14L53 14C50 25 51 38 56 50Z';

export function Logo({ size }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={16} fill={brandColors.amber} />
      <Path d={ROWS_PATH} fill={brandColors.green} />
    </Svg>
  );
}
