import { screen, waitFor } from '@testing-library/react-native';

import { convertToVertex } from '@domain/geometry';
import { confirmQuestion } from '@tests/support/confirmQuestion';
import { SQUARE_CORNERS } from '@tests/support/factories';
import { buildFix, buildPosition, buildSquareField, buildSquareRing } from '@tests/support/fieldGeometry';
import { sendMarkerEvent, tapMap } from '@tests/support/mapDriver';
import { buildLongMeadowOrder, customer, longMeadow, renderMapWorkspace } from '@tests/support/mapWorkspace';
import { makeMapReady, setPosition } from '@tests/support/phone/phoneControls';
import { phone } from '@tests/support/phone/phoneState';
import { navigateTo } from '@tests/support/renderApp';
import { pressLabel, pressText, typeText } from '@tests/support/userEvents';

const [A, B, C, D] = SQUARE_CORNERS;
const NORTH_OF_C = convertToVertex(buildPosition(100, 200));

async function openForm({ field, ...options } = {}) {
  const app = await renderMapWorkspace(options);
  await navigateTo('FieldEdit', field ? { fieldId: field.id } : { customerId: customer.id });
  return app;
}

async function openMap(buttonText, options) {
  const app = await openForm(options);
  await pressText(buttonText);
  await makeMapReady();
  return app;
}

async function saveAndExpectField(server, expectedAttributes) {
  await pressText('Save field');
  await waitFor(() => expect(server.listRecords('fields')).toContainEqual(expect.objectContaining(expectedAttributes)));
}

