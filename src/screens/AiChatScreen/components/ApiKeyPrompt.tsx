import {useAtomValue} from 'jotai';
import KeyRound from 'lucide-react-native/icons/key-round';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {attachedCityAtom} from '@/atoms/activeConversation';
import {Button} from '@/components/Button';
import {StatusMessage} from '@/components/StatusMessage';
import {Text} from '@/components/Text';

import {useOpenAiSettings} from '../hooks/useOpenAiSettings';

const TITLE = 'Add your free key in Settings to use the AI guide';

interface ApiKeyPromptProps {
  /** Takes the place of the input alone, so that a conversation stays readable above it. */
  isCompact?: boolean;
}

export function ApiKeyPrompt({isCompact}: ApiKeyPromptProps): ReactElement {
  const city = useAtomValue(attachedCityAtom);
  const openAiSettings = useOpenAiSettings();
  const button = (
    <Button
      label="Open Settings"
      isCompact={isCompact}
      onPress={openAiSettings}
    />
  );

  if (isCompact) {
    return (
      <View className="gap-2 border-t border-divider px-gutter py-3">
        <Text size="label" weight="medium" className="text-center">
          {TITLE}
        </Text>
        {button}
      </View>
    );
  }
  return (
    <StatusMessage
      glyph={KeyRound}
      title={TITLE}
      help={
        city
          ? `Then come back to ask about ${city.name}.`
          : 'It answers questions about cities, travel plans and local culture.'
      }>
      {button}
    </StatusMessage>
  );
}
