import {expect, test} from '@playwright/test';

test('scrolls to the AI section when the link names it', async ({page}) => {
  await page.setViewportSize({width: 320, height: 568});

  await page.goto('/settings?section=ai&fontScale=2');

  await expect(page.getByRole('radio', {name: 'Groq'})).toBeInViewport();
});

test('reaches the notices at the end of Data sources', async ({page}) => {
  await page.goto('/sources');
  await page.getByText('OpenStreetMap stations').hover();

  // The list's height is an estimate until its rows have been measured.
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(page.getByText(/WorldDEM-90/)).toBeInViewport({timeout: 1000});
  }).toPass();
});
