import { buildMembership, buildProduct } from '@tests/support/factories';
import { createRepositoryContext } from '@tests/support/repositoryContext';

import { createMasterDataRepository } from './masterDataRepository';

test.each(['staff', 'machines', 'products'])('a worker cannot add to table=%s', async (table) => {
  const context = await createRepositoryContext({ membership: buildMembership({ role: 'worker' }) });

  const creation = createMasterDataRepository(context).createRecord(table, { ...buildProduct(), type: 'Tractor' });

  await expect(creation).rejects.toMatchObject({ code: 'forbidden' });
});

test("an update leaves a product's kind and unit unchanged", async () => {
  const diesel = buildProduct();
  const context = await createRepositoryContext({ records: { products: [diesel] } });

  await createMasterDataRepository(context).updateRecord('products', diesel, { kind: 'production', unit: 't' });

  expect(context.replica.getSyncItems()).toEqual([]);
});
