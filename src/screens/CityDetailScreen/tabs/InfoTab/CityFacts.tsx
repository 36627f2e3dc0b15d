import type {ReactElement} from 'react';

import type {City} from '@/models/city';
import {INFO_ROW_IDS} from '@/models/search';
import {formatUtcOffset, getUtcOffsetMinutes} from '@/utils/time';

import {FactRow} from './FactRow';

interface CityFactsProps {
  city: City;
}

export function CityFacts({city}: CityFactsProps): ReactElement {
  const utcOffset = formatUtcOffset(
    getUtcOffsetMinutes(city.timeZone, Date.now()),
  );
  return (
    <>
      <FactRow
        id={INFO_ROW_IDS.currency}
        label="Currency"
        value={city.currencyName}
        codes={[city.currencyCode]}
      />
      {city.otherCurrencyCodes.length > 0 && (
        <FactRow
          id={INFO_ROW_IDS.otherCurrencies}
          label="Also in use"
          codes={city.otherCurrencyCodes}
        />
      )}
      <FactRow label="Dialling code" codes={[city.dialCode]} />
      <FactRow label="Language" value={city.languages.join(', ')} />
      <FactRow
        label="Time zone"
        value={`${city.timeZone.replaceAll('_', ' ')} · ${utcOffset}`}
      />
      <FactRow
        id={INFO_ROW_IDS.iso}
        label="ISO codes"
        codes={[city.countryIso2, city.countryIso3]}
      />
      {city.stockExchanges.length > 0 && (
        <FactRow
          id={INFO_ROW_IDS.exchanges}
          label="Stock exchange"
          value={city.stockExchanges.map(exchange => exchange.name).join('\n')}
        />
      )}
    </>
  );
}
