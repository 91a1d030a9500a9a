import { createContext } from 'react';

/** The number of routes at the bottom of a stack that have no back button: two where list and detail are both visible. */
export const RootRouteCountContext = createContext(1);
