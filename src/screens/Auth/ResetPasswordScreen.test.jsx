import { screen } from '@testing-library/react-native';

import { renderApp } from '@tests/support/renderApp';
import { buildLoginResponse, stubError, stubSuccess } from '@tests/support/routeStubs';
import { pressLabel, pressText, typeText } from '@tests/support/userEvents';

const EMAIL = 'driver@windrow.example';

async function openCodeStep() {
  const app = await renderApp({ session: 'signedOut' });
  const codeRequests = stubSuccess(app.server, 'POST /password/reset-code');
  await pressText('Sign in');
  await typeText('Email', EMAIL);
  await pressText('Forgot your password?');
  await pressText('Send code');
  await screen.findByText('Check your inbox');
  return { ...app, codeRequests };
}

async function submitReset({ code = 'k7qm 4xdp', newPassword = 'a new password' } = {}) {
  await typeText('Code', code);
  await typeText('New password', newPassword);
  await pressText('Save and sign in');
}

test('a reset signs the user in with the new password', async () => {
  const app = await openCodeStep();
  stubSuccess(app.server, 'POST /password/reset');
  const logins = stubSuccess(app.server, 'POST /auth/login', buildLoginResponse(app));

  await submitReset();

  expect(await screen.findByText('Customers')).toBeOnTheScreen();
  expect(logins).toEqual([{ email: EMAIL, password: 'a new password' }]);
});

test('a failed sign-in after the reset returns to Sign-in', async () => {
  const { server } = await openCodeStep();
  stubSuccess(server, 'POST /password/reset');
  stubError(server, 'POST /auth/login', 400, 'no_membership');

  await submitReset();

  expect(await screen.findByText('Join with an invitation')).toBeOnTheScreen();
});

test.each([
  [{ code: 'K7QM' }, 'The code has 8 letters and digits.'],
  [{ newPassword: 'short' }, 'Use at least 8 characters.'],
])('%j is refused beside its input', async (values, expectedText) => {
  await openCodeStep();

  await submitReset(values);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a new code goes to the same address', async () => {
  const { codeRequests } = await openCodeStep();

  await pressText('Send a new code');

  await screen.findByText('Another email is on its way');
  expect(codeRequests).toEqual(Array(2).fill({ email: EMAIL, language: 'en' }));
});

test('Back returns to the address', async () => {
  await openCodeStep();

  await pressLabel('Back');

  expect(await screen.findByText('Send code')).toBeOnTheScreen();
});
