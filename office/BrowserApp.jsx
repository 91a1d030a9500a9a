import { AppearanceProvider } from '@components/providers/AppearanceProvider';
import { PlatformContext } from '@context/PlatformContext';

import { LockStatusScreen } from './LockStatusScreen';
import { useExclusiveLock } from './useExclusiveLock';
import { App } from '../src/App';

/** Runs App in one tab at a time. Two tabs would open the same storage and overwrite each other's sync queue. */
export function BrowserApp({ platform, lockName = 'windrow-office' }) {
  const lockStatus = useExclusiveLock(lockName);

  if (lockStatus === 'held') {
    return <App platform={platform} />;
  }
  if (lockStatus === 'requested') {
    return null;
  }
  return (
    <PlatformContext value={platform}>
      <AppearanceProvider>
        <LockStatusScreen lockStatus={lockStatus} />
      </AppearanceProvider>
    </PlatformContext>
  );
}
