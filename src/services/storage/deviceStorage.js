const DATABASE_NAME = 'windrow';
const SETTINGS_KEY = 'settings';
const SESSION_KEY = 'session';
const CREDENTIALS_KEY = 'credentials';

/**
 * @typedef {import('@services/api/schema').components['schemas']['LoginMembership']} LoginMembership
 * @typedef {{ token: string | null, refreshToken: string, companyId: string }} Credentials
 * @typedef {{ kind: 'account', email: string, memberships: LoginMembership[], credentials: Credentials }
 *   | { kind: 'sample', membership: object }
 *   | { kind: 'expired', email: string }
 *   | { kind: 'none' }} Session
 */

/** Stores what belongs to the device and not to a workspace: the settings and the session. */
export function createDeviceStorage({ createStorage, secureStorage }) {
  const storage = createStorage(DATABASE_NAME);

  function saveCredentials(credentials) {
    return secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
  }

  /**
   * Credentials count only beside a stored account, because the iOS keychain can outlive a reinstall.
   *
   * @returns {Promise<Session>}
   */
  async function loadSession() {
    const session = JSON.parse(await storage.getItem(SESSION_KEY)) ?? { kind: 'none' };
    if (session.kind !== 'account') {
      return session;
    }
    const credentials = JSON.parse(await secureStorage.getItem(CREDENTIALS_KEY));
    return credentials ? { ...session, credentials } : { kind: 'expired', email: session.email };
  }

  /** The order of the writes keeps a crash from pairing one user's account with another user's credentials. */
  async function saveSession({ credentials, ...session }) {
    await secureStorage.removeItem(CREDENTIALS_KEY);
    await storage.setItem(SESSION_KEY, JSON.stringify(session));
    if (credentials) {
      await saveCredentials(credentials);
    }
  }

  return {
    loadSession,
    saveSession,
    saveCredentials,
    loadSettings: async () => JSON.parse(await storage.getItem(SETTINGS_KEY)),
    saveSettings: (settings) => storage.setItem(SETTINGS_KEY, JSON.stringify(settings)),
  };
}
