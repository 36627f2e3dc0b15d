import {createContext} from 'react';

/** The id of the row that a search result led to. */
export const HighlightedRowIdContext = createContext<string | undefined>(
  undefined,
);
