import { useEffect, useState } from 'react';

import { usePlatform } from '@context/PlatformContext';

/** Returns what the system reports. It can be wrong, so use it for a hint and never to block a request. */
export function useIsConnected() {
  const { connectivity } = usePlatform();
  const [isConnected, setIsConnected] = useState(true);

  useEffect(() => {
    connectivity.getIsConnected().then((isInitiallyConnected) => {
      if (!isInitiallyConnected) {
        setIsConnected(false);
      }
    });
    return connectivity.subscribe(setIsConnected);
  }, [connectivity]);

  return isConnected;
}