describe('drawing', () => {
  beforeEach(() => openMap('Draw on the map'));

  test('draws a polyline until there are three vertices', async () => {
    await tapMap(A, B);

    expect(screen.getByTestId('draft-polyline').props.coordinates).toHaveLength(2);
    expect(screen.queryByTestId('draft-polygon')).toBeNull();
  });

  test('refuses a boundary that crosses itself', async () => {
    await tapMap(A, C, B, D);

    expect(screen.getByText(/The outline crosses itself/)).toBeOnTheScreen();
    expect(screen.getByText('Done')).toBeDisabled();
  });

  test('keeps the vertices of a crossing boundary editable', async () => {
    await tapMap(A, B, convertToVertex(buildPosition(-50, 50)), D);
    expect(screen.getByText('Done')).toBeDisabled();

    await sendMarkerEvent('vertex-2', 'dragEnd', C);

    expect(screen.getByText('1.00 ha')).toBeOnTheScreen();
  });

  test('undoes the last tap', async () => {
    await tapMap(D, C, B, A);

    await pressLabel('Undo');

    expect(screen.getByText('0.50 ha')).toBeOnTheScreen();
  });

  test('keeps an unfinished boundary when going back to the form', async () => {
    await tapMap(A, B);

    await pressLabel('Back');

    expect(screen.getByText('2 corners')).toBeOnTheScreen();
    expect(screen.getByText('An outline needs at least three corners.')).toBeOnTheScreen();
  });

  test('asks before a drawn boundary is discarded', async () => {
    await tapMap(A, B, C);
    await pressText('Done');

    await pressLabel('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('adjusting a stored boundary', () => {
  beforeEach(() => openMap('Edit outline', { field: longMeadow }));

  test('updates the area during a drag', async () => {
    await sendMarkerEvent('vertex-2', 'drag', NORTH_OF_C);

    expect(screen.getByText('1.50 ha')).toBeOnTheScreen();
  });

  test('turns a dragged midpoint into a vertex', async () => {
    await sendMarkerEvent('midpoint-3', 'dragEnd', convertToVertex(buildPosition(50, 140)));

    expect(screen.getByText('1.20 ha')).toBeOnTheScreen();
  });

  test('inserts a tap into the nearest edge', async () => {
    await tapMap(convertToVertex(buildPosition(120, 50)));

    expect(screen.getByText('1.10 ha')).toBeOnTheScreen();
  });

  test('removes the selected vertex', async () => {
    await sendMarkerEvent('vertex-1', 'press', B);

    await pressText('Remove');

    expect(screen.getByText('3 corners')).toBeOnTheScreen();
  });

  test('undoes Clear', async () => {
    await pressText('Clear');
    expect(screen.queryByTestId('draft-polygon')).toBeNull();

    await pressLabel('Undo');

    expect(screen.getByText('1.00 ha')).toBeOnTheScreen();
  });
});

describe('walking', () => {
  const phoneState = { locationPermission: 'granted', position: buildFix(0, 0) };

  test('builds the boundary from accurate fixes', async () => {
    await openMap('Walk the edge', { phoneState });

    for (const fix of [buildFix(100, 0), buildFix(180, 50, 65), buildFix(100, 100), buildFix(0, 100)]) {
      await setPosition(fix);
    }

    expect(screen.getByText('1.00 ha')).toBeOnTheScreen();
  });

  test('warns of a weak signal', async () => {
    await openMap('Walk the edge', { phoneState });

    await setPosition(buildFix(50, 0, 65));

    expect(screen.getByText(/GPS is too weak/)).toBeOnTheScreen();
  });

  test('keeps the screen awake until it is stopped', async () => {
    await openMap('Walk the edge', { phoneState });
    expect(phone.keepAwakeTags.size).toBe(1);

    await pressText('Stop walking');

    expect(phone.keepAwakeTags.size).toBe(0);
  });

  test('explains a refused permission', async () => {
    await openMap('Walk the edge', { phoneState: { locationPromptResult: 'denied' } });

    expect(await screen.findByText('Location is off')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('keeps the holes of an edited boundary', async () => {
    const hole = buildSquareRing({ east: 20, north: 20, side: 50 });
    const field = buildSquareField({ customerId: customer.id, holes: [hole] });
    const { server } = await openMap('Edit outline', { field, records: { fields: [field] } });

    await sendMarkerEvent('vertex-2', 'dragEnd', NORTH_OF_C);
    await pressText('Done');

    await saveAndExpectField(server, {
      areaHa: '1.25',
      boundary: { type: 'Polygon', coordinates: [[A, B, NORTH_OF_C, D, A], hole] },
    });
  });

  test('stores a manual area in place of the computed one', async () => {
    const { server } = await openForm({ field: longMeadow });

    await typeText('Area entered by hand', '0,95');

    await saveAndExpectField(server, { areaHa: '0.95', areaSource: 'manual', boundary: longMeadow.boundary });
  });

  test('stores a pin and a manual area without a boundary', async () => {
    const { server } = await openMap('Set on the map');
    await tapMap([10.01, 52.02]);
    await pressText('Use this pin');

    await typeText('Name', 'Paddock');
    await typeText('Area', '2.25');

    await saveAndExpectField(server, { boundary: null, areaHa: '2.25', centroidLat: 52.02, centroidLng: 10.01 });
  });

  test('names the missing pin and area', async () => {
    await openForm();

    await pressText('Save field');

    expect(await screen.findByText('Draw an outline or set a pin.')).toBeOnTheScreen();
    expect(screen.getByText('Without an outline, enter the area.')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  test('removes an unused field and leaves the edited form', async () => {
    await openForm({ field: longMeadow });
    await typeText('Name', 'Unsaved name');

    await pressText('Delete field');
    await confirmQuestion();

    expect(await screen.findByText('1 field within 2 km')).toBeOnTheScreen();
  });

  test('is replaced by an explanation for a field that an order uses', async () => {
    await openForm({ field: longMeadow, records: { orders: [buildLongMeadowOrder()] } });

    expect(screen.getByText(/so it cannot be deleted/)).toBeOnTheScreen();
    expect(screen.queryByText('Delete field')).toBeNull();
  });
});

test('a worker gets no form', async () => {
  await openForm({ role: 'worker', field: longMeadow });

  expect(screen.getByText('Fields are kept by the office')).toBeOnTheScreen();
});
