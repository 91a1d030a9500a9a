import { screen, waitFor, within } from '@testing-library/react-native';

import { buildQuantityLine } from '@tests/support/factories';
import { renderEntry, renderRecordTab } from '@tests/support/recordingSteps';
import { buildWorkerEntry, diesel, longMeadow, owner, worker } from '@tests/support/recordingWorkspace';
import { navigateTo } from '@tests/support/renderApp';
import { pressText, typeText } from '@tests/support/userEvents';

const meadowAttributes = { fieldIds: [longMeadow.id], areaHa: '6' };

describe('area', () => {
  test('follows the chosen fields', async () => {
    await renderEntry(meadowAttributes);

    await pressText('Long Meadow');
    await pressText('Mill Field');
    await pressText('Done');

    expect(screen.getByLabelText('Area worked')).toHaveDisplayValue('10');
  });

  test('gets a warning above 110 % of the fields', async () => {
    await renderEntry(meadowAttributes);

    await typeText('Area worked', '6,9');

    expect(await screen.findByText('6.90 ha is 15 % more than the field area of 6.00 ha.')).toBeOnTheScreen();
  });

  test('takes what a colleague left with "Use remaining"', async () => {
    const otherEntry = buildWorkerEntry({
      ...meadowAttributes,
      areaHa: '2.5',
      status: 'submitted',
      createdBy: owner.userId,
    });
    await renderEntry(meadowAttributes, { workEntries: [otherEntry] });

    await pressText('Use remaining 3.50 ha');

    expect(screen.getByLabelText('Area worked')).toHaveDisplayValue('3.5');
  });
});

describe('price', () => {
  const quantityLines = [buildQuantityLine({ productId: diesel.id, quantity: '40' })];

  test('is broken down by line', async () => {
    await renderEntry({ quantityLines });

    await pressText('Show breakdown');

    expect(within(screen.getByTestId('price-breakdown')).getByText('40 l · €1.75 per l')).toBeOnTheScreen();
  });

  test('has no cost or margin for a worker', async () => {
    await renderEntry({ quantityLines });

    await pressText('Show breakdown');

    expect(screen.queryByText(/Cost|Margin/)).toBeNull();
  });

  test('has the margin for the owner', async () => {
    await renderEntry({ quantityLines }, {}, owner);

    expect(await screen.findByLabelText('Margin: +€14.00')).toBeOnTheScreen();
  });
});

describe('permissions', () => {
  async function openEntryAs(membership, attributes) {
    const workEntry = buildWorkerEntry(attributes);
    const { server } = await renderRecordTab({ workEntries: [workEntry] }, membership);
    await navigateTo('WorkEntry', { workEntryId: workEntry.id });
    return () => server.getRecord(workEntry.id);
  }

  test.each([
    ['an accepted entry', owner, { status: 'accepted' }, /can no longer be changed/],
    ["a colleague's entry", worker, { createdBy: owner.userId }, /Only they and the office/],
  ])('%s is read-only', async (_, membership, attributes, expectedNotice) => {
    await openEntryAs(membership, attributes);

    expect(await screen.findByText(expectedNotice)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Area worked|Notes|Start|Quantity/)).toBeNull();
    expect(screen.queryByText(/Submit|Done|Add|Delete/)).toBeNull();
  });

  test("the owner corrects a worker's submitted entry", async () => {
    const getServerEntry = await openEntryAs(owner, { status: 'submitted' });

    await typeText('Area worked', '4.25');

    await waitFor(() => expect(getServerEntry()).toMatchObject({ status: 'submitted', areaHa: '4.25' }));
  });
});

test("shows the office's note on a returned entry", async () => {
  await renderEntry({ reviewNote: 'Bales are missing' });

  expect(await screen.findByText('Bales are missing')).toBeOnTheScreen();
});

test('says so when the server rejects a change', async () => {
  const { server } = await renderEntry();
  server.rejectItems(() => 'forbidden');

  await typeText('Notes', 'Wet corner');

  expect(await screen.findByText(/did not reach the office/)).toBeOnTheScreen();
});

test('deletes a draft after a question', async () => {
  await renderEntry();

  await pressText('Delete draft');
  await pressText('Delete');

  expect(await screen.findByText('Record your first job')).toBeOnTheScreen();
});
