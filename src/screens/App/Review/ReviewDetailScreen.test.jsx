import { screen, waitFor } from '@testing-library/react-native';

import { doubleTapText, waitForDoubleTapInterval } from '@tests/support/doubleTap';
import { buildOrder } from '@tests/support/factories';
import { setAirplaneMode } from '@tests/support/phone/phoneControls';
import { baling, customer, owner } from '@tests/support/recordingWorkspace';
import { navigateTo, openTab, renderApp } from '@tests/support/renderApp';
import {
  buildAcceptedEntry,
  buildReviewWorkspace,
  buildSubmittedEntry,
  mowing,
  mowingOrder,
} from '@tests/support/reviewWorkspace';
import { pressText, typeText } from '@tests/support/userEvents';

async function openReview(workEntry, overrides) {
  const records = buildReviewWorkspace({ workEntries: [workEntry], ...overrides });
  const { server } = await renderApp({ records, membership: owner });
  await openTab('Orders');
  await navigateTo('ReviewDetail', { workEntryId: workEntry.id });
  return { server, getServerEntry: () => server.getRecord(workEntry.id) };
}

test('returns an entry with a note', async () => {
  const { getServerEntry } = await openReview(buildSubmittedEntry());
  await pressText('Return with a note');
  await typeText('What needs to change?', 'Diesel is missing');

  await pressText('Return entry');

  await waitFor(() => expect(getServerEntry()).toMatchObject({ status: 'draft', reviewNote: 'Diesel is missing' }));
});

test('requires a note for a return', async () => {
  await openReview(buildSubmittedEntry());
  await pressText('Return with a note');

  await pressText('Return entry');

  expect(await screen.findByText('Tell the driver what to change.')).toBeOnTheScreen();
});

test('checks a moved entry against the task of its new order', async () => {
  const balingOrder = buildOrder({ customerId: customer.id, taskTemplateId: baling.id });
  await openReview(buildSubmittedEntry(), { taskTemplates: [mowing, baling], orders: [mowingOrder, balingOrder] });

  await pressText('Move to another order');
  await pressText('Baling · Open');

  expect(await screen.findByText(/Baling is billed by the piece, but no pieces/)).toBeOnTheScreen();
});

test('accepts an entry on an invoiced order after a move to a new order', async () => {
  const { getServerEntry } = await openReview(buildSubmittedEntry(), { orderStatus: 'invoiced' });

  await pressText('Move to a new order');
  await waitForDoubleTapInterval();
  await pressText('Accept');

  await waitFor(() => expect(getServerEntry().status).toBe('accepted'));
  expect(getServerEntry().orderId).not.toBe(mowingOrder.id);
});

test('a double tap on Move does not accept the entry', async () => {
  const { getServerEntry } = await openReview(buildSubmittedEntry(), { orderStatus: 'invoiced' });

  await doubleTapText('Move to a new order', 'Accept');

  await waitFor(() => expect(getServerEntry().orderId).not.toBe(mowingOrder.id));
  expect(screen.getByText('Accept')).toBeOnTheScreen();
});

test('offers the current prices after reopening', async () => {
  await openReview(buildAcceptedEntry({ billingRates: { [mowing.id]: '45' } }));
  await pressText('Reopen');

  await pressText('Use current prices');

  expect(await screen.findByLabelText('Revenue: €100.00')).toBeOnTheScreen();
});

test('does not offer to reopen an invoiced entry', async () => {
  await openReview(buildAcceptedEntry(), { orderStatus: 'invoiced' });
  await screen.findByText(/This entry has been invoiced/);

  expect(screen.queryByText('Reopen')).toBeNull();
});

test('leads from a missing price to the task editor', async () => {
  await openReview(buildSubmittedEntry(), { taskTemplates: [{ ...mowing, pricePerUnit: '0' }] });

  await pressText('Set the price');

  expect(await screen.findByDisplayValue('Mowing')).toBeOnTheScreen();
});

test('returns to the entry after its price is set', async () => {
  await openReview(buildSubmittedEntry(), { taskTemplates: [{ ...mowing, pricePerUnit: '0' }] });
  await pressText('Set the price');
  await typeText('Price', '50');

  await pressText('Save');

  expect(await screen.findByText('Return with a note')).toBeOnTheScreen();
});

test('does not send an offline acceptance of an entry that the worker changed meanwhile', async () => {
  const workEntry = buildSubmittedEntry();
  const { server, getServerEntry } = await openReview(workEntry);
  await setAirplaneMode(true);
  await pressText('Accept');
  await screen.findByText('Entry accepted');
  server.upsertRecord('workEntries', workEntry.id, { areaHa: '9' });

  await setAirplaneMode(false);
  await navigateTo('ReviewDetail', { workEntryId: workEntry.id });

  expect(await screen.findByText('Your last change to this entry has not gone through.')).toBeOnTheScreen();
  expect(getServerEntry().status).toBe('submitted');
});
