import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { createStore } from 'zustand';

import { RecordsStoreContext } from '@context/RecordsStoreContext';
import { useWorkspace } from '@context/WorkspaceContext';

/**
 * Gives a screen a copy of the records store that follows the workspace only while the screen is focused. Covered
 * screens and other tabs stay mounted, and would otherwise all render again on each keystroke that is saved.
 */
export function FocusedRecordsProvider({ children }) {
  const { recordsStore } = useWorkspace();
  const isFocused = useIsFocused();
  const [screenStore] = useState(() => createStore(recordsStore.getState));

  useLayoutEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    screenStore.setState(recordsStore.getState());
    return recordsStore.subscribe((state) => screenStore.setState(state));
  }, [isFocused, recordsStore, screenStore]);

  return <RecordsStoreContext value={screenStore}>{children}</RecordsStoreContext>;
}
