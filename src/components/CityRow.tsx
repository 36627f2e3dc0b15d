import type {ReactElement, ReactNode} from 'react';

import type {City} from '@/models/city';

import {FlagBadge} from './FlagBadge';
import {ListRow} from './ListRow';

interface CityRowProps {
  city: City;
  detail?: ReactNode;
  action?: ReactNode;
  onPress: () => void;
}

export function CityRow({city, ...rowProps}: CityRowProps): ReactElement {
  return (
    <ListRow
      badge={<FlagBadge flagEmoji={city.flagEmoji} />}
      title={city.name}
      subtitle={city.country}
      {...rowProps}
    />
  );
}
