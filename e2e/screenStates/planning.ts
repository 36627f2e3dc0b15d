import type {ScreenState} from './ScreenState';

export const PLANNING_STATES: ScreenState[] = [];
