import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { baler, buildRecordingWorkspace, owner, worker } from '@tests/support/recordingWorkspace';
import { navigateTo, renderApp } from '@tests/support/renderApp';
import { pressText, typeText } from '@tests/support/userEvents';

async function renderList(routeName, membership = owner) {
  const app = await renderApp({ membership, records: buildRecordingWorkspace() });
  await navigateTo(routeName);
  return app;
}

test('an owner adds a machine', async () => {
  const { server } = await renderList('MachineList');

  await pressText('Add machine');
  await typeText('Name', 'Mower');
  await typeText('Type', 'Implement');
  await typeText('Billed rate', '32,10');
  await pressText('Save');

  const expected = { name: 'Mower', billPerHour: '32.1', costPerHour: '0' };
  await waitFor(() =>
    expect(server.requests.findLast(({ body }) => body?.items)?.body.items[0].payload).toMatchObject(expected),
  );
});

test('an owner adds a production product', async () => {
  await renderList('ProductList');

  await pressText('Add product');
  await typeText('Name', 'Silage');
  await pressText('Production');
  await pressText('t');
  await pressText('Save');

  expect(await screen.findByText('Counted in t')).toBeOnTheScreen();
});

test('an ambiguous rate shows both ways to write it', async () => {
  await renderList('StaffList');
  await pressText('Driver 1');

  await typeText('Your cost', '1,250');

  expect(screen.getByText(/Write 1250 or 1\.250/)).toBeOnTheScreen();
});

test('a deactivated machine stays listed as no longer in use', async () => {
  await renderList('MachineList');
  await pressText('Round baler');

  await fireEventAsync(screen.getByLabelText('In use'), 'valueChange', false);
  await pressText('Save');

  expect(await screen.findByText('No longer in use')).toBeOnTheScreen();
});

test("another device's change survives a form that was open meanwhile", async () => {
  const { server } = await renderList('MachineList');
  await pressText('Round baler');
  await typeText('Type', 'Press');
  await act(async () => server.upsertRecord('machines', baler.id, { name: 'Big baler' }));
  await screen.findByText('Big baler');

  await pressText('Save');

  await waitFor(() => expect(server.getRecord(baler.id)).toMatchObject({ name: 'Big baler', type: 'Press' }));
});

test('a worker sees no cost and no add button', async () => {
  await renderList('MachineList', worker);

  await screen.findByText('Round baler');

  expect(screen.queryByText(/Cost|Add machine/)).toBeNull();
});
