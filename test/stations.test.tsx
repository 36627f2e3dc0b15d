import {act, fireEvent, screen} from '@testing-library/react-native';

import {StationError} from '@/api/overpass/StationClient';
import {createOverpassClient} from '@/api/overpass/createOverpassClient';
import {findCity} from '@/catalog/cities';

import {createFakeConnectivity} from './fakes/connectivity';
import {GINZA, SHINJUKU, createFakeStationClient} from './fakes/stationClient';
import {createMemoryStore, encodeStoredValue} from './fakes/stores';
import {pressButton, pressControl, relaunchApp, renderApp} from './renderApp';
import {startStubServer} from './startStubServer';

const PATH = 'city/tokyo/stations';
const CACHE_KEY = 'stations:tokyo';
const FAILURE_TITLE = "Couldn't load stations";
const DAY_MS = 24 * 60 * 60 * 1000;
const CACHED_STATION = {...GINZA, id: 'node/9', name: 'Cached Station'};

function createCachedStore(ageDays, stations = [CACHED_STATION]) {
  const fetchedAt = new Date(Date.now() - ageDays * DAY_MS).toISOString();
  return createMemoryStore({
    [CACHE_KEY]: encodeStoredValue({cityId: 'tokyo', fetchedAt, stations}),
  });
}

function createFailingOnceClient(kind = 'busy') {
  const client = createFakeStationClient();
  client.fetchStations.mockRejectedValueOnce(new StationError(kind));
  return client;
}

function createHangingOnceClient() {
  const client = createFakeStationClient();
  client.fetchStations.mockReturnValueOnce(new Promise(() => {}));
  return client;
}

async function reopenTab() {
  await pressControl('tab', 'Info');
  await pressControl('tab', 'Stations');
}

