import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import {Text} from '@/components/Text';
import {LABEL_HEIGHT, PIN_DIAMETER} from '@/constants/map';
import {MAP_COLORS} from '@/constants/mapColors';
import type {MapStyle} from '@/models/settings';

import {getZoom} from '../geometry/mercator';
import {type PinLabel, getLabelRect} from '../geometry/pinGeometry';

interface PinLabelTextProps {
  name: string;
  label: PinLabel;
  worldSize: DerivedValue<number>;
  mapStyle: MapStyle;
}

const TEXT_STYLE = {
  fontSize: 12,
  lineHeight: LABEL_HEIGHT,
  textShadowRadius: 3,
};
const TEXT_ALIGN_BY_SIDE = {
  bottom: 'center',
  top: 'center',
  right: 'left',
  left: 'right',
} as const;

export function PinLabelText({
  name,
  label: {side, minZoom},
  worldSize,
  mapStyle,
}: PinLabelTextProps): ReactElement {
  const {left, top, width} = getLabelRect(name, side);
  const colors = MAP_COLORS[mapStyle];
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: getZoom(worldSize.get()) >= minZoom ? 1 : 0,
  }));

  return (
    <Animated.View
      aria-hidden
      style={[styles.label, {left, top, width}, visibilityStyle]}>
      <Text
        weight="semibold"
        allowFontScaling={false}
        numberOfLines={1}
        style={[
          TEXT_STYLE,
          {
            color: colors.label,
            textShadowColor: colors.labelHalo,
            textAlign: TEXT_ALIGN_BY_SIDE[side],
          },
        ]}>
        {name}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    marginLeft: PIN_DIAMETER / 2,
    marginTop: PIN_DIAMETER / 2,
    pointerEvents: 'none',
  },
});
