import { useDeferredValue, useMemo } from 'react';

import { useFormatters } from '@context/FormattersContext';
import { useAreWorkEntriesLoaded, useRecords } from '@hooks/useRecords';

/** Returns the result of buildReport. After a new choice it first returns null, so the screen reacts to the tap. */
export function useReport(buildReport, { startDate, endDate }) {
  const { locale } = useFormatters();
  const records = useRecords();
  const areWorkEntriesLoaded = useAreWorkEntriesLoaded();
  const query = useMemo(() => ({ buildReport, period: { startDate, endDate } }), [buildReport, startDate, endDate]);
  const isReady = useDeferredValue(query, null) === query && areWorkEntriesLoaded;
  return useMemo(
    () => (isReady ? query.buildReport(records, query.period, locale) : null),
    [isReady, query, records, locale],
  );
}
