import { screen, waitFor } from '@testing-library/react-native';

import { buildQuantityLine } from '@tests/support/factories';
import { setAirplaneMode } from '@tests/support/phone/phoneControls';
import { phone } from '@tests/support/phone/phoneState';
import { renderEntry } from '@tests/support/recordingSteps';
import { diesel } from '@tests/support/recordingWorkspace';
import { navigateTo } from '@tests/support/renderApp';
import { pressLabel, pressText, typeText } from '@tests/support/userEvents';

const dieselLine = buildQuantityLine({ productId: diesel.id, quantity: '10' });
const THEIR_EDIT = { notes: 'Dry', areaHa: '4', quantityLines: [{ ...dieselLine, quantity: '30' }] };

/** Edits an entry offline while changeOnServer(server, workEntryId) changes it too, and opens the conflict. */
async function openConflict(changeOnServer, summaryPattern) {
  const app = await renderEntry({ status: 'submitted', quantityLines: [dieselLine] });
  await setAirplaneMode(true);
  await typeText('Quantity of Diesel', '20');
  await typeText('Notes', 'Wet corner');
  changeOnServer(app.server, app.workEntry.id);
  await navigateTo('SyncStatus');
  await setAirplaneMode(false);
  await pressText(summaryPattern);
  return app;
}

describe('both sides edited', () => {
  const editOnServer = (server, workEntryId) => server.upsertRecord('workEntries', workEntryId, THEIR_EDIT);

  test('a line is compared by its product and quantity', async () => {
    await openConflict(editOnServer, /^Changed twice/);

    expect(await screen.findByText('Quantity · Diesel')).toBeOnTheScreen();
    expect(screen.getByLabelText('Theirs: 30 l')).toBeOnTheScreen();
  });

  test('a change to another attribute is listed as merged', async () => {
    await openConflict(editOnServer, /^Changed twice/);

    expect(await screen.findByText('Merged automatically')).toBeOnTheScreen();
    expect(screen.getByText('4.00 ha')).toBeOnTheScreen();
  });

  test('a side can be chosen per attribute', async () => {
    const { getServerEntry } = await openConflict(editOnServer, /^Changed twice/);

    await pressLabel('Theirs: Dry');
    await pressText('Save my selection');

    await waitFor(() => expect(Number(getServerEntry().quantityLines[0].quantity)).toBe(20));
    expect(getServerEntry().notes).toBe('Dry');
  });

  test('keeping theirs leaves nothing to send', async () => {
    await openConflict(editOnServer, /^Changed twice/);

    await pressText('Keep theirs');

    expect(await screen.findByText('Everything has reached the office')).toBeOnTheScreen();
  });
});

test('an entry that was deleted elsewhere can be brought back with the edit', async () => {
  const deleteOnServer = (server, workEntryId) => server.deleteRecord('workEntries', workEntryId);
  const { getServerEntry } = await openConflict(deleteOnServer, /someone else deleted it/);

  await pressText('Bring it back');

  await waitFor(() => expect(getServerEntry()).toMatchObject({ deletedAt: null, notes: 'Wet corner' }));
});

test('an edit that lost to acceptance can be shared as text', async () => {
  const acceptOnServer = (server, workEntryId) =>
    server.upsertRecord('workEntries', workEntryId, { status: 'accepted' });
  await openConflict(acceptOnServer, 'Accepted before your change arrived');

  await pressText('Share as text');

  expect(phone.sharedTexts).toEqual([expect.stringMatching(/^Entry: Baling · Hof Birkenweg\n[^]*Notes: Wet corner/)]);
});
