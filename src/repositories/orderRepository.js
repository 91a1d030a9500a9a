import { AppError } from '@domain/AppError';
import { canDeleteOrder, checkInvoiceable, getPreviousStatus, hasFixedAttributes } from '@domain/orderRules';
import { calculateInvoiceAmount } from '@domain/orderTotals';
import { parseAttributes } from '@domain/schemas/attributeSchemas';
import { orderSchema } from '@domain/schemas/orderSchema';

import { buildDelete, buildUpsert } from './changes';
import { getExistingRecord } from './existingRecord';
import { buildForwardSteps } from './orderChanges';
import { createOwnerWrite } from './ownerWrite';

const FIXED_ATTRIBUTE_NAMES = ['customerId', 'taskTemplateId'];

function checkFixedAttributes(records, baseRecord, payload) {
  const order = getExistingRecord(records, 'orders', baseRecord.id);
  const changedName = FIXED_ATTRIBUTE_NAMES.find((name) => payload[name] !== baseRecord[name]);
  if (changedName && hasFixedAttributes(records, order)) {
    const message = `${changedName} is fixed while order id=${order.id} has accepted work entries`;
    throw new AppError('orders:errors.fixedAttributes', message);
  }
}

function buildInvoiceChange(records, { orderId, amount }) {
  const order = getExistingRecord(records, 'orders', orderId);
  checkInvoiceable(records, order);
  const currentAmount = calculateInvoiceAmount(records, order);
  if (!currentAmount.eq(amount)) {
    const message = `order id=${orderId} has amount=${currentAmount}, expected ${amount}`;
    throw new AppError('orders:errors.amountChanged', message);
  }
  return buildUpsert('orders', orderId, { status: 'invoiced' });
}

export function createOrderRepository({ replica, createId, getMembership }) {
  const writeAsOwner = createOwnerWrite({ replica, getMembership });

  function advanceOrder(orderId, targetStatus) {
    return replica.write((records) => buildForwardSteps(getExistingRecord(records, 'orders', orderId), targetStatus));
  }

  return {
    /** Resolves to the id of the new order. */
    async createOrder(attributes) {
      const payload = { ...parseAttributes(orderSchema, attributes), status: 'open' };
      const orderId = createId();
      await replica.write((records) => {
        getExistingRecord(records, 'customers', payload.customerId);
        return [buildUpsert('orders', orderId, payload)];
      });
      return orderId;
    },

    updateOrder: (baseRecord, attributes) =>
      writeAsOwner((records) => {
        const payload = parseAttributes(orderSchema, { ...baseRecord, ...attributes });
        checkFixedAttributes(records, baseRecord, payload);
        return [buildUpsert('orders', baseRecord.id, payload, baseRecord)];
      }),

    startOrder: (orderId) => advanceOrder(orderId, 'in_progress'),

    markOrderDone: (orderId) => advanceOrder(orderId, 'done'),

    /**
     * Marks all orders of invoices, or none. Each is `{ orderId, amount }` with the amount that the owner saw, so that
     * work accepted since then is not closed without an invoice.
     */
    markOrdersInvoiced: (invoices) =>
      writeAsOwner((records) => invoices.map((invoice) => buildInvoiceChange(records, invoice))),

    /** Steps back from the status of baseRecord, so that a repeated call does not step twice. */
    stepOrderBack: (baseRecord) =>
      writeAsOwner((records) => {
        const { id } = getExistingRecord(records, 'orders', baseRecord.id);
        const previousStatus = getPreviousStatus(baseRecord, getMembership());
        return previousStatus === null ? [] : [buildUpsert('orders', id, { status: previousStatus })];
      }),

    deleteOrder: (orderId) =>
      writeAsOwner((records) => {
        if (!canDeleteOrder(records, getExistingRecord(records, 'orders', orderId))) {
          throw new AppError('orders:errors.notDeletable', `order id=${orderId} is not open or has work entries`);
        }
        return [buildDelete('orders', orderId)];
      }),
  };
}
