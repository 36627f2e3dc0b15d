import type {ReactElement, ReactNode} from 'react';
import {Modal, Pressable, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import Animated, {FadeInDown} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {BottomInset} from './BottomInset';
import {Text} from './Text';

const ENTER_ANIMATION = FadeInDown.duration(200);
const FILL_STYLE = {flex: 1};
const SHRINK_STYLE = {flexShrink: 1};

interface BottomSheetProps {
  title: string;
  isOpen: boolean;
  /** Called by a tap outside the sheet and by Android's back button. */
  onClose: () => void;
  /** The sheet fits its content up to the screen's height; content that can be taller must scroll. */
  children: ReactNode;
}

export function BottomSheet({
  title,
  isOpen,
  onClose,
  children,
}: BottomSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      visible={isOpen}
      onRequestClose={onClose}
      aria-label={title}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent>
      <View className="flex-1 bg-scrim" style={{paddingTop: insets.top}}>
        <KeyboardAvoidingView behavior="padding" style={FILL_STYLE}>
          <Pressable
            role="button"
            aria-label="Close"
            onPress={onClose}
            className="min-h-touch grow"
          />
          <Animated.View entering={ENTER_ANIMATION} style={SHRINK_STYLE}>
            <View
              className="shrink rounded-t-sheet bg-background pt-6"
              // A flattened view would not receive VoiceOver's escape gesture.
              collapsable={false}
              onAccessibilityEscape={onClose}>
              <Text
                role="heading"
                size="heading"
                weight="bold"
                className="px-gutter pb-2">
                {title}
              </Text>
              {children}
              <BottomInset />
            </View>
          </Animated.View>
        </KeyboardAvoidingView>
      </View>
    </Modal>
  );
}
