/** Maps each status of an order or a customer to its tone. */
export const STATUS_TONES = {
  open: 'info',
  in_progress: 'warning',
  done: 'primary',
  invoiced: 'neutral',
  idle: 'neutral',
  archived: 'neutral',
};
