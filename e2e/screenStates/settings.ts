import type {ScreenState} from './ScreenState';

export const SETTINGS_STATES: ScreenState[] = [];
