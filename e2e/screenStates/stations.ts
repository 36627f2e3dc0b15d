import type {ScreenState} from './ScreenState';

export const STATION_STATES: ScreenState[] = [];
