import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { buildPinField, buildPosition } from '@tests/support/fieldGeometry';
import { getFieldCard, tapField, tapMap } from '@tests/support/mapDriver';
import {
  buildLongMeadowOrder,
  customer,
  distantField,
  longMeadow,
  millField,
  mowing,
  renderLoadedMap,
  renderMapWorkspace,
} from '@tests/support/mapWorkspace';
import { setPosition } from '@tests/support/phone/phoneControls';
import { phone } from '@tests/support/phone/phoneState';
import { navigateTo } from '@tests/support/renderApp';
import { pressText } from '@tests/support/userEvents';

describe('field card', () => {
  test('opens by itself for the current field', async () => {
    await renderMapWorkspace({ records: { orders: [buildLongMeadowOrder()] } });

    expect(screen.getByTestId('field-card')).toHaveTextContent(/Long Meadow.*You are here.*1\.00 ha · Baling open/);
  });

  test('follows the device into another field', async () => {
    await renderMapWorkspace();

    await setPosition(buildPosition(300, 50));

    expect(getFieldCard().getByText('Mill Field')).toBeOnTheScreen();
  });

  test('shows the distance to a tapped field', async () => {
    await renderLoadedMap();

    await tapField(millField);

    expect(getFieldCard().getByText('200 m')).toBeOnTheScreen();
  });

  test('returns to the current field after a tap on the ground', async () => {
    await renderLoadedMap();
    await tapField(millField);

    await tapMap([9.99, 52]);

    expect(getFieldCard().getByText('Long Meadow')).toBeOnTheScreen();
  });

  test('opens for the marker of a field without a boundary', async () => {
    const pinField = buildPinField({ name: 'Paddock', customerId: customer.id, north: 200 });
    await renderLoadedMap({ records: { fields: [pinField] } });

    await fireEventAsync.press(screen.getByTestId(`symbol-${pinField.id}`));

    expect(getFieldCard().getByText('Paddock')).toBeOnTheScreen();
  });

  test('opens for the fieldId of the route', async () => {
    await renderMapWorkspace();

    await navigateTo('Map', { fieldId: distantField.id });

    expect(getFieldCard().getByText('Far Acre')).toBeOnTheScreen();
  });

  test('calls the customer', async () => {
    await renderMapWorkspace();

    await fireEventAsync.press(getFieldCard().getByLabelText('Call'));

    expect(phone.openedUrls).toEqual(['tel:01713920011']);
  });

  test('has no edit button for a worker', async () => {
    await renderMapWorkspace({ role: 'worker' });

    expect(getFieldCard().queryByLabelText('Edit field')).toBeNull();
  });
});

describe('New record here', () => {
  function waitForRunningEntry(server, order) {
    const expectedEntry = { orderId: order.id, fieldIds: [longMeadow.id], timeLines: [{ endAt: null }] };
    return waitFor(() => expect(server.listRecords('workEntries')).toMatchObject([expectedEntry]));
  }

  test("starts the timer on the field's open order with the first tap after launch", async () => {
    const order = buildLongMeadowOrder();
    const { server } = await renderMapWorkspace({ role: 'worker', records: { orders: [order] } });

    await pressText('New record here');

    await waitForRunningEntry(server, order);
  });

  test('starts the timer with the second tap if the field has several open orders', async () => {
    const mowingOrder = buildLongMeadowOrder({ taskTemplateId: mowing.id });
    const { server } = await renderMapWorkspace({ records: { orders: [buildLongMeadowOrder(), mowingOrder] } });

    await pressText('New record here');
    await pressText('Mowing');

    await waitForRunningEntry(server, mowingOrder);
  });

  test('opens the new record screen if the only order is done', async () => {
    await renderMapWorkspace({ records: { orders: [buildLongMeadowOrder({ status: 'done' })] } });

    await pressText('New record here');

    expect(await screen.findByText('New record')).toBeOnTheScreen();
  });
});
