import { screen } from '@testing-library/react-native';

import { renderApp } from '@tests/support/renderApp';
import { buildLoginResponse, stubError, stubSuccess } from '@tests/support/routeStubs';
import { pressText, typeText } from '@tests/support/userEvents';

const INVITATION = { companyName: 'Test Contracting', displayName: 'Driver 1', role: 'worker', hasAccount: false };

async function openJoinScreen() {
  await pressText('Sign in');
  await pressText('Join with an invitation');
}

async function submitCode() {
  await openJoinScreen();
  await typeText('Email', 'driver@windrow.example ');
  await typeText('Code', 'K7QM 4XDP');
  await pressText('Continue');
}

test('a new user chooses a password and enters the workspace', async () => {
  const app = await renderApp({ session: 'signedOut' });
  stubSuccess(app.server, 'POST /invitations/verify', INVITATION);
  const acceptances = stubSuccess(app.server, 'POST /invitations/accept', buildLoginResponse(app));
  await submitCode();

  await typeText('Choose a password', 'a new password');
  await pressText('Join the team');

  expect(await screen.findByText('Customers')).toBeOnTheScreen();
  expect(acceptances).toEqual([{ email: 'driver@windrow.example', code: 'K7QM4XDP', password: 'a new password' }]);
});

test('an existing user is asked for the current password', async () => {
  const { server } = await renderApp({ session: 'signedOut' });
  stubSuccess(server, 'POST /invitations/verify', { ...INVITATION, hasAccount: true });

  await submitCode();

  expect(await screen.findByLabelText('Current password')).toBeOnTheScreen();
});

test.each([
  [400, 'invalid_code', /code is wrong, used or expired/],
  [429, 'too_many_attempts', /Wait 15 minutes/],
])('a %i %s is explained', async (status, code, expectedText) => {
  const { server } = await renderApp({ session: 'signedOut' });
  stubError(server, 'POST /invitations/verify', status, code);

  await submitCode();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('offline, the screen says that it needs a connection', async () => {
  await renderApp({ session: 'signedOut', phoneState: { isAirplaneMode: true } });

  await openJoinScreen();

  expect(await screen.findByText('This needs a connection')).toBeOnTheScreen();
});
