import {screen} from '@testing-library/react-native';

import {CITIES} from '@/catalog/cities';

import {createMemoryStore, encodeStoredValue} from './fakes/stores';
import {pressButton, pressControl, relaunchApp, renderApp} from './renderApp';

const STAR_LABEL_PATTERN = /^(?:Add|Remove) (.+) (?:to|from) favourites$/;

function listCityNames() {
  return screen
    .queryAllByLabelText(STAR_LABEL_PATTERN)
    .map(star => STAR_LABEL_PATTERN.exec(star.props.accessibilityLabel)[1])
    .sort();
}

function encodeFavourite(cityId) {
  return encodeStoredValue({cityId, createdAt: '2027-01-01T00:00:00.000Z'});
}

describe('acceptance check 7: favourites', () => {
  async function starTwoCities() {
    const services = await renderApp('cities');
    await pressButton('Add Accra to favourites');
    await pressButton('Add Amman to favourites');
    await pressControl('radio', 'Favourites');
    return services;
  }

  it('lists exactly the starred cities', async () => {
    await starTwoCities();

    expect(listCityNames()).toEqual(['Accra', 'Amman']);
  });

  it('removes a city when it is unstarred', async () => {
    await starTwoCities();

    await pressButton('Remove Accra from favourites');

    expect(listCityNames()).toEqual(['Amman']);
  });

  it('keeps them after a relaunch', async () => {
    await relaunchApp('cities', await starTwoCities());

    await pressControl('radio', 'Favourites');

    expect(listCityNames()).toEqual(['Accra', 'Amman']);
  });
});

it('explains how to save a city when there are no favourites', async () => {
  await renderApp('cities');

  await pressControl('radio', 'Favourites');

  expect(
    screen.getByText('Tap the star on a city to save it here.'),
  ).toBeOnTheScreen();
});

it('keeps favourites beside an unknown city and corrupt settings', async () => {
  const appStore = createMemoryStore({
    'favourite:tokyo': encodeFavourite('tokyo'),
    'favourite:paris': encodeFavourite('paris'),
    'favourite:atlantis': encodeFavourite('atlantis'),
    settings: '{"version":1,"val',
  });
  await renderApp('cities', {appStore});

  await pressControl('radio', 'Favourites');

  expect(listCityNames()).toEqual(['Paris', 'Tokyo']);
});

it('reports a favourite that could not be saved and leaves its star empty', async () => {
  const {appStore} = await renderApp('city/paris');
  appStore.set.mockImplementation(() => {
    throw new Error('Disk full');
  });

  await pressButton('Add Paris to favourites');

  expect(await screen.findByText(/Couldn't save/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Remove Paris from favourites')).toBeNull();
});

describe('acceptance check 8: continent filter', () => {
  it('lists only the cities of the chosen continent', async () => {
    await renderApp('cities');

    await pressControl('radio', 'Continent');
    await pressControl('radio', 'Europe');

    const europeanCities = CITIES.filter(city => city.continent === 'Europe');
    expect(listCityNames()).toEqual(
      europeanCities.map(city => city.name).sort(),
    );
  });

  it('says that Antarctica has no cities', async () => {
    await renderApp('cities');

    await pressControl('radio', 'Continent');
    await pressControl('radio', 'Antarctica');

    expect(screen.getByText('No cities in Antarctica')).toBeOnTheScreen();
  });
});

it('opens a city from its row', async () => {
  await renderApp('cities');

  await pressButton('Accra');

  expect(screen.getByRole('heading', {name: 'Accra'})).toBeOnTheScreen();
});
