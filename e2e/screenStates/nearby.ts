import type {Page} from '@playwright/test';

import type {ScreenState} from './ScreenState';

function acceptRationale(page: Page) {
  return page.getByRole('button', {name: 'Continue'}).click();
}

export const NEARBY_STATES: ScreenState[] = [
  {
    name: 'nearby-rationale',
    url: '/nearby',
    expectedText: 'Cities closest to you',
  },
  {
    name: 'nearby',
    url: '/nearby',
    prepare: acceptRationale,
    expectedText: 'Brussels',
  },
  {
    name: 'nearby-distant',
    url: '/nearby?location=9,100',
    prepare: acceptRationale,
    expectedText: 'Ho Chi Minh City',
  },
  {
    name: 'nearby-locating',
    url: '/nearby?location=timeout',
    prepare: acceptRationale,
    expectedText: 'Finding your location…',
  },
  {
    name: 'nearby-denied',
    url: '/nearby?location=denied',
    prepare: acceptRationale,
    expectedText: 'Location access is off',
  },
  {
    name: 'nearby-unavailable',
    // Any value that is not a position fails at once, unlike `timeout`.
    url: '/nearby?location=off',
    prepare: acceptRationale,
    expectedText: 'Location unavailable',
  },
];
