import {
  buildCustomer,
  buildMembership,
  buildOrder,
  buildProduct,
  buildQuantityLine,
  buildStaff,
  buildTaskTemplate,
  buildWorkEntry,
} from '@tests/support/factories';

/** Returns the company in which a history starts. It is small, and all three users are owners, so edits collide. */
export function buildSeededCompany(createId, createValue) {
  const createText = () => String(createValue());
  const seededIds = { customerId: createId(), taskTemplateId: createId(), staffId: createId(), productId: createId() };
  const { customerId, taskTemplateId, staffId, productId } = seededIds;
  const memberships = [buildMembership(), buildMembership(), buildMembership()];
  const order = buildOrder({ id: createId(), customerId, taskTemplateId, notes: createText() });
  const workEntry = buildWorkEntry({
    id: createId(),
    orderId: order.id,
    createdBy: memberships[0].userId,
    areaHa: createText(),
    quantityLines: [buildQuantityLine({ id: createId(), productId, quantity: createText() })],
  });
  const records = {
    memberships,
    staff: [buildStaff({ id: staffId })],
    products: [buildProduct({ id: productId })],
    taskTemplates: [buildTaskTemplate({ id: taskTemplateId })],
    customers: [customerId, createId()].map((id) => buildCustomer({ id, phone: createText() })),
    orders: [order],
    workEntries: [workEntry],
  };
  return { records, seededIds };
}
