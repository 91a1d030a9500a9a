import { screen } from '@testing-library/react-native';

import { navigateTo, renderApp } from '@tests/support/renderApp';
import { stubError, stubSuccess } from '@tests/support/routeStubs';
import { pressText, typeText } from '@tests/support/userEvents';

async function submitChange() {
  await navigateTo('ChangePassword');
  await typeText('Current password', 'the old password');
  await typeText('New password', ' a new password ');
  await pressText('Save');
}

test('both passwords are sent as typed', async () => {
  const { server } = await renderApp({ session: 'worker' });
  const changes = stubSuccess(server, 'POST /password/change');

  await submitChange();

  await screen.findByText('Password changed');
  expect(changes).toEqual([{ currentPassword: 'the old password', newPassword: ' a new password ' }]);
});

test('an incorrect current password is reported inline', async () => {
  const { server } = await renderApp({ session: 'worker' });
  stubError(server, 'POST /password/change', 400, 'incorrect_password');

  await submitChange();

  expect(await screen.findByText(/not the current password/)).toBeOnTheScreen();
});
