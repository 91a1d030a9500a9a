import { act, screen } from '@testing-library/react-native';

import { buildMembership } from '@tests/support/factories';
import { setAirplaneMode } from '@tests/support/phone/phoneControls';
import { navigateTo, renderApp } from '@tests/support/renderApp';
import { stubError, stubSuccess } from '@tests/support/routeStubs';
import { pressText } from '@tests/support/userEvents';

const NEW_INVITATION = {
  email: 'driver@windrow.example',
  displayName: 'Driver 2',
  role: 'worker',
  staffId: null,
  language: 'de',
};
const EXPIRED_INVITATION = { ...NEW_INVITATION, id: 'first', expiresAt: '2020-01-01T00:00:00Z' };

async function openTeam() {
  const app = await renderApp();
  stubSuccess(app.server, 'GET /invitations', [EXPIRED_INVITATION]);
  await navigateTo('Team');
  await screen.findByText('Driver · expired');
  return app;
}

test('an expired invitation is sent again unchanged', async () => {
  const { server } = await openTeam();
  const invitations = stubSuccess(server, 'POST /invitations');
  await pressText('Driver 2');

  await pressText('Send again');

  await screen.findByText('Invitation sent to driver@windrow.example');
  expect(invitations).toEqual([NEW_INVITATION]);
});

test('a revoked invitation leaves the list', async () => {
  const { server } = await openTeam();
  server.stubRoute('DELETE /invitations/first', () => {
    stubSuccess(server, 'GET /invitations', []);
    return { status: 204 };
  });
  await pressText('Driver 2');

  await pressText('Withdraw invitation');

  expect(await screen.findByText(/^None at the moment/)).toBeOnTheScreen();
});

test('an accepted invitation leaves the list while the screen is open', async () => {
  const { server } = await openTeam();
  const member = buildMembership({ role: 'worker' });
  stubSuccess(server, 'GET /invitations', []);

  await act(async () => server.upsertRecord('memberships', member.id, member));

  expect(await screen.findByText(/^None at the moment/)).toBeOnTheScreen();
});

test('invitations that failed to load can be loaded again', async () => {
  const { server } = await renderApp();
  stubError(server, 'GET /invitations', 500, 'server_error');
  await navigateTo('Team');
  await screen.findByText(/could not be loaded/);
  stubSuccess(server, 'GET /invitations', [EXPIRED_INVITATION]);

  await pressText('Try again');

  expect(await screen.findByText('Driver 2')).toBeOnTheScreen();
});

test('offline, the screen says that it needs a connection', async () => {
  await openTeam();

  await setAirplaneMode(true);

  expect(await screen.findByText('This needs a connection')).toBeOnTheScreen();
});

test('a worker cannot open the team', async () => {
  await renderApp({ session: 'worker' });

  await navigateTo('Team');

  expect(await screen.findByText('Only for the office')).toBeOnTheScreen();
});
