import {Platform} from 'react-native';
import Config from 'react-native-config';

const DEFAULT_OVERPASS_URL = 'https://overpass-api.de/api/interpreter';

interface BuildSettings {
  hasMapsKey: boolean;
  overpassUrl: string;
}

/** A setting is undefined in a build without .env, and empty when left blank there. */
export function readBuildSettings(): BuildSettings {
  const mapsKey =
    Platform.OS === 'ios'
      ? Config.GOOGLE_MAPS_API_KEY_IOS
      : Config.GOOGLE_MAPS_API_KEY_ANDROID;
  return {
    hasMapsKey: Boolean(mapsKey),
    overpassUrl: Config.OVERPASS_URL || DEFAULT_OVERPASS_URL,
  };
}
