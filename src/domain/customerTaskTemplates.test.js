import { buildOrder, buildRecords, buildTaskTemplate } from '@tests/support/factories';

import { listCustomerTaskTemplates } from './customerTaskTemplates';

const CUSTOMER_ID = 'customer';

function listTemplateIds(taskTemplates, orderAttributesList) {
  const orders = orderAttributesList.map((attributes) => buildOrder({ customerId: CUSTOMER_ID, ...attributes }));
  return listCustomerTaskTemplates(buildRecords({ taskTemplates, orders }), CUSTOMER_ID).map(({ id }) => id);
}

test('lists each template once, by its latest planned date', () => {
  const templateIds = listTemplateIds(
    [buildTaskTemplate({ id: 'baling' }), buildTaskTemplate({ id: 'mowing' })],
    [
      { taskTemplateId: 'baling', plannedDate: '2026-06-01' },
      { taskTemplateId: 'mowing', plannedDate: '2026-07-01' },
      { taskTemplateId: 'mowing', plannedDate: null },
    ],
  );

  expect(templateIds).toEqual(['mowing', 'baling']);
});

test('skips a template that has not been pulled yet', () => {
  expect(listTemplateIds([], [{ taskTemplateId: 'baling' }])).toEqual([]);
});
