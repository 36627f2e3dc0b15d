import {type RefObject, useCallback, useEffect, useRef} from 'react';
import type {
  LayoutChangeEvent,
  LayoutRectangle,
  ScrollView,
} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

interface ScrollToSelection<Value> {
  scrollViewProps: {
    ref: RefObject<ScrollView | null>;
    onLayout: (event: LayoutChangeEvent) => void;
  };
  recordItemLayout: (value: Value, event: LayoutChangeEvent) => void;
}

/** Keeps the selected item of a horizontal ScrollView centred. */
export function useScrollToSelection<Value>(
  selectedValue: Value | null,
): ScrollToSelection<Value> {
  const ref = useRef<ScrollView>(null);
  const viewportWidth = useRef(0);
  const itemLayouts = useRef(new Map<Value | null, LayoutRectangle>());
  const isMotionReduced = useReducedMotion();

  const scrollToSelection = useCallback(
    (animated: boolean) => {
      const layout = itemLayouts.current.get(selectedValue);
      if (layout && viewportWidth.current > 0) {
        const x = layout.x + (layout.width - viewportWidth.current) / 2;
        ref.current?.scrollTo({x: Math.max(x, 0), animated});
      }
    },
    [selectedValue],
  );

  useEffect(
    () => scrollToSelection(!isMotionReduced),
    [scrollToSelection, isMotionReduced],
  );

  return {
    scrollViewProps: {
      ref,
      onLayout(event) {
        viewportWidth.current = event.nativeEvent.layout.width;
        scrollToSelection(false);
      },
    },
    recordItemLayout(value, event) {
      itemLayouts.current.set(value, event.nativeEvent.layout);
      if (value === selectedValue) {
        scrollToSelection(false);
      }
    },
  };
}
