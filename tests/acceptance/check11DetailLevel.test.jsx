import { screen } from '@testing-library/react-native';

import { buildCompany, buildQuantityLine } from '@tests/support/factories';
import { renderEntry } from '@tests/support/recordingSteps';
import { diesel, hayBales, owner } from '@tests/support/recordingWorkspace';
import { openTab } from '@tests/support/renderApp';
import { pressText } from '@tests/support/userEvents';

const quantityLines = [
  buildQuantityLine({ productId: diesel.id, quantity: '38.5' }),
  buildQuantityLine({ kind: 'production', productId: hayBales.id, quantity: '84', unit: 'bale' }),
];

function renderEntryAtLevelBasic() {
  return renderEntry({ quantityLines }, { companies: [buildCompany({ detailLevel: 'basic' })] }, owner);
}

test('level basic hides the consumable and production sections', async () => {
  await renderEntryAtLevelBasic();

  expect(await screen.findByLabelText('Area worked')).toBeOnTheScreen();
  expect(screen.queryByText(/Consumables|Diesel/)).toBeNull();
  expect(screen.queryByText(/Production|Hay bales/)).toBeNull();
});

test('switching to full shows the lines that were entered before', async () => {
  await renderEntryAtLevelBasic();

  await openTab('More');
  await pressText('Level of detail');
  await pressText('Full');
  await openTab('Record');

  expect(await screen.findByLabelText('Quantity of Diesel')).toHaveDisplayValue('38.5');
  expect(screen.getByLabelText('Quantity of Hay bales')).toHaveDisplayValue('84');
});
