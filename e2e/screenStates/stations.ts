import type {Page} from '@playwright/test';

import type {ScreenState} from './ScreenState';

const STATIONS_URL = '/city/tokyo/stations';
const EIGHT_DAYS_MS = 8 * 24 * 60 * 60 * 1000;

/** Reopens the tab with the stub's `scenario` after the loaded list has expired. */
async function reopenWithStaleList(page: Page, scenario: string) {
  await page.getByText('Sample Central').waitFor();
  const fontScale = await page.getByLabel('fontScale').inputValue();
  await page.clock.setSystemTime(Date.now() + EIGHT_DAYS_MS);
  await page.goto(
    `${STATIONS_URL}?stations=${scenario}&fontScale=${fontScale}`,
  );
}

export const STATION_STATES: ScreenState[] = [
  {name: 'stations', url: STATIONS_URL, expectedText: 'Sample Central'},
  {
    name: 'stations-metro',
    url: STATIONS_URL,
    prepare: page => page.getByRole('radio', {name: 'Metro'}).click(),
    expectedText: 'Sample Park',
  },
  {
    name: 'stations-loading',
    url: `${STATIONS_URL}?stations=hang`,
    expectedText: 'Loading stations…',
  },
  {
    name: 'stations-empty',
    url: `${STATIONS_URL}?stations=empty`,
    expectedText: 'No stations found',
  },
  {
    name: 'stations-busy',
    url: `${STATIONS_URL}?stations=429`,
    expectedText: "Couldn't load stations",
  },
  {
    name: 'stations-offline',
    url: `${STATIONS_URL}?offline=1`,
    expectedText: "Couldn't load stations",
  },
  {
    name: 'stations-refreshing',
    url: STATIONS_URL,
    prepare: page => reopenWithStaleList(page, 'hang'),
    expectedText: 'Updating…',
  },
  {
    name: 'stations-refresh-failed',
    url: STATIONS_URL,
    prepare: page => reopenWithStaleList(page, '504'),
    expectedText: "Couldn't update.",
  },
];
