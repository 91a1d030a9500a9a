import { EDITED_ATTRIBUTES, LINE_LISTS, readCells } from './cells';

// Each action takes a simulated device and the history's `{ random, oracle, createValue, seededIds }`.

function pickRecord(device, table, { random }) {
  // Sorted, because the order of a table's Map depends on the server's page size.
  const recordIds = [...device.app.replica.getRecords()[table].keys()].sort();
  return device.app.getRecord(table, random.pickItem(recordIds));
}

async function saveRecord(device, { table, record, payload }, { random, oracle }) {
  const recordId = record?.id ?? random.createId();
  if (await device.attemptWrite(() => device.app.upsert(table, recordId, payload))) {
    const [seenCells, cells] = [record ?? {}, { ...record, ...payload }].map((values) => readCells(table, values));
    oracle.observeEdit({ deviceName: device.name, recordId, seenCells, cells });
  }
}

function buildLine(listName, { random, createValue, seededIds }) {
  const attributes =
    listName === 'timeLines'
      ? { kind: 'staff', resourceId: seededIds.staffId }
      : { kind: 'consumable', productId: seededIds.productId, unit: 'l' };
  return { id: random.createId(), ...attributes, ...LINE_LISTS[listName].encodeValue(createValue()) };
}

function createRecord(device, history) {
  const { random, createValue, seededIds } = history;
  const { customerId, taskTemplateId } = seededIds;
  const text = String(createValue());
  const payloadsByTable = {
    customers: { name: 'Hof Birkenweg', town: 'Talstadt', phone: text },
    orders: { customerId, taskTemplateId, status: 'open', notes: text },
    workEntries: {
      orderId: pickRecord(device, 'orders', history).id,
      date: '2026-07-14',
      status: 'submitted',
      areaHa: text,
      timeLines: [buildLine('timeLines', history)],
    },
  };
  const table = random.pickItem(Object.keys(payloadsByTable));
  return saveRecord(device, { table, payload: payloadsByTable[table] }, history);
}

async function editAttribute(device, history) {
  const { random, createValue } = history;
  const table = random.pickItem(Object.keys(EDITED_ATTRIBUTES));
  const record = pickRecord(device, table, history);
  if (record) {
    const payload = { [random.pickItem(EDITED_ATTRIBUTES[table])]: String(createValue()) };
    await saveRecord(device, { table, record, payload }, history);
  }
}

/** Returns lines with one line added, changed or removed. */
function changeLines(lines, listName, history) {
  const { random, createValue } = history;
  const line = random.pickItem(lines);
  if (!line || random.getBoolean(0.3)) {
    return [...lines, buildLine(listName, history)];
  }
  if (random.getBoolean(0.3)) {
    return lines.filter((otherLine) => otherLine !== line);
  }
  return lines.with(lines.indexOf(line), { ...line, ...LINE_LISTS[listName].encodeValue(createValue()) });
}

async function editLines(device, history) {
  const record = pickRecord(device, 'workEntries', history);
  if (record) {
    const listName = history.random.pickItem(Object.keys(LINE_LISTS));
    const payload = { [listName]: changeLines(record[listName], listName, history) };
    await saveRecord(device, { table: 'workEntries', record, payload }, history);
  }
}

async function deleteRecord(device, history) {
  const table = history.random.pickItem(['customers', 'workEntries']);
  const record = pickRecord(device, table, history);
  // The server would archive the seeded customer, because it has orders.
  const isDeletable = record && record.id !== history.seededIds.customerId;
  if (isDeletable && (await device.attemptWrite(() => device.app.remove(table, record.id)))) {
    history.oracle.observeDelete({ deviceName: device.name, recordId: record.id, seenCells: readCells(table, record) });
  }
}

function pickResolution(conflict, random) {
  const pickSide = () => random.pickItem(['mine', 'theirs']);
  const isPerAttribute = conflict.type === 'both_edited' && random.getBoolean(0.5);
  return isPerAttribute ? Object.fromEntries(conflict.differences.map(({ key }) => [key, pickSide()])) : pickSide();
}

export async function resolveConflict(device, { random, oracle, countEvent }) {
  const { syncQueueRepository } = device.app;
  const syncItem = device.app.getSyncItems().find((candidate) => candidate.status === 'conflict');
  if (!syncItem) {
    return;
  }
  const conflict = syncQueueRepository.getConflict(syncItem);
  oracle.checkConflict(device.name, conflict);
  const resolution = pickResolution(conflict, random);
  if (await device.attemptWrite(() => syncQueueRepository.resolveConflict(conflict, resolution))) {
    oracle.observeResolution(device.name, conflict, resolution);
    countEvent(`conflict ${conflict.type}`);
  }
}

/** An action that is listed several times is picked more often. */
export const USER_ACTIONS = [
  ...Array(5).fill(editAttribute),
  ...Array(5).fill(editLines),
  ...Array(3).fill(resolveConflict),
  ...Array(2).fill(createRecord),
  deleteRecord,
];
