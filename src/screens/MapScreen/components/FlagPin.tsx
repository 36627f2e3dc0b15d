import type {ReactElement} from 'react';

import {FlagBadge} from '@/components/FlagBadge';
import {PIN_DIAMETER} from '@/constants/map';
import type {City} from '@/models/city';

export function FlagPin({city}: {city: City}): ReactElement {
  return (
    <FlagBadge
      flagEmoji={city.flagEmoji}
      size={PIN_DIAMETER}
      className="bg-white"
      hasShadow
    />
  );
}
