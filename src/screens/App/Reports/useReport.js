import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState } from 'react';

import { useFormatters } from '@context/FormattersContext';
import { useAreWorkEntriesLoaded, useRecords } from '@hooks/useRecords';

/** Returns the records as of the last time the screen had focus, so that a hidden report is not recalculated. */
function useFocusedRecords() {
  const records = useRecords();
  const isFocused = useIsFocused();
  const [focusedRecords, setFocusedRecords] = useState(records);
  if (isFocused && focusedRecords !== records) {
    setFocusedRecords(records);
  }
  return focusedRecords;
}

/** Returns the result of buildReport. After a new choice it first returns null, so the screen reacts to the tap. */
export function useReport(buildReport, { startDate, endDate }) {
  const { locale } = useFormatters();
  const records = useFocusedRecords();
  const areWorkEntriesLoaded = useAreWorkEntriesLoaded();
  const query = useMemo(() => ({ buildReport, period: { startDate, endDate } }), [buildReport, startDate, endDate]);
  const isReady = useDeferredValue(query, null) === query && areWorkEntriesLoaded;
  return useMemo(
    () => (isReady ? query.buildReport(records, query.period, locale) : null),
    [isReady, query, records, locale],
  );
}
