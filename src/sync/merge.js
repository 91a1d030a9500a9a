import { getElementId, hasEqualValues, isEqualElement, pickValues } from './attributeValues';

/**
 * @typedef {'mine' | 'theirs'} Side
 * @typedef {Side | Record<string, Side>} Resolution The side that wins every conflict, or a side by Difference key.
 *
 * @typedef {object} Difference A merge unit in which mine and theirs differ.
 * @property {string} key Unique within the record: `phone`, `timeLines.<id>` or `timeLines.<id>.times`.
 * @property {string | null} listName The list, if the unit belongs to a line or is a photo.
 * @property {string | null} unitName An attribute or a key of MERGE_UNITS; null for a whole line or a photo.
 * @property {string[]} attributeNames
 * @property {object | string | null} base The record's values, the line or the photo id; null where it is absent.
 * @property {object | string | null} mine
 * @property {object | string | null} theirs
 * @property {Side | 'both'} changedBy `both` is a conflict.
 */

const LISTS_MERGED_BY_ID = ['timeLines', 'quantityLines', 'photoIds'];

/** By table or list, the attributes that are only meaningful together. Any other attribute is a unit by itself. */
const MERGE_UNITS = {
  companies: { homePosition: ['homeLat', 'homeLng'] },
  customers: { position: ['lat', 'lng'] },
  fields: { boundary: ['boundary', 'areaHa', 'areaSource', 'centroidLat', 'centroidLng'] },
  timeLines: { times: ['startAt', 'endAt', 'pauseMinutes', 'pausedAt', 'pauseRemainderSeconds'] },
  quantityLines: { quantity: ['quantity', 'unit'] },
};

/** Returns a Map from unit name to attribute names, for the units of a table or list that hold attributeNames. */
export function getMergeUnits(tableOrListName, attributeNames) {
  const compoundUnits = Object.entries(MERGE_UNITS[tableOrListName] ?? {});
  return new Map(
    attributeNames.map((name) => compoundUnits.find(([, unitNames]) => unitNames.includes(name)) ?? [name, [name]]),
  );
}

/** Returns the side whose value the merge takes, and reports the unit to resolveDifference if the sides differ. */
function selectSide(unit, isEqual, resolveDifference) {
  if (isEqual(unit.mine, unit.theirs)) {
    return 'theirs';
  }
  if (isEqual(unit.mine, unit.base)) {
    return resolveDifference({ ...unit, changedBy: 'theirs' });
  }
  return resolveDifference({ ...unit, changedBy: isEqual(unit.theirs, unit.base) ? 'mine' : 'both' });
}

function mergeAttributes({ table, listName = null, keyPrefix = '' }, sides, resolveDifference) {
  const values = {};
  for (const [unitName, attributeNames] of getMergeUnits(listName ?? table, Object.keys(sides.mine))) {
    if (LISTS_MERGED_BY_ID.includes(unitName)) {
      values[unitName] = mergeList(unitName, sides, resolveDifference);
    } else {
      const unit = { key: keyPrefix + unitName, listName, unitName, attributeNames, ...sides };
      const isEqual = (first, second) => hasEqualValues(first, second, attributeNames);
      Object.assign(values, pickValues(sides[selectSide(unit, isEqual, resolveDifference)], attributeNames));
    }
  }
  return values;
}

function mergeElement(listName, elementId, { base = null, mine = null, theirs = null }, resolveDifference) {
  const key = `${listName}.${elementId}`;
  const isLineOnBothSides = Boolean(mine?.id && theirs?.id);
  if (isLineOnBothSides) {
    const sides = { base: base ?? {}, mine, theirs };
    return { ...theirs, ...mergeAttributes({ listName, keyPrefix: `${key}.` }, sides, resolveDifference) };
  }
  const unit = { key, listName, unitName: null, attributeNames: [], base, mine, theirs };
  return unit[selectSide(unit, isEqualElement, resolveDifference)];
}

function mergeList(listName, sides, resolveDifference) {
  const [base, mine, theirs] = [sides.base, sides.mine, sides.theirs].map(
    (values) => new Map((values[listName] ?? []).map((element) => [getElementId(element), element])),
  );
  return [...new Set([...mine.keys(), ...theirs.keys()])]
    .map((id) =>
      mergeElement(listName, id, { base: base.get(id), mine: mine.get(id), theirs: theirs.get(id) }, resolveDifference),
    )
    .filter((element) => element !== null);
}

/**
 * Merges the attributes of `mine` three ways. A conflict that resolution does not name goes to mine.
 *
 * @param {string} table
 * @param {{ base: object, mine: object, theirs: object }} sides
 * @param {Resolution} [resolution]
 * @returns {{ values: object, differences: Difference[] }}
 */
export function mergeValues(table, sides, resolution = 'mine') {
  const getWinningSide = ({ key }) => (typeof resolution === 'string' ? resolution : (resolution[key] ?? 'mine'));
  const differences = [];
  const values = mergeAttributes({ table }, sides, (difference) => {
    differences.push(difference);
    return isConflicting(difference) ? getWinningSide(difference) : difference.changedBy;
  });
  return { values, differences };
}

export function isConflicting(difference) {
  return difference.changedBy === 'both';
}