describe('acceptance check 11: stations failure', () => {
  let server;

  beforeEach(async () => {
    server = await startStubServer();
  });

  afterEach(() => server.close());

  it('fails offline, then fills the list on Retry once online', async () => {
    let scenario = 'offline';
    const connectivity = createFakeConnectivity({isOnline: false});
    const stationClient = {
      fetchStations: centre =>
        createOverpassClient({
          url: `${server.getUrl('stations', scenario)}/api/interpreter`,
        }).fetchStations(centre),
    };
    await renderApp(PATH, {connectivity, stationClient});
    expect(await screen.findByText(FAILURE_TITLE)).toBeOnTheScreen();
    expect(screen.getByText(/You're offline/)).toBeOnTheScreen();

    scenario = 'ok';
    act(() => connectivity.setOnline(true));
    await pressButton('Retry');

    expect(await screen.findByText('Sample Central')).toBeOnTheScreen();
  });
});

describe('the list', () => {
  it('is requested with the city centre and nothing else', async () => {
    const {lat, lon} = findCity('tokyo');

    const {stationClient} = await renderApp(PATH);
    await screen.findByText('Ginza');

    expect(stationClient.fetchStations.mock.calls).toEqual([[{lat, lon}]]);
  });

  it('is not requested while another tab is open', async () => {
    const {stationClient} = await renderApp('city/tokyo/info');

    expect(stationClient.fetchStations).not.toHaveBeenCalled();
  });

  it("shows a station's names, type and distance", async () => {
    await renderApp(PATH);

    expect(
      await screen.findByRole('button', {name: /Shinjuku/}),
    ).toHaveTextContent(/Train · 新宿.*4\.6 km/);
  });

  it('follows the distance unit', async () => {
    const appStore = createMemoryStore({
      settings: encodeStoredValue({unit: 'mi'}),
    });

    await renderApp(PATH, {appStore});

    expect(await screen.findByText('2.9 mi')).toBeOnTheScreen();
  });

  it('filters by type', async () => {
    await renderApp(PATH);

    await pressControl('radio', 'Train');

    expect(screen.getByText('Shinjuku')).toBeOnTheScreen();
    expect(screen.queryByText('Ginza')).not.toBeOnTheScreen();
  });

  it('says so when no station has the chosen type', async () => {
    await renderApp(PATH, {appStore: createCachedStore(1, [SHINJUKU])});

    await pressControl('radio', 'Metro');

    expect(
      screen.getByText(/^No metro stations within 15 km/),
    ).toBeOnTheScreen();
  });

  it("opens the maps app at a station's coordinates", async () => {
    const {links} = await renderApp(PATH);

    await pressButton(/Shinjuku/);

    expect(links.openMaps).toHaveBeenCalledWith({
      lat: SHINJUKU.lat,
      lon: SHINJUKU.lon,
      label: 'Shinjuku',
    });
  });

  it("links to OpenStreetMap's copyright page", async () => {
    const {links} = await renderApp(PATH);

    await pressControl('link', '© OpenStreetMap contributors');

    expect(links.openWebPage).toHaveBeenCalledWith(
      'https://www.openstreetmap.org/copyright',
    );
  });

  it('shows the empty state when the city has no stations', async () => {
    await renderApp(PATH, {stationClient: {fetchStations: async () => []}});

    expect(await screen.findByText('No stations found')).toBeOnTheScreen();
  });
});

describe('the cache', () => {
  it('survives a relaunch without a new request', async () => {
    const services = await renderApp(PATH);
    await screen.findByText('Ginza');

    await relaunchApp(PATH, services);

    expect(await screen.findByText('Ginza')).toBeOnTheScreen();
    expect(services.stationClient.fetchStations).toHaveBeenCalledTimes(1);
  });

  it('shows the date of the saved list', async () => {
    jest.useFakeTimers({now: new Date(2027, 0, 10, 12)});

    await renderApp(PATH, {appStore: createCachedStore(6)});

    expect(await screen.findByText('Saved 4 Jan 2027')).toBeOnTheScreen();
  });

  it('shows a stale list while it refreshes', async () => {
    await renderApp(PATH, {
      appStore: createCachedStore(8),
      stationClient: createHangingOnceClient(),
    });

    expect(await screen.findByText('Updating…')).toBeOnTheScreen();
    expect(screen.getByText('Cached Station')).toBeOnTheScreen();
  });

  it('replaces a stale list when the refresh succeeds', async () => {
    const {appStore} = await renderApp(PATH, {appStore: createCachedStore(8)});

    await screen.findByText('Ginza');

    expect(appStore.values.get(CACHE_KEY)).toContain('Shinjuku');
    expect(screen.queryByText('Cached Station')).not.toBeOnTheScreen();
  });

  it('keeps the cached stations when the refresh fails', async () => {
    const {appStore} = await renderApp(PATH, {
      appStore: createCachedStore(8),
      stationClient: createFailingOnceClient(),
    });

    await screen.findByText(/Couldn't update/);

    expect(screen.getByText('Cached Station')).toBeOnTheScreen();
    expect(appStore.values.get(CACHE_KEY)).toContain('Cached Station');
  });

  it('repeats a failed refresh on Retry', async () => {
    await renderApp(PATH, {
      appStore: createCachedStore(8),
      stationClient: createFailingOnceClient(),
    });

    await pressButton(/Retry/);

    expect(await screen.findByText('Ginza')).toBeOnTheScreen();
  });

  it('stores nothing after a failure', async () => {
    const {appStore} = await renderApp(PATH, {
      stationClient: createFailingOnceClient(),
    });

    await screen.findByText(FAILURE_TITLE);

    expect(appStore.values.has(CACHE_KEY)).toBe(false);
  });

  it.each([
    ['eight days forwards', 8 * DAY_MS],
    ['one day backwards', -DAY_MS],
  ])(
    'is refreshed after the clock moves %s in a session',
    async (_, offsetMs) => {
      const {stationClient} = await renderApp(PATH);
      await screen.findByText('Ginza');
      stationClient.fetchStations.mockResolvedValue([
        {...GINZA, name: 'Renamed'},
      ]);

      jest.setSystemTime(Date.now() + offsetMs);
      await reopenTab();

      expect(await screen.findByText('Renamed')).toBeOnTheScreen();
    },
  );
});

describe('faults', () => {
  it('requests again after a relaunch during a request', async () => {
    const services = await renderApp(PATH, {
      stationClient: createHangingOnceClient(),
    });
    await screen.findByText('Loading stations…');

    await relaunchApp(PATH, services);

    expect(await screen.findByText('Ginza')).toBeOnTheScreen();
  });

  it('joins the running request when the tab is reopened', async () => {
    const {stationClient} = await renderApp(PATH, {
      stationClient: createHangingOnceClient(),
    });

    await reopenTab();

    expect(stationClient.fetchStations).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['truncated JSON', '{"version":1,"value":{"cityId":"tok'],
    ['a wrong shape', encodeStoredValue({cityId: 'tokyo', stations: [null]})],
  ])('replaces a cache value of %s', async (_, storedText) => {
    const appStore = createMemoryStore({[CACHE_KEY]: storedText});

    await renderApp(PATH, {appStore});
    await screen.findByText('Ginza');

    expect(appStore.values.get(CACHE_KEY)).toContain('Ginza');
  });

  it('shows the stations and the failure when they cannot be stored', async () => {
    const appStore = createMemoryStore();
    appStore.set.mockImplementation(() => {
      throw new Error('No space left on device');
    });

    await renderApp(PATH, {appStore});

    expect(await screen.findByText('Ginza')).toBeOnTheScreen();
    expect(await screen.findByText(/Couldn't save that/)).toBeOnTheScreen();
  });

  it.each([
    ['no cache', () => createMemoryStore()],
    ['a stale cache', () => createCachedStore(8)],
  ])(
    'sends one request for a double tap on Retry with %s',
    async (_, createStore) => {
      const stationClient = createFailingOnceClient('network');
      await renderApp(PATH, {appStore: createStore(), stationClient});
      const retryButton = await screen.findByRole('button', {name: /Retry/});

      await act(async () => {
        fireEvent.press(retryButton);
        fireEvent.press(retryButton);
      });
      await screen.findByText('Ginza');

      expect(stationClient.fetchStations).toHaveBeenCalledTimes(2);
    },
  );
});
