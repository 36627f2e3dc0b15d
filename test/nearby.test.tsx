import {screen, within} from '@testing-library/react-native';

import {changeAppState} from './changeAppState';
import {LILLE, createFakeLocation} from './fakes/location';
import {createMemoryStore, encodeStoredValue} from './fakes/stores';
import {pressButton, pressControl, relaunchApp, renderApp} from './renderApp';

const DENIAL_TITLE = 'Location access is off';
const DISTANCE_PATTERN = /^[\d,]+ km$/;
const YOKOHAMA = {lat: 35.44, lon: 139.64};

async function openNearby(serviceOverrides) {
  const services = await renderApp('nearby', serviceOverrides);
  await pressButton('Continue');
  return services;
}

/** Gives `result` to the first request, and Lille to the later ones. */
function createLocationStartingWith(result) {
  const location = createFakeLocation();
  location.findPosition.mockReturnValueOnce(Promise.resolve(result));
  return location;
}

describe('acceptance check 9: nearby denied', () => {
  it('shows the denial and the settings button, and no list', async () => {
    await openNearby({location: createFakeLocation({status: 'denied'})});

    expect(await screen.findByText(DENIAL_TITLE)).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: 'Open settings'}),
    ).toBeOnTheScreen();
    expect(screen.queryByText(DISTANCE_PATTERN)).not.toBeOnTheScreen();
  });
});

describe('acceptance check 10: nearby ordering', () => {
  it('lists ten cities by distance, Tokyo first from Yokohama', async () => {
    await openNearby({
      location: createFakeLocation({status: 'found', position: YOKOHAMA}),
    });

    const rows = await screen.findAllByRole('button', {name: DISTANCE_PATTERN});
    const distances = rows.map(row =>
      Number(
        within(row)
          .getByText(DISTANCE_PATTERN)
          .props.children.replace(/\D/g, ''),
      ),
    );

    expect(rows).toHaveLength(10);
    expect(rows[0]).toHaveTextContent(/Tokyo/);
    expect(distances).toEqual(
      [...distances].sort((first, second) => first - second),
    );
  });
});

describe('the rationale', () => {
  it('precedes any location request', async () => {
    const {location} = await renderApp('nearby');

    await changeAppState('active');

    expect(screen.getByText('Cities closest to you')).toBeOnTheScreen();
    expect(location.findPosition).not.toHaveBeenCalled();
  });

  it('is skipped after a relaunch', async () => {
    await relaunchApp('nearby', await openNearby());

    expect(await screen.findByText('Brussels')).toBeOnTheScreen();
  });
});

describe('the list', () => {
  it('follows the distance unit', async () => {
    await openNearby({
      appStore: createMemoryStore({settings: encodeStoredValue({unit: 'mi'})}),
    });

    expect(
      await screen.findByRole('button', {name: /Brussels/}),
    ).toHaveTextContent(/58 mi/);
  });

  it('opens the city of a row', async () => {
    await openNearby();

    await pressButton(/Brussels/);

    expect(
      await screen.findByRole('heading', {name: 'Brussels'}),
    ).toBeOnTheScreen();
  });

  it('updates from the header button', async () => {
    await openNearby({
      location: createLocationStartingWith({
        status: 'found',
        position: YOKOHAMA,
      }),
    });

    await pressButton('Update location');

    expect(await screen.findByText('Brussels')).toBeOnTheScreen();
  });
});

describe('recovery', () => {
  it('opens the system settings from the denial', async () => {
    const {links} = await openNearby({
      location: createFakeLocation({status: 'denied'}),
    });

    await pressButton('Open settings');

    expect(links.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('lists the cities on return from the system settings', async () => {
    await openNearby({
      location: createLocationStartingWith({status: 'denied'}),
    });
    await screen.findByText(DENIAL_TITLE);

    await changeAppState('active');

    expect(await screen.findByText('Brussels')).toBeOnTheScreen();
  });

  it('prompts on Continue and on Retry, but not on return to the app', async () => {
    const {location} = await openNearby({
      location: createFakeLocation({status: 'denied'}),
    });

    await changeAppState('active');
    await pressButton('Retry');

    expect(location.findPosition.mock.calls.flat()).toEqual([
      {canPrompt: true},
      {canPrompt: false},
      {canPrompt: true},
    ]);
  });

  it('lists the cities on Retry after the location was unavailable', async () => {
    await openNearby({
      location: createLocationStartingWith({status: 'unavailable'}),
    });
    await screen.findByText('Location unavailable');

    await pressButton('Retry');

    expect(await screen.findByText('Brussels')).toBeOnTheScreen();
  });

  it('starts no second request when the permission dialog closes', async () => {
    const {location} = await openNearby({
      location: createLocationStartingWith(new Promise(() => {})),
    });

    await changeAppState('active');

    expect(location.findPosition).toHaveBeenCalledTimes(1);
  });
});

describe('privacy', () => {
  it('reads no position while another tab is open', async () => {
    const {location} = await openNearby();
    await pressButton('Cities');

    await changeAppState('active');

    expect(location.findPosition).toHaveBeenCalledTimes(1);
  });

  it('passes the position to no store, request, link or log', async () => {
    // The seconds of a stored timestamp could otherwise read like a coordinate.
    jest.useFakeTimers({now: Date.parse('2027-01-15T09:00Z')});
    const spies = [
      jest.spyOn(globalThis, 'fetch'),
      ...['log', 'info', 'debug', 'warn', 'error'].map(level =>
        jest.spyOn(console, level),
      ),
    ];
    const services = await openNearby();

    await pressButton(/Brussels/);
    await pressButton(/^Share/);
    await pressControl('tab', 'Stations');
    await pressButton(/Ginza/);

    const {aiClients, ...otherServices} = services;
    const serviceMethods = [
      ...Object.values(otherServices),
      ...Object.values(aiClients),
    ]
      .flatMap(service => Object.values(service ?? {}))
      .filter(jest.isMockFunction);
    const argumentText = JSON.stringify(
      [...spies, ...serviceMethods].map(method => method.mock.calls),
    );
    expect(argumentText).toContain('stations:brussels');
    expect(argumentText).not.toContain(LILLE.lat.toFixed(2));
    expect(argumentText).not.toMatch(/(?<!\d)3\.0[56]/);
  });
});
