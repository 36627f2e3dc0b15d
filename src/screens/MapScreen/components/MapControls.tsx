import Globe from 'lucide-react-native/icons/globe';
import type {ReactElement} from 'react';
import {Pressable, View, useWindowDimensions} from 'react-native';

import {Icon} from '@/components/Icon';
import {SegmentedControl} from '@/components/SegmentedControl';
import {Text} from '@/components/Text';
import {FLOATING_SHADOW} from '@/constants/colors';
import {useSetting} from '@/hooks/useSetting';
import {MAP_STYLE_LABELS} from '@/models/settings';

/** Below this width, at the default font size, the button's label would wrap the style switcher. */
const MIN_WIDTH_FOR_LABEL = 360;

export function MapControls({
  onShowWorld,
}: {
  onShowWorld: () => void;
}): ReactElement {
  const [mapStyle, setMapStyle] = useSetting('mapStyle');
  const {width, fontScale} = useWindowDimensions();
  const hasLabel = width / fontScale >= MIN_WIDTH_FOR_LABEL;

  return (
    <View
      pointerEvents="box-none"
      className="flex-row items-end justify-between gap-2 px-gutter pb-4">
      <SegmentedControl
        label="Map style"
        variant="floating"
        options={MAP_STYLE_LABELS}
        selectedValue={mapStyle}
        onSelect={setMapStyle}
        className="max-w-[400px] flex-1"
      />
      <Pressable
        role="button"
        aria-label="World"
        onPress={onShowWorld}
        className="min-h-touch min-w-touch flex-row items-center justify-center gap-1.5 rounded-full bg-accentFill px-3 active:opacity-80"
        style={FLOATING_SHADOW}>
        <Icon glyph={Globe} color="white" />
        {hasLabel && (
          <Text size="label" weight="semibold" color="white" className="pr-1">
            World
          </Text>
        )}
      </Pressable>
    </View>
  );
}
