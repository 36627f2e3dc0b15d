import Geolocation from '@react-native-community/geolocation';
import {AppState, PermissionsAndroid, Platform} from 'react-native';

import {
  LOCATION_TIMEOUT_MS,
  type LocationResult,
  type LocationService,
} from '@/services/LocationService';
import {MINUTE_MS} from '@/utils/time';

const MAX_POSITION_AGE_MS = 10 * MINUTE_MS;
const PERMISSION_DENIED_CODE = 1;

// The library's own request on Android also asks for the precise location.
async function obtainAndroidPermission(canPrompt: boolean): Promise<boolean> {
  const permission = PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION;
  return canPrompt
    ? (await PermissionsAndroid.request(permission)) === 'granted'
    : PermissionsAndroid.check(permission);
}

/** Resolves once the dialog, if any, has closed, so that its time does not count towards the timeout. */
function waitForIosAuthorization(): Promise<void> {
  return new Promise(resolve => {
    // A dialog that closes unanswered, as when the phone locks, calls neither callback.
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        finishWaiting();
      }
    });

    function finishWaiting(): void {
      subscription.remove();
      resolve();
    }

    Geolocation.requestAuthorization(finishWaiting, finishWaiting);
  });
}

function readPosition(): Promise<LocationResult> {
  return new Promise(resolve => {
    // On Android, a SecurityException calls neither callback.
    const timer = setTimeout(
      () => resolve({status: 'unavailable'}),
      LOCATION_TIMEOUT_MS,
    );

    function finishRequest(result: LocationResult): void {
      clearTimeout(timer);
      resolve(result);
    }

    Geolocation.getCurrentPosition(
      ({coords}) =>
        finishRequest({
          status: 'found',
          position: {lat: coords.latitude, lon: coords.longitude},
        }),
      ({code}) =>
        finishRequest({
          status: code === PERMISSION_DENIED_CODE ? 'denied' : 'unavailable',
        }),
      {
        enableHighAccuracy: false,
        timeout: LOCATION_TIMEOUT_MS,
        maximumAge: MAX_POSITION_AGE_MS,
      },
    );
  });
}

export function createLocationService(): LocationService {
  const isAndroid = Platform.OS === 'android';
  let iosAuthorization: Promise<void> | undefined;

  Geolocation.setRNConfiguration({
    // On iOS the library asks again after "Allow Once" expires, and never after a refusal.
    skipPermissionRequests: isAndroid,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // The Play services provider ignores `timeout`.
    locationProvider: 'android',
  });

  async function findPosition(canPrompt: boolean): Promise<LocationResult> {
    if (isAndroid) {
      const isGranted = await obtainAndroidPermission(canPrompt);
      return isGranted ? readPosition() : {status: 'denied'};
    }
    // A second requestAuthorization with an unchanged status never calls back.
    iosAuthorization ??= waitForIosAuthorization();
    await iosAuthorization;
    return readPosition();
  }

  return {
    // PermissionsAndroid rejects when the app has no current activity.
    findPosition: ({canPrompt}) =>
      findPosition(canPrompt).catch(() => ({status: 'unavailable'})),
  };
}
