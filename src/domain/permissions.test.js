import { buildCompany, buildMembership, buildWorkEntry } from '@tests/support/factories';

import { canEditWorkEntry, canViewCosts, checkOwner } from './permissions';

const owner = buildMembership({ role: 'owner' });
const worker = buildMembership({ role: 'worker' });

describe('canViewCosts', () => {
  test('is true for an owner', () => {
    expect(canViewCosts(owner, buildCompany())).toBe(true);
  });

  test.each([true, false])('equals shareCostsWithWorkers=%s for a worker', (shareCostsWithWorkers) => {
    expect(canViewCosts(worker, buildCompany({ shareCostsWithWorkers }))).toBe(shareCostsWithWorkers);
  });
});

describe('canEditWorkEntry', () => {
  test('is true for the author of a submitted entry', () => {
    expect(canEditWorkEntry(worker, buildWorkEntry({ createdBy: worker.userId, status: 'submitted' }))).toBe(true);
  });

  test('is false for a worker who is not the author', () => {
    expect(canEditWorkEntry(worker, buildWorkEntry({ createdBy: owner.userId }))).toBe(false);
  });

  test('is true for an owner who is not the author', () => {
    expect(canEditWorkEntry(owner, buildWorkEntry({ createdBy: worker.userId }))).toBe(true);
  });

  test('is false for an owner once the entry is accepted', () => {
    expect(canEditWorkEntry(owner, buildWorkEntry({ status: 'accepted' }))).toBe(false);
  });
});

describe('checkOwner', () => {
  test('throws forbidden for a worker', () => {
    expect(() => checkOwner(worker)).toThrow(expect.objectContaining({ code: 'forbidden' }));
  });
});
