import {Linking, Platform, Share} from 'react-native';

import {createLinkService} from './links';

const PHONE = '+33146412525';
const ADDRESS_TARGET = {address: '1 Rue A & B (Gate #2), Paris'};
const STATION_TARGET = {lat: 51.5, lon: 1e-7, label: '新宿 (JR)'};
const OPEN_ERROR = new Error('Unable to open URL');

const links = createLinkService();

beforeEach(() => {
  Linking.canOpenURL.mockResolvedValue(true);
  Linking.openURL.mockResolvedValue(true);
});

afterEach(() => jest.restoreAllMocks());

describe.each(['ios', 'android'])('links on %s', platform => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', platform));

  it('opens the dialler with the number', async () => {
    expect(await links.openDialler(PHONE)).toBe(true);
    expect(Linking.openURL).toHaveBeenCalledWith('tel:+33146412525');
  });

  it('reports a maps URL that no app opens', async () => {
    Linking.openURL.mockRejectedValue(OPEN_ERROR);
    expect(await links.openMaps(ADDRESS_TARGET)).toBe(false);
  });

  it('opens a web page', async () => {
    expect(await links.openWebPage('https://example.org/a')).toBe(true);
    expect(Linking.openURL).toHaveBeenCalledWith('https://example.org/a');
  });

  it('reports a web page that no browser opens', async () => {
    Linking.openURL.mockRejectedValue(OPEN_ERROR);
    expect(await links.openWebPage('https://example.org')).toBe(false);
  });

  it('refuses a web page URL with another scheme', async () => {
    expect(await links.openWebPage('tel:112')).toBe(false);
    expect(Linking.openURL).not.toHaveBeenCalled();
  });

  it("opens the system's settings", async () => {
    await links.openSystemSettings();
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('shares text through the share sheet', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({action: 'sharedAction'});
    await links.shareText('Paris, France');
    expect(Share.share).toHaveBeenCalledWith({message: 'Paris, France'});
  });
});

describe('links on Android only', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  it('opens the dialler although canOpenURL denies it', async () => {
    Linking.canOpenURL.mockResolvedValue(false);
    expect(await links.openDialler(PHONE)).toBe(true);
  });

  it('reports a device without a dialler', async () => {
    Linking.openURL.mockRejectedValue(OPEN_ERROR);
    expect(await links.openDialler(PHONE)).toBe(false);
  });

  it.each([
    [
      ADDRESS_TARGET,
      'geo:0,0?q=1%20Rue%20A%20%26%20B%20%28Gate%20%232%29%2C%20Paris',
    ],
    [
      STATION_TARGET,
      'geo:0,0?q=51.500000,0.000000(%E6%96%B0%E5%AE%BF%20%28JR%29)',
    ],
  ])('opens %j as an encoded geo: URL', async (target, expectedUrl) => {
    await links.openMaps(target);
    expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
  });
});

describe('links on iOS only', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  it('reports a device without a dialler', async () => {
    Linking.canOpenURL.mockResolvedValue(false);
    expect(await links.openDialler(PHONE)).toBe(false);
  });

  it('reports that an iPad has no telephony', async () => {
    jest.spyOn(Platform, 'isPad', 'get').mockReturnValue(true);
    expect(await links.openDialler(PHONE)).toBe(false);
  });

  it('does not report a cancelled call prompt as missing telephony', async () => {
    Linking.openURL.mockRejectedValue(OPEN_ERROR);
    expect(await links.openDialler(PHONE)).toBe(true);
  });

  it('reports a device without Apple Maps', async () => {
    Linking.canOpenURL.mockResolvedValue(false);
    expect(await links.openMaps(ADDRESS_TARGET)).toBe(false);
  });

  it.each([
    [
      ADDRESS_TARGET,
      'maps://?q=1%20Rue%20A%20%26%20B%20(Gate%20%232)%2C%20Paris',
    ],
    [
      STATION_TARGET,
      'maps://?ll=51.500000,0.000000&q=%E6%96%B0%E5%AE%BF%20(JR)',
    ],
  ])('opens %j as an encoded maps: URL', async (target, expectedUrl) => {
    await links.openMaps(target);
    expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
  });
});
