const SERVER_SET_ATTRIBUTES = ['id', 'companyId', 'version', 'createdAt', 'createdBy', 'updatedAt', 'deletedAt'];
const DERIVED_LINE_ATTRIBUTES = ['minutes', 'workEntryId'];

const RESOURCE_DEFAULTS = { costPerHour: '0', billPerHour: '0', active: true };

/** The values that the server gives to the attributes that a create omits. */
const RECORD_DEFAULTS = {
  staff: RESOURCE_DEFAULTS,
  machines: RESOURCE_DEFAULTS,
  products: { purchasePrice: '0', salePrice: '0', active: true },
  taskTemplates: {
    pricePerUnit: '0',
    defaultMachineIds: [],
    defaultConsumableIds: [],
    defaultProductionIds: [],
    parentId: null,
    active: true,
    notes: null,
  },
  customers: {
    contactName: null,
    phone: null,
    email: null,
    street: null,
    postcode: null,
    lat: null,
    lng: null,
    archived: false,
  },
  fields: { boundary: null },
  orders: { fieldIds: [], plannedDate: null, notes: null },
  workEntries: {
    fieldIds: [],
    notes: null,
    photoIds: [],
    billingRates: null,
    costRates: null,
    reviewNote: null,
    timeLines: [],
    quantityLines: [],
  },
};

const LINE_DEFAULTS = {
  timeLines: { endAt: null, pauseMinutes: 0, pausedAt: null, pauseRemainderSeconds: 0 },
  quantityLines: {},
};

function omitAttributes(values, omittedNames) {
  return Object.fromEntries(
    Object.entries(values).filter(([name, value]) => value !== undefined && !omittedNames.includes(name)),
  );
}

/** Returns values without the attributes that a push may not hold, and with the defaults of each line. */
export function convertToPayload(values) {
  const payload = omitAttributes(values, SERVER_SET_ATTRIBUTES);
  for (const [listName, defaults] of Object.entries(LINE_DEFAULTS)) {
    payload[listName] &&= payload[listName].map((line) => ({
      ...defaults,
      ...omitAttributes(line, DERIVED_LINE_ATTRIBUTES),
    }));
  }
  return payload;
}

/** Returns the record that the server will make of a create. Its version is 0 until the server confirms it. */
export function buildCreatedRecord({ table, recordId, payload, changedAt }, { userId, companyId }) {
  return {
    id: recordId,
    companyId,
    version: 0,
    updatedAt: changedAt,
    deletedAt: null,
    ...(table === 'workEntries' && { createdBy: userId }),
    ...RECORD_DEFAULTS[table],
    ...payload,
  };
}
