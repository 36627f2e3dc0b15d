import {fireEvent, screen} from '@testing-library/react-native';

import {pressButton, pressControl, renderApp} from './renderApp';
import {renderAppAt} from './renderAppAt';

describe('climate chart', () => {
  function openInfo(cityId, settings) {
    return renderAppAt('2027-01-15T12:00Z', `city/${cityId}/info`, settings);
  }

  function getChart() {
    return screen.getByRole('img', {name: /^Climate by month/});
  }

  it("starts on the city's month, not the phone's", async () => {
    await renderAppAt('2027-01-31T16:00Z', 'city/tokyo/info');

    expect(screen.getByText('February')).toBeOnTheScreen();
    expect(screen.getByText('This month')).toBeOnTheScreen();
  });

  it('steps back from January to December', async () => {
    await openInfo('tokyo');

    await pressButton('Previous month');

    for (const text of ['December', '12°C', '4°C', '58 mm']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it.each([
    [160, 'July'],
    [300, 'December'],
    [-5, 'January'],
  ])(
    'selects the month nearest a touch at x = %d',
    async (locationX, expected) => {
      await openInfo('tokyo');

      fireEvent(getChart(), 'layout', {nativeEvent: {layout: {width: 300}}});
      fireEvent(getChart(), 'responderRelease', {nativeEvent: {locationX}});

      expect(screen.getByText(expected)).toBeOnTheScreen();
    },
  );

  it('describes all twelve months to a screen reader', async () => {
    await openInfo('montreal');

    expect(getChart()).toHaveAccessibleName(
      /January: high −3°C, low −11°C, rainfall 84\smm\.( \w+: [^.]+\.){11}$/,
    );
  });

  it('follows the temperature setting', async () => {
    await openInfo('tokyo', {temperatureUnit: 'fahrenheit'});

    expect(screen.getByText('50°F')).toBeOnTheScreen();
  });

  it('labels modelled normals as estimates', async () => {
    await openInfo('taipei');

    expect(screen.getByText(/^Estimates, 1991–2020/)).toBeOnTheScreen();
  });

  it('is left out for a city without normals', async () => {
    await openInfo('quito');

    expect(screen.queryByRole('img', {name: /^Climate by month/})).toBeNull();
  });
});

describe('driver card', () => {
  const CARD_PATH = 'driver/athens-laiko-general-hospital';

  it('shows the name, the address and both names of the city', async () => {
    await renderApp(CARD_PATH);

    for (const text of [
      'Laiko General Hospital',
      'Agiou Thoma 17',
      'Αθήνα · Athens',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it("keeps the hospital's warning in view", async () => {
    await renderApp(CARD_PATH);

    expect(screen.getByText(/call before going/)).toBeOnTheScreen();
  });

  it('copies the address with its city and country', async () => {
    const {clipboard} = await renderApp(CARD_PATH);

    await pressButton('Copy address');

    expect(clipboard.setText).toHaveBeenCalledWith(
      'Agiou Thoma 17, Athens, Greece',
    );
  });

  it('dials the phone number', async () => {
    const {links} = await renderApp(CARD_PATH);

    await pressControl('link', 'Call +30 21 3206 0800');

    expect(links.openDialler).toHaveBeenCalledWith('+302132060800');
  });

  it('reports an unknown id', async () => {
    await renderApp('driver/unknown');

    expect(screen.getByText('Hospital or hotel not found')).toBeOnTheScreen();
  });
});

describe('SWIFT reader', () => {
  const BUTTON_LABEL = 'Read as a SWIFT code';

  async function searchWithoutResults(query) {
    await renderApp('search');
    fireEvent.changeText(screen.getByRole('searchbox'), query);
    await screen.findByText(`No results for '${query}'`);
  }

  it('is not offered for a query of another shape', async () => {
    await searchWithoutResults('abcdzz2l');

    expect(screen.queryByText(BUTTON_LABEL)).toBeNull();
  });

  it('explains nothing until it is asked', async () => {
    await searchWithoutResults('abcdmt2l');

    expect(screen.queryByText('Malta')).toBeNull();
  });

  it('shows the four parts', async () => {
    await searchWithoutResults('abcd-mt-2l 123');

    await pressButton(BUTTON_LABEL);

    for (const text of ['ABCD', 'MT', 'Malta', '2L', '123']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it.each([
    ['abcdmt2l', /^ABCDMT2L isn't in the guide and may not exist/],
    ['abcdmt2l', 'Left out, which means the head office'],
    ['abcdmt2lxxx', 'XXX means the head office'],
    ['abcdmt20', /marks a test code/],
  ])('explains %s with %s', async (query, expected) => {
    await searchWithoutResults(query);

    await pressButton(BUTTON_LABEL);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});
