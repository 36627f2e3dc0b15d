import {act, fireEvent, screen} from '@testing-library/react-native';

import {findCity} from '@/catalog/cities';
import {TILE_MAP_EXIT_MS, TILE_MAP_TIMEOUT_MS} from '@/constants/map';
import {calculateDistanceKm} from '@/utils/distance';

import {createFakeConnectivity} from './fakes/connectivity';
import {createFakeTileMap} from './fakes/tileMap';
import {
  FREE_HEIGHT,
  MAP_WIDTH,
  advanceTime,
  countVisiblePins,
  getPinPosition,
  pinchMap,
  renderMap,
  startGesture,
  startPinch,
  tapMap,
} from './mapActions';
import {pressControl} from './renderApp';

let tileMap;

beforeEach(() => {
  tileMap = createFakeTileMap();
});

function renderWithTileMap(serviceOverrides) {
  return renderMap({TileMap: tileMap.TileMap, ...serviceOverrides});
}

function getVisibleMaps() {
  return ['bundled-map', 'tile-map'].filter(id => screen.queryByTestId(id));
}

function isTileMapMounted() {
  return (
    screen.queryByTestId('tile-map', {includeHiddenElements: true}) !== null
  );
}

async function selectContinent(name) {
  await pressControl('radio', name);
  await advanceTime();
}

function reportReady() {
  return act(async () => tileMap.props.onReady());
}

async function renderVisibleTileMap() {
  const services = await renderWithTileMap();
  await selectContinent('Europe');
  await reportReady();
  return services;
}

function pressWorld() {
  fireEvent.press(screen.getByLabelText('World'));
}

describe('the bundled map', () => {
  it('draws the world view without loading tiles', async () => {
    await renderWithTileMap();

    expect(isTileMapMounted()).toBe(false);
  });

  it('serves a continent without a key', async () => {
    await renderMap({TileMap: null});

    await selectContinent('Oceania');

    expect(getVisibleMaps()).toEqual(['bundled-map']);
    expect(countVisiblePins()).toBeLessThan(103);
  });

  it('serves a continent offline', async () => {
    await renderWithTileMap({
      connectivity: createFakeConnectivity({isOnline: false}),
    });

    await selectContinent('Europe');

    expect(isTileMapMounted()).toBe(false);
  });

  it('stays alone on screen while the tile map loads', async () => {
    await renderWithTileMap();

    await selectContinent('Europe');

    expect(isTileMapMounted()).toBe(true);
    expect(getVisibleMaps()).toEqual(['bundled-map']);
  });

  it('stays when the tile map is not ready in time', async () => {
    await renderWithTileMap();
    await selectContinent('Europe');

    await advanceTime(TILE_MAP_TIMEOUT_MS);
    await reportReady();

    expect(getVisibleMaps()).toEqual(['bundled-map']);
    expect(isTileMapMounted()).toBe(false);
  });

  it('stays when the connection drops while the tile map loads', async () => {
    const {connectivity} = await renderWithTileMap();
    await selectContinent('Europe');

    act(() => connectivity.setOnline(false));

    expect(isTileMapMounted()).toBe(false);
  });
});

describe('the tile map', () => {
  it.each([
    ['a continent chip', () => selectContinent('Europe')],
    ['a pinch', () => pinchMap(3)],
    ['a double tap', () => tapMap({x: 195, y: 310}, 'map-double-tap')],
  ])('replaces the bundled map after %s', async (_, leaveWorldView) => {
    await renderWithTileMap();

    await leaveWorldView();
    await reportReady();

    expect(getVisibleMaps()).toEqual(['tile-map']);
  });

  it('takes over at the same centre', async () => {
    await renderWithTileMap();
    await pinchMap(10);
    const {x, y} = getPinPosition(screen.getByLabelText('Cairo, Egypt'));
    const endPan = await startGesture(
      'map-pan',
      {translationX: 0, translationY: 0, velocityX: 0, velocityY: 0},
      {translationX: MAP_WIDTH / 2 - x, translationY: FREE_HEIGHT / 2 - y},
    );
    await endPan();

    await reportReady();

    expect(
      calculateDistanceKm(tileMap.props.camera, findCity('cairo')),
    ).toBeLessThan(1);
  });

  it('does not start loading during a pinch', async () => {
    await renderWithTileMap();

    await startPinch(3);

    expect(isTileMapMounted()).toBe(false);
  });

  it('waits for a gesture to end before it takes over', async () => {
    await renderWithTileMap();
    await selectContinent('Europe');
    const endPinch = await startPinch(2);

    await reportReady();
    expect(getVisibleMaps()).toEqual(['bundled-map']);

    await endPinch();
    expect(getVisibleMaps()).toEqual(['tile-map']);
  });

  it('gets another attempt after a timeout and "World"', async () => {
    await renderWithTileMap();
    await selectContinent('Europe');
    await advanceTime(TILE_MAP_TIMEOUT_MS);
    pressWorld();
    await advanceTime();

    await selectContinent('Asia');

    expect(isTileMapMounted()).toBe(true);
  });

  it('receives a marker for each of the 103 cities', async () => {
    await renderVisibleTileMap();

    expect(tileMap.props.markers).toHaveLength(103);
  });

  it('receives the chosen style', async () => {
    await renderVisibleTileMap();

    await pressControl('radio', 'Satellite');

    expect(tileMap.props.mapStyle).toBe('satellite');
  });

  it('moves to the next continent chip', async () => {
    await renderVisibleTileMap();

    await selectContinent('Oceania');

    expect(tileMap.props.camera.lon).toBeGreaterThan(115);
  });

  it('has its markers at the true coordinates once zoomed in', async () => {
    await renderVisibleTileMap();

    act(() => tileMap.props.onCameraChange({lonSpan: 0.5, isGesture: true}));

    const {city, lat, lon} = tileMap.props.markers.find(
      marker => marker.city.id === 'shenzhen',
    );
    expect({lat, lon}).toEqual({lat: city.lat, lon: city.lon});
  });

  it('keeps its camera when a gesture ends', async () => {
    await renderVisibleTileMap();
    const {camera} = tileMap.props;

    act(() => tileMap.props.onCameraChange({lonSpan: 120, isGesture: true}));
    await advanceTime();

    expect(tileMap.props.camera).toBe(camera);
  });

  it('stays when the connection drops', async () => {
    const {connectivity} = await renderVisibleTileMap();

    act(() => connectivity.setOnline(false));
    await advanceTime(TILE_MAP_TIMEOUT_MS);

    expect(getVisibleMaps()).toEqual(['tile-map']);
  });

  it('opens City Detail', async () => {
    await renderVisibleTileMap();

    act(() => tileMap.props.onOpenCity('prague'));

    expect(
      await screen.findByRole('heading', {name: 'Prague'}),
    ).toBeOnTheScreen();
  });

  it('fits to its markers on "World", then gives way to the bundled world view', async () => {
    await renderVisibleTileMap();

    pressWorld();
    expect(tileMap.fitToMarkers).toHaveBeenCalledTimes(1);
    expect(getVisibleMaps()).toEqual(['tile-map']);

    await advanceTime(TILE_MAP_EXIT_MS);
    expect(getVisibleMaps()).toEqual(['bundled-map']);
    expect(countVisiblePins()).toBe(103);
  });
});
