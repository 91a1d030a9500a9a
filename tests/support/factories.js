import { randomUUID } from 'node:crypto';

import { indexById } from '@domain/collections';
import { TABLES } from '@domain/tables';

export const COMPANY_ID = '00000000-0000-4000-8000-000000000001';

/** The corners A, B, C and D of a 100 m square, as [lng, lat]. */
export const SQUARE_CORNERS = [
  [10, 52],
  [10.0014561, 52],
  [10.0014561, 52.0008987],
  [10, 52.0008987],
];

const RECORD_METADATA = { version: 1, updatedAt: '2026-07-01T08:00:00Z', deletedAt: null };

function buildRecord(attributes) {
  return { id: randomUUID(), companyId: COMPANY_ID, ...RECORD_METADATA, ...attributes };
}

export function buildCompany(overrides) {
  return {
    id: COMPANY_ID,
    ...RECORD_METADATA,
    name: 'Test Contracting',
    homeLat: 52,
    homeLng: 10,
    detailLevel: 'full',
    currency: 'EUR',
    seasonStartMonth: 1,
    shareCostsWithWorkers: false,
    createdAt: '2026-01-01T08:00:00Z',
    ...overrides,
  };
}

export function buildMembership(overrides) {
  return buildRecord({ userId: randomUUID(), role: 'owner', staffId: null, displayName: 'Office', ...overrides });
}

export function buildCustomer(overrides) {
  return buildRecord({
    name: 'Hof Birkenweg',
    contactName: null,
    phone: null,
    email: null,
    street: null,
    town: 'Talstadt',
    postcode: null,
    lat: null,
    lng: null,
    archived: false,
    ...overrides,
  });
}

export function buildField(overrides) {
  return buildRecord({
    customerId: randomUUID(),
    name: 'Long Meadow',
    boundary: { type: 'Polygon', coordinates: [[...SQUARE_CORNERS, SQUARE_CORNERS[0]]] },
    areaHa: '1.00',
    areaSource: 'computed',
    centroidLat: 52.00044935,
    centroidLng: 10.00072805,
    ...overrides,
  });
}

export function buildTaskTemplate(overrides) {
  return buildRecord({
    name: 'Mowing',
    unitBasis: 'ha',
    pricePerUnit: '50',
    defaultMachineIds: [],
    defaultConsumableIds: [],
    defaultProductionIds: [],
    origin: 'office',
    parentId: null,
    active: true,
    notes: null,
    ...overrides,
  });
}

export function buildOrder(overrides) {
  return buildRecord({
    customerId: randomUUID(),
    taskTemplateId: randomUUID(),
    fieldIds: [],
    plannedDate: null,
    status: 'open',
    notes: null,
    ...overrides,
  });
}

export function buildWorkEntry(overrides) {
  return buildRecord({
    orderId: randomUUID(),
    createdBy: randomUUID(),
    fieldIds: [],
    areaHa: '0',
    date: '2026-07-14',
    status: 'draft',
    notes: null,
    photoIds: [],
    billingRates: null,
    costRates: null,
    reviewNote: null,
    timeLines: [],
    quantityLines: [],
    ...overrides,
  });
}

export function buildTimeLine(overrides) {
  return {
    id: randomUUID(),
    kind: 'staff',
    resourceId: randomUUID(),
    startAt: '2026-07-14T06:00:00Z',
    endAt: '2026-07-14T07:00:00Z',
    pauseMinutes: 0,
    pausedAt: null,
    pauseRemainderSeconds: 0,
    ...overrides,
  };
}

export function buildQuantityLine(overrides) {
  return { id: randomUUID(), kind: 'consumable', productId: randomUUID(), quantity: '1', unit: 'l', ...overrides };
}

export function buildStaff(overrides) {
  return buildRecord({ name: 'Driver 1', costPerHour: '0', billPerHour: '0', active: true, ...overrides });
}

export function buildMachine(overrides) {
  return buildStaff({ name: 'Tractor 180 hp', type: 'Tractor', ...overrides });
}

export function buildProduct(overrides) {
  return buildRecord({
    name: 'Diesel',
    kind: 'consumable',
    unit: 'l',
    purchasePrice: '0',
    salePrice: '0',
    active: true,
    ...overrides,
  });
}

/** Turns `{ customers: [customer] }` into the Maps that selectors read. Omitted tables are empty. */
export function buildRecords(recordsByTable) {
  return Object.fromEntries(TABLES.map((table) => [table, indexById(recordsByTable[table] ?? [])]));
}
