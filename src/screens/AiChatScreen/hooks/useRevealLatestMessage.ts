import type {FlashListRef} from '@shopify/flash-list';
import {type RefObject, useEffect, useRef} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {AI_FAILURE_MESSAGES} from '@/models/aiFailure';
import type {Message} from '@/models/conversation';

/** Leaves the last line of the question in view above its reply. */
export const REPLY_SCROLL_PARAMS = {viewOffset: -56};

/** Scrolls to each new message or failure, and announces what arrived. Returns the ref for the list. */
export function useRevealLatestMessage(
  messages: Message[],
): RefObject<FlashListRef<Message> | null> {
  const listRef = useRef<FlashListRef<Message>>(null);
  const animated = !useReducedMotion();
  const index = messages.length - 1;
  const message = messages[index];
  const revealedMessage = useRef(message);

  useEffect(() => {
    const {id, status} = revealedMessage.current ?? {};
    if (!message || (message.id === id && message.status === status)) {
      return;
    }
    revealedMessage.current = message;
    if (message.role === 'assistant') {
      // A long reply is read from its start.
      listRef.current?.scrollToIndex({index, animated, ...REPLY_SCROLL_PARAMS});
      AccessibilityInfo.announceForAccessibility('The guide has answered');
      return;
    }
    listRef.current?.scrollToEnd({animated});
    if (message.failure) {
      AccessibilityInfo.announceForAccessibility(
        AI_FAILURE_MESSAGES[message.failure],
      );
    }
  }, [message, index, animated]);

  return listRef;
}
