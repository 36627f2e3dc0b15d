import {Linking, Platform, Share} from 'react-native';

import type {LinkService, MapsTarget} from '@/services/LinkService';
import type {Coordinates} from '@/utils/distance';

const WEB_URL_PATTERN = /^https?:\/\//i;

/** Fixed notation, because a longitude near Greenwich would print as 1e-7. */
function formatCoordinates({lat, lon}: Coordinates): string {
  return `${lat.toFixed(6)},${lon.toFixed(6)}`;
}

/** In a geo: query, parentheses delimit the label. */
function encodeGeoText(text: string): string {
  return encodeURIComponent(text).replace(/\(/g, '%28').replace(/\)/g, '%29');
}

function buildAndroidMapsUrl(target: MapsTarget): string {
  return 'address' in target
    ? `geo:0,0?q=${encodeGeoText(target.address)}`
    : `geo:0,0?q=${formatCoordinates(target)}(${encodeGeoText(target.label)})`;
}

function buildIosMapsUrl(target: MapsTarget): string {
  return 'address' in target
    ? `maps://?q=${encodeURIComponent(target.address)}`
    : `maps://?ll=${formatCoordinates(target)}&q=${encodeURIComponent(target.label)}`;
}

/** Android's `canOpenURL` can deny a URL that opens, so only the attempt decides. */
async function tryOpenUrl(url: string): Promise<boolean> {
  try {
    await Linking.openURL(url);
    return true;
  } catch {
    return false;
  }
}

async function openDialler(phone: string): Promise<boolean> {
  const url = `tel:${phone}`;
  if (Platform.OS !== 'ios') {
    return tryOpenUrl(url);
  }
  // An iPad accepts tel: URLs although it has no telephony.
  if (Platform.isPad || !(await Linking.canOpenURL(url))) {
    return false;
  }
  // A rejection here means that the user cancelled the call prompt.
  await tryOpenUrl(url);
  return true;
}

async function openMaps(target: MapsTarget): Promise<boolean> {
  if (Platform.OS !== 'ios') {
    return tryOpenUrl(buildAndroidMapsUrl(target));
  }
  const url = buildIosMapsUrl(target);
  return (await Linking.canOpenURL(url)) && tryOpenUrl(url);
}

export function createLinkService(): LinkService {
  return {
    openDialler,
    openMaps,
    // Any other scheme could start a call or another app.
    openWebPage: async url => WEB_URL_PATTERN.test(url) && tryOpenUrl(url),
    openSystemSettings: () => Linking.openSettings(),
    async shareText(text) {
      await Share.share({message: text});
    },
  };
}
