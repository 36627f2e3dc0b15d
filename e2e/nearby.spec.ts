import {expect, test} from '@playwright/test';

test('keeps the position out of requests and browser storage', async ({
  page,
}) => {
  await page.goto('/nearby?location=50.63297,3.05858');
  const requestTexts: string[] = [];
  page.on('request', request =>
    requestTexts.push(`${request.url()} ${request.postData()}`),
  );

  await page.getByRole('button', {name: 'Continue'}).click();
  await page.getByRole('button', {name: 'Brussels'}).click();
  await page.getByRole('tab', {name: 'Stations'}).click();
  await page.getByText('Sample Central').waitFor();

  const storedText = await page.evaluate(() =>
    JSON.stringify([localStorage, sessionStorage]),
  );
  expect(requestTexts.join()).toContain('/api/interpreter');
  expect(requestTexts.join() + storedText).not.toMatch(/50\.63|3\.058/);
});
