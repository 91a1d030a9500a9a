import { buildField, buildWorkEntry } from '@tests/support/factories';

import { indexById } from './collections';
import { calculateAreaProgress, getAreaExcessPercent } from './workedArea';

const fields = [buildField({ id: 'small', areaHa: '2.00' }), buildField({ id: 'large', areaHa: '8.00' })];

describe('getAreaExcessPercent', () => {
  test.each([
    ['11.00', null],
    ['11.01', 10],
    ['15', 50],
  ])('of %s ha on 10 ha of fields is %s', (areaHa, expected) => {
    expect(getAreaExcessPercent(areaHa, fields)).toBe(expected);
  });

  test('is null without fields', () => {
    expect(getAreaExcessPercent('5', [])).toBeNull();
  });
});

describe('calculateAreaProgress', () => {
  test.each([
    ['subtracts recorded area', { fieldIds: ['large'], areaHa: '3' }, ['3', '5']],
    ['spreads an entry over its fields', { fieldIds: ['small', 'large'], areaHa: '5' }, ['4', '4']],
    ['never leaves less than zero', { fieldIds: ['large'], areaHa: '9' }, ['9', '0']],
    ['ignores other fields', { fieldIds: ['small'], areaHa: '2' }, ['0', '8']],
    ['ignores an entry without fields', { fieldIds: [], areaHa: '2' }, ['0', '8']],
    ['ignores drafts', { fieldIds: ['large'], areaHa: '3', status: 'draft' }, ['0', '8']],
  ])('%s', (_, attributes, expected) => {
    const workEntries = [buildWorkEntry({ status: 'submitted', ...attributes })];

    const { recordedAreaHa, remainingAreaHa } = calculateAreaProgress(['large'], workEntries, indexById(fields));

    expect([recordedAreaHa.toFixed(), remainingAreaHa.toFixed()]).toEqual(expected);
  });
});
