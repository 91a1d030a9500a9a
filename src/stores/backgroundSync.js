import { getAppStores } from './appStores';

/** Runs one sync cycle for the signed-in user, whether or not a screen is mounted. */
export async function runBackgroundSync(platform) {
  const { sessionStore, acquireSession, releaseSession } = getAppStores(platform);
  await acquireSession();
  await sessionStore.getState().workspace?.syncEngine?.syncNow();
  await releaseSession();
}
