import {screen} from '@testing-library/react-native';

import {CITIES} from '@/catalog/cities';
import {APP_VERSION} from '@/constants/app';

import {createMemoryStore, encodeStoredValue} from './fakes/stores';
import {pressButton, pressControl, relaunchApp, renderApp} from './renderApp';

const CLEAR_ROW_NAME = /Clear station cache/;

function createCachedStore(cityIds) {
  const fetchedAt = new Date().toISOString();
  return createMemoryStore(
    Object.fromEntries(
      cityIds.map(cityId => [
        `stations:${cityId}`,
        encodeStoredValue({cityId, fetchedAt, stations: []}),
      ]),
    ),
  );
}

function getClearRow() {
  return screen.getByRole('button', {name: CLEAR_ROW_NAME});
}

async function clearStationCache() {
  await pressButton(CLEAR_ROW_NAME);
  await pressButton('Clear');
}

async function loadBrusselsStations() {
  await pressButton(/Brussels/);
  await pressControl('tab', 'Stations');
  await screen.findByText('Ginza');
  await pressButton('Back');
}

it.each(['Satellite', 'mi', '°F'])('keeps %s after a relaunch', async name => {
  const services = await renderApp('settings');
  await pressControl('radio', name);

  await relaunchApp('settings', services);

  expect(screen.getByRole('radio', {name})).toBeChecked();
});

it("shows the app's version", async () => {
  await renderApp('settings');

  expect(screen.getByText(`World City Guide ${APP_VERSION}`)).toBeOnTheScreen();
});

describe('the station cache', () => {
  it('cannot be cleared while it is empty', async () => {
    await renderApp('settings');

    expect(getClearRow()).toBeDisabled();
  });

  it('counts a list that loads after Settings has opened', async () => {
    await renderApp('settings');
    await pressButton('Nearby');
    await pressButton('Continue');

    await loadBrusselsStations();
    await pressButton('Settings');

    expect(getClearRow()).toHaveTextContent(/1 city/);
  });

  it.each([
    [['tokyo'], /saved for Tokyo\./],
    [['tokyo', 'paris', 'london'], /saved for London, Paris and Tokyo\./],
    [
      CITIES.map(city => city.id),
      /saved for (?:[^,]+, ){4}[^,]+ and 98 other cities\./,
    ],
  ])(
    'names its cities in the confirmation (case %#)',
    async (cityIds, expected) => {
      await renderApp('settings', {appStore: createCachedStore(cityIds)});

      await pressButton(CLEAR_ROW_NAME);

      expect(screen.getByText(expected)).toBeOnTheScreen();
    },
  );

  it('is kept on Cancel', async () => {
    const appStore = createCachedStore(['tokyo']);
    await renderApp('settings', {appStore});

    await pressButton(CLEAR_ROW_NAME);
    await pressButton('Cancel');

    expect(appStore.getAllKeys()).toEqual(['stations:tokyo']);
  });

  it('is cleared without the other stored values', async () => {
    const appStore = createCachedStore(['tokyo', 'removed-city']);
    appStore.set('settings', encodeStoredValue({unit: 'mi'}));
    await renderApp('settings', {appStore});

    await clearStationCache();

    expect(appStore.getAllKeys()).toEqual(['settings']);
    expect(getClearRow()).toHaveTextContent(/Empty/);
  });

  it('is cleared from memory too, so the next opening sends a request', async () => {
    const {stationClient} = await renderApp('nearby');
    await pressButton('Continue');
    await loadBrusselsStations();
    await pressButton('Settings');

    await clearStationCache();
    await pressButton('Nearby');
    await loadBrusselsStations();

    expect(stationClient.fetchStations).toHaveBeenCalledTimes(2);
  });

  it('reports a failed removal and keeps its count', async () => {
    const appStore = createCachedStore(['tokyo']);
    appStore.remove.mockImplementation(() => {
      throw new Error('Input/output error');
    });
    await renderApp('settings', {appStore});

    await clearStationCache();

    expect(await screen.findByText(/Couldn't save that/)).toBeOnTheScreen();
    expect(getClearRow()).toHaveTextContent(/1 city/);
  });
});

describe('Privacy', () => {
  it('names each outside service', async () => {
    await renderApp('settings');

    await pressButton('Privacy');

    expect(await screen.findByText(/an Overpass server/)).toBeOnTheScreen();
    expect(screen.getByText(/Groq or Google's Gemini/)).toBeOnTheScreen();
    expect(screen.getByText(/Google receives the area/)).toBeOnTheScreen();
  });
});

describe('Data sources', () => {
  it('says that the numbers have not been test-called', async () => {
    await renderApp('settings');

    await pressButton('Data sources');

    expect(
      await screen.findByText(/have not been test-called/),
    ).toBeOnTheScreen();
  });

  it("opens a source's licence", async () => {
    const {links} = await renderApp('sources');

    await pressButton(/OpenStreetMap stations/);
    await pressControl('link', 'ODbL 1.0');

    expect(links.openWebPage).toHaveBeenCalledWith(
      'https://opendatacommons.org/licenses/odbl/1-0/',
    );
  });
});
