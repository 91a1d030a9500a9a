import { createContext } from 'react';

/** Is `{ openDetail, closeDetail, detailRoute }` inside the list pane of a split view, and null elsewhere. */
export const ListPaneContext = createContext(null);
