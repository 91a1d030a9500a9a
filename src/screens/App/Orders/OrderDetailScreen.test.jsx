import { screen, waitFor } from '@testing-library/react-native';

import { confirmQuestion } from '@tests/support/confirmQuestion';
import { doubleTapText, waitForDoubleTapInterval } from '@tests/support/doubleTap';
import { phone } from '@tests/support/phone/phoneState';
import { owner, worker } from '@tests/support/recordingWorkspace';
import { navigateTo, openTab, renderApp } from '@tests/support/renderApp';
import {
  buildAcceptedEntry,
  buildBalerLine,
  buildStaffLine,
  buildReviewWorkspace,
  buildSubmittedEntry,
  mowingOrder,
} from '@tests/support/reviewWorkspace';
import { pressText } from '@tests/support/userEvents';

const timedEntry = buildAcceptedEntry({
  timeLines: [buildStaffLine('08:00', '09:00'), buildBalerLine('08:00', '09:00')],
});

async function openOrder({ membership = owner, ...overrides }) {
  const app = await renderApp({ records: buildReviewWorkspace(overrides), membership });
  await openTab('Orders');
  await navigateTo('OrderDetail', { orderId: mowingOrder.id });
  return app;
}

test('splits the cost for an owner', async () => {
  await openOrder({ workEntries: [timedEntry] });

  expect(await screen.findByLabelText('Cost: €45.00')).toBeOnTheScreen();
  expect(screen.getByText('Staff €20.00')).toBeOnTheScreen();
  expect(screen.getByText('Machines €25.00')).toBeOnTheScreen();
});

test('shows a worker revenue without cost or margin', async () => {
  await openOrder({ membership: worker, workEntries: [timedEntry] });

  expect(await screen.findByLabelText('Revenue: €100.00')).toBeOnTheScreen();
  expect(screen.queryByText(/Cost|Margin|Staff €/)).toBeNull();
});

test('offers a worker no owner action on a done order', async () => {
  await openOrder({ membership: worker, orderStatus: 'done' });
  await screen.findByText('Order details');

  expect(screen.queryByText(/Mark invoiced|Set back|Edit|Delete/)).toBeNull();
});

test('lets a worker start an order and mark it done', async () => {
  const { server } = await openOrder({ membership: worker, orderStatus: 'open' });

  await pressText('Mark as started');
  await waitForDoubleTapInterval();
  await pressText('Mark as done');
  await confirmQuestion();

  await waitFor(() => expect(server.getRecord(mowingOrder.id).status).toBe('done'));
});

test('a double tap on Start does not mark the order done', async () => {
  const { server } = await openOrder({ orderStatus: 'open' });

  await doubleTapText('Mark as started', 'Mark as done');

  await waitFor(() => expect(server.getRecord(mowingOrder.id).status).toBe('in_progress'));
  expect(screen.getByText('Mark as done')).toBeOnTheScreen();
});

test('marks a done order invoiced after naming its amount', async () => {
  const { server } = await openOrder({ orderStatus: 'done', workEntries: [timedEntry] });

  await pressText('Mark invoiced');
  await screen.findByText('Mark €100.00 as invoiced?');
  await confirmQuestion();

  await waitFor(() => expect(server.getRecord(mowingOrder.id).status).toBe('invoiced'));
});

test('warns of a draft before invoicing', async () => {
  await openOrder({ orderStatus: 'done', workEntries: [timedEntry, buildSubmittedEntry({ status: 'draft' })] });

  await pressText('Mark invoiced');

  expect(await screen.findByText(/1 draft has not been submitted/)).toBeOnTheScreen();
});

test('offers invoicing once the submitted entry is reviewed', async () => {
  await openOrder({ orderStatus: 'done', workEntries: [buildSubmittedEntry()] });

  await pressText('Review 1 entry first');
  await pressText('Accept');

  expect(await screen.findByText('Mark invoiced')).toBeOnTheScreen();
});

test('steps an order back', async () => {
  const { server } = await openOrder({ orderStatus: 'done' });

  await pressText('Set back to “In progress”');

  await waitFor(() => expect(server.getRecord(mowingOrder.id).status).toBe('in_progress'));
});

test('returns to the list after deleting an open order', async () => {
  await openOrder({ orderStatus: 'open' });

  await pressText('Delete order');
  await confirmQuestion();

  expect(await screen.findByText('Plan your first order')).toBeOnTheScreen();
});

test('says so when another device deletes the order', async () => {
  const { server } = await openOrder({ orderStatus: 'open' });

  server.deleteRecord('orders', mowingOrder.id);

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

test("starts a worker's timer", async () => {
  await openOrder({ membership: worker, orderStatus: 'open' });

  await pressText('Start work');

  expect(await screen.findByLabelText('Stop Driver 1')).toBeOnTheScreen();
});

test('exports the billed lines of an invoiced order', async () => {
  await openOrder({ orderStatus: 'invoiced', workEntries: [buildAcceptedEntry()] });

  await pressText('Export CSV');

  await waitFor(() => expect(phone.sharedFiles[0].text).toMatch(/Invoiced,.*,Mowing,2,ha,50,100.00/));
});
