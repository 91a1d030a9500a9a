import { screen } from '@testing-library/react-native';

import { setAirplaneMode } from '@tests/support/phone/phoneControls';
import { renderApp } from '@tests/support/renderApp';
import { buildLoginResponse, stubSuccess } from '@tests/support/routeStubs';
import { pressText, typeText } from '@tests/support/userEvents';

async function openSignIn({ isEnabled, phoneState }) {
  const app = await renderApp({ session: 'signedOut', phoneState });
  stubSuccess(app.server, 'GET /registration', { isEnabled });
  await pressText('Sign in');
  return app;
}

test.each([
  [true, 1],
  [false, 0],
])('with isEnabled=%s, Sign-in has %i link to registration', async (isEnabled, expectedCount) => {
  await openSignIn({ isEnabled });

  await screen.findByText('New to Windrow?');
  expect(screen.queryAllByText('Register a business')).toHaveLength(expectedCount);
});

test('the link appears when the connection returns', async () => {
  await openSignIn({ isEnabled: true, phoneState: { isAirplaneMode: true } });

  await setAirplaneMode(false);

  expect(await screen.findByText('Register a business')).toBeOnTheScreen();
});

test('a verified address registers a company and enters its workspace', async () => {
  const app = await openSignIn({ isEnabled: true });
  stubSuccess(app.server, 'POST /registration/code');
  stubSuccess(app.server, 'POST /registration/verify', { hasAccount: false });
  const registrations = stubSuccess(app.server, 'POST /registration', buildLoginResponse(app));
  await pressText('Register a business');
  await typeText('Email', 'owner@windrow.example');
  await pressText('Send code');
  await typeText('Code', 'K7QM 4XDP');
  await pressText('Continue');

  await typeText('Business name', 'Oberau Contracting ');
  await typeText('Currency', 'chf');
  await typeText('Your name', 'Owner 1');
  await typeText('Choose a password', 'a new password');
  await pressText('Create business');

  expect(await screen.findByText('Customers')).toBeOnTheScreen();
  expect(registrations).toEqual([
    {
      email: 'owner@windrow.example',
      code: 'K7QM 4XDP',
      companyName: 'Oberau Contracting',
      currency: 'CHF',
      displayName: 'Owner 1',
      password: 'a new password',
      shouldCreateStaff: false,
      language: 'en',
    },
  ]);
});
