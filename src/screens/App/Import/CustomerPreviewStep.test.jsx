import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildSheet } from '@tests/support/importFactories';
import { renderImportPreview } from '@tests/support/importScreen';
import { spyOnStorageWrites } from '@tests/support/phone/storageSpies';
import { pressLabel, pressText } from '@tests/support/userEvents';

const LINES = ['Name;Town;Postcode', 'Hof Birkenweg;Dresden;01067', 'Gut Erlenbach;Oberau', 'Total'];

function renderPreview(...sheets) {
  return renderImportPreview('customers', { sheets });
}

function waitForServerCustomers(server, expectedCustomers) {
  return waitFor(() => expect(server.listRecords('customers')).toMatchObject(expectedCustomers));
}

function mockNextStorageWrite(implementation) {
  spyOnStorageWrites().forEach((spy) => spy.mockImplementationOnce(implementation));
}

test('sends the valid rows to the server', async () => {
  const { server } = await renderPreview(buildSheet(LINES));

  await pressText('Import 2 customers');

  await waitForServerCustomers(server, [
    { name: 'Hof Birkenweg', town: 'Dresden', postcode: '01067' },
    { name: 'Gut Erlenbach', town: 'Oberau', postcode: null },
  ]);
});

test('the "To check" filter shows only the problem rows, with their row numbers', async () => {
  await renderPreview(buildSheet(LINES));

  await pressText('To check');

  expect(screen.getByText('Row 4: The town is missing.')).toBeOnTheScreen();
  expect(screen.queryByText('Hof Birkenweg')).toBeNull();
});

test('leaves out a deselected row', async () => {
  const { server } = await renderPreview(buildSheet(LINES));

  await pressText('Hof Birkenweg');
  await pressText('Import 1 customer');

  await waitForServerCustomers(server, [{ name: 'Gut Erlenbach' }]);
});

test('"Select none" disables the import', async () => {
  await renderPreview(buildSheet(LINES));

  await pressText('Select none');

  expect(screen.getByText('Nothing to import')).toBeDisabled();
});

test('finds nothing new in a file that was just imported', async () => {
  await renderPreview(buildSheet(LINES));
  await pressText('Import 2 customers');

  await pressText('Import another file');
  await pressText('Choose file');

  expect(await screen.findByText('Nothing new in this file')).toBeOnTheScreen();
});

test('reads a role from the column that the user chooses', async () => {
  const { server } = await renderPreview(buildSheet(['Name;By', 'Møllegård;Tønder']));

  for (const text of ['Choose columns', 'Town', 'By', 'Done', 'Import 1 customer']) {
    await pressText(text);
  }

  await waitForServerCustomers(server, [{ name: 'Møllegård', town: 'Tønder' }]);
});

test('leaves out a deselected sheet', async () => {
  await renderPreview(buildSheet(LINES, 'North'), buildSheet(['Kunde;Ort', 'Ziegenhof;Lindenau'], 'South'));

  for (const text of ['2 of 2 sheets', 'North', 'Done']) {
    await pressText(text);
  }

  expect(screen.getByText('Import 1 customer')).toBeOnTheScreen();
});

test('shows the progress while a write is pending', async () => {
  await renderPreview(buildSheet(LINES));
  let resolveWrite;
  mockNextStorageWrite(() => new Promise((resolve) => (resolveWrite = resolve)));

  fireEvent.press(screen.getByText('Import 2 customers'));
  await waitFor(() => expect(resolveWrite).toBeDefined());

  expect(screen.getByLabelText('Saving customers')).toHaveAccessibilityValue({ now: 0, max: 2 });
  resolveWrite();
  await screen.findByText('2 customers imported');
});

test('returns to the preview with its selection when a write fails', async () => {
  await renderPreview(buildSheet(LINES));
  await pressText('Hof Birkenweg');
  mockNextStorageWrite(() => Promise.reject(new Error('disk is full')));

  await pressText('Import 1 customer');

  expect(await screen.findByText('The import stopped after 0 of 1')).toBeOnTheScreen();
  expect(screen.getByText('Import 1 customer')).toBeEnabled();
});

test('asks before Back discards changed choices', async () => {
  await renderPreview(buildSheet(LINES));
  await pressText('Hof Birkenweg');

  await pressLabel('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
