import {test} from '@playwright/test';

import {SCREEN_STATES, openScreenState} from './screenStates';

const VARIANTS = [
  {name: 'light-390', colorScheme: 'light', width: 390, height: 844},
  {name: 'dark-390', colorScheme: 'dark', width: 390, height: 844},
  {name: 'light-320', colorScheme: 'light', width: 320, height: 568},
  {name: 'dark-320', colorScheme: 'dark', width: 320, height: 568},
  {
    name: 'large-text-320',
    colorScheme: 'light',
    width: 320,
    height: 568,
    fontScale: 2,
  },
] as const;

for (const {name, colorScheme, width, height, fontScale} of VARIANTS) {
  test.describe(() => {
    test.use({colorScheme, viewport: {width, height}});

    for (const state of SCREEN_STATES) {
      test(`${state.name}.${name}`, async ({page}) => {
        await openScreenState(page, state, fontScale);
        await page.screenshot({
          path: `build/screenshots/${state.name}.${name}.png`,
        });
      });
    }
  });
}
