import AxeBuilder from '@axe-core/playwright';
import {type Page, expect, test} from '@playwright/test';

import {SCREEN_STATES, openScreenState} from './screenStates';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  ':is(button, a, input, textarea, [role=button], [role=link], [role=radio], [role=tab])';
// Pins are exempt because a tap on the map picks the nearest one, and links inside a sentence by WCAG.
const EXEMPT_SELECTOR = '[data-testid=map-pin], [data-testid=inline-link]';

function recordConsoleErrors(page: Page) {
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.message));
  page.on('console', message => {
    // The browser itself logs the failed requests that a scenario asks for.
    if (
      message.type() === 'error' &&
      !message.location().url.includes('/stub/')
    ) {
      errors.push(message.text());
    }
  });
  return errors;
}

async function findSeriousViolations(page: Page) {
  const {violations} = await new AxeBuilder({page})
    .options({resultTypes: ['violations']})
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html.slice(0, 200)}`),
    );
}

function findSmallTargets(page: Page) {
  return page
    .locator(`${CONTROL_SELECTOR}:not(${EXEMPT_SELECTOR})`)
    .filter({visible: true})
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter(
            control =>
              Math.min(control.offsetWidth, control.offsetHeight) < minSize,
          )
          .map(control => control.ariaLabel ?? control.textContent),
      MIN_TARGET_SIZE,
    );
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`${colorScheme} theme`, () => {
    test.use({colorScheme});

    for (const state of SCREEN_STATES) {
      test(`${state.name} passes the accessibility audit`, async ({page}) => {
        const consoleErrors = recordConsoleErrors(page);

        await openScreenState(page, state);

        expect({
          violations: await findSeriousViolations(page),
          smallTargets: await findSmallTargets(page),
          consoleErrors,
        }).toEqual({violations: [], smallTargets: [], consoleErrors: []});
      });
    }
  });
}
