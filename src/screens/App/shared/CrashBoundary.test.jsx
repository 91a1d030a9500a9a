import { screen } from '@testing-library/react-native';

import { setAirplaneMode } from '@tests/support/phone/phoneControls';
import { renderEntry } from '@tests/support/recordingSteps';
import { navigateTo } from '@tests/support/renderApp';
import { typeText } from '@tests/support/userEvents';

test('a screen that fails to render still reports the unsent work', async () => {
  await renderEntry();
  await setAirplaneMode(true);
  await typeText('Notes', 'Wet corner');

  // This screen throws without its params.
  await navigateTo('PhotoViewer');

  expect(await screen.findByText(/^1 change has not reached the office yet/)).toBeOnTheScreen();
  console.error.mockClear();
});
