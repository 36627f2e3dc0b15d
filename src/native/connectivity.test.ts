import NetInfo from '@react-native-community/netinfo';

import {createConnectivity} from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

describe('connectivity', () => {
  it("disables NetInfo's requests to its reachability server", () => {
    createConnectivity();

    const [configuration] = NetInfo.configure.mock.lastCall;
    expect(configuration.reachabilityShouldRun()).toBe(false);
  });

  it.each([
    ['iOS when connected', true, false, true],
    ['Android when connected', true, true, true],
    ['airplane mode', false, false, false],
    ['an unknown connection', null, null, true],
  ])(
    'converts the state of %s',
    (_, isConnected, isInternetReachable, expectedIsOnline) => {
      const listener = jest.fn();
      createConnectivity().subscribe(listener);

      const [emitState] = NetInfo.addEventListener.mock.lastCall;
      emitState({isConnected, isInternetReachable});

      expect(listener).toHaveBeenCalledWith(expectedIsOnline);
    },
  );

  it("returns NetInfo's unsubscribe function", () => {
    const unsubscribe = jest.fn();
    NetInfo.addEventListener.mockReturnValueOnce(unsubscribe);

    expect(createConnectivity().subscribe(jest.fn())).toBe(unsubscribe);
  });
});
