import { densifyPolygon, getLongestEdgeAngle, getPlanarAreaHa, getVertexMean, splitPolygon } from './planarPolygons';

const DISTRICT_CORNER_COUNT = 4;
const DISTRICT_RADIUS_METERS_PER_PARCEL = 260;
const TRACK_WIDTH_METERS = 20;
const FIELD_MARGIN_METERS = 7;
const MAX_BLOCK_AREA_HA = 42;
const MIN_PARCEL_AREA_HA = 1.5;
const MAX_EDGE_METERS = 110;

function buildDistrict(random, radiusMeters) {
  const rotation = random.getFloat(0, Math.PI);
  return Array.from({ length: DISTRICT_CORNER_COUNT }, (_, index) => {
    const angle = rotation + (2 * Math.PI * (index + random.getFloat(-0.1, 0.1))) / DISTRICT_CORNER_COUNT;
    return [radiusMeters * Math.cos(angle), radiusMeters * Math.sin(angle)];
  });
}

/** Splits polygon recursively until no part is larger than options.maxAreaHa. */
function subdividePolygon(random, polygon, options) {
  const { maxAreaHa, gapMeters, getAngle } = options;
  if (getPlanarAreaHa(polygon) <= maxAreaHa) {
    return [polygon];
  }
  const parts = splitPolygon(polygon, { angle: getAngle(polygon), fraction: random.getFloat(0.38, 0.62), gapMeters });
  return parts.flatMap((part) => subdividePolygon(random, part, options));
}

function splitDistrictIntoBlocks(random, district) {
  return subdividePolygon(random, district, {
    maxAreaHa: MAX_BLOCK_AREA_HA,
    gapMeters: TRACK_WIDTH_METERS,
    getAngle: (polygon) => getLongestEdgeAngle(polygon) + random.getFloat(-0.18, 0.18),
  });
}

/** A block is divided either into parallel strips or into a few compact parcels. */
function splitBlockIntoParcels(random, block) {
  const hasStrips = random.getBoolean(0.3);
  return subdividePolygon(random, block, {
    maxAreaHa: hasStrips ? random.getFloat(5, 9) : random.getFloat(8, 16),
    gapMeters: FIELD_MARGIN_METERS,
    getAngle: (polygon) => getLongestEdgeAngle(hasStrips ? block : polygon) + random.getFloat(-0.03, 0.03),
  });
}

/** Removes one corner of parcel, as a copse or a pond does. */
function cutCorner(parcel) {
  const angle = getLongestEdgeAngle(parcel) + Math.PI / 4;
  return splitPolygon(parcel, { angle, fraction: 0.84, gapMeters: 0 })[0];
}

/** A smooth displacement of the plane. It bends the straight cuts and keeps neighbouring edges parallel. */
function warpPoint([x, y]) {
  return [x + 42 * Math.sin(y / 270 + x / 900), y + 36 * Math.sin(x / 310 + 1)];
}

/** Returns parcelCount neighbouring planar rings, ordered outwards from the first, which is centered on [0, 0]. */
export function generateParcels(random, parcelCount) {
  const district = buildDistrict(random, DISTRICT_RADIUS_METERS_PER_PARCEL * Math.sqrt(parcelCount));
  const parcels = splitDistrictIntoBlocks(random, district)
    .flatMap((block) => splitBlockIntoParcels(random, block))
    .filter((parcel) => getPlanarAreaHa(parcel) >= MIN_PARCEL_AREA_HA)
    .map((parcel) => ({ parcel, distance: Math.hypot(...getVertexMean(parcel)) }))
    .sort((first, second) => first.distance - second.distance)
    .slice(0, parcelCount)
    .map(({ parcel }, index) => (index % 5 === 2 ? cutCorner(parcel) : parcel))
    .map((parcel) => densifyPolygon(parcel, MAX_EDGE_METERS).map(warpPoint));
  const [originX, originY] = getVertexMean(parcels[0]);
  return parcels.map((parcel) => parcel.map(([x, y]) => [x - originX, y - originY]));
}
