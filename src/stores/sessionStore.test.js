import { createFakeSyncServer } from '@tests/support/fakeSyncServer';
import { createMemoryPlatform } from '@tests/support/memoryPlatform';
import { buildRecordingWorkspace, buildWorkerEntry, customer, owner, worker } from '@tests/support/recordingWorkspace';

import { getAppStores } from './appStores';
import { runBackgroundSync } from './backgroundSync';
import { getDatabaseName } from './workspaceDatabases';

const workEntry = buildWorkerEntry({ status: 'submitted' });
let server;
let platform;

const getState = () => getAppStores(platform).sessionStore.getState();
const startApp = () => getAppStores(platform).acquireSession();
const stopApp = () => getAppStores(platform).releaseSession();
const syncNow = () => getState().workspace.syncEngine.syncNow();

async function restartApp() {
  await stopApp();
  platform = { ...platform };
  await startApp();
}

async function signIn(membership, otherMemberships = []) {
  const login = await getState().authApi.logIn(server.getLogin(membership));
  await getState().startSession({ ...login, memberships: [...login.memberships, ...otherMemberships] }, membership);
  await syncNow();
}

function submitOffline() {
  server.setIsReachable(false);
  const change = { table: 'workEntries', recordId: workEntry.id, op: 'upsert', payload: workEntry };
  return getState().workspace.replica.write(() => [change]);
}

function waitForSessionKind(kind) {
  return new Promise((resolve) => {
    getAppStores(platform).sessionStore.subscribe(({ session }) => session.kind === kind && resolve());
  });
}

beforeEach(async () => {
  server = createFakeSyncServer({ records: buildRecordingWorkspace() });
  platform = createMemoryPlatform(server);
  await startApp();
});

afterEach(stopApp);

describe('restoring', () => {
  test('opens the cached workspace without a connection', async () => {
    await signIn(worker);
    server.setIsReachable(false);

    await restartApp();

    expect(getState().workspace.replica.getRecords().customers.has(customer.id)).toBe(true);
  });

  test('ignores credentials that outlived a reinstall', async () => {
    await signIn(worker);
    await platform.createStorage('windrow').clear();

    await restartApp();

    expect(getState().session).toEqual({ kind: 'none' });
  });

  test('reports a workspace that cannot be opened', async () => {
    await signIn(worker);
    await platform.createStorage(getDatabaseName(worker)).setItem('formatVersion', '999');

    await restartApp();

    expect(getState().openError).toMatchObject({ code: 'storage_format_unsupported' });
  });
});

test('tokens are kept out of the ordinary storage', async () => {
  await signIn(worker);

  const storedSession = await platform.createStorage('windrow').getItem('session');

  expect(storedSession).not.toContain(getState().session.credentials.refreshToken);
});

describe('signing out', () => {
  const signOut = () => getState().signOut(getState().session);

  test('wipes a database without unsent work', async () => {
    await signIn(worker);

    await signOut();

    expect(await platform.createStorage(getDatabaseName(worker)).getAllKeys()).toEqual([]);
  });

  test('removes the credentials', async () => {
    await signIn(worker);

    await signOut();

    expect(await platform.secureStorage.getAllKeys()).toEqual([]);
  });

  describe('with unsent work, when a second user signs in', () => {
    beforeEach(async () => {
      await signIn(worker);
      await submitOffline();
      await signOut();
      server.setIsReachable(true);
      await signIn(owner);
    });

    test('sends nothing as the second user', () => {
      expect(server.listRecords('workEntries')).toEqual([]);
    });

    test('sends it when the first user returns', async () => {
      await signOut();

      await signIn(worker);

      expect(server.listRecords('workEntries')).toMatchObject([{ id: workEntry.id, createdBy: worker.userId }]);
    });
  });
});

test('work that a restored backup lost together with the sign-in is sent after the next sign-in', async () => {
  const backup = server.createBackup();
  await signIn(worker);
  await submitOffline();
  server.setIsReachable(true);
  await syncNow();
  server.restoreBackup(backup);
  server.revokeSessions();
  await Promise.all([waitForSessionKind('expired'), syncNow()]);

  await signIn(worker);

  expect(server.listRecords('workEntries')).toMatchObject([{ id: workEntry.id }]);
});

test('work that was pending when the session expired is sent after the next sign-in', async () => {
  await signIn(worker);
  await submitOffline();
  server.revokeSessions();
  server.setIsReachable(true);
  await Promise.all([waitForSessionKind('expired'), syncNow()]);

  await signIn(worker);

  expect(server.listRecords('workEntries')).toMatchObject([{ id: workEntry.id }]);
});

describe('after switching company', () => {
  const otherMembership = { ...worker, id: 'other-membership', companyId: 'other-company' };

  beforeEach(async () => {
    await signIn(worker, [otherMembership]);
    await submitOffline();
    await getState().switchCompany(otherMembership);
  });

  test('the token of the first company is not used', () => {
    expect(getState().workspace.apiClient.getToken()).toBeNull();
  });

  test('the queue of the first company is not open', () => {
    expect(getState().workspace.replica.getSyncItems()).toEqual([]);
  });

  test('the unsent work of the first company still counts', async () => {
    expect(await getState().countUnsentChanges()).toBe(1);
  });
});

describe('runBackgroundSync', () => {
  test('drains the queue while no screen holds the session', async () => {
    await signIn(worker);
    await submitOffline();
    await stopApp();
    server.setIsReachable(true);

    await runBackgroundSync({ ...platform });

    expect(server.listRecords('workEntries')).toMatchObject([{ id: workEntry.id }]);
  });

  test('leaves the workspace of a running app open', async () => {
    await signIn(worker);
    const { workspace } = getState();

    await runBackgroundSync(platform);

    expect(getState().workspace).toBe(workspace);
  });
});
