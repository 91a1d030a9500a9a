import { convertToCalendarDate } from '@domain/calendarDates';
import { buildOrder, buildQuantityLine, buildTaskTemplate } from '@tests/support/factories';
import { customer, diesel, longMeadow, millField } from '@tests/support/recordingWorkspace';
import {
  buildAcceptedEntry,
  buildBalerLine,
  buildStaffLine,
  buildReviewWorkspace,
  buildSubmittedEntry,
  mowing,
  mowingOrder,
} from '@tests/support/reviewWorkspace';

export const LONG_TASK_NAME = 'Gülleausbringung mit Schleppschuhverteiler und Zubringer';
export const UNPRICED_TASK_NAME = 'Transport';

/** Returns a workspace with long names, a very large amount, a loss, outdated prices and most review warnings. */
export function buildExtremeOrderWorkspace() {
  const date = convertToCalendarDate(new Date());
  const longTask = buildTaskTemplate({ name: LONG_TASK_NAME, pricePerUnit: '310000' });
  const unpricedTask = buildTaskTemplate({ name: UNPRICED_TASK_NAME, unitBasis: 'hour', pricePerUnit: '0' });
  const [largeOrder, lossOrder] = [longTask, unpricedTask].map(({ id }) =>
    buildOrder({ customerId: customer.id, taskTemplateId: id, plannedDate: date, status: 'in_progress' }),
  );
  const buildDieselLine = () => buildQuantityLine({ productId: diesel.id, quantity: '400' });

  return buildReviewWorkspace({
    customers: [{ ...customer, name: 'Agrargenossenschaft Oberes Weihertal und Umgebung eG & Co. KG' }],
    products: [{ ...diesel, purchasePrice: '4' }],
    taskTemplates: [mowing, longTask, unpricedTask],
    orders: [{ ...mowingOrder, status: 'invoiced' }, largeOrder, lossOrder],
    workEntries: [
      buildAcceptedEntry({ date }),
      buildSubmittedEntry({ date, fieldIds: [millField.id] }),
      buildAcceptedEntry({ date, orderId: largeOrder.id, areaHa: '4.17' }),
      buildAcceptedEntry({ date: '2020-07-14', orderId: largeOrder.id }),
      buildSubmittedEntry({
        date,
        orderId: largeOrder.id,
        billingRates: { [longTask.id]: '290000' },
        reviewNote: 'Please check the area.',
      }),
      buildSubmittedEntry({
        date,
        orderId: lossOrder.id,
        fieldIds: [longMeadow.id],
        areaHa: '9',
        timeLines: [
          { ...buildStaffLine('08:00', '09:00'), endAt: '2026-07-15T12:00:00Z' },
          buildStaffLine('10:00', '11:00'),
          buildBalerLine('08:00', '12:00'),
        ],
        quantityLines: [buildDieselLine(), buildDieselLine()],
      }),
    ],
  });
}
