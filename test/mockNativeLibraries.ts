// Import this first. It replaces each library that needs its native module, and no code of the app.
jest.mock('@react-native-clipboard/clipboard', () => ({setString: jest.fn()}));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-bootsplash', () => ({hide: jest.fn()}));
jest.mock('react-native-config', () => ({}));
jest.mock('react-native-keychain', () =>
  require('./fakes/keychain').createKeychainMock(),
);
jest.mock('react-native-maps', () => ({}));
// Under Jest, react-native-mmkv returns its own in-memory instance.
jest.mock('react-native-nitro-modules', () => ({}));
