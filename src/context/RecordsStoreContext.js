import { createContext } from 'react';

/** The records store of the enclosing screen. It is null in a sheet or a bar, which read the workspace's own. */
export const RecordsStoreContext = createContext(null);
