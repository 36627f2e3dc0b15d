import {expect, test} from '@playwright/test';

test('finds a SWIFT code offline and copies it', async ({page}) => {
  await page.goto('/?offline=1');
  await page.getByRole('button', {name: 'Search'}).click();
  await page.getByRole('searchbox').pressSequentially('BNPA');
  await page
    .getByRole('button', {name: /BNP Paribas/})
    .first()
    .click();

  await expect(page).toHaveURL(/\/city\/paris\/banks/);
  await page
    .getByRole('group', {name: 'Search result'})
    .getByRole('button', {name: 'Copy BNPAFRPP'})
    .click();

  await expect(page.getByText('Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    'BNPAFRPP',
  );
});

test('scrolls to a result far down its tab', async ({page}) => {
  await page.goto('/search');
  await page.getByRole('searchbox').fill('WC2');
  await page.getByRole('button', {name: /Covent Garden/}).click();

  await expect(page.getByRole('group', {name: 'Search result'})).toBeInViewport(
    {ratio: 1},
  );
});

test('returns from a result to the same query', async ({page}) => {
  await page.goto('/search');
  await page.getByRole('searchbox').fill('ginza');
  await page.getByRole('button', {name: /104-0061/}).click();

  await page.getByRole('button', {name: 'Back'}).click();

  await expect(page.getByRole('searchbox')).toHaveValue('ginza');
});

test('keeps a favourite after a reload', async ({page}) => {
  await page.goto('/cities');
  await page.getByRole('button', {name: 'Add Accra to favourites'}).click();

  await page.reload();

  await expect(
    page.getByRole('button', {name: 'Remove Accra from favourites'}),
  ).toBeVisible();
});

test.describe('at twice the font size on a narrow phone', () => {
  test.use({viewport: {width: 320, height: 568}});

  test('shows an 11-character code whole', async ({page}) => {
    await page.goto('/city/montreal/banks?fontScale=2');
    const codeChip = page.getByRole('button', {name: 'Copy TDOMCATTTOR'});

    await codeChip.scrollIntoViewIfNeeded();

    await expect(codeChip).toBeInViewport({ratio: 1});
  });

  test('keeps the selected tab in view', async ({page}) => {
    await page.goto('/city/paris/stations?fontScale=2');

    await expect(page.getByRole('tab', {name: 'Stations'})).toBeInViewport({
      ratio: 0.99,
    });
  });
});

test('finds a hospital offline and dials it', async ({page}) => {
  await page.goto('/search?offline=1');
  await page.getByRole('searchbox').fill('tokyo hospitals');
  await page.getByRole('button', {name: /St. Luke's/}).click();

  await page
    .getByRole('group', {name: 'Search result'})
    .getByRole('link', {name: /^Call/})
    .click();

  await expect(page.getByText(/A phone would dial \+81\d+/)).toBeVisible();
});
