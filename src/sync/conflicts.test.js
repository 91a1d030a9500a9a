import { buildQuantityLine } from '@tests/support/factories';
import { createSyncFixture } from '@tests/support/syncFixture';

/** Syncs the owner's device after makeChanges, and returns the conflict of its first item. */
async function createConflict(makeChanges) {
  const fixture = await createSyncFixture();
  const { server, ownerDevice } = fixture;
  await makeChanges(fixture);
  await ownerDevice.sync();
  const conflict = ownerDevice.syncQueueRepository.getConflict(ownerDevice.getSyncItems()[0]);

  async function resolveAndSync(resolution) {
    await ownerDevice.syncQueueRepository.resolveConflict(conflict, resolution);
    await ownerDevice.sync();
    return server.getRecord(conflict.theirRecord.id);
  }

  return { ...fixture, conflict, resolveAndSync };
}

describe('both edited', () => {
  function editOnBothSides({ server, ownerDevice, customer }) {
    server.upsertRecord('customers', customer.id, { phone: '200', contactName: 'Farm manager', street: 'Birkenweg 4' });
    return ownerDevice.upsert('customers', customer.id, {
      phone: '300',
      contactName: 'Yard office',
      postcode: '01067',
    });
  }

  test('lists base, mine and theirs of each conflicting attribute', async () => {
    const { conflict } = await createConflict(editOnBothSides);

    expect(conflict.differences).toMatchObject([
      { key: 'contactName' },
      { key: 'phone', base: { phone: '100' }, mine: { phone: '300' }, theirs: { phone: '200' } },
    ]);
  });

  test('lists what merges automatically', async () => {
    const { conflict } = await createConflict(editOnBothSides);

    expect(conflict.mergedDifferences).toMatchObject([
      { key: 'street', changedBy: 'theirs' },
      { key: 'postcode', changedBy: 'mine' },
    ]);
  });

  test.each([
    ['mine', { phone: '300', contactName: 'Yard office' }],
    ['theirs', { phone: '200', contactName: 'Farm manager' }],
    [
      { phone: 'mine', contactName: 'theirs' },
      { phone: '300', contactName: 'Farm manager' },
    ],
  ])('the resolution %j saves %j and the merged attributes', async (resolution, expected) => {
    const { resolveAndSync } = await createConflict(editOnBothSides);

    expect(await resolveAndSync(resolution)).toMatchObject({ ...expected, street: 'Birkenweg 4', postcode: '01067' });
  });

  test('a change that arrives while the user decides conflicts again', async () => {
    const { server, ownerDevice, customer, resolveAndSync } = await createConflict(editOnBothSides);
    server.upsertRecord('customers', customer.id, { phone: '400' });
    await ownerDevice.sync();

    await resolveAndSync('mine');

    expect(ownerDevice.getSyncItems()).toMatchObject([{ status: 'conflict' }]);
  });

  test('an untouched boundary is not listed', async () => {
    const { conflict } = await createConflict(({ server, ownerDevice, field }) => {
      server.upsertRecord('fields', field.id, { name: 'Mill Field' });
      return ownerDevice.upsert('fields', field.id, { name: 'Pond Corner' });
    });

    expect(conflict.mergedDifferences).toEqual([]);
  });
});

describe('they deleted what I edited', () => {
  function editDeletedField({ server, ownerDevice, field }) {
    server.deleteRecord('fields', field.id);
    return ownerDevice.upsert('fields', field.id, { name: 'Mill Field' });
  }

  test('lists my edit', async () => {
    const { conflict } = await createConflict(editDeletedField);

    expect(conflict).toMatchObject({ type: 'they_deleted', differences: [{ key: 'name', changedBy: 'mine' }] });
  });

  test.each([
    ['mine', { name: 'Mill Field', deletedAt: null }],
    ['theirs', { name: 'Long Meadow', deletedAt: expect.any(String) }],
  ])('the resolution %s decides whether the record returns', async (resolution, expected) => {
    const { resolveAndSync } = await createConflict(editDeletedField);

    expect(await resolveAndSync(resolution)).toMatchObject(expected);
  });
});

describe('I deleted what they edited', () => {
  function deleteEditedField({ server, ownerDevice, field }) {
    server.upsertRecord('fields', field.id, { name: 'Mill Field' });
    return ownerDevice.remove('fields', field.id);
  }

  test('lists their edit', async () => {
    const { conflict } = await createConflict(deleteEditedField);

    expect(conflict).toMatchObject({ type: 'i_deleted', differences: [{ key: 'name', changedBy: 'theirs' }] });
  });

  test.each([
    ['mine', expect.any(String)],
    ['theirs', null],
  ])('the resolution %s decides whether the record is deleted', async (resolution, deletedAt) => {
    const { resolveAndSync } = await createConflict(deleteEditedField);

    expect(await resolveAndSync(resolution)).toMatchObject({ deletedAt });
  });
});

describe('an acceptance whose entry changed', () => {
  function acceptChangedEntry({ server, ownerDevice, workEntry, product }, theirChanges) {
    const quantityLines = [buildQuantityLine({ productId: product.id })];
    server.upsertRecord('workEntries', workEntry.id, { quantityLines, ...theirChanges });
    return ownerDevice.upsert('workEntries', workEntry.id, { status: 'accepted', billingRates: {}, costRates: {} });
  }

  test('lists what changed', async () => {
    const { conflict } = await createConflict(acceptChangedEntry);

    expect(conflict).toMatchObject({
      type: 'acceptance_outdated',
      differences: [{ listName: 'quantityLines', mine: null }],
    });
  });

  test('keeping mine accepts the changed entry and freezes the rate of its new line', async () => {
    const { resolveAndSync, product } = await createConflict(acceptChangedEntry);

    expect(await resolveAndSync('mine')).toMatchObject({ status: 'accepted', billingRates: { [product.id]: '2' } });
  });

  test('cannot be kept once the entry is a draft again', async () => {
    const { resolveAndSync } = await createConflict((fixture) => acceptChangedEntry(fixture, { status: 'draft' }));

    await expect(resolveAndSync('mine')).rejects.toMatchObject({ code: 'forbidden' });
  });
});

test('an edit that lost to acceptance can be compared with the accepted entry', async () => {
  const { conflict } = await createConflict(({ server, ownerDevice, workEntry }) => {
    server.upsertRecord('workEntries', workEntry.id, { status: 'accepted' });
    return ownerDevice.upsert('workEntries', workEntry.id, { areaHa: '5' });
  });

  expect(conflict).toMatchObject({
    type: 'lost_to_acceptance',
    canKeepMine: false,
    differences: [{ key: 'areaHa', mine: { areaHa: '5' }, theirs: { areaHa: '0' } }],
  });
});
