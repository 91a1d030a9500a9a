import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { memo } from 'react';
import { Path, Svg } from 'react-native-svg';

import { useTheme } from '@context/ThemeContext';
import { TONES } from '@themes/colors';
import { sizes } from '@themes/layout';

import { IconTile } from './IconTile';
import { Tile } from './Tile';

const VIEW_BOX = '-22 -22 44 44';
const OUTLINE_SIZE = 30;

/** Returns an SVG path of boundary, centred on the origin and scaled to OUTLINE_SIZE. */
function buildOutlinePath({ coordinates: rings }) {
  const lngs = rings[0].map(([lng]) => lng);
  const lats = rings[0].map(([, lat]) => lat);
  const [west, east, south, north] = [Math.min(...lngs), Math.max(...lngs), Math.min(...lats), Math.max(...lats)];
  const lngScale = Math.cos((north * Math.PI) / 180);
  const scale = OUTLINE_SIZE / Math.max((east - west) * lngScale, north - south, Number.EPSILON);

  function formatVertex([lng, lat]) {
    const x = (lng - (west + east) / 2) * lngScale * scale;
    const y = ((south + north) / 2 - lat) * scale;
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  }

  return rings.map((ring) => `M${ring.map(formatVertex).join('L')}Z`).join('');
}

/** Shows a field by its own outline, or fallbackIcon if there is no boundary. */
export const FieldThumbnail = memo(function FieldThumbnail({
  boundary,
  fallbackIcon = faLocationDot,
  tone = 'primary',
  size = sizes.thumbnail,
}) {
  const color = useTheme().colors[TONES[tone].foreground];

  if (!boundary) {
    return <IconTile icon={fallbackIcon} tone={tone} size={size} />;
  }
  return (
    <Tile tone={tone} size={size}>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <Path
          d={buildOutlinePath(boundary)}
          fill={color}
          fillOpacity={0.25}
          fillRule="evenodd"
          stroke={color}
          strokeLinejoin="round"
          strokeWidth={(1.6 * sizes.thumbnail) / size}
        />
      </Svg>
    </Tile>
  );
});
