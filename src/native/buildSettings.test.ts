import {Platform} from 'react-native';

import {readBuildSettings} from './buildSettings';

let mockConfig;
jest.mock('react-native-config', () => ({
  __esModule: true,
  get default() {
    return mockConfig;
  },
}));

afterEach(() => jest.restoreAllMocks());

const DEFAULT_SETTINGS = {
  hasMapsKey: false,
  overpassUrl: 'https://overpass-api.de/api/interpreter',
};

describe.each([
  ['ios', 'GOOGLE_MAPS_API_KEY_IOS', 'GOOGLE_MAPS_API_KEY_ANDROID'],
  ['android', 'GOOGLE_MAPS_API_KEY_ANDROID', 'GOOGLE_MAPS_API_KEY_IOS'],
])('build settings on %s', (platform, keyName, otherKeyName) => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', platform));

  it('uses the defaults without .env', () => {
    mockConfig = {};
    expect(readBuildSettings()).toEqual(DEFAULT_SETTINGS);
  });

  it('uses the defaults for blank settings', () => {
    mockConfig = {[keyName]: '', OVERPASS_URL: ''};
    expect(readBuildSettings()).toEqual(DEFAULT_SETTINGS);
  });

  it("finds the platform's Maps key", () => {
    mockConfig = {[keyName]: 'maps-key'};
    expect(readBuildSettings().hasMapsKey).toBe(true);
  });

  it("ignores the other platform's Maps key", () => {
    mockConfig = {[otherKeyName]: 'maps-key'};
    expect(readBuildSettings().hasMapsKey).toBe(false);
  });

  it('reads the Overpass endpoint', () => {
    mockConfig = {OVERPASS_URL: 'https://overpass.example/api'};
    expect(readBuildSettings().overpassUrl).toBe(
      'https://overpass.example/api',
    );
  });
});
