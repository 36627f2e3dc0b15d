import {fireEvent, screen, within} from '@testing-library/react-native';

import {toggleFavouriteAtom} from '@/atoms/favourites';
import {createAtomStore, servicesAtom} from '@/atoms/services';

import {createFakeServices} from './createFakeServices';
import {createFakeConnectivity} from './fakes/connectivity';
import {
  advanceTime,
  countVisiblePins,
  getPinPosition,
  pinchMap,
  renderMap,
  tapMap,
} from './mapActions';
import {pressControl} from './renderApp';

const OFFLINE_MESSAGE = 'Map tiles unavailable offline';
const INCLUDE_HIDDEN = {includeHiddenElements: true};

beforeEach(() => jest.useFakeTimers({now: new Date('2027-01-15T09:41Z')}));

function getPin(label) {
  return screen.getByLabelText(label);
}

async function showWorld() {
  fireEvent.press(screen.getByLabelText('World'));
  await advanceTime();
}

describe('acceptance check 1: map pins', () => {
  it('shows 103 pins with their flags offline', async () => {
    await renderMap({connectivity: createFakeConnectivity({isOnline: false})});

    const pins = screen.getAllByTestId('map-pin');
    const pinsWithFlags = pins.filter(pin =>
      within(pin).queryByText(/^\p{Regional_Indicator}{2}$/u, INCLUDE_HIDDEN),
    );
    expect(pinsWithFlags).toHaveLength(103);
  });

  it('shows the tile banner offline', async () => {
    await renderMap({connectivity: createFakeConnectivity({isOnline: false})});

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  });

  it('shows no tile banner online', async () => {
    await renderMap();

    expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull();
  });
});

describe('acceptance check 2: world view', () => {
  it('returns from one city to all 103 pins', async () => {
    await renderMap();
    await pinchMap(40, getPinPosition(getPin('Perth, Australia')));
    expect(countVisiblePins()).toBe(1);

    await showWorld();

    expect(countVisiblePins()).toBe(103);
  });
});

describe('acceptance check 3: map style', () => {
  it('shows the satellite image after a relaunch', async () => {
    const services = await renderMap();
    expect(screen.queryByTestId('satellite-image', INCLUDE_HIDDEN)).toBeNull();
    await pressControl('radio', 'Satellite');

    screen.unmount();
    await renderMap(services);

    expect(screen.getByRole('radio', {name: 'Satellite'})).toBeChecked();
    expect(
      screen.getByTestId('satellite-image', INCLUDE_HIDDEN),
    ).toBeOnTheScreen();
  });

  it('credits the satellite image', async () => {
    await renderMap();

    await pressControl('radio', 'Satellite');

    expect(screen.getByText('NASA Blue Marble')).toBeOnTheScreen();
  });
});

describe('callout', () => {
  it('shows the city, its country and its local time', async () => {
    await renderMap();

    fireEvent.press(getPin('Mumbai, India'));

    expect(screen.getByTestId('map-callout')).toHaveTextContent(
      'MumbaiIndia · 15:11',
    );
  });

  it('opens for the pin nearest to a tap', async () => {
    await renderMap();
    const {x, y} = getPinPosition(getPin('Perth, Australia'));

    await tapMap({x: x - 15, y: y + 10});

    expect(screen.getByTestId('map-callout')).toHaveTextContent(/Perth/);
  });

  it('closes after a tap far from any pin', async () => {
    await renderMap();
    fireEvent.press(getPin('Mumbai, India'));

    await tapMap({x: 20, y: 20});

    expect(screen.queryByTestId('map-callout')).toBeNull();
  });

  it('closes when "World" is pressed', async () => {
    await renderMap();
    fireEvent.press(getPin('Mumbai, India'));

    await showWorld();

    expect(screen.queryByTestId('map-callout')).toBeNull();
  });

  it('opens City Detail', async () => {
    await renderMap();
    fireEvent.press(getPin('Mumbai, India'));

    fireEvent.press(screen.getByTestId('map-callout'));

    expect(
      await screen.findByRole('heading', {name: 'Mumbai'}),
    ).toBeOnTheScreen();
  });
});

describe('continent chips', () => {
  it('zoom in far enough to name cities', async () => {
    await renderMap();
    expect(screen.queryByText('Lima', INCLUDE_HIDDEN)).toBeNull();

    await pressControl('radio', 'South America');
    await advanceTime();

    expect(screen.getByText('Lima', INCLUDE_HIDDEN)).toBeOnTheScreen();
  });

  it('lose their selection after a gesture', async () => {
    await renderMap();
    await pressControl('radio', 'Europe');
    await advanceTime();

    await pinchMap(2);

    expect(screen.getByRole('radio', {name: 'Europe'})).not.toBeChecked();
  });
});

describe('city strip', () => {
  it('suggests cities, with their local times, until there is a favourite', async () => {
    await renderMap();

    expect(screen.getByLabelText('Suggested cities')).toHaveTextContent(
      /Tokyo18:41 · JPY/,
    );
  });

  it('lists only the favourites once there is one', async () => {
    const store = createAtomStore(createFakeServices());
    store.set(toggleFavouriteAtom, 'lima');

    await renderMap(store.get(servicesAtom));

    expect(screen.getByLabelText('Favourite cities')).toHaveTextContent(
      '🇵🇪Lima04:41 · PEN',
    );
  });

  it('opens City Detail', async () => {
    await renderMap();

    fireEvent.press(screen.getByText('Paris'));

    expect(
      await screen.findByRole('heading', {name: 'Paris'}),
    ).toBeOnTheScreen();
  });

  it('is left out where it would cover pins', async () => {
    await renderMap({}, 200);

    expect(screen.queryByLabelText('Suggested cities')).toBeNull();
  });
});
