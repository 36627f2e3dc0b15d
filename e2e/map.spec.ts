import {type Page, expect, test} from '@playwright/test';

function getPin(page: Page, name: string) {
  return page.getByRole('button', {name, exact: true});
}

async function getPinCenter(page: Page, name: string) {
  const box = (await getPin(page, name).boundingBox())!;
  return {x: box.x + box.width / 2, y: box.y + box.height / 2};
}

/** The pins whose whole disc is on screen, and under no other pin or control. */
function listUncoveredPins(page: Page) {
  return page.getByTestId('map-pin').evaluateAll(pins => {
    const discs = pins.map(pin => {
      const {x, y, width} = pin.getBoundingClientRect();
      return {pin, x: x + width / 2, y: y + width / 2, radius: width / 2};
    });
    const map = document.querySelector('[data-testid=bundled-map]')!;
    const isOnMap = (x, y) => map.contains(document.elementFromPoint(x, y));

    return discs
      .filter(({x, y, radius}) =>
        [-radius, radius].every(
          offset => isOnMap(x + offset, y) && isOnMap(x, y + offset),
        ),
      )
      .filter(disc =>
        discs.every(
          other =>
            other === disc ||
            Math.hypot(other.x - disc.x, other.y - disc.y) >=
              other.radius + disc.radius,
        ),
      )
      .map(({pin}) => pin.ariaLabel);
  });
}

function expectWorldView(page: Page) {
  return expect.poll(() => listUncoveredPins(page)).toHaveLength(103);
}

async function openMap(page: Page) {
  await page.goto('/map');
  await expectWorldView(page);
}

/** Waits for the name that appears once the camera has stopped. */
async function selectContinent(
  page: Page,
  continent: string,
  cityName: string,
) {
  await page.getByRole('radio', {name: continent}).click();
  await expect(page.getByText(cityName, {exact: true})).toBeVisible();
}

/** Moves each finger from its `from` point to its `to` point, and lifts it. */
async function moveFingers(page: Page, fingers) {
  const session = await page.context().newCDPSession(page);
  const stepCount = 10;
  for (let step = 0; step <= stepCount; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: fingers.map(({from, to}, id) => ({
        id,
        x: from.x + ((to.x - from.x) * step) / stepCount,
        y: from.y + ((to.y - from.y) * step) / stepCount,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

for (const [width, height, query] of [
  [320, 568, '?offline=1'],
  [320, 568, '?fontScale=2'],
  [320, 568, '?offline=1&fontScale=2'],
  [390, 844, '?offline=1'],
  [430, 932, '?offline=0'],
] as const) {
  test(`all 103 pins are uncovered at ${width} dp with ${query}`, async ({
    page,
  }) => {
    await page.setViewportSize({width, height});

    await page.goto(`/map${query}`);

    await expectWorldView(page);
  });
}

test('the Asia chip leaves the Pearl River cities uncovered', async ({
  page,
}) => {
  await openMap(page);

  await selectContinent(page, 'Asia', 'Jakarta');

  expect(await listUncoveredPins(page)).toEqual(
    expect.arrayContaining([
      'Guangzhou, China',
      'Shenzhen, China',
      'Hong Kong, Hong Kong',
    ]),
  );
});

test('a tap beside a pin opens its callout, which opens City Detail', async ({
  page,
}) => {
  await openMap(page);
  const {x, y} = await getPinCenter(page, 'Perth, Australia');

  await page.touchscreen.tap(x - 14, y + 10);
  await page.getByTestId('map-callout').tap();

  await expect(page).toHaveURL(/\/city\/perth/);
});

test('a pinch zooms in, and "World" returns to all pins', async ({page}) => {
  await openMap(page);
  const {x, y} = await getPinCenter(page, 'Nairobi, Kenya');

  await moveFingers(page, [
    {from: {x, y: y - 20}, to: {x, y: y - 190}},
    {from: {x, y: y + 20}, to: {x, y: y + 190}},
  ]);
  await expect(page.getByText('Nairobi', {exact: true})).toBeInViewport();

  await page.getByRole('button', {name: 'World'}).click();
  await expectWorldView(page);
});

test('a double tap zooms in', async ({page}) => {
  await openMap(page);
  const {x, y} = await getPinCenter(page, 'Lima, Peru');

  await page.mouse.dblclick(x - 30, y);

  await expect(page.getByText('Lima', {exact: true})).toBeInViewport();
});

test('a drag pans the map and selects no pin', async ({page}) => {
  await openMap(page);
  await selectContinent(page, 'Oceania', 'Perth');
  const from = await getPinCenter(page, 'Perth, Australia');

  await moveFingers(page, [{from, to: {x: from.x + 100, y: from.y}}]);

  await expect
    .poll(async () => (await getPinCenter(page, 'Perth, Australia')).x)
    .toBeGreaterThan(from.x + 60);
  await expect(page.getByTestId('map-callout')).toHaveCount(0);
});

test('the world view is restored after a drag', async ({page}) => {
  await openMap(page);

  await moveFingers(page, [{from: {x: 50, y: 200}, to: {x: 350, y: 600}}]);

  await expectWorldView(page);
});
