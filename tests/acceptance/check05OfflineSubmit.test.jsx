import { screen } from '@testing-library/react-native';

import { setAirplaneMode } from '@tests/support/phone/phoneControls';
import { renderRecordTab } from '@tests/support/recordingSteps';
import { pressText } from '@tests/support/userEvents';

async function submitInAirplaneMode() {
  const app = await renderRecordTab();
  await setAirplaneMode(true);
  await pressText('New record');
  await pressText('Enter by hand');
  await pressText('Submit');
  return app;
}

test('an entry submitted in airplane mode is marked as pending', async () => {
  const { server } = await submitInAirplaneMode();

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(server.listRecords('workEntries')).toEqual([]);
});

test('it reaches the office when the network returns, and nothing stays pending', async () => {
  const { server } = await submitInAirplaneMode();

  await setAirplaneMode(false);

  expect(await screen.findByText('Received')).toBeOnTheScreen();
  expect(await screen.findByText('Synced')).toBeOnTheScreen();
  expect(server.listRecords('workEntries')).toMatchObject([{ status: 'submitted' }]);
});
