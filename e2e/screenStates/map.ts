import type {Page} from '@playwright/test';

import type {ScreenState} from './ScreenState';

const CAMERA_SETTLE_MS = 800;

async function selectOption(page: Page, name: string) {
  await page.getByRole('radio', {name}).click();
  await page.waitForTimeout(CAMERA_SETTLE_MS);
}

function selectPin(page: Page, name: string) {
  return page.getByRole('button', {name, exact: true}).click();
}

async function zoomInOnPin(page: Page, name: string, stepCount: number) {
  for (let step = 0; step < stepCount; step++) {
    await page.getByRole('button', {name}).dblclick({force: true});
    await page.waitForTimeout(CAMERA_SETTLE_MS);
  }
}

function createState(
  name: string,
  prepare?: ScreenState['prepare'],
): ScreenState {
  return {name: `map-${name}`, url: '/map', prepare, expectedText: 'Satellite'};
}

export const MAP_STATES: ScreenState[] = [
  createState('world'),
  {
    name: 'map-offline',
    url: '/map?offline=1',
    expectedText: 'Map tiles unavailable offline',
  },
  createState('dark', page => selectOption(page, 'Dark')),
  createState('satellite', page => selectOption(page, 'Satellite')),
  createState('callout', page =>
    selectPin(page, 'Abu Dhabi, United Arab Emirates'),
  ),
  createState('asia', page => selectOption(page, 'Asia')),
  createState('europe-dark', async page => {
    await selectOption(page, 'Dark');
    await selectOption(page, 'Europe');
    await selectPin(page, 'Prague, Czechia');
  }),
  createState('africa-satellite', async page => {
    await selectOption(page, 'Satellite');
    await selectOption(page, 'Africa');
  }),
  createState('closest-zoom', page => zoomInOnPin(page, 'Hong Kong, ', 5)),
  createState('favourites', async page => {
    await page.getByLabel('Cities', {exact: true}).click();
    await page.getByLabel('Add Abu Dhabi to favourites').click();
    await page.getByLabel('Add Accra to favourites').click();
    await page.getByLabel('Map', {exact: true}).click();
  }),
];
