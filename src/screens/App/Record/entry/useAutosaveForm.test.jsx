import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { spyOnStorageWrites } from '@tests/support/phone/storageSpies';
import { renderEntry, restartAndReopenEntry } from '@tests/support/recordingSteps';
import { pressLabel, pressText, typeText } from '@tests/support/userEvents';

function changeOnServer({ server, workEntry }, attributes) {
  return act(async () => server.upsertRecord('workEntries', workEntry.id, attributes));
}

/** Makes every storage write fail, and returns the function that ends the failure. */
function failStorageWrites() {
  const spies = spyOnStorageWrites().map((spy) => spy.mockRejectedValue(new Error('disk is full')));
  return () => spies.forEach((spy) => spy.mockRestore());
}

test('typed text survives a restart without a blur', async () => {
  const app = await renderEntry();
  await typeText('Quantity of Diesel', '12,5');
  await typeText('Notes', 'Wet corner');

  await restartAndReopenEntry(app);

  expect(await screen.findByLabelText('Quantity of Diesel')).toHaveDisplayValue('12.5');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Wet corner');
});

test('a pull updates the other inputs and leaves the text that is being typed', async () => {
  const app = await renderEntry();
  await typeText('Notes', 'Wet ');

  await changeOnServer(app, { areaHa: '7.50' });

  expect(await screen.findByDisplayValue('7.5')).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes').props.value).toBe('Wet ');
});

test('submitting keeps a pulled change to an input that was edited earlier', async () => {
  const app = await renderEntry();
  await typeText('Area worked', '5.25');
  await fireEventAsync(screen.getByLabelText('Area worked'), 'blur');
  await waitFor(() => expect(app.getServerEntry().areaHa).toBe('5.25'));
  await changeOnServer(app, { areaHa: '7.25' });
  await screen.findByDisplayValue('7.25');

  await pressText('Submit');

  await waitFor(() => expect(app.getServerEntry()).toMatchObject({ status: 'submitted', areaHa: '7.25' }));
});

test('refused text blocks Submit', async () => {
  await renderEntry();
  await typeText('Quantity of Diesel', '1,2,5');

  await pressText('Submit');

  expect(screen.getByText('Check the red input')).toBeOnTheScreen();
  expect(screen.getByText('Submit')).toBeOnTheScreen();
});

test('refused text leaves the earlier value stored, not its own valid beginning', async () => {
  const app = await renderEntry({ areaHa: '800' });
  await typeText('Area worked', '1,25');
  await typeText('Area worked', '1,250');

  await restartAndReopenEntry(app);

  expect(await screen.findByLabelText('Area worked')).toHaveDisplayValue('800');
});

test('asks before refused text is left behind', async () => {
  await renderEntry();
  await typeText('Quantity of Diesel', '1,2,5');

  await pressLabel('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a failed save is shown, and Submit saves the value again', async () => {
  const { getServerEntry } = await renderEntry();
  const restoreStorage = failStorageWrites();
  await typeText('Notes', 'Wet corner');
  await screen.findByText('Not saved');
  restoreStorage();

  await pressText('Submit');

  expect(await screen.findByText('Received')).toBeOnTheScreen();
  expect(getServerEntry().notes).toBe('Wet corner');
});
