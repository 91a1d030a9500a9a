import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildProduct, buildQuantityLine } from '@tests/support/factories';
import { renderEntry } from '@tests/support/recordingSteps';
import { diesel } from '@tests/support/recordingWorkspace';
import { pressLabel, pressText, typeText } from '@tests/support/userEvents';

const DIESEL_INPUT = 'Quantity of Diesel';

function getQuantities(workEntry) {
  return workEntry.quantityLines.map((line) => Number(line.quantity));
}

test('shows each step of 3,05 as it is typed, and stores 3.05 in one line', async () => {
  const { getServerEntry } = await renderEntry();

  for (const text of ['3', '3,', '3,0', '3,05']) {
    await typeText(DIESEL_INPUT, text);
    expect(screen.getByLabelText(DIESEL_INPUT)).toHaveDisplayValue(text);
  }

  await waitFor(() => expect(getQuantities(getServerEntry())).toEqual([3.05]));
});

test('counts every tap on plus, also before the last one is saved', async () => {
  const { getServerEntry } = await renderEntry();

  for (let tapCount = 0; tapCount < 3; tapCount += 1) {
    fireEvent.press(screen.getByLabelText('Increase Hay bales'));
  }

  await waitFor(() => expect(getQuantities(getServerEntry())).toEqual([3]));
});

test('shows both ways to write a number that could be a thousand', async () => {
  await renderEntry();

  await typeText(DIESEL_INPUT, '1,250');

  expect(await screen.findByText(/Write 1250 or 1\.250/)).toBeOnTheScreen();
});

test('prices an added product in the chosen unit', async () => {
  await renderEntry({}, { products: [buildProduct({ name: 'Lime', unit: 't', salePrice: '400' })] });
  await pressLabel('Add consumable');
  await pressText('Lime');

  await typeText('Quantity of Lime', '750');
  await pressLabel('Options for Lime');
  await pressText('kg');
  await pressText('Done');

  expect(await screen.findByLabelText('Revenue: €300.00')).toBeOnTheScreen();
});

test('Undo restores a removed line', async () => {
  await renderEntry({ quantityLines: [buildQuantityLine({ productId: diesel.id, quantity: '38.5' })] });
  await pressLabel('Options for Diesel');
  await pressText('Remove');
  await waitFor(() => expect(screen.getByLabelText(DIESEL_INPUT)).toHaveDisplayValue(''));

  await pressText('Undo');

  expect(await screen.findByDisplayValue('38.5')).toBeOnTheScreen();
});
