import { buildField, buildQuantityLine, buildTimeLine } from '@tests/support/factories';

import { isConflicting, mergeValues } from './merge';

function mergeChanges(table, base, { mine, theirs, resolution }) {
  const sides = { base, mine: { ...base, ...mine }, theirs: { ...base, ...theirs } };
  const { values, differences } = mergeValues(table, sides, resolution);
  return { values, conflictKeys: differences.filter(isConflicting).map(({ key }) => key) };
}

function mergeLists(listName, base, mine, theirs) {
  const changes = { mine: { [listName]: mine }, theirs: { [listName]: theirs } };
  const { values, conflictKeys } = mergeChanges('workEntries', { [listName]: base }, changes);
  return { list: values[listName], conflictKeys };
}

describe('attributes', () => {
  const base = { phone: '100', street: null };

  test('changes to different attributes merge', () => {
    expect(mergeChanges('customers', base, { mine: { phone: '200' }, theirs: { street: 'Birkenweg 4' } })).toEqual({
      values: { phone: '200', street: 'Birkenweg 4' },
      conflictKeys: [],
    });
  });

  test('the same change on both sides is no conflict', () => {
    expect(mergeChanges('customers', base, { mine: { phone: '200' }, theirs: { phone: '200' } }).conflictKeys).toEqual(
      [],
    );
  });

  test('different changes to one attribute conflict', () => {
    const { conflictKeys } = mergeChanges('customers', base, { mine: { phone: '200' }, theirs: { phone: null } });

    expect(conflictKeys).toEqual(['phone']);
  });

  test('a conflict takes the side that resolution names', () => {
    const changes = { mine: { phone: '200' }, theirs: { phone: '300' }, resolution: { phone: 'theirs' } };

    expect(mergeChanges('customers', base, changes).values.phone).toBe('300');
  });

  test("a field's boundary and area are one unit", () => {
    const changes = { mine: { boundary: null }, theirs: { areaHa: '2.00' } };

    expect(mergeChanges('fields', buildField(), changes).conflictKeys).toEqual(['boundary']);
  });
});

describe('lists', () => {
  const [line, myLine, theirLine] = [buildTimeLine(), buildTimeLine(), buildTimeLine()];

  test('lines added on both sides are all kept', () => {
    expect(mergeLists('timeLines', [line], [line, myLine], [line, theirLine]).list).toEqual([line, myLine, theirLine]);
  });

  test('a line that they removed stays removed', () => {
    expect(mergeLists('timeLines', [line], [line, myLine], []).list).toEqual([myLine]);
  });

  test('removing a line that they changed conflicts', () => {
    const { conflictKeys } = mergeLists('timeLines', [line], [], [{ ...line, pauseMinutes: 5 }]);

    expect(conflictKeys).toEqual([`timeLines.${line.id}`]);
  });

  test("a line's times are one unit", () => {
    const mine = [{ ...line, endAt: '2026-07-14T06:10:00Z' }];

    const { conflictKeys } = mergeLists('timeLines', [line], mine, [{ ...line, pauseMinutes: 30 }]);

    expect(conflictKeys).toEqual([`timeLines.${line.id}.times`]);
  });

  test("a line's times merge with a change of its resource", () => {
    const merged = mergeLists('timeLines', [line], [{ ...line, pauseMinutes: 5 }], [{ ...line, resourceId: 'other' }]);

    expect(merged).toEqual({ list: [{ ...line, pauseMinutes: 5, resourceId: 'other' }], conflictKeys: [] });
  });

  test('a quantity and its unit are one unit', () => {
    const base = buildQuantityLine({ quantity: '2', unit: 'kg' });

    const { conflictKeys } = mergeLists(
      'quantityLines',
      [base],
      [{ ...base, quantity: '2000' }],
      [{ ...base, unit: 't' }],
    );

    expect(conflictKeys).toEqual([`quantityLines.${base.id}.quantity`]);
  });

  test('photos merge by id', () => {
    expect(mergeLists('photoIds', ['a', 'b'], ['b', 'c'], ['a', 'b', 'd'])).toEqual({
      list: ['b', 'c', 'd'],
      conflictKeys: [],
    });
  });
});
