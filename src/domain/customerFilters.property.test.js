import fc from 'fast-check';

import { buildCustomer, buildField, buildOrder, buildRecords, buildTaskTemplate } from '@tests/support/factories';

import { buildBoundary } from './boundaries';
import { listTaskTemplateOptions, listTownOptions } from './customerFilterOptions';
import { filterCustomers } from './customerFilters';
import { createCustomerMatcher } from './customerSearch';
import { calculateDistance, calculateFieldDistance } from './distances';
import { RADIUS_STEPS_KM } from './radius';
import { normalizeText } from './textSearch';

const PARAMETERS = { seed: 20260714, numRuns: 500 };

const TASK_TEMPLATES = [
  buildTaskTemplate({ id: 'baling' }),
  buildTaskTemplate({ id: 'mowing' }),
  buildTaskTemplate({ id: 'copy', origin: 'phone', parentId: 'baling' }),
  buildTaskTemplate({ id: 'copyOfCopy', origin: 'phone', parentId: 'copy' }),
];
const MATCHING_TEMPLATE_IDS = {
  baling: ['baling', 'copy', 'copyOfCopy'],
  mowing: ['mowing'],
  copy: ['copy', 'copyOfCopy'],
  copyOfCopy: ['copyOfCopy'],
};
const TEMPLATE_IDS = Object.keys(MATCHING_TEMPLATE_IDS);

const createNullable = (arbitrary) => fc.option(arbitrary, { freq: 2 });
const offsetArbitrary = fc.integer({ min: -10_000, max: 10_000 }).map((offset) => offset / 100_000);
const positionArbitrary = fc.tuple(offsetArbitrary, offsetArbitrary).map(([y, x]) => ({ lat: 52 + y, lng: 10 + x }));
const townArbitrary = fc.constantFrom('Bad Münder', 'bad  munder', 'Oberau');

const fieldArbitrary = fc.tuple(positionArbitrary, fc.constantFrom(0, 0.002, 0.05)).map(([{ lat, lng }, size]) => {
  const triangle = [
    [lng, lat],
    [lng + size, lat],
    [lng, lat + size],
  ];
  return { boundary: size === 0 ? null : buildBoundary(triangle), centroidLat: lat, centroidLng: lng };
});

const farmArbitrary = fc
  .record({
    name: fc.constantFrom('Hof Müller', 'Hof Mueller', 'Ölmühle', 'de Wiese', 'Zeller'),
    town: townArbitrary,
    phone: createNullable(fc.constant('+49 171 3920 011')),
    archived: fc.constantFrom(false, false, true),
    yard: createNullable(positionArbitrary),
    fields: fc.array(fieldArbitrary, { maxLength: 3 }),
    templateIds: fc.subarray(TEMPLATE_IDS),
  })
  .map(({ yard, fields, templateIds, ...attributes }) => {
    const customer = buildCustomer({ ...attributes, ...yard });
    return {
      customer,
      fields: fields.map((field) => buildField({ ...field, customerId: customer.id })),
      orders: templateIds.map((taskTemplateId) => buildOrder({ taskTemplateId, customerId: customer.id })),
    };
  });

const scenarioArbitrary = fc
  .record({
    farms: fc.array(farmArbitrary, { maxLength: 25, size: 'max' }),
    context: fc.record({ locale: fc.constantFrom('de', 'sv'), position: fc.option(positionArbitrary) }),
    filters: fc.record({
      query: fc.constantFrom('', '', ' ', 'hof', 'müller', 'OLM', '0171'),
      taskTemplateIds: fc.subarray(TEMPLATE_IDS),
      town: createNullable(townArbitrary),
      radiusKm: createNullable(fc.constantFrom(...RADIUS_STEPS_KM)),
      isArchived: fc.constantFrom(false, false, true),
    }),
  })
  .map((scenario) => ({
    ...scenario,
    records: buildRecords({
      taskTemplates: TASK_TEMPLATES,
      customers: scenario.farms.map((farm) => farm.customer),
      fields: scenario.farms.flatMap((farm) => farm.fields),
      orders: scenario.farms.flatMap((farm) => farm.orders),
    }),
  }));

function isWithinRadius({ customer, fields }, position, radiusKm) {
  const distances = fields.map((field) => calculateFieldDistance(position, field));
  const yardDistances = customer.lat === null ? [] : [calculateDistance(position, customer)];
  return Math.min(...distances, ...yardDistances) <= radiusKm * 1000;
}

function hasOrderOf({ orders }, taskTemplateIds) {
  const matchingIds = taskTemplateIds.flatMap((id) => MATCHING_TEMPLATE_IDS[id]);
  return orders.some((order) => matchingIds.includes(order.taskTemplateId));
}

/** The reference implementation: tests every customer against every criterion, with no index. */
function scanCustomers(farms, { query, taskTemplateIds, town, radiusKm, isArchived }, { locale, position }) {
  return farms
    .filter((farm) => taskTemplateIds.length === 0 || hasOrderOf(farm, taskTemplateIds))
    .filter((farm) => radiusKm === null || position === null || isWithinRadius(farm, position, radiusKm))
    .map((farm) => farm.customer)
    .filter((customer) => customer.archived === isArchived)
    .filter((customer) => town === null || normalizeText(customer.town) === normalizeText(town))
    .filter(createCustomerMatcher(query))
    .sort((first, second) => first.name.localeCompare(second.name, locale));
}

test('filterCustomers equals a full scan', () => {
  fc.assert(
    fc.property(scenarioArbitrary, ({ farms, records, filters, context }) => {
      expect(filterCustomers(records, filters, context)).toEqual(scanCustomers(farms, filters, context));
    }),
    PARAMETERS,
  );
});

test('the customerCount of a task template equals a full scan with only that template selected', () => {
  fc.assert(
    fc.property(scenarioArbitrary, ({ farms, records, filters, context }) => {
      for (const { id, customerCount } of listTaskTemplateOptions(records, filters, context)) {
        expect(scanCustomers(farms, { ...filters, taskTemplateIds: [id] }, context)).toHaveLength(customerCount);
      }
    }),
    PARAMETERS,
  );
});

test('the customerCount of a town equals a full scan with that town as the location', () => {
  fc.assert(
    fc.property(scenarioArbitrary, ({ farms, records, filters, context }) => {
      for (const { name, customerCount } of listTownOptions(records, filters, context)) {
        expect(scanCustomers(farms, { ...filters, town: name, radiusKm: null }, context)).toHaveLength(customerCount);
      }
    }),
    PARAMETERS,
  );
});
