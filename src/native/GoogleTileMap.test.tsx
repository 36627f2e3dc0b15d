import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {Text} from 'react-native';

import {findCity} from '@/catalog/cities';

import {GoogleTileMap} from './GoogleTileMap';
import {GOOGLE_DARK_STYLE} from './googleDarkStyle';

const mockCommands = {animateCamera: jest.fn(), fitToCoordinates: jest.fn()};

jest.mock('react-native-maps', () => {
  const {useImperativeHandle} = require('react');
  const {View} = require('react-native');
  return {
    __esModule: true,
    PROVIDER_GOOGLE: 'google',
    default: function MapView({ref, ...props}) {
      useImperativeHandle(ref, () => mockCommands);
      return <View testID="map-view" {...props} />;
    },
    Marker: props => <View testID="marker" {...props} />,
    Callout: props => <View testID="callout" {...props} />,
  };
});

function renderTileMap(overrides = {}) {
  const props = {
    ref: createRef(),
    camera: {lat: 50, lon: 10, zoom: 3},
    mapStyle: 'standard',
    markers: [{city: findCity('paris'), lat: 48, lon: 2}],
    padding: {top: 40, bottom: 60},
    Pin: ({city}) => <Text>{city.flagEmoji}</Text>,
    Callout: ({city}) => <Text>{city.name}</Text>,
    onReady: jest.fn(),
    onCameraChange: jest.fn(),
    onOpenCity: jest.fn(),
    ...overrides,
  };
  render(<GoogleTileMap {...props} />);
  return props;
}

function getMapProps() {
  return screen.getByTestId('map-view').props;
}

it("starts Google's map at the camera", () => {
  renderTileMap();

  expect(getMapProps()).toMatchObject({
    provider: 'google',
    initialCamera: {center: {latitude: 50, longitude: 10}, zoom: 3},
  });
});

it.each([
  ['standard', 'standard', []],
  ['dark', 'standard', GOOGLE_DARK_STYLE],
  ['satellite', 'hybrid', []],
])('sets every style prop for %s', (mapStyle, mapType, customMapStyle) => {
  renderTileMap({mapStyle});

  expect(getMapProps()).toMatchObject({
    mapType,
    customMapStyle,
    userInterfaceStyle: 'light',
  });
});

it("keeps Google's logo clear of the controls", () => {
  renderTileMap();

  expect(getMapProps().mapPadding).toEqual({
    top: 40,
    bottom: 60,
    left: 0,
    right: 0,
  });
});

it('reports that the map is ready', () => {
  const {onReady} = renderTileMap();

  act(() => getMapProps().onMapReady());

  expect(onReady).toHaveBeenCalledTimes(1);
});

it('holds a camera change back until the map is ready', () => {
  const props = renderTileMap();
  screen.rerender(
    <GoogleTileMap {...props} camera={{lat: 1, lon: 2, zoom: 4}} />,
  );
  expect(mockCommands.animateCamera).not.toHaveBeenCalled();

  act(() => getMapProps().onMapReady());

  expect(mockCommands.animateCamera).toHaveBeenCalledWith(
    expect.objectContaining({center: {latitude: 1, longitude: 2}, zoom: 4}),
    expect.anything(),
  );
});

it('fits the camera to the markers', () => {
  const {ref} = renderTileMap();

  ref.current.fitToMarkers();

  expect(mockCommands.fitToCoordinates).toHaveBeenCalledWith(
    [{latitude: 48, longitude: 2}],
    {animated: true},
  );
});

it.each([
  ['elsewhere', 40],
  ['across the antimeridian on Android', -320],
])('reports the longitude span %s', (_, longitudeDelta) => {
  const {onCameraChange} = renderTileMap();

  getMapProps().onRegionChangeComplete({longitudeDelta}, {isGesture: true});

  expect(onCameraChange).toHaveBeenCalledWith({lonSpan: 40, isGesture: true});
});

it('names a marker for screen readers', () => {
  renderTileMap();

  expect(screen.getByTestId('marker')).toHaveProp('title', 'Paris, France');
});

it('stops redrawing a marker after its layout', () => {
  renderTileMap();
  expect(screen.getByTestId('marker')).toHaveProp('tracksViewChanges', true);

  fireEvent(screen.getByText('🇫🇷'), 'layout');

  expect(screen.getByTestId('marker')).toHaveProp('tracksViewChanges', false);
});

it('opens the city of a pressed callout', () => {
  const {onOpenCity} = renderTileMap();

  fireEvent.press(screen.getByText('Paris'));

  expect(onOpenCity.mock.calls).toEqual([['paris']]);
});
