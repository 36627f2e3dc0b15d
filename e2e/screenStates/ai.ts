import type {ScreenState} from './ScreenState';

export const AI_STATES: ScreenState[] = [];
