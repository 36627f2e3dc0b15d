import type {Station, StationType} from '@/models/station';

type Tags = Record<string, string | undefined>;

const METRO_MODES = ['subway', 'light_rail', 'monorail'];
const EXCLUDED_MODES = ['funicular', 'miniature'];
const EXCLUDED_USAGES = ['tourism', 'training'];
const STATION_RAILWAY_VALUES = ['station', 'halt'];
const LIFECYCLE_KEYS = [
  'construction',
  'construction:railway',
  'proposed',
  'proposed:railway',
  'disused',
  'abandoned',
];

function splitValues(tagValue: string | undefined): string[] {
  return tagValue?.split(';').map(value => value.trim()) ?? [];
}

/** `station=subway` also appears on stops and entrances, and stays on a station retagged as `disused:railway`. */
function isStationElement(tags: Tags): boolean {
  return tags.railway === undefined
    ? !Object.keys(tags).some(key => key.endsWith(':railway'))
    : STATION_RAILWAY_VALUES.includes(tags.railway);
}

/** Whether the public can catch a scheduled train there today. */
export function isOpenStation(tags: Tags): boolean {
  return (
    isStationElement(tags) &&
    LIFECYCLE_KEYS.every(key => (tags[key] ?? 'no') === 'no') &&
    tags.access !== 'private' &&
    !splitValues(tags.usage).some(usage => EXCLUDED_USAGES.includes(usage)) &&
    !splitValues(tags.station).some(mode => EXCLUDED_MODES.includes(mode))
  );
}

/** Returns null for a tram stop that is mapped as a station. */
export function getStationType(tags: Tags): StationType | null {
  const modes = splitValues(tags.station);
  if (modes.some(mode => METRO_MODES.includes(mode))) {
    return 'metro';
  }
  // Main-line stations that metro trains run through carry `subway=yes` too.
  if (modes.includes('train') || tags.train === 'yes') {
    return 'train';
  }
  if (METRO_MODES.some(mode => tags[mode] === 'yes')) {
    return 'metro';
  }
  return modes.includes('tram') || tags.tram === 'yes' ? null : 'train';
}

/** Returns null for an unnamed element. */
export function getStationNames(
  tags: Tags,
): Pick<Station, 'name' | 'localName'> | null {
  const localName = tags.name?.trim() || null;
  const name = tags['name:en']?.trim() || localName;
  return name ? {name, localName: localName === name ? null : localName} : null;
}
