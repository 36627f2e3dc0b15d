import TrainFront from 'lucide-react-native/icons/train-front';
import TrainFrontTunnel from 'lucide-react-native/icons/train-front-tunnel';
import {type ReactElement, memo} from 'react';
import {View} from 'react-native';

import {IconBadge} from '@/components/IconBadge';
import {ListRow} from '@/components/ListRow';
import {Text} from '@/components/Text';
import {useLinkActions} from '@/hooks/useLinkActions';
import {STATION_TYPE_LABELS, type Station} from '@/models/station';
import {type DistanceUnit, formatDistance} from '@/utils/distance';

const TYPE_GLYPHS = {metro: TrainFrontTunnel, train: TrainFront};

interface StationRowProps {
  station: Station;
  unit: DistanceUnit;
}

export const StationRow = memo(function StationRowContent({
  station: {name, localName, type, lat, lon, distanceKm},
  unit,
}: StationRowProps): ReactElement {
  const {openInMaps} = useLinkActions();
  const typeLabel = STATION_TYPE_LABELS[type];
  return (
    <ListRow
      badge={<IconBadge glyph={TYPE_GLYPHS[type]} />}
      title={name}
      subtitle={localName ? `${typeLabel} · ${localName}` : typeLabel}
      detail={
        <View>
          <Text weight="semibold" color="accent" className="text-right">
            {formatDistance(distanceKm, unit, 1)}
          </Text>
          <Text size="caption" color="textSecondary" className="text-right">
            from centre
          </Text>
        </View>
      }
      onPress={() => openInMaps({lat, lon, label: name})}
    />
  );
});
