import type {FlashListRef} from '@shopify/flash-list';
import {type RefObject, useEffect, useRef, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

import type {Message} from '@/models/conversation';

const SCROLL_POSITIONS = {
  // The end of a question holds its typing indicator or its Retry.
  user: {viewPosition: 1},
  // A reply is read from its start, below the last two lines of its question.
  assistant: {viewPosition: 0, viewOffset: -72},
};

interface ScrollProps {
  ref: RefObject<FlashListRef<Message> | null>;
  initialScrollIndex: number | undefined;
  initialScrollIndexParams: {viewOffset: number};
  onLoad: () => void;
}

/** Returns props for the FlashList of `messages`. */
export function useScrollToLatestMessage(messages: Message[]): ScrollProps {
  const ref = useRef<FlashListRef<Message>>(null);
  const animated = !useReducedMotion();
  const index = messages.length - 1;
  const {id, role, status} = messages[index] ?? {};
  // FlashList's initial scroll can only show the start of an item, and overrides other scrolls while it lasts.
  const [initialScrollIndex] = useState(
    role === 'assistant' ? index : undefined,
  );
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    if (isLoaded && role) {
      ref.current?.scrollToIndex({index, animated, ...SCROLL_POSITIONS[role]});
    }
  }, [isLoaded, index, id, role, status, animated]);

  return {
    ref,
    initialScrollIndex,
    initialScrollIndexParams: SCROLL_POSITIONS.assistant,
    onLoad: () => setIsLoaded(true),
  };
}
