import {
  type AdapterNeed,
  PLUG_FITS,
  type PlugFit,
  getAdapterNeed,
  getPlugFit,
} from '@/catalog/plugs';

import type {CityPair} from './CityPair';

const NEED_TITLES: Record<AdapterNeed, string> = {
  none: 'No adapter needed',
  unlikely: 'Probably no adapter needed',
  possible: 'You may need an adapter',
  certain: 'You need an adapter',
};

const FIT_PHRASES: Record<PlugFit, string> = {
  always: 'fit',
  usually: 'usually fit',
  sometimes: 'fit only some sockets',
  never: "don't fit",
};

/** Formats C, D and M as "C, D and M". */
function formatTypeList(plugTypes: string[]): string {
  return plugTypes.join(', ').replace(/, (\w)$/, ' and $1');
}

function describePlugFits({first, second}: CityPair): string {
  return PLUG_FITS.flatMap(fit => {
    const plugTypes = first.plugTypes.filter(
      type => getPlugFit(type, second.plugTypes) === fit,
    );
    return plugTypes.length > 0
      ? `Type ${formatTypeList(plugTypes)} plugs ${FIT_PHRASES[fit]}.`
      : [];
  }).join(' ');
}

export function describeAdapterNeed(cities: CityPair): {
  title: string;
  detail: string;
} {
  const {first, second} = cities;
  return {
    title: NEED_TITLES[getAdapterNeed(first, second)],
    detail:
      first.countryIso2 === second.countryIso2
        ? 'Both cities are in the same country.'
        : describePlugFits(cities),
  };
}
