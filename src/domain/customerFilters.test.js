import { buildCustomer, buildField, buildOrder, buildRecords, buildTaskTemplate } from '@tests/support/factories';

import { buildCustomerList, EMPTY_FILTERS, filterCustomers, hasActiveFilters } from './customerFilters';

const CONTEXT = { locale: 'de', position: { lat: 52, lng: 10 } };

function filterNames(recordsByTable, filters = {}, context = {}) {
  const records = buildRecords(recordsByTable);
  return filterCustomers(records, { ...EMPTY_FILTERS, ...filters }, { ...CONTEXT, ...context }).map(({ name }) => name);
}

function buildCustomers(names) {
  return names.map((name) => buildCustomer({ name }));
}

describe('order', () => {
  test('sorts umlauts and lower case among the other names in German', () => {
    const customers = buildCustomers(['Zeller', 'Öhler', 'Bauer', 'Bäcker', 'de Wiese', 'Ahrens', 'Otte']);

    expect(filterNames({ customers })).toEqual(['Ahrens', 'Bäcker', 'Bauer', 'de Wiese', 'Öhler', 'Otte', 'Zeller']);
  });

  test('follows the locale', () => {
    const customers = buildCustomers(['Öhler', 'Zeller']);

    expect(filterNames({ customers }, {}, { locale: 'sv' })).toEqual(['Zeller', 'Öhler']);
  });
});

describe('query', () => {
  const customers = [
    buildCustomer({ name: 'Ölmühle Talstadt', town: 'Oberau', phone: '+49 171 3920 011' }),
    buildCustomer({ name: 'Müller', town: 'Weiher', contactName: 'Gesa Pape', phone: '0171/3920-042' }),
  ];

  test.each(['ölm', 'MÜHLE', 'olmuhle', '  talstadt   ölm ', 'oberau', '0171 3920011', '3920 011'])(
    '"%s" finds only Ölmühle Talstadt',
    (query) => {
      expect(filterNames({ customers }, { query })).toEqual(['Ölmühle Talstadt']);
    },
  );

  test.each(['mueller', 'pape', '01713920042', 'müller 042'])('"%s" finds only Müller', (query) => {
    expect(filterNames({ customers }, { query })).toEqual(['Müller']);
  });

  test.each(['null', '.*', '('])('"%s" finds nothing', (query) => {
    expect(filterNames({ customers }, { query })).toEqual([]);
  });
});

describe('taskTemplateIds', () => {
  const baling = buildTaskTemplate({ name: 'Baling' });
  const strawBaling = buildTaskTemplate({ origin: 'phone', parentId: baling.id });
  const mowing = buildTaskTemplate();
  const customers = buildCustomers(['Ahrens', 'Bauer', 'Cordes']);

  function filterByOrders(orderedTemplates, selectedTemplates, status = 'open') {
    const orders = orderedTemplates.map(({ id }, index) =>
      buildOrder({ customerId: customers[index].id, taskTemplateId: id, status }),
    );
    return filterNames(
      { customers, orders, taskTemplates: [baling, strawBaling, mowing] },
      { taskTemplateIds: selectedTemplates.map(({ id }) => id) },
    );
  }

  test.each(['open', 'in_progress', 'done', 'invoiced'])('matches an order with status=%s', (status) => {
    expect(filterByOrders([baling, mowing], [baling], status)).toEqual(['Ahrens']);
  });

  test('matches an order of a phone-added copy', () => {
    expect(filterByOrders([mowing, strawBaling], [baling])).toEqual(['Bauer']);
  });

  test('does not match an order of the parent when the copy is selected', () => {
    expect(filterByOrders([baling, strawBaling], [strawBaling])).toEqual(['Bauer']);
  });

  test('combines several templates with OR', () => {
    expect(filterByOrders([baling, mowing], [baling, mowing])).toEqual(['Ahrens', 'Bauer']);
  });
});

describe('town', () => {
  test('ignores case, accents and extra spaces', () => {
    const customers = [buildCustomer({ name: 'Ahrens', town: ' bad  MÜNDER' })];

    expect(filterNames({ customers }, { town: 'Bad Munder' })).toEqual(['Ahrens']);
  });

  test('does not match a part of a town', () => {
    expect(filterNames({ customers: [buildCustomer({ town: 'Oberau' })] }, { town: 'Au' })).toEqual([]);
  });
});

describe('radiusKm', () => {
  test('matches a yard within the radius', () => {
    const customers = [
      buildCustomer({ name: 'At 445 m', lat: 52.004, lng: 10 }),
      buildCustomer({ name: 'At 556 m', lat: 52.005, lng: 10 }),
    ];

    expect(filterNames({ customers }, { radiusKm: 0.5 })).toEqual(['At 445 m']);
  });

  test('matches a field whose edge is within the radius and whose centroid is not', () => {
    const customer = buildCustomer({ lat: 53, lng: 10 });
    const records = { customers: [customer], fields: [buildField({ customerId: customer.id })] };

    expect(filterNames(records, { radiusKm: 0.5 }, { position: { lat: 51.9957, lng: 10.0007 } })).toHaveLength(1);
  });

  test('has no effect without a position', () => {
    expect(filterNames({ customers: [buildCustomer()] }, { radiusKm: 1 }, { position: null })).toHaveLength(1);
  });

  test('counts the customers without a position that match the other criteria', () => {
    const records = buildRecords({
      customers: [buildCustomer(), buildCustomer({ town: 'Oberau' }), buildCustomer({ lat: 60, lng: 10 })],
    });
    const filters = { ...EMPTY_FILTERS, query: 'talstadt', radiusKm: 5 };

    expect(buildCustomerList(records, filters, CONTEXT).withoutPositionCount).toBe(1);
  });
});

describe('isArchived', () => {
  const customers = [buildCustomer({ name: 'Ahrens' }), buildCustomer({ name: 'Bauer', archived: true })];

  test('hides archived customers by default', () => {
    expect(filterNames({ customers })).toEqual(['Ahrens']);
  });

  test('selects only archived customers', () => {
    expect(filterNames({ customers }, { isArchived: true })).toEqual(['Bauer']);
  });
});

test('hasActiveFilters ignores the query', () => {
  expect(hasActiveFilters({ ...EMPTY_FILTERS, query: 'hof' })).toBe(false);
});
