import { useEffect } from 'react';

import { usePlatform } from '@context/PlatformContext';

/** Keeps the background sync task registered with the system while isEnabled is true. */
export function useBackgroundTask(isEnabled) {
  const { backgroundTask } = usePlatform();

  useEffect(() => {
    const update = isEnabled ? backgroundTask?.register() : backgroundTask?.unregister();
    // The other triggers still send everything once the app is opened.
    update?.catch((error) => console.warn(`Setting the background task to isEnabled=${isEnabled} failed`, error));
  }, [backgroundTask, isEnabled]);
}
