import {type Page, expect} from '@playwright/test';

import type {ScreenState} from './ScreenState';
import {AI_STATES} from './ai';
import {CATALOG_STATES} from './catalog';
import {MAP_STATES} from './map';
import {NEARBY_STATES} from './nearby';
import {PLANNING_STATES} from './planning';
import {SETTINGS_STATES} from './settings';
import {STATION_STATES} from './stations';

/** Every screen and state, for both the screenshots and the accessibility audit. */
export const SCREEN_STATES = [
  ...MAP_STATES,
  ...CATALOG_STATES,
  ...STATION_STATES,
  ...PLANNING_STATES,
  ...NEARBY_STATES,
  ...AI_STATES,
  ...SETTINGS_STATES,
];

const TRANSITION_DURATION_MS = 500;

export async function openScreenState(
  page: Page,
  state: ScreenState,
  fontScale = 1,
) {
  const separator = state.url.includes('?') ? '&' : '?';
  await page.goto(`${state.url}${separator}fontScale=${fontScale}`);
  await state.prepare?.(page);
  await expect(
    page.getByText(state.expectedText).filter({visible: true}).first(),
  ).toBeVisible();
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(TRANSITION_DURATION_MS);
}
