import { screen } from '@testing-library/react-native';

import { buildCustomerWorkspace } from '@tests/support/customerWorkspace';
import { buildMembership, buildStaff, buildTimeLine, buildWorkEntry } from '@tests/support/factories';
import { openTab, renderApp } from '@tests/support/renderApp';
import { pressText } from '@tests/support/userEvents';

describe('a customer', () => {
  const EDIT_CONTROL_NAMES = ['Edit customer', 'Add field', 'Edit Long Meadow', 'Archive', 'Delete'];

  async function listEditControlNames(session) {
    await renderApp({ session, records: buildCustomerWorkspace() });
    await openTab('Customers');
    await pressText('Hof Birkenweg');
    await screen.findByText('Long Meadow');
    return EDIT_CONTROL_NAMES.filter((name) => screen.queryByRole('button', { name }));
  }

  test('has no edit controls for a worker', async () => {
    expect(await listEditControlNames('worker')).toEqual([]);
  });

  test('has every edit control for an owner', async () => {
    expect(await listEditControlNames('owner')).toEqual(EDIT_CONTROL_NAMES);
  });
});

describe("a worker's own entry", () => {
  async function openOwnEntry(status) {
    const workspace = buildCustomerWorkspace();
    const workerStaff = buildStaff();
    const membership = buildMembership({ role: 'worker', staffId: workerStaff.id });
    const workEntry = buildWorkEntry({
      orderId: workspace.orders[0].id,
      createdBy: membership.userId,
      status,
      areaHa: '1',
      notes: 'Gate was locked.',
      timeLines: [buildTimeLine({ resourceId: workerStaff.id })],
    });
    await renderApp({
      session: 'worker',
      membership,
      records: { ...workspace, staff: [workerStaff], workEntries: [workEntry] },
    });
    await openTab('Record');
    await pressText('Baling · Hof Birkenweg');
  }

  function listEditControls() {
    return [
      ...screen.queryAllByDisplayValue(/.*/),
      ...screen.queryAllByRole('button', { name: /^(Add|Start|Submit|Done|Delete|Remove)/ }),
    ];
  }

  test('is read-only once accepted', async () => {
    await openOwnEntry('accepted');

    expect(await screen.findByText('Accepted by the office. It can no longer be changed.')).toBeOnTheScreen();
    expect(listEditControls().length).toBe(0);
  });

  test('is editable while it is only submitted', async () => {
    await openOwnEntry('submitted');

    expect(listEditControls().length).toBeGreaterThan(0);
  });
});
