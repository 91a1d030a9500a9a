import {
  buildCustomer,
  buildField,
  buildMembership,
  buildOrder,
  buildProduct,
  buildStaff,
  buildTaskTemplate,
  buildTimeLine,
  buildWorkEntry,
} from './factories';
import { createFakeSyncServer } from './fakeSyncServer';
import { openSyncDevice } from './syncDevice';

const openDevices = [];

afterEach(() => Promise.all(openDevices.splice(0).map((device) => device.close())));

function buildWorkspace() {
  const memberships = [buildMembership({ role: 'owner' }), buildMembership({ role: 'worker' })];
  const staff = buildStaff({ costPerHour: '20', billPerHour: '30' });
  const product = buildProduct({ purchasePrice: '1.5', salePrice: '2' });
  const taskTemplate = buildTaskTemplate();
  const customer = buildCustomer({ phone: '100' });
  const field = buildField({ customerId: customer.id });
  const order = buildOrder({ customerId: customer.id, taskTemplateId: taskTemplate.id });
  const workEntry = buildWorkEntry({
    orderId: order.id,
    createdBy: memberships[1].userId,
    status: 'submitted',
    timeLines: [buildTimeLine({ resourceId: staff.id })],
  });
  const records = {
    memberships,
    staff: [staff],
    products: [product],
    taskTemplates: [taskTemplate],
    customers: [customer],
    fields: [field],
    orders: [order],
    workEntries: [workEntry],
  };
  return { records, staff, product, taskTemplate, customer, field, order, workEntry };
}

async function seedFakeServer(records) {
  return { server: createFakeSyncServer({ records }), memberships: records.memberships };
}

/**
 * Seeds a company with one record per table, by default on a fake server, and returns those records with a synced
 * `ownerDevice` and `workerDevice`. The entry is the worker's, and submitted. Devices are closed after each test.
 *
 * @param {import('./syncBackends').SyncBackend['seedCompany']} [seedCompany]
 */
export async function createSyncFixture(seedCompany = seedFakeServer) {
  const { records, ...workspace } = buildWorkspace();
  const { server, memberships } = await seedCompany(records);

  /** Opens a further device, by default the owner's, that has not synced yet. */
  async function openDevice(options) {
    const device = await openSyncDevice({ server, membership: memberships[0], ...options });
    openDevices.push(device);
    return device;
  }

  const [ownerDevice, workerDevice] = await Promise.all(memberships.map((membership) => openDevice({ membership })));
  await Promise.all([ownerDevice.sync(), workerDevice.sync()]);

  return {
    ...workspace,
    server,
    ownerDevice,
    workerDevice,
    openDevice,
    buildNewOrder: (overrides) =>
      buildOrder({ customerId: workspace.customer.id, taskTemplateId: workspace.taskTemplate.id, ...overrides }),
    buildNewEntry: (overrides) => buildWorkEntry({ orderId: workspace.order.id, status: 'submitted', ...overrides }),
  };
}

/** Runs a cycle whose push gets a 503, which leaves the items of device sent but not applied. */
export async function syncWithFailingPush(server, device) {
  const restoreRoute = server.stubRoute('POST /sync/push', () => ({ status: 503, body: {} }));
  await device.sync();
  restoreRoute();
}
