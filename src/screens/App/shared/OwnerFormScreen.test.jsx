import { screen } from '@testing-library/react-native';

import { baling, buildRecordingWorkspace } from '@tests/support/recordingWorkspace';
import { navigateTo, renderApp } from '@tests/support/renderApp';

test.each([
  ['CompanySettings', undefined],
  ['CustomerEdit', undefined],
  ['DetailLevel', undefined],
  ['Invite', undefined],
  ['TaskTemplateEdit', { taskTemplateId: baling.id }],
])('%s is closed to a worker', async (routeName, params) => {
  await renderApp({ session: 'worker', records: buildRecordingWorkspace() });

  await navigateTo(routeName, params);

  expect(await screen.findByText('Only for the office')).toBeOnTheScreen();
});
