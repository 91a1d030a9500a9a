import { use } from 'react';
import { useStore } from 'zustand';

import { RecordsStoreContext } from '@context/RecordsStoreContext';
import { useWorkspace } from '@context/WorkspaceContext';
import { getCompany } from '@domain/tables';

function useRecordsStore() {
  const { recordsStore } = useWorkspace();
  return use(RecordsStoreContext) ?? recordsStore;
}

/** Re-renders when the result of selector changes, so selector must return a primitive or a stable reference. */
export function useRecordsSelector(selector) {
  return useStore(useRecordsStore(), (state) => selector(state.records));
}

/** @returns {import('@domain/tables').Records} */
export function useRecords() {
  return useRecordsSelector((records) => records);
}

export function useTable(table) {
  return useRecordsSelector((records) => records[table]);
}

export function useRecord(table, recordId) {
  return useRecordsSelector((records) => records[table].get(recordId));
}

export function useCompany() {
  return useRecordsSelector(getCompany);
}

export function useAreWorkEntriesLoaded() {
  return useStore(useRecordsStore(), (state) => state.areWorkEntriesLoaded);
}
