import { act, screen, waitFor } from '@testing-library/react-native';

import { buildStaff } from '@tests/support/factories';
import { navigateTo, renderApp } from '@tests/support/renderApp';
import { stubError, stubSuccess } from '@tests/support/routeStubs';
import { pressLabel, pressText, typeText } from '@tests/support/userEvents';

const EMAIL = 'driver@windrow.example';

async function submitInvitation() {
  await navigateTo('Invite');
  await typeText('Email', EMAIL);
  await typeText('Name', 'Driver 2');
  await pressText('Send invitation');
}

test('an invitation is for a worker with a new staff record by default', async () => {
  const { server } = await renderApp();
  const invitations = stubSuccess(server, 'POST /invitations');

  await submitInvitation();

  await screen.findByText(`Invitation sent to ${EMAIL}`);
  expect(invitations).toEqual([
    { email: EMAIL, displayName: 'Driver 2', role: 'worker', staffId: null, language: 'en' },
  ]);
});

test("typing an employee's name links their staff record", async () => {
  const staff = buildStaff({ name: 'driver 2' });
  const { server } = await renderApp({ records: { staff: [staff] } });
  const invitations = stubSuccess(server, 'POST /invitations');

  await submitInvitation();

  await waitFor(() => expect(invitations).toMatchObject([{ staffId: staff.id }]));
});

test.each([
  ['', 'Driver 7'],
  ['Typed name', 'Typed name'],
])('choosing a staff record turns the name %j into %j', async (typedName, expectedName) => {
  await renderApp({ records: { staff: [buildStaff({ name: 'Driver 7' })] } });
  await navigateTo('Invite');
  await typeText('Name', typedName);

  await pressText('Create a new one');
  await pressText('Driver 7');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue(expectedName);
});

test('a reply that arrives after the user went back closes no other screen', async () => {
  const { server } = await renderApp();
  let sendResponse;
  server.stubRoute('POST /invitations', () => new Promise((resolve) => (sendResponse = resolve)));
  await navigateTo('Team');
  await submitInvitation();
  await pressLabel('Back');

  await act(async () => sendResponse({ status: 204 }));

  await screen.findByText(`Invitation sent to ${EMAIL}`);
  expect(screen.getByText('Members · 1')).toBeOnTheScreen();
});

test('an unsent staff record is pushed before the invitation that names it', async () => {
  const { server } = await renderApp();
  const invitations = stubSuccess(server, 'POST /invitations');
  const restorePush = server.stubRoute('POST /sync/push', () => ({ status: 503 }));
  await navigateTo('StaffEdit');
  await typeText('Name', 'Driver 7');
  await pressText('Save');
  await navigateTo('Invite');
  await pressText('Create a new one');
  await pressText('Driver 7');
  restorePush();

  await submitInvitation();

  await screen.findByText(`Invitation sent to ${EMAIL}`);
  expect(server.getRecord(invitations[0].staffId).name).toBe('Driver 7');
});

test('an unavailable mail queue is reported inline', async () => {
  const { server } = await renderApp();
  stubError(server, 'POST /invitations', 503, 'mail_unavailable');

  await submitInvitation();

  expect(await screen.findByText(/cannot send email right now/)).toBeOnTheScreen();
});

test('sample mode refuses the invitation without a request', async () => {
  const { server } = await renderApp({ session: 'sample' });

  await submitInvitation();

  await waitFor(() => expect(screen.getAllByText(/Sign in to your own business/)).toHaveLength(2));
  expect(server.requests).toEqual([]);
});
