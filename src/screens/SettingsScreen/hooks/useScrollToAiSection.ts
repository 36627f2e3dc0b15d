import {type RefObject, useEffect, useRef, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import type {KeyboardAwareScrollViewRef} from 'react-native-keyboard-controller';

import type {TabScreenProps} from '@/models/routes';

interface ScrollToAiSection {
  scrollViewRef: RefObject<KeyboardAwareScrollViewRef | null>;
  recordSectionLayout: (event: LayoutChangeEvent) => void;
}

/** Scrolls to the AI section when the route's `section` parameter is `ai`. */
export function useScrollToAiSection({
  route,
  navigation,
}: TabScreenProps<'Settings'>): ScrollToAiSection {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [sectionY, setSectionY] = useState<number | null>(null);
  const isRequested = route.params?.section === 'ai';

  useEffect(() => {
    if (isRequested && sectionY !== null) {
      scrollViewRef.current?.scrollTo({y: sectionY, animated: false});
      // Resetting the parameter lets the next request scroll again.
      navigation.setParams({section: undefined});
    }
  }, [isRequested, sectionY, navigation]);

  return {
    scrollViewRef,
    recordSectionLayout: event => setSectionY(event.nativeEvent.layout.y),
  };
}
