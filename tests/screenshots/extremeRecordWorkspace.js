import {
  buildCompany,
  buildCustomer,
  buildMachine,
  buildOrder,
  buildProduct,
  buildQuantityLine,
  buildTaskTemplate,
  buildTimeLine,
} from '@tests/support/factories';
import {
  baler,
  baling,
  buildRecordingWorkspace,
  buildWorkerEntry,
  customer,
  diesel,
  workerStaff,
  hayBales,
  longMeadow,
  millField,
  order,
  owner,
} from '@tests/support/recordingWorkspace';

import { LONG_TASK_NAME } from './extremeOrderWorkspace';

export const WORKSPACE_NOW = new Date('2026-07-14T06:00:00Z');
export const LONG_PRODUCT_NAME = 'Kohlensaurer Magnesiumkalk 85, erdfeucht';

function buildHoursLine(resource, startHour, endHour) {
  return buildTimeLine({
    kind: resource === workerStaff ? 'staff' : 'machine',
    resourceId: resource.id,
    startAt: new Date(Date.UTC(2026, 6, 13, startHour)).toISOString(),
    endAt: new Date(Date.UTC(2026, 6, 13, endHour)).toISOString(),
    pauseMinutes: 20,
  });
}

/** Returns a worker's entries in each state, with long names, a large amount, an overlap and too large an area. */
export function buildExtremeRecordWorkspace(detailLevel = 'full') {
  const longCustomer = buildCustomer({ name: 'Erzeugergemeinschaft Oberes Weihertal und Umgebung GmbH' });
  const longTask = buildTaskTemplate({ name: LONG_TASK_NAME, unitBasis: 'hour', pricePerUnit: '125000' });
  const longMachine = buildMachine({ name: 'Selbstfahrender Gülleausbringer 21 m³ mit Scheibenegge' });
  const longProduct = buildProduct({ name: LONG_PRODUCT_NAME, unit: 't', salePrice: '38' });
  const longOrder = buildOrder({
    customerId: longCustomer.id,
    taskTemplateId: longTask.id,
    notes: 'Use the north gate.',
  });
  const balingAttributes = {
    date: '2026-07-13',
    quantityLines: [buildQuantityLine({ kind: 'production', productId: hayBales.id, quantity: '84', unit: 'bale' })],
  };

  return buildRecordingWorkspace({
    companies: [buildCompany({ detailLevel })],
    customers: [customer, longCustomer],
    machines: [baler, longMachine],
    products: [diesel, hayBales, longProduct],
    taskTemplates: [baling, longTask],
    orders: [{ ...order, plannedDate: '2026-07-14' }, longOrder],
    workEntries: [
      buildWorkerEntry({
        ...balingAttributes,
        status: 'accepted',
        fieldIds: [longMeadow.id],
        areaHa: '6',
        notes: 'Wet corner by the ditch left out.',
        timeLines: [buildHoursLine(workerStaff, 6, 10), buildHoursLine(baler, 6, 10)],
      }),
      buildWorkerEntry({ ...balingAttributes, status: 'submitted', createdBy: owner.userId }),
      buildWorkerEntry({
        orderId: longOrder.id,
        date: '2026-07-13',
        reviewNote: 'The field has only 4 ha. Please check the area.',
        fieldIds: [millField.id],
        areaHa: '5.6',
        timeLines: [buildHoursLine(workerStaff, 9, 23), buildHoursLine(longMachine, 9, 23)],
        quantityLines: [buildQuantityLine({ productId: longProduct.id, quantity: '128450.5', unit: 'kg' })],
      }),
    ],
  });
}
