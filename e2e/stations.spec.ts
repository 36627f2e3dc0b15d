import {expect, test} from '@playwright/test';

test('shows the saved stations after an offline reload', async ({page}) => {
  await page.goto('/city/tokyo/stations');
  await expect(page.getByText('Sample Central')).toBeVisible();

  await page.goto('/city/tokyo/stations?offline=1');

  await expect(page.getByText('Sample Central')).toBeVisible();
});

test('fills the list on Retry once the connection is back', async ({page}) => {
  await page.goto('/city/tokyo/info');
  await page.getByRole('tab', {name: 'Postal'}).waitFor();
  await page.context().setOffline(true);
  await page.getByRole('tab', {name: 'Stations'}).click();
  await expect(page.getByText("Couldn't load stations")).toBeVisible();

  await page.context().setOffline(false);
  await page.getByRole('button', {name: 'Retry'}).click();

  await expect(page.getByText('Sample Central')).toBeVisible();
});

test('renders distant rows only after scrolling to them', async ({page}) => {
  await page.goto('/city/tokyo/stations');
  await page.getByText('Sample Central').hover();
  await expect(page.getByText('Sample Station 40')).toHaveCount(0);

  await page.mouse.wheel(0, 10_000);

  await expect(page.getByText('Sample Station 40')).toBeInViewport();
});
