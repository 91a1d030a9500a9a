import { isFuture } from 'date-fns/isFuture';
import { array, number, object, string } from 'yup';

import { UNITS } from '../quantities';
import { calculateMinutes, getSpan, isOpen } from '../timeLines';
import { areaSchema, noteSchema, quantitySchema } from './attributeSchemas';
import { PRODUCT_KINDS } from './masterDataSchemas';

const PAUSE_MESSAGE = 'record:validation.pauseMinutes';

function endsBeforeStart(timeLine) {
  const { start, end } = getSpan(timeLine);
  return !isOpen(timeLine) && end < start;
}

function hasExcessivePause(timeLine) {
  return !endsBeforeStart(timeLine) && calculateMinutes(timeLine) < 0;
}

const timesSchema = object({
  startAt: string().required('validation:required'),
  endAt: string()
    .nullable()
    .defined()
    .test('endAfterStart', 'record:validation.endBeforeStart', (_, { parent }) => !endsBeforeStart(parent)),
  pauseMinutes: number()
    .transform((minutes, originalValue) => (originalValue === null ? 0 : minutes))
    .typeError(PAUSE_MESSAGE)
    .integer(PAUSE_MESSAGE)
    .min(0, PAUSE_MESSAGE)
    .default(0)
    .test('pauseWithinLine', 'record:validation.pauseTooLong', (_, { parent }) => !hasExcessivePause(parent)),
});

/** The times that a user enters. A stored timer may lie in the future, because a device clock can be set back. */
export const manualTimesSchema = timesSchema.shape({
  startAt: timesSchema.fields.startAt.test(
    'timerStartsInPast',
    'record:validation.startInFuture',
    (startAt, { parent }) => !(isOpen(parent) && isFuture(startAt)),
  ),
});

const timeLineSchema = timesSchema.shape({
  id: string().required(),
  kind: string().oneOf(['staff', 'machine']).required(),
  resourceId: string().required(),
  pausedAt: string().nullable().default(null),
  pauseRemainderSeconds: number().default(0),
});

const quantityLineSchema = object({
  id: string().required(),
  kind: string().oneOf(PRODUCT_KINDS).required(),
  productId: string().required(),
  quantity: quantitySchema,
  unit: string().oneOf(UNITS).required(),
});

/** The attributes of a work entry that recording writes. */
export const workEntrySchema = object({
  orderId: string().required(),
  fieldIds: array(string().required()).required(),
  areaHa: areaSchema,
  date: string().required('validation:required'),
  status: string().oneOf(['draft', 'submitted']).required(),
  notes: noteSchema,
  reviewNote: noteSchema,
  timeLines: array(timeLineSchema).required(),
  quantityLines: array(quantityLineSchema).required(),
});
