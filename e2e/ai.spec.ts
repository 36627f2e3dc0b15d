import {type Page, expect, test} from '@playwright/test';

import {TEST_API_KEYS} from '../dev/testKeys';
import {launchWithKey, pressButton, sendQuestion, submitKey} from './aiSteps';

const QUESTION = 'Where should I go?';
const SMALL_VIEWPORT = {width: 320, height: 568};

async function openChat(page: Page, url: string) {
  await page.goto(url);
  await launchWithKey(page);
}

function stubReply(page: Page, content: string) {
  return page.route('**/chat/completions', route =>
    route.fulfill({json: {choices: [{message: {content}}]}}),
  );
}

for (const [providerName, key] of [
  ['Groq', TEST_API_KEYS.primary],
  ['Gemini', TEST_API_KEYS.alternate],
]) {
  test(`a new user adds a ${providerName} key and asks about a city`, async ({
    page,
  }) => {
    await page.goto('/ai?cityId=tokyo');
    await pressButton(page, 'Open Settings');
    await page.getByRole('radio', {name: providerName}).click();
    await submitKey(page, providerName, key);
    await pressButton(page, 'Open the AI guide');
    await expect(
      page.getByRole('button', {name: 'Detach Tokyo'}),
    ).toBeVisible();

    await sendQuestion(page, QUESTION);
    await expect(page.getByText('Sample answer', {exact: true})).toBeVisible();
  });
}

async function openAnsweredChat(page: Page) {
  await openChat(page, '/ai');
  await sendQuestion(page, QUESTION);
  await page.getByText('Sample answer', {exact: true}).waitFor();
}

test('an answer can be copied after a reload', async ({page}) => {
  await openAnsweredChat(page);
  await page.reload();

  await pressButton(page, 'Copy answer');

  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    'Sample answer',
  );
});

test('clearing the history leaves an empty chat', async ({page}) => {
  await openAnsweredChat(page);

  await pressButton(page, 'Conversation history');
  await pressButton(page, 'Clear all');
  await pressButton(page, 'Clear all conversations');
  await pressButton(page, 'Ask a question');

  await expect(page.getByText('Where are you going?')).toBeVisible();
});

test('a question that a relaunch interrupts is answered on Retry', async ({
  page,
}) => {
  await openChat(page, '/ai?ai=hang');
  await sendQuestion(page, QUESTION);
  await expect(page.getByLabel('The guide is typing')).toBeVisible();

  await page.goto('/ai');
  await pressButton(page, 'Retry');

  await expect(page.getByText('Sample answer', {exact: true})).toBeVisible();
  await expect(page.getByText(QUESTION)).toHaveCount(1);
});

test('a reply loads no image, whether written in Markdown or in HTML', async ({
  page,
  baseURL,
}) => {
  const imageUrl = `${baseURL}/sample-image.png`;
  const requestedUrls: string[] = [];
  page.on('request', request => requestedUrls.push(request.url()));
  await stubReply(
    page,
    `![Sample map](${imageUrl})\n\n<img src="${imageUrl}">`,
  );
  await openChat(page, '/ai');

  await sendQuestion(page, QUESTION);

  await expect(page.getByText(`<img src="${imageUrl}">`)).toBeVisible();
  expect(requestedUrls).not.toContain(imageUrl);
});

test.describe('on a small screen', () => {
  test.use({viewport: SMALL_VIEWPORT});

  test('a long reply shows from its start', async ({page}) => {
    await openChat(page, '/ai');
    await sendQuestion(page, QUESTION);
    await stubReply(page, `Start of the reply${'\n\nSample line'.repeat(40)}`);

    await sendQuestion(page, 'And then?');

    await expect(page.getByText('Start of the reply')).toBeInViewport();
  });

  test('a long conversation resumes at its latest reply', async ({page}) => {
    await openChat(page, '/ai');
    for (let index = 0; index < 8; index++) {
      await sendQuestion(page, `Question ${index}`);
    }
    await stubReply(page, `Latest reply${'\n\nSample line'.repeat(40)}`);
    await sendQuestion(page, 'And then?');
    await expect(page.getByText('Latest reply')).toBeVisible();

    await page.reload();

    await expect(page.getByText('Latest reply')).toBeInViewport();
  });

  test('Retry is in view below a long question, also after a relaunch', async ({
    page,
  }) => {
    const retryButton = page.getByRole('button', {name: 'Retry'});
    await openChat(page, '/ai?ai=429');

    await sendQuestion(page, 'A sample sentence. '.repeat(100));
    await expect(retryButton).toBeInViewport();

    await page.reload();
    await expect(retryButton).toBeInViewport();
  });
});
