import { screen, waitFor } from '@testing-library/react-native';

import { setAirplaneMode } from '@tests/support/phone/phoneControls';
import { phone } from '@tests/support/phone/phoneState';
import { renderApp } from '@tests/support/renderApp';

import { phonePlatform } from './phonePlatform';

test('a session survives a restart in airplane mode', async () => {
  const app = await renderApp({ session: 'signedOut' });
  await app.signIn();
  await setAirplaneMode(true);

  await app.restart();

  expect(await screen.findByRole('tab', { name: 'More' })).toBeOnTheScreen();
});

test('a signed-in app registers the background task', async () => {
  await renderApp({ session: 'worker' });

  expect(phone.backgroundTaskNames.size).toBe(1);
});

test('sample mode registers no background task', async () => {
  await renderApp({ session: 'sample' });

  expect(phone.backgroundTaskNames.size).toBe(0);
});

test("the app starts in the phone's language", async () => {
  await renderApp({ session: 'signedOut', phoneState: { languageTag: 'de-AT' } });

  expect(screen.getByText('Anmelden')).toBeOnTheScreen();
});

test('keepScreenAwake stays active while another caller is subscribed', async () => {
  const unsubscribe = phonePlatform.keepScreenAwake();
  phonePlatform.keepScreenAwake();

  unsubscribe();

  await waitFor(() => expect(phone.keepAwakeTags.size).toBe(1));
});
