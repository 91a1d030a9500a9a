import { screen, waitFor } from '@testing-library/react-native';

import { confirmQuestion } from '@tests/support/confirmQuestion';
import { setAirplaneMode } from '@tests/support/phone/phoneControls';
import { renderEntry, renderRecordTab } from '@tests/support/recordingSteps';
import { customer, order } from '@tests/support/recordingWorkspace';
import { navigateTo } from '@tests/support/renderApp';
import { pressLabel, pressText, typeText } from '@tests/support/userEvents';

const REJECTION_REASON = /One of the values is not allowed/;

async function editNotes(prepareServer) {
  const app = await renderEntry();
  await prepareServer(app.server);
  await typeText('Notes', 'Wet corner');
  await navigateTo('SyncStatus');
  return app;
}

test('a pending change is listed with its attempts and their reason', async () => {
  await editNotes(() => setAirplaneMode(true));

  expect(await screen.findByText(/^Tried .*: no connection/)).toBeOnTheScreen();
});

test('"Sync now" sends a pending change, which is then listed as delivered', async () => {
  const { server } = await editNotes((fakeServer) => fakeServer.setIsReachable(false));
  await screen.findByText('No connection');
  server.setIsReachable(true);

  await pressText('Sync now');

  expect(await screen.findByText('Reached the office')).toBeOnTheScreen();
});

test('a synced draft is named as not submitted', async () => {
  await editNotes(() => {});

  expect(await screen.findByText(/1 of your entries is still a draft/)).toBeOnTheScreen();
});

describe('a failed change', () => {
  async function openFailedItem() {
    const app = await editNotes((server) => server.rejectItems(() => 'invalid_item'));
    await pressText(REJECTION_REASON);
    app.server.rejectItems(() => null);
    return app;
  }

  test('stays readable', async () => {
    await openFailedItem();

    expect(await screen.findByText('Wet corner')).toBeOnTheScreen();
  });

  test('can be retried', async () => {
    const { getServerEntry } = await openFailedItem();

    await pressText('Try again');

    await waitFor(() => expect(getServerEntry().notes).toBe('Wet corner'));
  });

  test('can be edited', async () => {
    const { getServerEntry } = await openFailedItem();

    await pressText('Edit');
    await typeText('Notes', 'Corrected');

    await waitFor(() => expect(getServerEntry().notes).toBe('Corrected'));
  });

  test('can be discarded', async () => {
    await openFailedItem();

    await pressText('Discard');
    await confirmQuestion();

    expect(await screen.findByText('Everything has reached the office')).toBeOnTheScreen();
  });
});

describe('an entry on a new order that failed', () => {
  async function recordOnRejectedOrder() {
    const app = await renderRecordTab({ orders: [{ ...order, status: 'done', plannedDate: '2020-05-04' }] });
    app.server.rejectItems(({ table }) => (table === 'orders' ? 'invalid_item' : null));
    await navigateTo('NewRecord', { customerId: customer.id });
    await pressLabel(/^Task:/);
    await pressText('Baling');
    await pressText('Enter by hand');
    await screen.findByText('Submit');
    await navigateTo('SyncStatus');
    return app;
  }

  test('says what it waits for', async () => {
    await recordOnRejectedOrder();

    expect(await screen.findByText('Goes after: Order “Baling · Hof Birkenweg”')).toBeOnTheScreen();
  });

  test('can be moved to another order when the failed one is discarded', async () => {
    const { server } = await recordOnRejectedOrder();
    await pressText(REJECTION_REASON);

    await pressText('Discard');
    await pressText('Move and keep');
    await pressText('4 May 2020');

    await waitFor(() => expect(server.listRecords('workEntries')).toMatchObject([{ orderId: order.id }]));
  });
});
