import type {ScreenState} from './ScreenState';

export const NEARBY_STATES: ScreenState[] = [];
