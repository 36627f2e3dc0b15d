import type {ScreenState} from './ScreenState';

export const CATALOG_STATES: ScreenState[] = [
  {name: 'cities', url: '/cities', expectedText: 'Cities'},
];
