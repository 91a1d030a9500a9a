import { generateSampleWorkspace } from '@data/sampleWorkspace';

import { generateDevCompany } from './devCompany';

const now = new Date(2026, 6, 14, 10, 0);
const { records } = generateDevCompany({ now });
const sampleRecords = generateSampleWorkspace({ now, language: 'en' }).records;

function findSharedIds(otherRecords) {
  const listIds = (tables) => Object.values(tables).flatMap((recordArray) => recordArray.map(({ id }) => id));
  const otherIds = new Set(listIds(otherRecords));
  return listIds(records).filter((id) => otherIds.has(id));
}

test('shares no customer name with the sample workspace', () => {
  const sampleNames = sampleRecords.customers.map((customer) => customer.name);

  expect(records.customers.filter((customer) => sampleNames.includes(customer.name))).toEqual([]);
});

test('shares no id with the sample workspace', () => {
  expect(findSharedIds(sampleRecords)).toEqual([]);
});

test('shares no id with the company of another seed', () => {
  expect(findSharedIds(generateDevCompany({ now, seed: 3 }).records)).toEqual([]);
});

test('lists the memberships in the order owner, worker, secondWorker', () => {
  expect(records.memberships.map((membership) => membership.role)).toEqual(['owner', 'worker', 'worker']);
});

test('gives the worker entries in every status', () => {
  const workEntries = records.workEntries.filter(({ createdBy }) => createdBy === records.memberships[1].userId);

  expect(new Set(workEntries.map(({ status }) => status))).toEqual(new Set(['draft', 'submitted', 'accepted']));
});
