import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { setAirplaneMode, setAppState } from '@tests/support/phone/phoneControls';
import { openTab, renderApp } from '@tests/support/renderApp';
import { pressText, typeText } from '@tests/support/userEvents';

async function submitSignIn({ email, password }) {
  await pressText('Sign in');
  await typeText('Email', email);
  await typeText('Password', password);
  await fireEventAsync(screen.getByLabelText('Password'), 'submitEditing');
}

test('signing in leads to the Map tab', async () => {
  const app = await renderApp({ session: 'signedOut' });

  await app.signIn();

  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
});

test('a malformed address is refused beside its input', async () => {
  await renderApp({ session: 'signedOut' });

  await submitSignIn({ email: 'driver', password: 'wrong' });

  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
});

test('a wrong password is reported inline', async () => {
  const { server } = await renderApp({ session: 'signedOut' });

  await submitSignIn({ ...server.getLogin(), password: 'wrong' });

  expect(await screen.findByText('The email address or password is wrong.')).toBeOnTheScreen();
});

test('a first sign-in without a connection says so', async () => {
  const { server } = await renderApp({ session: 'signedOut', phoneState: { isAirplaneMode: true } });

  await submitSignIn(server.getLogin());

  expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
});

test('a user with several memberships chooses a company', async () => {
  const { server, membership } = await renderApp({ session: 'signedOut' });
  server.stubRoute('POST /auth/login', (request, logIn) => {
    const response = logIn(request);
    response.body.memberships.unshift({ ...membership, id: 'other', companyId: 'other', companyName: 'Other Farm' });
    return response;
  });
  await submitSignIn(server.getLogin());

  await pressText('Test Contracting');

  await openTab('More');
  expect(await screen.findByText('Office · Test Contracting')).toBeOnTheScreen();
});

test('an interrupted download can be retried', async () => {
  const { server } = await renderApp({ session: 'signedOut' });
  const restorePull = server.stubRoute('GET /sync/pull', () => ({ status: 503 }));
  await submitSignIn(server.getLogin());
  await screen.findByText('The download was interrupted');
  restorePull();

  await pressText('Try again');

  expect(await screen.findByText('Customers')).toBeOnTheScreen();
});

test('a signed-in user enters without a connection after a restart', async () => {
  const app = await renderApp();
  await setAirplaneMode(true);

  await app.restart();

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
});

test('a refused refresh returns to Sign-in with the address filled in', async () => {
  const { server } = await renderApp();

  await act(async () => server.revokeSessions());
  await setAppState('active');

  expect(await screen.findByLabelText('Email')).toHaveDisplayValue(server.getLogin().email);
});
