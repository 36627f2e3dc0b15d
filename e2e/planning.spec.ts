import {expect, test} from '@playwright/test';

test.use({viewport: {width: 320, height: 568}});

test('compares two cities from City Detail', async ({page}) => {
  await page.clock.setFixedTime('2027-03-14T00:30Z');
  await page.goto('/city/london/info');

  await page.getByRole('button', {name: 'Compare with another city'}).tap();
  await page.getByRole('searchbox').fill('new york');
  await page.getByRole('button', {name: /New York/}).tap();

  await expect(page).toHaveURL(/\/compare\/london\/new-york/);
  await expect(page.getByText('4 h overlap')).toBeVisible();
});

test('starts the city picker at the top after the query changes', async ({
  page,
}) => {
  await page.goto('/compare/london/mumbai');
  await page.getByRole('button', {name: 'Change Mumbai'}).tap();
  await page.getByText('Accra').hover();
  await page.mouse.wheel(0, 2000);
  await expect(page.getByText('Accra')).not.toBeInViewport();

  await page.getByRole('searchbox').fill('a');

  await expect(page.getByText('Abu Dhabi')).toBeInViewport();
});

test('keeps the longest city names side by side', async ({page}) => {
  await page.goto('/compare/ho-chi-minh-city/rio-de-janeiro');

  const first = await page
    .getByRole('button', {name: 'Change Ho Chi Minh City'})
    .boundingBox();
  const second = await page
    .getByRole('button', {name: 'Change Rio de Janeiro'})
    .boundingBox();

  expect(second?.y).toBe(first?.y);
});

test('selects the month under a tap on the climate chart', async ({page}) => {
  await page.goto('/city/tokyo/info');
  const chart = page.getByRole('img', {name: /^Climate by month/});
  const chartWidth = await chart.evaluate(element => element.clientWidth);

  await chart.tap({position: {x: (chartWidth * 7.5) / 12, y: 100}});

  await expect(page.getByText('August', {exact: true})).toBeVisible();
});

test("copies an address from a hospital's driver card", async ({page}) => {
  await page.goto('/city/athens/hospitals');

  await page.getByRole('button', {name: /^Show driver .*Laiko/}).tap();
  await page.getByRole('button', {name: 'Copy address'}).tap();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('Agiou Thoma 17, Athens, Greece');
});
