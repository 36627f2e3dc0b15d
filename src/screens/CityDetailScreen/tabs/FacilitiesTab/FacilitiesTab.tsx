import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactElement} from 'react';

import {getFacilities} from '@/catalog/rows';
import {StatusMessage} from '@/components/StatusMessage';
import type {FacilityKind} from '@/models/catalog';
import type {City} from '@/models/city';

import {DetailList} from '../../components/DetailList';
import {SourceFooter} from '../../components/SourceFooter';
import {EmergencyCard} from './EmergencyCard';
import {FacilityRow} from './FacilityRow';

interface FacilitiesTabProps {
  city: City;
  kind: FacilityKind;
}

export function FacilitiesTab({city, kind}: FacilitiesTabProps): ReactElement {
  const facilities = getFacilities(city.id, kind);
  return (
    <DetailList>
      {kind === 'hospital' && <EmergencyCard city={city} />}
      {facilities.map(facility => (
        <FacilityRow key={facility.id} facility={facility} city={city} />
      ))}
      {facilities.length > 0 ? (
        <SourceFooter
          advice={`Confirm details with the ${kind} before you rely on them.`}
          rows={facilities}
        />
      ) : (
        <StatusMessage
          glyph={SearchX}
          title={`No ${kind}s listed`}
          help={`We have no reliable source for ${city.name}.`}
        />
      )}
    </DetailList>
  );
}
