import Geolocation from '@react-native-community/geolocation';
import {AppState, PermissionsAndroid, Platform} from 'react-native';

import {createLocationService} from './location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const PROMPT = {canPrompt: true};
const FOUND = {status: 'found', position: {lat: 50.63, lon: 3.06}};

function failPositionRequest(code) {
  Geolocation.getCurrentPosition.mockImplementation((_, onError) =>
    onError({code}),
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  Geolocation.requestAuthorization.mockImplementation(onGrant => onGrant());
  Geolocation.getCurrentPosition.mockImplementation(onPosition =>
    onPosition({coords: {latitude: 50.63, longitude: 3.06, accuracy: 2000}}),
  );
});

describe.each(['android', 'ios'])('on either platform (%s)', platform => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  it('returns the coordinates', async () => {
    expect(await createLocationService().findPosition(PROMPT)).toEqual(FOUND);
  });

  it('asks for a recent, low-accuracy position', async () => {
    await createLocationService().findPosition(PROMPT);

    expect(Geolocation.getCurrentPosition.mock.calls[0][2]).toEqual({
      enableHighAccuracy: false,
      timeout: 15_000,
      maximumAge: 600_000,
    });
  });

  it.each([
    [1, 'denied'],
    [2, 'unavailable'],
    [3, 'unavailable'],
  ])('maps error code %i to %s', async (code, status) => {
    failPositionRequest(code);

    expect(await createLocationService().findPosition(PROMPT)).toEqual({
      status,
    });
  });

  it('times out at 15 s when the library never calls back', async () => {
    Geolocation.getCurrentPosition.mockImplementation(() => {});
    const onResult = jest.fn();
    createLocationService().findPosition(PROMPT).then(onResult);

    await jest.advanceTimersByTimeAsync(14_999);
    expect(onResult).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);
    expect(onResult).toHaveBeenCalledWith({status: 'unavailable'});
  });

  it('requests no permission when it is created', () => {
    createLocationService();

    expect(Geolocation.requestAuthorization).not.toHaveBeenCalled();
    expect(PermissionsAndroid.request).not.toHaveBeenCalled();
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('requests the coarse permission alone', async () => {
    await createLocationService().findPosition(PROMPT);

    expect(PermissionsAndroid.request.mock.calls).toEqual([
      ['android.permission.ACCESS_COARSE_LOCATION'],
    ]);
    expect(Geolocation.requestAuthorization).not.toHaveBeenCalled();
  });

  it("turns off the library's request for the precise location", () => {
    createLocationService();

    expect(Geolocation.setRNConfiguration.mock.calls[0][0]).toMatchObject({
      skipPermissionRequests: true,
      locationProvider: 'android',
    });
  });

  it.each(['denied', 'never_ask_again'])(
    'reads no position after the answer %s',
    async answer => {
      PermissionsAndroid.request.mockResolvedValue(answer);

      const result = await createLocationService().findPosition(PROMPT);

      expect(result).toEqual({status: 'denied'});
      expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
    },
  );

  it('checks the permission without a dialog when canPrompt is false', async () => {
    PermissionsAndroid.check.mockResolvedValue(false);

    const result = await createLocationService().findPosition({
      canPrompt: false,
    });

    expect(result).toEqual({status: 'denied'});
    expect(PermissionsAndroid.request).not.toHaveBeenCalled();
  });

  it('is unavailable when the permission request rejects', async () => {
    PermissionsAndroid.request.mockRejectedValue(new Error('No activity'));

    expect(await createLocationService().findPosition(PROMPT)).toEqual({
      status: 'unavailable',
    });
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  it('lets the library ask for when-in-use access only', () => {
    createLocationService();

    expect(Geolocation.setRNConfiguration.mock.calls[0][0]).toMatchObject({
      skipPermissionRequests: false,
      authorizationLevel: 'whenInUse',
      enableBackgroundLocationUpdates: false,
    });
  });

  it('does not count the time in the dialog towards the timeout', async () => {
    Geolocation.requestAuthorization.mockImplementation(onGrant =>
      setTimeout(onGrant, 60_000),
    );
    const request = createLocationService().findPosition(PROMPT);

    await jest.advanceTimersByTimeAsync(59_999);
    expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);
    expect(await request).toEqual(FOUND);
  });

  it('requests authorization once, since a second request never calls back', async () => {
    const service = createLocationService();

    await service.findPosition(PROMPT);
    await service.findPosition(PROMPT);

    expect(Geolocation.requestAuthorization).toHaveBeenCalledTimes(1);
  });

  it('finds the position once a refusal is reversed in the system settings', async () => {
    Geolocation.requestAuthorization.mockImplementation((_, onError) =>
      onError({code: 1}),
    );
    Geolocation.getCurrentPosition.mockImplementationOnce((_, onError) =>
      onError({code: 1}),
    );
    const service = createLocationService();

    expect(await service.findPosition(PROMPT)).toEqual({status: 'denied'});
    expect(await service.findPosition({canPrompt: false})).toEqual(FOUND);
  });

  it('stops waiting when the dialog closes unanswered', async () => {
    Geolocation.requestAuthorization.mockImplementation(() => {});
    const request = createLocationService().findPosition(PROMPT);

    const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;
    onAppStateChange('active');

    expect(await request).toEqual(FOUND);
  });
});
