import {act, fireEvent, screen, within} from '@testing-library/react-native';

import {pressButton, renderApp} from './renderApp';

async function typeQuery(query) {
  fireEvent.changeText(await screen.findByRole('searchbox'), query);
}

function getHighlightedRow() {
  return within(screen.getByLabelText('Search result'));
}

describe('acceptance check 4: SWIFT search', () => {
  it('lists a bank for the first four letters of its code', async () => {
    await renderApp('search');

    await typeQuery('BNPA');

    expect(
      await screen.findByRole('heading', {name: 'Bank'}),
    ).toBeOnTheScreen();
  });

  it("opens the city's Banks tab with the row highlighted", async () => {
    await renderApp('search');
    await typeQuery('BNPA');

    await pressButton(/BNPAFRPP/);

    expect(screen.getByRole('tab', {name: 'Banks'})).toBeSelected();
    expect(getHighlightedRow().getByText('BNP Paribas')).toBeOnTheScreen();
  });
});

it.each([
  ['SW19', /Wimbledon/, 'Wimbledon'],
  ['yen', /JPY.*Tokyo/, 'Japanese Yen'],
  ['PRT', /Portugal/, 'ISO codes'],
  ['euronext paris', 'Euronext Paris', 'Stock exchange'],
  ['CDG', /Charles de Gaulle/, 'CDG'],
  ['saint thomas', /St Thomas/, "St Thomas' Hospital"],
])('highlights the row that "%s" finds', async (query, resultName, rowText) => {
  await renderApp('search');
  await typeQuery(query);

  await pressButton(resultName);

  expect(getHighlightedRow().getByText(rowText)).toBeOnTheScreen();
});

it('opens from the Cities tab', async () => {
  await renderApp('cities');

  await pressButton('Search');

  expect(screen.getByRole('searchbox')).toBeOnTheScreen();
});

it('searches for an example when it is pressed', async () => {
  await renderApp('search');

  await pressButton('Bombay');

  expect(
    await screen.findByRole('button', {name: /Bombay · India/}),
  ).toBeOnTheScreen();
});

it('searches 250 ms after the last keystroke', async () => {
  await renderApp('search');
  await typeQuery('ginza');

  act(() => jest.advanceTimersByTime(249));
  expect(screen.queryByRole('heading', {name: 'Postal'})).toBeNull();

  act(() => jest.advanceTimersByTime(1));
  expect(screen.getByRole('heading', {name: 'Postal'})).toBeOnTheScreen();
});

it('names the query when nothing matches', async () => {
  await renderApp('search');

  await typeQuery('.*');

  expect(await screen.findByText("No results for '.*'")).toBeOnTheScreen();
});

it('states the limit when the query reaches it', async () => {
  await renderApp('search');

  await typeQuery('x'.repeat(100));

  expect(screen.getByText(/up to 100 characters/)).toBeOnTheScreen();
});

it('warns in the results about a bank under sanctions', async () => {
  await renderApp('search');

  await typeQuery('sberbank');

  expect(await screen.findByText('Under sanctions')).toBeOnTheScreen();
});
