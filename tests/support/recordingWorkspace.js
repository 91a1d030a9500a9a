import {
  buildCompany,
  buildCustomer,
  buildField,
  buildMachine,
  buildMembership,
  buildOrder,
  buildProduct,
  buildStaff,
  buildTaskTemplate,
  buildWorkEntry,
} from './factories';

// The smallest workspace in which a worker can record: one baling order on two fields.

export const workerStaff = buildStaff({ name: 'Driver 1', costPerHour: '20', billPerHour: '30' });
export const baler = buildMachine({ name: 'Round baler', type: 'Baler', costPerHour: '25', billPerHour: '40' });
export const diesel = buildProduct({ name: 'Diesel', purchasePrice: '1.40', salePrice: '1.75' });
export const hayBales = buildProduct({ name: 'Hay bales', kind: 'production', unit: 'bale' });
export const worker = buildMembership({ role: 'worker', staffId: workerStaff.id, displayName: workerStaff.name });
export const owner = buildMembership();
export const customer = buildCustomer();
export const longMeadow = buildField({ customerId: customer.id, name: 'Long Meadow', areaHa: '6.00' });
export const millField = buildField({ customerId: customer.id, name: 'Mill Field', areaHa: '4.00' });

export const baling = buildTaskTemplate({
  name: 'Baling',
  unitBasis: 'piece',
  pricePerUnit: '8',
  defaultMachineIds: [baler.id],
  defaultConsumableIds: [diesel.id],
  defaultProductionIds: [hayBales.id],
});

export const order = buildOrder({
  customerId: customer.id,
  taskTemplateId: baling.id,
  fieldIds: [longMeadow.id, millField.id],
});

/** Returns the workspace's record arrays by table. A table in overrides replaces the default one. */
export function buildRecordingWorkspace(overrides) {
  return {
    companies: [buildCompany()],
    staff: [workerStaff],
    memberships: [worker, owner],
    machines: [baler],
    products: [diesel, hayBales],
    taskTemplates: [baling],
    customers: [customer],
    fields: [longMeadow, millField],
    orders: [order],
    ...overrides,
  };
}

/** Builds an entry of the worker on the baling order. */
export function buildWorkerEntry(overrides) {
  return buildWorkEntry({ orderId: order.id, createdBy: worker.userId, ...overrides });
}
