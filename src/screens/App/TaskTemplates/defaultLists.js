/** The lists of a task template that prefill a new work entry, and the records that each may hold. */
export const DEFAULT_LISTS = [
  { attributeName: 'defaultMachineIds', table: 'machines' },
  { attributeName: 'defaultConsumableIds', table: 'products', kind: 'consumable' },
  { attributeName: 'defaultProductionIds', table: 'products', kind: 'production' },
];
