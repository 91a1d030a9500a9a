import { pressButton } from '@tests/support/browser/buttons';
import { expect, test } from '@tests/support/browser/fixtures';

import { captureScreen } from './captureScreen';

test("the browser's date picker", async ({ openDevice, t }) => {
  const device = await openDevice({ session: 'sample' });
  await device.openTab('orders');
  await pressButton(device, t('orders:newOrder'));
  await pressButton(device, t('orders:plannedDate'));
  await captureScreen(device, 'DateTimePicker', 'date');

  await device.page.getByTestId('date-time-picker').fill('0026-07-14');

  await expect(device.page.getByTestId('date-time-confirm')).toBeDisabled();
});
