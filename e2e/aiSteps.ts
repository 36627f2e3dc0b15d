import type {Page} from '@playwright/test';

import {TEST_API_KEYS} from '../dev/testKeys';

export function pressButton(page: Page, name: string) {
  return page.getByRole('button', {name, exact: true}).click();
}

export async function submitKey(page: Page, name: string, key: string) {
  await page.getByLabel(`${name} key`, {exact: true}).fill(key);
  await pressButton(page, 'Save');
}

/** Stores the key without its test call, which a failure scenario would refuse. */
export async function launchWithKey(page: Page) {
  await page.addInitScript(
    key => sessionStorage.setItem('aiKey.primary', key),
    TEST_API_KEYS.primary,
  );
  // The app rewrites its address, which drops the scenario.
  await page.goto(
    await page.evaluate(
      () => performance.getEntriesByType('navigation')[0].name,
    ),
  );
}

export function typeQuestion(page: Page, question: string) {
  return page.getByRole('textbox', {name: 'Question'}).fill(question);
}

export async function sendQuestion(page: Page, question: string) {
  await typeQuestion(page, question);
  await pressButton(page, 'Send');
}
