import {useStore} from 'jotai';
import {useEffect} from 'react';

import {searchIndexAtom} from '@/atoms/searchIndex';

const OPENING_TRANSITION_MS = 150;

/** Builds the index after the screen has appeared and before the first query needs it. */
export function usePreloadSearchIndex(): void {
  const store = useStore();
  useEffect(() => {
    const timer = setTimeout(
      () => store.get(searchIndexAtom),
      OPENING_TRANSITION_MS,
    );
    return () => clearTimeout(timer);
  }, [store]);
}
