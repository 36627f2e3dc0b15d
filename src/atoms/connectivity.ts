import {atom} from 'jotai';

/** `App` keeps it in step with the connectivity service. */
export const isOnlineAtom = atom(true);
