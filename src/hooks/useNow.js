import { useEffect, useState } from 'react';

import { usePlatform } from '@context/PlatformContext';
import { convertToCalendarDate } from '@domain/calendarDates';

const MINUTE_MS = 60_000;

/** Returns the current time, refreshed every intervalMs and whenever the app returns to the foreground. */
export function useNow(intervalMs = MINUTE_MS) {
  const { subscribeToForeground } = usePlatform();
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const updateNow = () => setNow(new Date());
    const intervalId = setInterval(updateNow, intervalMs);
    const unsubscribe = subscribeToForeground(updateNow);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [intervalMs, subscribeToForeground]);

  return now;
}

export function useToday() {
  return convertToCalendarDate(useNow());
}
