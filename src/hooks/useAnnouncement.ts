import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Speaks `message` through the screen reader when it appears or changes on the focused screen. iOS has no live regions. */
export function useAnnouncement(message: string | null): void {
  // Undefined on the crash screen, which is outside the navigator.
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (message !== null && (navigation?.isFocused() ?? true)) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, navigation]);
}
