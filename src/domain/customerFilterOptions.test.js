import { buildCustomer, buildOrder, buildRecords, buildTaskTemplate } from '@tests/support/factories';

import { listTaskTemplateOptions, listTownOptions } from './customerFilterOptions';
import { EMPTY_FILTERS } from './customerFilters';

const CONTEXT = { locale: 'en', position: null };

const baling = buildTaskTemplate({ name: 'Baling' });
const customer = buildCustomer({ town: 'TALSTADT' });
const records = buildRecords({
  taskTemplates: [baling, buildTaskTemplate({ name: 'Mowing' })],
  customers: [customer, buildCustomer(), buildCustomer(), buildCustomer({ town: 'Oberau' })],
  orders: [
    buildOrder({ customerId: customer.id, taskTemplateId: baling.id }),
    buildOrder({ customerId: customer.id, taskTemplateId: baling.id }),
  ],
});

test('lists only the task templates that have an order, counting a customer once', () => {
  expect(listTaskTemplateOptions(records, EMPTY_FILTERS, CONTEXT)).toEqual([
    { id: baling.id, name: 'Baling', customerCount: 1 },
  ]);
});

test('keeps a task template that the other criteria exclude', () => {
  expect(listTaskTemplateOptions(records, { ...EMPTY_FILTERS, town: 'Oberau' }, CONTEXT)).toMatchObject([
    { name: 'Baling', customerCount: 0 },
  ]);
});

test('lists each town once, under its most frequent spelling', () => {
  expect(listTownOptions(records, EMPTY_FILTERS, CONTEXT)).toEqual([
    { name: 'Oberau', customerCount: 1 },
    { name: 'Talstadt', customerCount: 3 },
  ]);
});
