const REFERENCE_ATTRIBUTES = ['customerId', 'taskTemplateId', 'parentId', 'orderId', 'resourceId', 'productId'];
const REFERENCE_LISTS = ['fieldIds', 'defaultMachineIds', 'defaultConsumableIds', 'defaultProductionIds'];
const LINE_LISTS = ['timeLines', 'quantityLines'];

/** Lists the ids of the records that a record, a payload or a line references. */
export function listReferencedIds(values) {
  return [
    ...REFERENCE_ATTRIBUTES.map((name) => values[name]).filter(Boolean),
    ...REFERENCE_LISTS.flatMap((name) => values[name] ?? []),
    ...LINE_LISTS.flatMap((name) => values[name] ?? []).flatMap(listReferencedIds),
  ];
}

/** Returns values with every reference to oldId changed to newId. */
export function replaceReferences(values, oldId, newId) {
  const replaceId = (id) => (id === oldId ? newId : id);

  function replaceValue(name, value) {
    if (REFERENCE_LISTS.includes(name)) {
      return [...new Set(value.map(replaceId))];
    }
    if (LINE_LISTS.includes(name)) {
      return value.map((line) => replaceReferences(line, oldId, newId));
    }
    return REFERENCE_ATTRIBUTES.includes(name) ? replaceId(value) : value;
  }

  return Object.fromEntries(Object.entries(values).map(([name, value]) => [name, replaceValue(name, value)]));
}
