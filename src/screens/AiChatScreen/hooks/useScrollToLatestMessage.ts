import type {FlashListRef} from '@shopify/flash-list';
import {type RefObject, useEffect, useRef, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

import type {Message} from '@/models/conversation';

const SCROLL_POSITIONS = {
  // The end of a question holds its typing indicator or its Retry.
  user: {viewPosition: 1},
  // A reply is read from its start, below the last line of its question.
  assistant: {viewPosition: 0, viewOffset: -56},
};

interface ScrollProps {
  ref: RefObject<FlashListRef<Message> | null>;
  initialScrollIndex: number;
  onLoad: () => void;
}

/** Returns props for the FlashList of `messages`. */
export function useScrollToLatestMessage(messages: Message[]): ScrollProps {
  const ref = useRef<FlashListRef<Message>>(null);
  const animated = !useReducedMotion();
  const index = messages.length - 1;
  const {id, role, status} = messages[index] ?? {};
  const [initialScrollIndex] = useState(index);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    if (isLoaded && role) {
      ref.current?.scrollToIndex({index, animated, ...SCROLL_POSITIONS[role]});
    }
  }, [isLoaded, index, id, role, status, animated]);

  return {ref, initialScrollIndex, onLoad: () => setIsLoaded(true)};
}
