import type {Page} from '@playwright/test';

import {TEST_API_KEYS} from '../../dev/testKeys';
import {
  launchWithKey,
  pressButton,
  sendQuestion,
  submitKey,
  typeQuestion,
} from '../aiSteps';
import type {ScreenState} from './ScreenState';

const QUESTION = 'One free afternoon. Where should I go?';

async function askFirstQuestion(page: Page) {
  await launchWithKey(page);
  await sendQuestion(page, QUESTION);
}

async function openHistory(page: Page) {
  await askFirstQuestion(page);
  await pressButton(page, 'New conversation');
  await sendQuestion(
    page,
    'Which is the cheapest way to travel between Paris and Rome?',
  );
  await pressButton(page, 'Conversation history');
}

async function saveKey(page: Page) {
  await submitKey(page, 'Groq', TEST_API_KEYS.primary);
}

export const AI_STATES: ScreenState[] = [
  {name: 'ai-no-key', url: '/ai', expectedText: 'Add your free key'},
  {
    name: 'ai-empty',
    url: '/ai',
    prepare: launchWithKey,
    expectedText: 'Where are you going?',
  },
  {
    name: 'ai-city',
    url: '/ai?cityId=ho-chi-minh-city',
    prepare: launchWithKey,
    expectedText: 'Curious about Ho Chi Minh City?',
  },
  {
    name: 'ai-offline',
    url: '/ai?offline=1',
    prepare: launchWithKey,
    expectedText: 'Where are you going?',
  },
  {
    name: 'ai-too-long',
    url: '/ai',
    async prepare(page) {
      await launchWithKey(page);
      await typeQuestion(page, 'A sample sentence. '.repeat(110));
    },
    expectedText: 'over the 2,000 limit',
  },
  {
    name: 'ai-typing',
    url: '/ai?ai=hang',
    prepare: askFirstQuestion,
    expectedText: QUESTION,
  },
  {
    name: 'ai-reply',
    url: '/ai?cityId=tokyo',
    prepare: askFirstQuestion,
    expectedText: 'Sample answer',
  },
  {
    name: 'ai-reply-truncated',
    url: '/ai?ai=truncated',
    prepare: askFirstQuestion,
    expectedText: 'This answer was cut short',
  },
  {
    name: 'ai-rate-limited',
    url: '/ai?ai=429&cityId=tokyo',
    prepare: askFirstQuestion,
    expectedText: 'Rate limit reached',
  },
  {
    name: 'ai-model-unavailable',
    url: '/ai?ai=modelUnavailable',
    prepare: askFirstQuestion,
    expectedText: 'models are unavailable',
  },
  {
    name: 'ai-conversation-no-key',
    url: '/ai',
    async prepare(page) {
      await askFirstQuestion(page);
      await page.getByLabel('Settings', {exact: true}).click();
      await page.getByRole('radio', {name: 'Gemini'}).click();
      await page.getByLabel('AI', {exact: true}).click();
    },
    expectedText: 'Add your free key',
  },
  {
    name: 'ai-history-empty',
    url: '/conversations',
    expectedText: 'No conversations yet',
  },
  {
    name: 'ai-history',
    url: '/ai?cityId=tokyo',
    prepare: openHistory,
    expectedText: 'Clear all',
  },
  {
    name: 'ai-history-delete',
    url: '/ai?cityId=tokyo',
    async prepare(page) {
      await openHistory(page);
      await pressButton(page, `Delete ${QUESTION}`);
    },
    expectedText: 'Delete this conversation?',
  },
  {
    name: 'ai-history-clear',
    url: '/ai?cityId=tokyo',
    async prepare(page) {
      await openHistory(page);
      await pressButton(page, 'Clear all');
    },
    expectedText: 'Clear your history?',
  },
  {
    name: 'ai-key-checking',
    url: '/settings?section=ai&ai=hang',
    prepare: saveKey,
    expectedText: 'Get a free key',
  },
  {
    name: 'ai-key-refused',
    url: '/settings?section=ai&ai=401',
    prepare: saveKey,
    expectedText: 'Your key was refused',
  },
  {
    name: 'ai-key-saved',
    url: '/settings?section=ai',
    prepare: saveKey,
    expectedText: 'Groq key saved',
  },
  {
    name: 'ai-key-remove',
    url: '/settings?section=ai',
    async prepare(page) {
      await saveKey(page);
      await pressButton(page, 'Remove');
    },
    expectedText: 'Remove your Groq key?',
  },
];
