import { randomUUID } from 'node:crypto';

import { createApiClient } from '@services/api/apiClient';
import { pullPage, pushItems, uploadMedia } from '@services/api/syncApi';
import { hasEqualValues } from '@sync/attributeValues';
import { convertToPayload } from '@sync/recordAttributes';
import { SYNC_BACKENDS } from '@tests/support/syncBackends';
import { createSyncFixture } from '@tests/support/syncFixture';

jest.setTimeout(120_000);

function buildItem(overrides) {
  const payload = { name: 'Hof Birkenweg', town: 'Talstadt' };
  return {
    id: randomUUID(),
    table: 'customers',
    recordId: randomUUID(),
    op: 'upsert',
    payload,
    baseVersion: 0,
    ...overrides,
  };
}

describe.each(Object.keys(SYNC_BACKENDS))('the %s server', (serverKind) => {
  let backend;
  beforeAll(async () => {
    backend = await SYNC_BACKENDS[serverKind]();
  });
  afterAll(() => backend.stop());

  async function createFixture() {
    const fixture = await createSyncFixture(backend.seedCompany);
    const { apiClient, replica } = fixture.ownerDevice;
    const pushItem = async (item) => (await pushItems(apiClient, [item]))[0];
    return {
      ...fixture,
      pushItem,
      pushUpdate: (overrides) => pushItem(buildItem({ recordId: fixture.customer.id, baseVersion: 1, ...overrides })),
      pull: (cursor = replica.getSyncState().cursor) => pullPage(apiClient, cursor),
    };
  }

  describe('push', () => {
    test('an update changes only the attributes of its payload and increments the version', async () => {
      const { pushUpdate } = await createFixture();

      const result = await pushUpdate({ payload: { street: 'Birkenweg 4' } });

      expect(result).toMatchObject({ status: 'ok', record: { version: 2, street: 'Birkenweg 4', phone: '100' } });
    });

    test('null clears an attribute', async () => {
      const { pushUpdate } = await createFixture();

      expect((await pushUpdate({ payload: { phone: null } })).record.phone).toBeNull();
    });

    test.each([0, 2])("baseVersion %i on version 1 answers conflict with the server's record", async (baseVersion) => {
      const { pushUpdate } = await createFixture();

      expect(await pushUpdate({ baseVersion })).toMatchObject({
        status: 'conflict',
        record: { version: 1, phone: '100' },
      });
    });

    test('an update of a missing record is rejected as not_found', async () => {
      const { pushUpdate } = await createFixture();

      expect(await pushUpdate({ recordId: randomUUID() })).toMatchObject({
        status: 'rejected',
        error: { code: 'not_found' },
      });
    });

    test('one item pushed four times at once and again later gives five ok, one record and version 1', async () => {
      const { pushItem, pull } = await createFixture();
      const item = buildItem();

      const results = [...(await Promise.all([item, item, item, item].map(pushItem))), await pushItem(item)];

      expect(results.map((result) => result.status)).toEqual(Array(5).fill('ok'));
      expect((await pull()).changes.customers).toMatchObject([{ id: item.recordId, version: 1 }]);
    });

    test("an upsert at a deleted record's version restores it", async () => {
      const { pushUpdate } = await createFixture();
      const recordId = randomUUID();
      await pushUpdate({ recordId, baseVersion: 0 });
      await pushUpdate({ recordId, op: 'delete', payload: {} });

      const { record } = await pushUpdate({ recordId, baseVersion: 2, payload: {} });

      expect(record).toMatchObject({ version: 3, deletedAt: null });
    });

    test.each([
      ['customers', () => ({ name: 'Hof', town: 'Talstadt' })],
      ['staff', () => ({ name: 'Driver' })],
      ['machines', () => ({ name: 'Baler', type: 'Baler' })],
      ['products', () => ({ name: 'Hay', kind: 'production', unit: 'bale' })],
      ['taskTemplates', () => ({ name: 'Baling', unitBasis: 'piece', origin: 'office' })],
      [
        'fields',
        ({ customer }) => ({
          customerId: customer.id,
          name: 'Pond',
          areaHa: '1.5',
          areaSource: 'manual',
          centroidLat: 52,
          centroidLng: 10,
        }),
      ],
      [
        'orders',
        ({ order }) => ({ customerId: order.customerId, taskTemplateId: order.taskTemplateId, status: 'open' }),
      ],
      [
        'workEntries',
        ({ order, staff }) => ({
          orderId: order.id,
          areaHa: '12.5',
          date: '2026-07-14',
          status: 'draft',
          timeLines: [{ id: randomUUID(), kind: 'staff', resourceId: staff.id, startAt: '2026-07-14T08:00:00.120Z' }],
        }),
      ],
    ])('a minimal create in %s becomes the record that the device showed', async (table, buildPayload) => {
      const fixture = await createFixture();
      const { ownerDevice } = fixture;
      const recordId = randomUUID();
      await ownerDevice.upsert(table, recordId, buildPayload(fixture));
      const shownValues = convertToPayload(ownerDevice.getRecord(table, recordId));

      await ownerDevice.sync();

      const confirmedValues = convertToPayload(ownerDevice.replica.getConfirmedRecord(table, recordId));
      expect(Object.keys(confirmedValues).sort()).toEqual(Object.keys(shownValues).sort());
      expect(hasEqualValues(confirmedValues, shownValues)).toBe(true);
    });
  });

  describe('pull', () => {
    test('a current cursor returns no record', async () => {
      const page = await (await createFixture()).pull();

      expect(Object.values(page.changes).flat()).toEqual([]);
    });

    test('a deletion is pulled like any change', async () => {
      const { pushUpdate, pull, field } = await createFixture();

      await pushUpdate({ table: 'fields', recordId: field.id, op: 'delete', payload: {} });

      expect((await pull()).changes.fields).toMatchObject([
        { id: field.id, version: 2, deletedAt: expect.any(String) },
      ]);
    });

    test('returns the same record as the push', async () => {
      const { pushUpdate, pull } = await createFixture();

      const { record } = await pushUpdate({ payload: { phone: '200' } });

      expect((await pull()).changes.customers).toEqual([record]);
    });

    test('a malformed cursor starts over with reset', async () => {
      const { pull } = await createFixture();

      expect(await pull('malformed')).toEqual({ ...(await pull(null)), reset: true });
    });
  });

  test('an invalid token is renewed with the refresh token', async () => {
    const { server, ownerDevice } = await createFixture();
    const credentials = { ...server.createCredentials(ownerDevice.membership), token: 'invalid' };

    await expect(pullPage(createApiClient({ ...server, credentials }), null)).resolves.toHaveProperty('cursor');
  });

  test('a photo can be uploaded twice under one id', async () => {
    const { apiClient, photoStorage } = (await createFixture()).workerDevice;
    const photo = { photoId: randomUUID(), uploadPart: await photoStorage.createUploadPart() };
    await uploadMedia(apiClient, photo);

    await expect(uploadMedia(apiClient, photo)).resolves.toBeUndefined();
  });
});
