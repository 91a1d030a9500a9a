import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { usePlatform } from '@context/PlatformContext';

/**
 * Returns `{ data, error, reload }` for data that is not synced. fetchData must be stable. It is called when the screen
 * gains focus and when the connection returns. A failure keeps the previous data.
 */
export function useServerData(fetchData) {
  const { connectivity } = usePlatform();
  const [result, setResult] = useState({ data: null, error: null });
  const requestCountRef = useRef(0);

  const reload = useCallback(async () => {
    requestCountRef.current += 1;
    const requestNumber = requestCountRef.current;
    const changes = await fetchData().then(
      (data) => ({ data, error: null }),
      (error) => ({ error }),
    );
    if (requestNumber === requestCountRef.current) {
      setResult((previousResult) => ({ ...previousResult, ...changes }));
    }
  }, [fetchData]);

  useFocusEffect(
    useCallback(() => {
      reload();
      return connectivity.subscribe((isConnected) => isConnected && reload());
    }, [connectivity, reload]),
  );

  return { ...result, reload };
}
