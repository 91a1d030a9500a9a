import { getStandardTasks } from '../standardTasks';
import { MACHINE_TYPES, MACHINES, PHONE_ADDED_TASK, PRODUCTS, STAFF, TASKS } from './masterDataCatalogue';

function mapValues(object, mapValue) {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, mapValue(value, key)]));
}

function buildResourceAttributes(resource, language) {
  return { name: resource[language], costPerHour: resource.cost, billPerHour: resource.bill, active: true };
}

function buildProduct({ buildRecord, language }, product) {
  const { kind, unit, purchase = '0', sale = '0' } = product;
  return buildRecord({ name: product[language], kind, unit, purchasePrice: purchase, salePrice: sale, active: true });
}

function buildMemberships({ buildRecord, createId }, staff) {
  const members = Object.fromEntries(Object.entries(STAFF).filter(([, { role }]) => role));
  return mapValues(members, ({ role }, key) =>
    buildRecord({ userId: createId(), role, staffId: staff[key].id, displayName: staff[key].name }),
  );
}

function buildTaskTemplates({ buildRecord, createId, language }, machines, products) {
  const standardTasks = getStandardTasks(language);
  const officeTemplates = mapValues(TASKS, (task, taskKey) => {
    const { name, unitBasis } = standardTasks.find(({ key }) => key === taskKey);
    const taskProducts = Object.keys(task.quantitiesPerHa).map((key) => products[key]);
    const getProductIds = (kind) => taskProducts.filter((product) => product.kind === kind).map(({ id }) => id);
    return buildRecord({
      name,
      unitBasis,
      pricePerUnit: task.price,
      defaultMachineIds: task.machines.map((key) => machines[key].id),
      defaultConsumableIds: getProductIds('consumable'),
      defaultProductionIds: getProductIds('production'),
      origin: 'office',
      parentId: null,
      active: true,
      notes: null,
    });
  });
  const parent = officeTemplates[PHONE_ADDED_TASK.parent];
  const phoneAdded = {
    ...parent,
    id: createId(),
    name: PHONE_ADDED_TASK.names[language],
    origin: 'phone',
    parentId: parent.id,
    notes: PHONE_ADDED_TASK.notes[language],
  };
  return { ...officeTemplates, phoneAdded };
}

/** Returns, per table, an object from catalogue key to record. */
export function buildMasterData(context) {
  const { buildRecord, language } = context;
  const staff = mapValues(STAFF, (person) => buildRecord(buildResourceAttributes(person, language)));
  const machines = mapValues(MACHINES, (machine) =>
    buildRecord({ ...buildResourceAttributes(machine, language), type: MACHINE_TYPES[machine.type][language] }),
  );
  const products = mapValues(PRODUCTS, (product) => buildProduct(context, product));
  return {
    staff,
    memberships: buildMemberships(context, staff),
    machines,
    products,
    taskTemplates: buildTaskTemplates(context, machines, products),
  };
}

/** Converts the result of buildMasterData to one record array per table. */
export function listMasterRecords(masterData) {
  return mapValues(masterData, (recordsByKey) => Object.values(recordsByKey));
}
