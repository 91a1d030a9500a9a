import { buildMembership, buildStaff } from '@tests/support/factories';

import { indexById } from './collections';
import { buildMemberUpdate, isLastOwner, listLinkableStaff, NEW_STAFF_ID } from './team';

test.each([
  ['worker', true],
  ['owner', false],
])('with a second member of role=%s, isLastOwner is %s', (role, expected) => {
  const owner = buildMembership();

  expect(isLastOwner(indexById([owner, buildMembership({ role })]), owner)).toBe(expected);
});

describe('listLinkableStaff', () => {
  const staff = buildStaff();
  const member = buildMembership({ staffId: staff.id });

  test("omits another member's record", () => {
    expect(listLinkableStaff(indexById([staff]), indexById([member]))).toEqual([]);
  });

  test("includes the member's own record", () => {
    expect(listLinkableStaff(indexById([staff]), indexById([member]), member.id)).toEqual([staff]);
  });

  test('omits an inactive record', () => {
    expect(listLinkableStaff(indexById([buildStaff({ active: false })]), new Map())).toEqual([]);
  });
});

describe('buildMemberUpdate', () => {
  const baseAttributes = { displayName: 'Driver 1', role: 'worker', staffId: 'first' };

  test('holds only the changed attributes', () => {
    expect(buildMemberUpdate({ ...baseAttributes, staffId: null }, baseAttributes)).toEqual({ staffId: null });
  });

  test('turns NEW_STAFF_ID into shouldCreateStaff', () => {
    const update = buildMemberUpdate({ ...baseAttributes, staffId: NEW_STAFF_ID }, baseAttributes);

    expect(update).toEqual({ shouldCreateStaff: true });
  });
});
