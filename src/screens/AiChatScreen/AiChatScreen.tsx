import {useAtomValue, useSetAtom} from 'jotai';
import History from 'lucide-react-native/icons/history';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type {ReactElement} from 'react';
import {View, type ViewStyle} from 'react-native';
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

// When large text and the keyboard leave too little room, the header is clipped and the input is not.
const CONTAINER_STYLE: ViewStyle = {
  flex: 1,
  justifyContent: 'flex-end',
  overflow: 'hidden',
};

export function AiChatScreen(props: TabScreenProps<'AiChat'>): ReactElement {
  useCityParameter(props);
  const [provider] = useSetting('aiProvider');
  const hasApiKey = useAtomValue(hasApiKeyAtoms[provider]);
  const conversation = useAtomValue(activeConversationAtom);
  const openConversation = useSetAtom(openConversationAtom);

  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" style={CONTAINER_STYLE}>
        <ScreenHeader title="AI guide">
          {/* The margin keeps the title on one line at twice the font size. */}
          <View className="-ml-2 flex-row">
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
          </View>
        </ScreenHeader>
        <OfflineBanner
          message="You're offline. Connect to ask a question."
          className="mb-2"
        />
        <View className="flex-1">
          {conversation && (
            <MessageList
              key={conversation.id}
              messages={conversation.messages}
            />
          )}
          {!conversation && hasApiKey && <SuggestedQuestions />}
          {!conversation && hasApiKey === false && <ApiKeyPrompt />}
        </View>
        {hasApiKey && <Composer />}
        {conversation && hasApiKey === false && <ApiKeyPrompt isCompact />}
      </KeyboardAvoidingView>
    </Screen>
  );
}
