import { mixed, number, object, string } from 'yup';

import { areaSchema, nameSchema } from './attributeSchemas';
import { findBoundaryError } from '../boundaries';
import { calculateBoundaryAttributes, getFieldPosition } from '../geometry';

/**
 * @typedef {object} FieldValues What a user enters for a field. Its area and centroid follow from these.
 * @property {string} name
 * @property {string} customerId
 * @property {import('../geometry').Boundary | null} boundary
 * @property {import('../geometry').Position | null} pinPosition Required without a boundary, and ignored with one.
 * @property {string | null} manualAreaHa Required without a boundary, and overrides the area of one.
 */

const positionSchema = object({
  lat: number().min(-90).max(90).required(),
  lng: number().min(-180).max(180).required(),
});

function requireWithoutBoundary(schema, message) {
  return schema.default(null).when('boundary', { is: null, then: (baseSchema) => baseSchema.required(message) });
}

/** Returns the schema of FieldValues. trustedBoundary, which the server has accepted, is not validated again. */
export function createFieldSchema(trustedBoundary) {
  function checkBoundary(boundary, context) {
    if (
      !boundary ||
      boundary === trustedBoundary ||
      boundary.coordinates.join() === trustedBoundary?.coordinates.join()
    ) {
      return true;
    }
    const boundaryError = findBoundaryError(boundary);
    return !boundaryError || context.createError({ message: `map:boundaryErrors.${boundaryError}` });
  }

  return object({
    name: nameSchema,
    customerId: string().required('map:errors.customerRequired'),
    boundary: mixed().nullable().default(null).test('boundary', checkBoundary),
    pinPosition: requireWithoutBoundary(positionSchema.nullable(), 'map:errors.positionRequired'),
    manualAreaHa: requireWithoutBoundary(
      areaSchema.notRequired().test('positive', 'map:errors.areaZero', (areaHa) => !areaHa || Number(areaHa) !== 0),
      'map:errors.areaRequired',
    ),
  });
}

/** @returns {FieldValues} */
export function getFieldValues(field) {
  return {
    name: field.name,
    customerId: field.customerId,
    boundary: field.boundary,
    pinPosition: field.boundary ? null : getFieldPosition(field),
    manualAreaHa: field.areaSource === 'manual' ? field.areaHa : null,
  };
}

/** Returns the attributes of the field record for valid FieldValues. */
export function buildFieldAttributes({ name, customerId, boundary, pinPosition, manualAreaHa }) {
  const geometryAttributes = boundary
    ? calculateBoundaryAttributes(boundary)
    : { boundary, centroidLat: pinPosition.lat, centroidLng: pinPosition.lng };
  const areaOverride = manualAreaHa === null ? {} : { areaHa: manualAreaHa, areaSource: 'manual' };
  return { name, customerId, ...geometryAttributes, ...areaOverride };
}
