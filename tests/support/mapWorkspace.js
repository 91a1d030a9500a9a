import { buildCustomer, buildMembership, buildOrder, buildStaff, buildTaskTemplate } from './factories';
import { buildPosition, buildSquareField } from './fieldGeometry';
import { makeMapReady } from './phone/phoneControls';
import { renderApp } from './renderApp';

const workerStaff = buildStaff();

export const customer = buildCustomer({ name: 'Hof Birkenweg', phone: '0171 3920011' });
const neighbor = buildCustomer({ name: 'Agrar Eichenfeld' });
const baling = buildTaskTemplate({ name: 'Baling' });
export const mowing = buildTaskTemplate({ name: 'Mowing' });
export const longMeadow = buildSquareField({ name: 'Long Meadow', customerId: customer.id });
export const millField = buildSquareField({ name: 'Mill Field', customerId: neighbor.id, east: 250 });
export const distantField = buildSquareField({ name: 'Far Acre', customerId: neighbor.id, east: 4_050 });

export const IN_LONG_MEADOW = { locationPermission: 'granted', position: buildPosition(50, 50) };

export function buildLongMeadowOrder(overrides) {
  return buildOrder({ customerId: customer.id, taskTemplateId: baling.id, fieldIds: [longMeadow.id], ...overrides });
}

/** Opens the app on a workspace of three fields. */
export function renderMapWorkspace({ role = 'owner', records, phoneState = IN_LONG_MEADOW } = {}) {
  return renderApp({
    membership: buildMembership({ role, staffId: workerStaff.id }),
    records: {
      staff: [workerStaff],
      customers: [customer, neighbor],
      taskTemplates: [baling, mowing],
      fields: [distantField, millField, longMeadow],
      ...records,
    },
    phoneState,
  });
}

/** As renderMapWorkspace, with the Google map loaded. */
export async function renderLoadedMap(options) {
  const app = await renderMapWorkspace(options);
  await makeMapReady();
  return app;
}
