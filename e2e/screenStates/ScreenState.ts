import type {Page} from '@playwright/test';

export interface ScreenState {
  /** The start of the screenshot's file name. */
  name: string;
  url: string;
  /** Leads from `url` to the state. */
  prepare?: (page: Page) => Promise<unknown>;
  /** Text that is visible once the state has been reached. */
  expectedText: string | RegExp;
}
