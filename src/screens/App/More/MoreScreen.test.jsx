import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { COMPANY_ID } from '@tests/support/factories';
import { setAirplaneMode } from '@tests/support/phone/phoneControls';
import { openTab, renderApp } from '@tests/support/renderApp';
import { pressLabel, pressText, typeText } from '@tests/support/userEvents';

async function renderMoreTab(session) {
  const app = await renderApp({ session });
  await openTab('More');
  return app;
}

test("a worker sees none of the owner's links", async () => {
  await renderMoreTab('worker');

  expect(screen.queryByText(/Reports|Import|Team|Level of detail|Business settings/)).toBeNull();
});

test('an owner shares costs with workers', async () => {
  const { server } = await renderMoreTab('owner');
  await pressText('Business settings');

  await fireEventAsync(screen.getByLabelText('Drivers see costs'), 'valueChange', true);
  await pressText('Save');

  await waitFor(() => expect(server.getRecord(COMPANY_ID).shareCostsWithWorkers).toBe(true));
});

test('leaving a changed form asks first', async () => {
  await renderMoreTab('owner');
  await pressText('Business settings');
  await typeText('Business name', 'Renamed');

  await pressLabel('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('lowering the level of detail says what is no longer billed', async () => {
  await renderMoreTab('owner');
  await pressText('Level of detail');

  await pressText('Standard');

  expect(await screen.findByText(/priced per piece or tonne earn nothing/)).toBeOnTheScreen();
});

test('the chosen language survives a restart', async () => {
  const app = await renderMoreTab('worker');
  await pressText('Language and appearance');
  await pressText('Deutsch');

  await app.restart();

  expect(await screen.findByText('Kunden')).toBeOnTheScreen();
});

test('signing out with unsent work warns', async () => {
  await renderMoreTab('owner');
  await setAirplaneMode(true);
  await pressText('Business settings');
  await typeText('Business name', 'Renamed');
  await pressText('Save');

  await pressText('Sign out');

  expect(await screen.findByText('1 change has not reached the office')).toBeOnTheScreen();
});
