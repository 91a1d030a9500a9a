import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildSheet } from '@tests/support/importFactories';
import { renderImportScreen } from '@tests/support/importScreen';
import { setAirplaneMode } from '@tests/support/phone/phoneControls';
import { pressText } from '@tests/support/userEvents';

test('tells a worker that only the office can import', async () => {
  await renderImportScreen('customers', { session: 'worker' });

  expect(screen.getByText('Only the office can import')).toBeOnTheScreen();
});

test('takes no file in sample mode', async () => {
  await renderImportScreen('customers', { session: 'sample' });

  expect(screen.getByText('This needs a connection')).toBeOnTheScreen();
  expect(screen.getByText('Choose file')).toBeDisabled();
});

test('says that it needs a connection when a file is chosen offline', async () => {
  await renderImportScreen('customers');
  await setAirplaneMode(true);

  await pressText('Choose file');

  expect(await screen.findByText(/Importing needs a connection/)).toBeOnTheScreen();
});

test('refuses a file of another kind without uploading it', async () => {
  const { server } = await renderImportScreen('customers', { fileName: 'invoice.pdf' });

  await pressText('Choose file');

  expect(await screen.findByText(/Choose an Excel workbook/)).toBeOnTheScreen();
  expect(server.requests.map(({ route }) => route)).not.toContain('POST /imports/customers');
});

test('names the cause when the server refuses a file', async () => {
  await renderImportScreen('fields', { response: { status: 422, body: { code: 'missing_projection', message: '' } } });

  await pressText('Choose file');

  expect(await screen.findByText(/The projection is missing/)).toBeOnTheScreen();
});

test('ignores a response that arrives after Cancel', async () => {
  let resolveResponse;
  await renderImportScreen('customers', { response: new Promise((resolve) => (resolveResponse = resolve)) });
  fireEvent.press(screen.getByText('Choose file'));

  await pressText('Cancel');
  await act(async () => resolveResponse({ status: 200, body: { sheets: [buildSheet(['Name;Town'])] } }));

  expect(screen.getByText('Choose file')).toBeOnTheScreen();
  expect(screen.queryByText(/was not imported/)).toBeNull();
});
