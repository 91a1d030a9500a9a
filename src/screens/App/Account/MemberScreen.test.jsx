import { screen } from '@testing-library/react-native';

import { confirmQuestion } from '@tests/support/confirmQuestion';
import { buildMembership } from '@tests/support/factories';
import { navigateTo, renderApp } from '@tests/support/renderApp';
import { stubSuccess } from '@tests/support/routeStubs';
import { pressText } from '@tests/support/userEvents';

const owner = buildMembership({ displayName: 'Owner 1' });
const worker = buildMembership({ role: 'worker', displayName: 'Driver 1' });

async function openMember(rowText) {
  const app = await renderApp({ membership: owner, records: { memberships: [worker] } });
  stubSuccess(app.server, 'GET /members', [{ id: worker.id, email: 'driver@windrow.example' }]);
  await navigateTo('Team');
  await pressText(rowText);
  return app;
}

test("the screen shows the member's address", async () => {
  await openMember('Driver 1');

  expect(await screen.findByText('driver@windrow.example')).toBeOnTheScreen();
});

test('a changed role shows in the list', async () => {
  const { server } = await openMember('Driver 1');
  server.stubRoute(`PATCH /members/${worker.id}`, ({ body }) => {
    server.upsertRecord('memberships', worker.id, body);
    return { status: 204 };
  });

  await pressText('Office');
  await pressText('Save');

  await screen.findByText('Members · 2');
  expect(screen.getByText('Office')).toBeOnTheScreen();
});

test('a removed member leaves the list', async () => {
  const { server } = await openMember('Driver 1');
  server.stubRoute(`DELETE /members/${worker.id}`, () => {
    server.deleteRecord('memberships', worker.id);
    return { status: 204 };
  });

  await pressText('Remove from team');
  await confirmQuestion();

  expect(await screen.findByText('Members · 1')).toBeOnTheScreen();
});

test('the last owner is told why the role is fixed', async () => {
  await openMember('Office · you');

  expect(await screen.findByText('Your role stays Office')).toBeOnTheScreen();
});
