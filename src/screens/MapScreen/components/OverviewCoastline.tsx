import {type ReactElement, memo} from 'react';
import Svg, {Path} from 'react-native-svg';

import overview from '@/assets/map/coastlineOverview.json';
import {OVERVIEW_EXTENT, WORLD_LAYER_SIZE} from '@/constants/map';
import type {MapColors} from '@/constants/mapColors';

function OverviewCoastlineBase({colors}: {colors: MapColors}): ReactElement {
  return (
    <Svg
      width={WORLD_LAYER_SIZE}
      height={WORLD_LAYER_SIZE}
      viewBox={`0 0 ${OVERVIEW_EXTENT} ${OVERVIEW_EXTENT}`}>
      <Path d={overview.path} fill={colors.land} />
    </Svg>
  );
}

/** The whole world: sharp at the world view, and a backdrop wherever a gesture outruns the detail. */
export const OverviewCoastline = memo(OverviewCoastlineBase);
