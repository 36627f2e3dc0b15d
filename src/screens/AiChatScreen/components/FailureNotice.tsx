import {useAtomValue, useSetAtom} from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {canAskAtom, retryQuestionAtom} from '@/atoms/questions';
import {Note} from '@/components/Note';
import {TextButton} from '@/components/TextButton';
import {AI_FAILURE_MESSAGES, type AiFailure} from '@/models/aiFailure';

import {useOpenAiSettings} from '../hooks/useOpenAiSettings';

/** Another key or provider can fix these. */
const SETTINGS_FAILURES: AiFailure[] = [
  'missingApiKey',
  'invalidApiKey',
  'dailyLimitReached',
  'regionBlocked',
  'modelUnavailable',
];

interface FailureNoticeProps {
  messageId: string;
  failure: AiFailure;
}

export function FailureNotice({
  messageId,
  failure,
}: FailureNoticeProps): ReactElement {
  const canAsk = useAtomValue(canAskAtom);
  const retryQuestion = useSetAtom(retryQuestionAtom);
  const openAiSettings = useOpenAiSettings();
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2">
      <Note
        text={AI_FAILURE_MESSAGES[failure]}
        glyph={CircleAlert}
        color="danger"
        className="shrink py-2"
      />
      <View className="shrink flex-row flex-wrap justify-end gap-x-4">
        {SETTINGS_FAILURES.includes(failure) && (
          <TextButton label="Open Settings" onPress={openAiSettings} />
        )}
        <TextButton
          label="Retry"
          disabled={!canAsk}
          onPress={() => retryQuestion(messageId)}
          className="items-end"
        />
      </View>
    </View>
  );
}
