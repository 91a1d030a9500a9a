import { screen, waitFor } from '@testing-library/react-native';

import { doubleTapText } from '@tests/support/doubleTap';
import { setWindowSize } from '@tests/support/phone/phoneControls';
import { millField, owner, worker } from '@tests/support/recordingWorkspace';
import { navigateTo, openTab, renderApp } from '@tests/support/renderApp';
import { buildReviewWorkspace, buildSubmittedEntry } from '@tests/support/reviewWorkspace';
import { pressText } from '@tests/support/userEvents';

const AREA_WARNING = /5.00 ha recorded is 25 % more than the field's 4.00 ha/;
const entryWithoutWarnings = buildSubmittedEntry({ updatedAt: '2026-07-14T12:00:00Z' });
const oversizedEntry = buildSubmittedEntry({ fieldIds: [millField.id], areaHa: '5' });
const records = buildReviewWorkspace({ workEntries: [entryWithoutWarnings, oversizedEntry] });

async function openInbox() {
  const { server } = await renderApp({ records, membership: owner });
  await openTab('Orders');
  await pressText('2 entries to review');
  return { listStatuses: () => [entryWithoutWarnings, oversizedEntry].map(({ id }) => server.getRecord(id).status) };
}

test('accepts only the entries without warnings', async () => {
  const { listStatuses } = await openInbox();

  await pressText('Accept 1 without warnings');
  await pressText('Accept');

  await waitFor(() => expect(listStatuses()).toEqual(['accepted', 'submitted']));
});

test('opens the next entry after an acceptance', async () => {
  await openInbox();
  await pressText('€100.00');

  await pressText('Accept and next');

  expect(await screen.findByText(AREA_WARNING)).toBeOnTheScreen();
});

test('a double tap does not accept the next entry unseen', async () => {
  const { listStatuses } = await openInbox();
  await pressText('€100.00');

  await doubleTapText('Accept and next', 'Accept');

  await waitFor(() => expect(listStatuses()).toEqual(['accepted', 'submitted']));
  expect(screen.getByText(AREA_WARNING)).toBeOnTheScreen();
});

test('Undo puts an accepted entry back into the inbox', async () => {
  await openInbox();
  await pressText('€100.00');
  await pressText('Accept and next');
  await screen.findByText('Accept');

  await pressText('Undo');

  expect(await screen.findByText('Accept and next')).toBeOnTheScreen();
});

test('shows the first entry beside the list in the wide layout', async () => {
  await setWindowSize({ width: 1440, height: 900 });
  await renderApp({ records, membership: owner });

  await openTab('Review');

  expect(await screen.findByText('Accept and next')).toBeOnTheScreen();
  expect(screen.getByText('Check area')).toBeOnTheScreen();
});

test('is closed to a worker', async () => {
  await renderApp({ records, membership: worker });

  await navigateTo('ReviewList');

  expect(await screen.findByText('Only for the office')).toBeOnTheScreen();
});
