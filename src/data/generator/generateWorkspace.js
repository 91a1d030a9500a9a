import { listCurrentOrderPlans } from './currentOrderPlans';
import { generateFarms } from './farms';
import { createGeneratorContext } from './generatorContext';
import { buildMasterData, listMasterRecords } from './masterData';
import { buildOrders } from './orders';
import { generatePastOrderPlans } from './pastOrderPlans';

/**
 * Returns the records of a fictitious contractor as one array per table. Memberships are in the order owner, worker,
 * secondWorker; draftAuthor names the one that has a draft and a returned entry.
 */
export function generateWorkspace({ now, language, idSeed, companyName, customerNamesByTown, draftAuthor }) {
  const context = createGeneratorContext({ now, language, idSeed });
  const masterData = buildMasterData(context);
  const { homePosition, farmsByTown } = generateFarms(context, customerNamesByTown);
  const farms = Object.values(farmsByTown).flat();
  const orderPlans = [...listCurrentOrderPlans(farmsByTown, draftAuthor), ...generatePastOrderPlans(context, farms)];
  return {
    companies: [context.buildCompany(companyName, homePosition)],
    ...listMasterRecords(masterData),
    customers: farms.map((farm) => farm.customer),
    fields: farms.flatMap((farm) => farm.fields),
    ...buildOrders(context, masterData, orderPlans),
  };
}
