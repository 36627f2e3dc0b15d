import {useEffect, useRef} from 'react';
import {AccessibilityInfo} from 'react-native';

import {AI_FAILURE_MESSAGES} from '@/models/aiFailure';
import type {Message} from '@/models/conversation';

/** Tells a screen reader when the pending question gets its reply or fails. */
export function useAnnounceOutcome(latestMessage: Message | undefined): void {
  const wasSending = useRef(false);
  const isSending = latestMessage?.status === 'sending';
  const failure = latestMessage?.failure;

  useEffect(() => {
    if (wasSending.current && !isSending) {
      AccessibilityInfo.announceForAccessibility(
        failure ? AI_FAILURE_MESSAGES[failure] : 'The guide has answered',
      );
    }
    wasSending.current = isSending;
  }, [isSending, failure]);
}
