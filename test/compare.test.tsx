import {act, fireEvent, screen} from '@testing-library/react-native';

import {pressButton} from './renderApp';
import {renderAppAt} from './renderAppAt';

const JANUARY_EVENING = '2027-01-15T20:00Z';

function openCompare(cityPath, settings) {
  return renderAppAt(JANUARY_EVENING, `compare/${cityPath}`, settings);
}

function searchPicker(query) {
  fireEvent.changeText(screen.getByLabelText('Search cities'), query);
}

describe('choosing cities', () => {
  it('opens from City Detail with the picked city', async () => {
    await renderAppAt(JANUARY_EVENING, 'city/london/info');

    await pressButton('Compare with another city');
    searchPicker('bombay');
    await pressButton(/Mumbai/);

    expect(screen.getByText('Mumbai is 5 h 30 min ahead')).toBeOnTheScreen();
  });

  it('swaps the cities', async () => {
    await openCompare('london/mumbai');

    await pressButton('Swap cities');

    expect(screen.getByText('London is 5 h 30 min behind')).toBeOnTheScreen();
  });

  it.each([
    ['London', 'From Tokyo to Mumbai'],
    ['Mumbai', 'From London to Tokyo'],
  ])('replaces %s and keeps the other city', async (name, expected) => {
    await openCompare('london/mumbai');

    await pressButton(`Change ${name}`);
    searchPicker('tokyo');
    await pressButton(/Tokyo/);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('does not offer the city on the other side', async () => {
    await openCompare('tokyo/mumbai');

    await pressButton('Change Mumbai');
    searchPicker('tokyo');

    expect(screen.getByText("No other city matches 'tokyo'")).toBeOnTheScreen();
  });

  it('asks for a second city when a link names one twice', async () => {
    await openCompare('paris/paris');

    await pressButton('Choose a city');
    searchPicker('berlin');
    await pressButton(/Berlin/);

    expect(screen.getByText('No time difference')).toBeOnTheScreen();
  });

  it.each(['atlantis/paris', 'paris/atlantis'])(
    'reports the unknown city in %s',
    async cityPath => {
      await openCompare(cityPath);

      expect(screen.getByText('City not found')).toBeOnTheScreen();
    },
  );
});

describe('time', () => {
  it("shows each city's time and date", async () => {
    await openCompare('london/mumbai');

    for (const text of ['20:00', 'Fri 15 Jan', '01:30', 'Sat 16 Jan']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('updates the difference when a clock changes', async () => {
    await renderAppAt('2027-03-28T00:59Z', 'compare/london/tokyo');
    expect(screen.getByText('Tokyo is 9 h ahead')).toBeOnTheScreen();

    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(screen.getByText('Tokyo is 8 h ahead')).toBeOnTheScreen();
  });

  it("gives the shared working hours in each city's time", async () => {
    await openCompare('london/mumbai');

    for (const text of ['2 h 30 min overlap', '09:00–11:30', '14:30–17:00']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('names both weekdays of an overlap across the date line', async () => {
    await openCompare('san-francisco/auckland');

    expect(
      screen
        .getAllByText(/^(Friday|Saturday)$/)
        .map(text => text.props.children),
    ).toEqual(['Friday', 'Saturday']);
  });

  it('says when working hours do not overlap', async () => {
    await openCompare('london/tokyo');

    expect(screen.getByText('No overlap')).toBeOnTheScreen();
  });
});

describe('facts', () => {
  it.each([
    ['km', /^34\d km apart$/],
    ['mi', /^21\d mi apart$/],
  ])('gives the distance in %s', async (unit, expected) => {
    await openCompare('london/paris', {unit});

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('shows the climate of the chosen month in the chosen unit', async () => {
    await openCompare('tokyo/paris', {temperatureUnit: 'fahrenheit'});

    await pressButton('Previous month');

    expect(screen.getByText('54° / 39°')).toBeOnTheScreen();
  });

  it('says that a city has no climate figures', async () => {
    await openCompare('tokyo/quito');

    expect(screen.getByText('No figures')).toBeOnTheScreen();
  });

  it('labels each population with its scope', async () => {
    await openCompare('tokyo/paris');

    expect(screen.getAllByText('Urban centre, 2025')).toHaveLength(2);
    expect(screen.getByText('Metro 36.6M, 2021')).toBeOnTheScreen();
  });

  it('shows both currencies and languages', async () => {
    await openCompare('tokyo/paris');

    for (const text of ['JPY', 'EUR', 'Japanese', 'French']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });
});

describe('plugs', () => {
  it.each([
    ['delhi/london', 'You need an adapter', "Type C, D and M plugs don't fit."],
    [
      'berlin/zurich',
      'You may need an adapter',
      "Type C plugs fit. Type F plugs don't fit.",
    ],
    [
      'tokyo/osaka',
      'No adapter needed',
      'Both cities are in the same country.',
    ],
  ])('explains the verdict for %s', async (cityPath, title, detail) => {
    await openCompare(cityPath);

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.getByText(detail)).toBeOnTheScreen();
  });

  it('warns of a different voltage even when plugs fit', async () => {
    await openCompare('new-york/manila');

    expect(screen.getByText(/^Manila runs on 220 V/)).toBeOnTheScreen();
  });

  it('gives no warning for a similar voltage', async () => {
    await openCompare('london/hong-kong');

    expect(screen.queryByText('Check the voltage')).toBeNull();
  });
});
