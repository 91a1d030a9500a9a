import { buildBoundary } from '@domain/boundaries';
import { getMetersPerDegree } from '@domain/bounds';
import { calculateBoundaryAttributes, convertToPosition, convertToVertex } from '@domain/geometry';
import { transliterateText } from '@domain/textSearch';

import { SAMPLE_POSITION } from '../samplePosition';
import { FIELD_NAMES, FIRST_NAMES, LAST_NAMES, STREET_NAMES } from './nameLists';
import { generateParcels } from './parcels';
import { getVertexMean, interpolatePoint } from './planarPolygons';

/** @typedef {{ customer: object, fields: object[], farmType: string, isRegular: boolean }} Farm */

// The German regulator reserves 0171 39200 00 to 99 for fiction.
const PHONE_PREFIX = '+49 171 3920 0';

/** The parcel that holds a town's yards instead of a field. */
const VILLAGE_PARCEL_INDEX = 9;

/** offset is in meters east and north of SAMPLE_POSITION. fieldCounts has one element per customer. */
const TOWNS = [
  { name: 'Talstadt', postcode: '31001', offset: [0, 0], fieldCounts: [3, 7, 2, 5, 6, 6, 3, 5, 3, 4, 1] },
  { name: 'Lindenau', postcode: '31002', offset: [1900, 1150], fieldCounts: [7, 3, 1, 5, 2, 2] },
  { name: 'Oberau', postcode: '31003', offset: [-1900, 2300], fieldCounts: [4, 3, 6, 2, 2, 0] },
  { name: 'Eichenfeld', postcode: '31004', offset: [2300, -3500], fieldCounts: [9, 4, 2, 4, 2, 2] },
  { name: 'Weiher', postcode: '31005', offset: [-3100, -4700], fieldCounts: [2, 3, 1, 3, 3, 3] },
];

const FARM_TYPES = ['dairy', 'arable', 'mixed'];

/** The first customer of each town is a regular one. These types suit their names. */
const REGULAR_FARM_TYPES = ['dairy', 'dairy', 'dairy', 'arable', 'arable'];

/** Converts meters east and north of SAMPLE_POSITION to a GeoJSON vertex. */
export function convertOffsetToVertex([east, north]) {
  const metersPerDegree = getMetersPerDegree(SAMPLE_POSITION.lat);
  return convertToVertex({
    lat: SAMPLE_POSITION.lat + north / metersPerDegree.lat,
    lng: SAMPLE_POSITION.lng + east / metersPerDegree.lng,
  });
}

/** Returns a customer with fictitious contact details. yardOffset is null for a customer without a position. */
export function buildCustomer({ buildRecord, random }, { name, town, customerIndex, yardOffset }) {
  const domainName = transliterateText(name).replace(/[^a-z0-9]+/g, '-');
  return buildRecord({
    name,
    contactName: `${random.pickItem(FIRST_NAMES)} ${random.pickItem(LAST_NAMES)}`,
    phone: `${PHONE_PREFIX}${11 + (customerIndex % 89)}`,
    email: `info@${domainName}.example`,
    street: `${STREET_NAMES[customerIndex % STREET_NAMES.length]} ${random.getInteger(1, 24)}`,
    town: town.name,
    postcode: town.postcode,
    ...(yardOffset ? convertToPosition(convertOffsetToVertex(yardOffset)) : { lat: null, lng: null }),
    archived: false,
  });
}

/** Orders parcels around [0, 0], so that consecutive parcels, and thus one customer's, lie close together. */
function sortByBearing(parcels) {
  const getBearing = (parcel) => Math.atan2(...getVertexMean(parcel));
  return [...parcels].sort((first, second) => getBearing(first) - getBearing(second));
}

function generateTownLand(random, { offset, fieldCounts }) {
  const fieldCount = fieldCounts.reduce((sum, count) => sum + count);
  const parcels = generateParcels(random, fieldCount + 1);
  const [village] = parcels.splice(VILLAGE_PARCEL_INDEX, 1);
  const firstFarmParcels = parcels.splice(0, fieldCounts[0]);
  const translateParcel = (parcel) => parcel.map(([x, y]) => [x + offset[0], y + offset[1]]);
  return {
    village: translateParcel(village),
    parcels: [...firstFarmParcels, ...sortByBearing(parcels)].map(translateParcel),
  };
}

function buildTownFarms(context, { town, townIndex, land, customerNames }) {
  const { buildRecord, language, random } = context;
  const fieldNames = FIELD_NAMES[language];
  const unassignedFields = land.parcels.map((parcel, index) => ({
    name: fieldNames[(index + townIndex * 7) % fieldNames.length],
    ...calculateBoundaryAttributes(buildBoundary(parcel.map(convertOffsetToVertex))),
  }));

  return town.fieldCounts.map((fieldCount, index) => {
    const yardOffset = interpolatePoint(getVertexMean(land.village), random.pickItem(land.village), 0.8);
    const customer = buildCustomer(context, {
      name: customerNames[index],
      town,
      customerIndex: townIndex * 15 + index,
      yardOffset: fieldCount > 0 ? yardOffset : null,
    });
    const fields = unassignedFields.splice(0, fieldCount);
    const isRegular = index === 0;
    return {
      customer,
      fields: fields.map((attributes) => buildRecord({ customerId: customer.id, ...attributes })),
      farmType: isRegular ? REGULAR_FARM_TYPES[townIndex] : FARM_TYPES[index % FARM_TYPES.length],
      isRegular,
    };
  });
}

/** Gives a few records the less common states, so that every screen state has an example. */
function applyEdgeCases({ Talstadt, Lindenau }) {
  const overriddenField = Talstadt[0].fields[2];
  Object.assign(overriddenField, { areaSource: 'manual', areaHa: `${Math.floor(overriddenField.areaHa)}.10` });
  Talstadt.at(-1).customer.archived = true;
  Lindenau[1].customer.email = null;
}

/** @returns {{ homePosition: object, farmsByTown: Record<string, Farm[]> }} */
export function generateFarms(context, customerNamesByTown) {
  const lands = TOWNS.map((town) => generateTownLand(context.random, town));
  const farmsByTown = Object.fromEntries(
    TOWNS.map((town, townIndex) => {
      const customerNames = customerNamesByTown[town.name];
      return [town.name, buildTownFarms(context, { town, townIndex, land: lands[townIndex], customerNames })];
    }),
  );
  applyEdgeCases(farmsByTown);
  return { homePosition: convertToPosition(convertOffsetToVertex(getVertexMean(lands[0].village))), farmsByTown };
}
