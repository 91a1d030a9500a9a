import Big from 'big.js';
import { string } from 'yup';

import { DECIMAL_LIMITS, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../limits';

// A validation message is a translation key, or `{ key, parameters }`.

const DECIMAL_PATTERN = /^\d+(\.\d+)?$/;

function createTextSchema(maxLength) {
  return string().trim().max(maxLength, { key: 'validation:maxLength', parameters: { maxLength } });
}

function convertEmptyToNull(text) {
  return text === '' ? null : text;
}

export const nameSchema = createTextSchema(MAX_NAME_LENGTH).required('validation:required');

export const optionalNameSchema = createTextSchema(MAX_NAME_LENGTH).nullable().transform(convertEmptyToNull);

export const noteSchema = createTextSchema(MAX_NOTE_LENGTH).nullable().transform(convertEmptyToNull);

export const emailSchema = nameSchema.email('validation:email');

export const optionalEmailSchema = optionalNameSchema.email('validation:email');

function findDecimalError(decimal, { decimalPlaces, upperBound }) {
  if (!DECIMAL_PATTERN.test(decimal)) {
    return 'validation:decimal';
  }
  if (Big(decimal).gte(upperBound)) {
    return 'validation:tooLarge';
  }
  if (!Big(decimal).round(decimalPlaces).eq(decimal)) {
    return { key: 'validation:decimalPlaces', parameters: { decimalPlaces } };
  }
  return null;
}

function createDecimalSchema(limits) {
  return string()
    .required('validation:required')
    .test({
      name: 'decimal',
      skipAbsent: true,
      test(decimal, context) {
        const message = findDecimalError(decimal, limits);
        return message === null || context.createError({ message });
      },
    });
}

export const areaSchema = createDecimalSchema(DECIMAL_LIMITS.area);

export const quantitySchema = createDecimalSchema(DECIMAL_LIMITS.quantity);

/** A price or an hourly rate. An empty input means 0. */
export const rateSchema = createDecimalSchema(DECIMAL_LIMITS.rate).transform((rate) => rate ?? '0');

/** Returns the cast attributes that schema declares, or throws Yup's ValidationError. */
export function parseAttributes(schema, attributes) {
  return schema.validateSync(attributes, { stripUnknown: true });
}
