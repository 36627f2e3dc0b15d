import type {ScreenState} from './ScreenState';

export const MAP_STATES: ScreenState[] = [];
