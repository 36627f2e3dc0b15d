import {act, screen} from '@testing-library/react-native';

import {buildSearchIndex} from '@/catalog/search/searchIndex';
import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';

import {createMemoryStore} from './fakes/stores';
import fixture from './fixtures/storedDataV1.json';
import {pressButton, renderApp} from './renderApp';

// Each spy wraps the real export. A row cannot render without rendering its Text and its Icon.
jest.mock('@/components/Text', () => ({
  Text: jest.fn(jest.requireActual('@/components/Text').Text),
}));
jest.mock('@/components/Icon', () => ({
  Icon: jest.fn(jest.requireActual('@/components/Icon').Icon),
}));
jest.mock('@/catalog/search/searchIndex', () => {
  const actual = jest.requireActual('@/catalog/search/searchIndex');
  return {...actual, buildSearchIndex: jest.fn(actual.buildSearchIndex)};
});

const CLOCK_PATTERN = /^\d\d:\d\d$/;

async function renderSettledApp(path, serviceOverrides) {
  const services = await renderApp(path, serviceOverrides);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  Text.mockClear();
  Icon.mockClear();
  return services;
}

beforeEach(() => jest.useFakeTimers({now: Date.parse('2027-01-15T09:41Z')}));

it('builds no search index for the first screen', async () => {
  await renderSettledApp('map');

  expect(buildSearchIndex).not.toHaveBeenCalled();
});

it('builds the search index when Search opens', async () => {
  await renderSettledApp('search');

  expect(buildSearchIndex).toHaveBeenCalledTimes(1);
});

it('reads no conversation for the first screen', async () => {
  const conversationStore = createMemoryStore(fixture.conversationStore);

  await renderSettledApp('map', {
    appStore: createMemoryStore(fixture.appStore),
    conversationStore,
  });

  expect(conversationStore.getString).not.toHaveBeenCalled();
});

it('renders only the star of a city that is starred', async () => {
  await renderSettledApp('cities');

  await pressButton('Add Accra to favourites');

  expect(Icon).toHaveBeenCalledTimes(1);
  expect(Text).not.toHaveBeenCalled();
});

it('renders only the clocks when a minute passes', async () => {
  await renderSettledApp('cities');

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(Text).toHaveBeenCalledTimes(screen.getAllByText(CLOCK_PATTERN).length);
});
