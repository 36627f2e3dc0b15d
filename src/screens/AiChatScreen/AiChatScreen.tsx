import {useAtomValue, useSetAtom} from 'jotai';
import History from 'lucide-react-native/icons/history';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type {ReactElement} from 'react';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';

import {
  activeConversationAtom,
  openConversationAtom,
} from '@/atoms/activeConversation';
import {hasApiKeyAtoms} from '@/atoms/apiKeys';
import {IconButton} from '@/components/IconButton';
import {OfflineBanner} from '@/components/OfflineBanner';
import {Screen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';
import {useSetting} from '@/hooks/useSetting';
import type {TabScreenProps} from '@/models/routes';

import {ApiKeyPrompt} from './components/ApiKeyPrompt';
import {Composer} from './components/Composer';
import {MessageList} from './components/MessageList';
import {SuggestedQuestions} from './components/SuggestedQuestions';
import {useCityParameter} from './hooks/useCityParameter';

const FILL_STYLE = {flex: 1};

export function AiChatScreen(props: TabScreenProps<'AiChat'>): ReactElement {
  useCityParameter(props);
  const [provider] = useSetting('aiProvider');
  const hasApiKey = useAtomValue(hasApiKeyAtoms[provider]);
  const conversation = useAtomValue(activeConversationAtom);
  const openConversation = useSetAtom(openConversationAtom);

  return (
    <Screen>
      <ScreenHeader title="AI guide">
        <IconButton
          glyph={History}
          label="Conversation history"
          onPress={() => props.navigation.navigate('Conversations')}
        />
        <IconButton
          glyph={SquarePen}
          label="New conversation"
          disabled={!conversation}
          onPress={() => openConversation(null)}
        />
      </ScreenHeader>
      <OfflineBanner
        message="You're offline. Connect to ask a question."
        className="mb-2"
      />
      <KeyboardAvoidingView behavior="padding" style={FILL_STYLE}>
        {conversation && (
          <MessageList key={conversation.id} messages={conversation.messages} />
        )}
        {hasApiKey && !conversation && <SuggestedQuestions />}
        {hasApiKey && <Composer />}
        {hasApiKey === false && (
          <ApiKeyPrompt isCompact={conversation !== null} />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}
