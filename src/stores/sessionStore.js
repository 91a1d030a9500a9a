import { createStore } from 'zustand/vanilla';

import { generateSampleWorkspace } from '@data/sampleWorkspace';
import { createMutex } from '@domain/mutex';
import { countUnsentRecords } from '@domain/syncStates';
import { createApiClient } from '@services/api/apiClient';
import { createAuthApi } from '@services/api/authApi';

import { openSampleWorkspace, openSyncedWorkspace } from './workspace';
import {
  countStoredUnsentRecords,
  getDatabaseName,
  SAMPLE_DATABASE_NAME,
  wipeDatabase,
  wipeDatabaseIfSynced,
} from './workspaceDatabases';

const NO_SESSION = { kind: 'none' };

/** A login's token is for its first membership. For any other, the API client fetches one on its first request. */
function buildAccountSession({ email, memberships, token, refreshToken }, { companyId }) {
  const credentials = { token: companyId === memberships[0].companyId ? token : null, refreshToken, companyId };
  return { kind: 'account', email, memberships, credentials };
}

/** Holds who is using the app, and their open workspace. Its transitions run one at a time. */
export function createSessionStore(platform, deviceStorage) {
  const authApi = createAuthApi(createApiClient({ apiUrl: platform.apiUrl, httpAdapter: platform.httpAdapter }));
  const runExclusively = createMutex();

  return createStore((set, get) => {
    function openWorkspace({ kind, membership, email, memberships, credentials }) {
      if (kind === 'account') {
        return openSyncedWorkspace(platform, {
          membership: memberships.find(({ companyId }) => companyId === credentials.companyId),
          credentials,
          onTokenRefreshed: (token) => deviceStorage.saveCredentials({ ...credentials, token }),
          // The database stays. If a restored backup lost the sign-in, it holds the only copy of the later entries.
          onSessionExpired: () => runExclusively(() => replaceSession({ kind: 'expired', email })),
        });
      }
      return kind === 'sample' ? openSampleWorkspace(platform, membership) : null;
    }

    /** Closes the open workspace, then opens that of the session which getSession resolves to. */
    async function activateSession(getSession) {
      await get().workspace?.close();
      try {
        const session = await getSession();
        set({ session, workspace: await openWorkspace(session), openError: null, isRestored: true });
      } catch (openError) {
        set({ workspace: null, openError, isRestored: true });
      }
    }

    async function replaceSession(session) {
      await activateSession(async () => {
        await deviceStorage.saveSession(session);
        return session;
      });
      set({ pendingLogin: null });
    }

    async function enterSample(language) {
      const { records, membership } = generateSampleWorkspace({ now: new Date(), language });
      await wipeDatabase(platform, SAMPLE_DATABASE_NAME);
      const { replica } = await openSampleWorkspace(platform, membership);
      await replica.seedRecords(records);
      await replica.close();
      await replaceSession({ kind: 'sample', membership });
    }

    async function leaveSample() {
      await replaceSession(NO_SESSION);
      await wipeDatabase(platform, SAMPLE_DATABASE_NAME);
    }

    function switchCompany({ companyId }) {
      const { session } = get();
      return replaceSession({ ...session, credentials: { ...session.credentials, token: null, companyId } });
    }

    /** Resolves to the number of records with unsent changes, over all companies of the user. */
    async function countUnsentChanges() {
      const { session, workspace } = get();
      const closedNames = session.memberships.map(getDatabaseName).filter((name) => name !== workspace.databaseName);
      const closedCounts = await Promise.all(closedNames.map((name) => countStoredUnsentRecords(platform, name)));
      return closedCounts.reduce((sum, count) => sum + count, countUnsentRecords(workspace.replica.getSyncItems()));
    }

    /** A database with unsent work is kept for the next sign-in of its user. */
    async function signOut({ memberships, credentials }) {
      await replaceSession(NO_SESSION);
      await Promise.all(memberships.map((membership) => wipeDatabaseIfSynced(platform, getDatabaseName(membership))));
      // Signing out works offline. The device has forgotten the token, and the server lets it expire.
      authApi.logOut(credentials.refreshToken).catch(() => {});
    }

    async function suspendSession() {
      await get().workspace?.close();
      set({ workspace: null, isRestored: false });
    }

    return {
      isRestored: false,
      /** @type {import('@services/storage/deviceStorage').Session} */
      session: NO_SESSION,
      /** @type {import('./workspace').Workspace | null} */
      workspace: null,
      openError: null,
      /** A login whose user has yet to choose a company. */
      pendingLogin: null,
      authApi,
      setPendingLogin: (pendingLogin) => set({ pendingLogin }),
      loadWorkEntries: () =>
        get()
          .workspace.replica.loadWorkEntries()
          .catch((openError) => set({ openError })),
      restoreSession: () => runExclusively(() => activateSession(deviceStorage.loadSession)),
      suspendSession: () => runExclusively(suspendSession),
      startSession: (login, membership) => runExclusively(() => replaceSession(buildAccountSession(login, membership))),
      switchCompany: (membership) => runExclusively(() => switchCompany(membership)),
      countUnsentChanges: () => runExclusively(countUnsentChanges),
      signOut: (session) => runExclusively(() => signOut(session)),
      enterSample: (language) => runExclusively(() => enterSample(language)),
      leaveSample: () => runExclusively(leaveSample),
    };
  });
}
