import { screen } from '@testing-library/react-native';

import { pickTimes, renderEntry } from '@tests/support/recordingSteps';
import { pressLabel, pressText, typeText } from '@tests/support/userEvents';

test('a staff line from 08:00 to 10:17 with a 12 minute pause shows 125 minutes', async () => {
  await renderEntry();

  await pressLabel('Enter times for Driver 1');
  await pickTimes('08:00', '10:17');
  await typeText('Pause', '12');
  await pressText('Save');

  expect(await screen.findByText('125 min')).toBeOnTheScreen();
  expect(screen.getByText('08:00 – 10:17 · 12 min pause')).toBeOnTheScreen();
});
