import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { RADIUS_STEPS_KM } from '@domain/radius';
import { buildCustomerWorkspace, listVisibleCustomerNames, POSITION_IN_FIELD } from '@tests/support/customerWorkspace';
import { pressHardwareBack, setPosition } from '@tests/support/phone/phoneControls';
import { openTab, renderApp } from '@tests/support/renderApp';
import { pressLabel, pressText, typeText } from '@tests/support/userEvents';

const records = buildCustomerWorkspace();
const LOCATED_PHONE = { locationPermission: 'granted', position: POSITION_IN_FIELD };

async function openList(options) {
  await renderApp({ records, phoneState: LOCATED_PHONE, ...options });
  await openTab('Customers');
}

test('lists the customers that are not archived from A to Z', async () => {
  await openList();

  expect(listVisibleCustomerNames()).toEqual([
    'Agrar Eichenfeld',
    'Biohof Sonnenhang',
    'Gemeinde Oberau',
    'Hof Birkenweg',
  ]);
});

test('shows the distance of each customer that has a position', async () => {
  await openList();

  const distances = screen.getAllByText(/^(Here|.*km)$/).map((element) => element.props.children);
  expect(distances).toEqual(['3.3\u00a0km', '11.1\u00a0km', 'Here']);
});

test('offers a worker no add button', async () => {
  await openList({ session: 'worker' });

  expect(screen.queryByLabelText('Add customer')).toBeNull();
});

test('tells a worker with an empty workspace to ask the office', async () => {
  await openList({ session: 'worker', records: {} });

  expect(screen.getByText('Ask your office to add customers')).toBeOnTheScreen();
});

describe('search', () => {
  test('narrows the list', async () => {
    await openList();

    await typeText('Search', '0171 3920');

    await waitFor(() => expect(listVisibleCustomerNames()).toEqual(['Hof Birkenweg']));
  });

  test('offers all customers when nothing matches', async () => {
    await openList();
    await typeText('Search', 'xyz');

    await pressText('Show all customers');

    await waitFor(() => expect(listVisibleCustomerNames()).toHaveLength(4));
  });

  test('offers an archived customer that matches', async () => {
    await openList();
    await typeText('Search', 'ziegelei');
    await screen.findByText('No customer matches');

    await pressText('Show 1 archived customer');

    expect(listVisibleCustomerNames()).toEqual(['Alte Ziegelei']);
  });
});

describe('filter sheet', () => {
  test('updates the activity counts when a town is selected', async () => {
    await openList();
    await pressLabel('Filter customers');

    await pressText('Town');
    await pressLabel('Oberau, 2 customers');

    expect(screen.getByLabelText('Baling, 1 customer')).toBeOnTheScreen();
    expect(screen.getByLabelText('Mowing, 0 customers')).toBeOnTheScreen();
  });

  test('applies the radius of the slider', async () => {
    await openList();
    await pressText('Near me');
    await pressLabel('Filter customers');

    fireEvent(screen.getByLabelText('Yard or a field within'), 'valueChange', RADIUS_STEPS_KM.indexOf(0.5));
    await pressText('Show 1 customer');

    expect(listVisibleCustomerNames()).toEqual(['Hof Birkenweg']);
  });

  test('keeps the selection when the hardware back button closes it', async () => {
    await openList();
    await pressLabel('Filter customers');
    await pressLabel('Mowing, 1 customer');

    await pressHardwareBack();

    expect(listVisibleCustomerNames()).toEqual(['Agrar Eichenfeld']);
  });

  test('disables the radius with an explanation while location is denied', async () => {
    await openList({ phoneState: { locationPermission: 'denied' } });

    await pressLabel('Filter customers');

    expect(screen.getByText('Near me')).toBeDisabled();
    expect(screen.getByText('Distances and the radius filter need your location.')).toBeOnTheScreen();
    expect(screen.getByText('Turn on location')).toBeEnabled();
  });
});

describe('radius', () => {
  test('reports the customers without a position', async () => {
    await openList();

    await pressText('Near me');

    expect(screen.getByText(/^1 customer has no yard or field/)).toBeOnTheScreen();
  });

  test('follows the position', async () => {
    await openList();
    await pressText('Near me');

    await setPosition({ lat: 52.1, lng: 10.01 });

    expect(listVisibleCustomerNames()).toEqual(['Biohof Sonnenhang']);
  });

  test('requests the location permission on first use', async () => {
    await openList({ phoneState: { locationPromptResult: 'granted', position: POSITION_IN_FIELD } });

    await pressText('Near me');

    await waitFor(() => expect(listVisibleCustomerNames()).toEqual(['Agrar Eichenfeld', 'Hof Birkenweg']));
  });

  test('lists every customer under a notice until the first fix', async () => {
    await openList({ phoneState: { locationPermission: 'granted', position: null } });

    await pressText('Near me');

    expect(screen.getByText('Finding your position…')).toBeOnTheScreen();
    expect(listVisibleCustomerNames()).toHaveLength(4);
  });

  test('is removed by its chip', async () => {
    await openList();
    await pressText('Near me');

    await pressLabel('Remove filter: Within 5 km');

    expect(listVisibleCustomerNames()).toHaveLength(4);
  });

  test('survives opening a customer and another tab', async () => {
    await openList();
    await pressText('Near me');

    await pressText('Hof Birkenweg');
    await pressLabel('Back');
    await openTab('More');
    await openTab('Customers');

    expect(listVisibleCustomerNames()).toEqual(['Agrar Eichenfeld', 'Hof Birkenweg']);
  });
});
