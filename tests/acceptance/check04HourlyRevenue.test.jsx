import { screen } from '@testing-library/react-native';

import { buildMachine, buildTaskTemplate } from '@tests/support/factories';
import { pickTimes, renderRecordTab } from '@tests/support/recordingSteps';
import { order } from '@tests/support/recordingWorkspace';
import { pressLabel, pressText } from '@tests/support/userEvents';

test('90 machine minutes at 40 per hour, on a task at 60 per hour, earn 150.00', async () => {
  const mowing = buildTaskTemplate({ name: 'Mowing', unitBasis: 'hour', pricePerUnit: '60' });
  await renderRecordTab({
    machines: [buildMachine({ name: 'Mower', billPerHour: '40' })],
    taskTemplates: [mowing],
    orders: [{ ...order, taskTemplateId: mowing.id }],
  });
  await pressText('New record');
  await pressText('Enter by hand');

  await pressText('Add staff or machine');
  await pressText('Mower');
  await pressLabel('Enter times for Mower');
  await pickTimes('08:00', '09:30');
  await pressText('Save');

  expect(await screen.findByLabelText('Revenue: €150.00')).toBeOnTheScreen();
});
