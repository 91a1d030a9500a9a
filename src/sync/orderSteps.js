const ORDER_STATUSES = ['open', 'in_progress', 'done', 'invoiced'];

export function hasReachedStatus(order, orderStatus) {
  return ORDER_STATUSES.indexOf(order.status) >= ORDER_STATUSES.indexOf(orderStatus);
}

/** Returns whether payload is a step that only moves forward: anyone's start of an order, or any step of a worker. */
export function isOrderStep(order, payload, role) {
  const isStatusOnly = Object.keys(payload).length === 1 && 'status' in payload;
  return (
    isStatusOnly && !hasReachedStatus(order, payload.status) && (payload.status === 'in_progress' || role === 'worker')
  );
}
