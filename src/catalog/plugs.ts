import type {City} from '@/models/city';

type PowerSupply = Pick<City, 'countryIso2' | 'plugTypes' | 'voltage'>;

/** The sockets that take a plug besides those of its own type. A loose or unearthed fit does not count. */
const OTHER_FITTING_SOCKETS: Record<string, string[]> = {
  A: ['B'],
  C: ['E', 'F', 'H', 'J', 'K', 'L', 'N'],
};

/** Most plugs of these types are CEE 7/7 hybrids, which fit both sockets. Older ones fit only their own. */
const HYBRID_TYPES = ['E', 'F'];

/** Voltages closer than this ratio, such as 220 and 240, suit the same devices. */
const MAX_COMPATIBLE_VOLTAGE_RATIO = 1.1;

export const PLUG_FITS = ['always', 'usually', 'sometimes', 'never'] as const;

export type PlugFit = (typeof PLUG_FITS)[number];
export type AdapterNeed = 'none' | 'unlikely' | 'possible' | 'certain';

function fitsSocket(plugType: string, socketType: string): boolean {
  return (
    plugType === socketType ||
    (OTHER_FITTING_SOCKETS[plugType] ?? []).includes(socketType)
  );
}

function fitsSocketAsHybrid(plugType: string, socketType: string): boolean {
  return (
    fitsSocket(plugType, socketType) ||
    (HYBRID_TYPES.includes(plugType) && HYBRID_TYPES.includes(socketType))
  );
}

/** Beside a socket that takes its plug, a listed type C names that plug, not a further kind of socket. */
function getSocketTypes(listedTypes: string[]): string[] {
  const otherTypes = listedTypes.filter(type => type !== 'C');
  return otherTypes.some(type => fitsSocket('C', type))
    ? otherTypes
    : listedTypes;
}

export function getPlugFit(
  plugType: string,
  destinationTypes: string[],
): PlugFit {
  const socketTypes = getSocketTypes(destinationTypes);
  if (socketTypes.every(type => fitsSocket(plugType, type))) {
    return 'always';
  }
  if (socketTypes.every(type => fitsSocketAsHybrid(plugType, type))) {
    return 'usually';
  }
  return socketTypes.some(type => fitsSocketAsHybrid(plugType, type))
    ? 'sometimes'
    : 'never';
}

/** Whether devices bought in `origin` need an adapter in `destination`. */
export function getAdapterNeed(
  origin: PowerSupply,
  destination: PowerSupply,
): AdapterNeed {
  const fits = origin.plugTypes.map(type =>
    getPlugFit(type, destination.plugTypes),
  );
  if (
    origin.countryIso2 === destination.countryIso2 ||
    fits.every(fit => fit === 'always')
  ) {
    return 'none';
  }
  if (fits.every(fit => fit === 'never')) {
    return 'certain';
  }
  const hasSameTypes = origin.plugTypes.join() === destination.plugTypes.join();
  return hasSameTypes ||
    fits.every(fit => fit === 'always' || fit === 'usually')
    ? 'unlikely'
    : 'possible';
}

export function hasVoltageMismatch(
  origin: PowerSupply,
  destination: PowerSupply,
): boolean {
  const voltages = [...origin.voltage, ...destination.voltage];
  return (
    Math.max(...voltages) / Math.min(...voltages) >=
    MAX_COMPATIBLE_VOLTAGE_RATIO
  );
}

/** The no-break space keeps the unit on the line of its number. */
export function formatVoltage(voltages: number[]): string {
  return `${voltages.join(' or ')}\u00a0V`;
}
