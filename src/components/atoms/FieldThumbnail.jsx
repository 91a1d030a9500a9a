import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { memo } from 'react';
import { Path, Svg } from 'react-native-svg';

import { useTheme } from '@context/ThemeContext';
import { calculateBounds, RADIANS_PER_DEGREE } from '@domain/bounds';
import { TONES } from '@themes/colors';
import { sizes } from '@themes/layout';

import { IconTile } from './IconTile';
import { Tile } from './Tile';

const VIEW_BOX = '-22 -22 44 44';
const BOUNDARY_SIZE = 30;

/** Returns an SVG path of boundary, centred on the origin and scaled to BOUNDARY_SIZE. */
function buildBoundaryPath({ coordinates: rings }) {
  const { west, south, east, north } = calculateBounds(rings[0]);
  const lngScale = Math.cos(north * RADIANS_PER_DEGREE);
  const scale = BOUNDARY_SIZE / Math.max((east - west) * lngScale, north - south, Number.EPSILON);

  function formatVertex([lng, lat]) {
    const x = (lng - (west + east) / 2) * lngScale * scale;
    const y = ((south + north) / 2 - lat) * scale;
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  }

  return rings.map((ring) => `M${ring.map(formatVertex).join('L')}Z`).join('');
}

/** Draws boundary, or fallbackIcon if there is none. */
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
          d={buildBoundaryPath(boundary)}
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
