import {type ReactElement, useEffect} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const MIN_OPACITY = 0.3;
const FADE_DURATION_MS = 450;
const REPEAT_FOREVER = -1;

interface TypingDotProps {
  delayMs: number;
}

/** Reanimated stops the loop when the reduce-motion setting is on. */
export function TypingDot({delayMs}: TypingDotProps): ReactElement {
  const opacity = useSharedValue(MIN_OPACITY);
  const animatedStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(() => {
    const fadeIn = withTiming(1, {duration: FADE_DURATION_MS});
    opacity.set(withDelay(delayMs, withRepeat(fadeIn, REPEAT_FOREVER, true)));
  }, [opacity, delayMs]);

  return (
    <Animated.View style={animatedStyle}>
      <View className="h-2 w-2 rounded-full bg-textSecondary" />
    </Animated.View>
  );
}
