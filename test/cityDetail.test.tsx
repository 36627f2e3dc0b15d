import {act, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {getFacilities} from '@/catalog/rows';

import {pressButton, pressControl, renderApp} from './renderApp';

const [hospital] = getFacilities('paris', 'hospital');
const fullAddress = `${hospital.address}, Paris, France`;

describe('acceptance check 5: copy', () => {
  it('puts the exact code on the clipboard and shows "Copied"', async () => {
    const {clipboard} = await renderApp('city/paris/banks');

    await pressButton('Copy BNPAFRPP');

    expect(clipboard.setText).toHaveBeenCalledWith('BNPAFRPP');
    expect(await screen.findByText('Copied')).toBeOnTheScreen();
  });

  it('announces "Copied" to a screen reader', async () => {
    await renderApp('city/paris/banks');

    await pressButton('Copy BNPAFRPP');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Copied',
    );
  });
});

describe('acceptance check 6: phone call', () => {
  it('opens the dialler with the number', async () => {
    const {links} = await renderApp('city/paris/hospitals');

    await pressControl('link', `Call ${hospital.phoneDisplay}`);

    expect(links.openDialler).toHaveBeenCalledWith(hospital.phone);
  });

  it('copies the number on a device without telephony', async () => {
    const {links, clipboard} = await renderApp('city/paris/hospitals');
    links.openDialler.mockResolvedValue(false);

    await pressControl('link', `Call ${hospital.phoneDisplay}`);

    expect(clipboard.setText).toHaveBeenCalledWith(hospital.phone);
    expect(
      await screen.findByText('Calling not available — number copied'),
    ).toBeOnTheScreen();
  });
});

describe('an address', () => {
  it('opens in the maps app with its city and country', async () => {
    const {links} = await renderApp('city/paris/hospitals');

    await pressControl('link', `Open ${hospital.address} in maps`);

    expect(links.openMaps).toHaveBeenCalledWith({address: fullAddress});
  });

  it('is copied when there is no maps app', async () => {
    const {links, clipboard} = await renderApp('city/paris/hospitals');
    links.openMaps.mockResolvedValue(false);

    await pressControl('link', `Open ${hospital.address} in maps`);

    expect(clipboard.setText).toHaveBeenCalledWith(fullAddress);
  });

  it('is copied by its button', async () => {
    const {clipboard} = await renderApp('city/paris/hospitals');

    await pressButton(`Copy the address of ${hospital.name}`);

    expect(clipboard.setText).toHaveBeenCalledWith(fullAddress);
  });
});

describe('emergency numbers', () => {
  it('are dialled without a country code', async () => {
    const {links} = await renderApp('city/paris/hospitals');

    await pressControl('link', 'Call Ambulance on 15');

    expect(links.openDialler).toHaveBeenCalledWith('15');
  });

  it('are both offered where sources disagree', async () => {
    await renderApp('city/colombo/hospitals');

    expect(screen.getAllByRole('link', {name: /^Call Ambulance/})).toHaveLength(
      2,
    );
  });
});

it('offers no way to copy the code of a bank that is cut off from SWIFT', async () => {
  await renderApp('city/moscow/banks');

  expect(screen.getByText('SABRRUMM')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Copy SABRRUMM'})).toBeNull();
});

it.each(['postal', 'banks', 'hospitals', 'hotels'])(
  'ends the %s tab with the advice to confirm and the age of its sources',
  async tab => {
    await renderApp(`city/london/${tab}`);

    expect(
      screen.getByText(/^Confirm .* Sources (date|are)/),
    ).toBeOnTheScreen();
  },
);

it('labels a postal code that is only a prefix', async () => {
  await renderApp('city/london/postal');

  expect(screen.getAllByText('Start of the code only')).not.toEqual([]);
});

it('says when a city uses no postal codes', async () => {
  await renderApp('city/dubai/postal');

  expect(screen.getByText(/use no postal code/)).toBeOnTheScreen();
});

it('shows each fact on the Info tab', async () => {
  await renderApp('city/tokyo');

  const labels = [
    /^Urban pop/,
    /^Metro pop/,
    /^GDP est/,
    'Urban area',
    'Elevation',
    'Currency',
    'Dialling code',
    'Language',
    'Time zone',
    'ISO codes',
    'Stock exchange',
    'Climate',
    'Plug types',
    'Voltage',
    'Driving side',
    'HND',
  ];
  expect(labels.filter(label => !screen.queryByText(label))).toEqual([]);
});

it('leaves out a fact that the catalog lacks', async () => {
  await renderApp('city/accra');

  expect(screen.queryByText(/GDP/)).toBeNull();
});

it("advances the city's clock each minute", async () => {
  jest.useFakeTimers({now: Date.parse('2027-01-15T20:00:10Z')});
  await renderApp('city/mumbai');
  expect(screen.getByText('01:30')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(50_000));

  expect(screen.getByText('01:31')).toBeOnTheScreen();
});

it("shares the city's name, facts and coordinates", async () => {
  const {links} = await renderApp('city/tokyo');

  await pressButton('Share Tokyo');

  expect(links.shareText).toHaveBeenCalledWith(
    expect.stringMatching(
      /Tokyo, Japan.*Japanese Yen.*\+81.*Coordinates: 35\.\d+, 139\.\d+/s,
    ),
  );
});

describe('a link', () => {
  it('to an unknown city shows a not-found screen', async () => {
    await renderApp('city/atlantis/banks');

    expect(screen.getByText('City not found')).toBeOnTheScreen();
  });

  it('to an unknown tab opens Info', async () => {
    await renderApp('city/paris/museums');

    expect(screen.getByRole('tab', {name: 'Info'})).toBeSelected();
  });

  it('ignores letter case', async () => {
    await renderApp('city/Paris/Banks');

    expect(screen.getByText('BNP Paribas')).toBeOnTheScreen();
  });

  it('leads back into the app', async () => {
    await renderApp('city/paris');

    await pressButton('Back');

    expect(screen.getByRole('button', {name: 'Cities'})).toBeOnTheScreen();
  });
});
