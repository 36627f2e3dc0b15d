import {useNavigation} from '@react-navigation/native';
import {useSetAtom} from 'jotai';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import {removeApiKeyAtom} from '@/atoms/apiKeys';
import {Button} from '@/components/Button';
import {ConfirmationSheet} from '@/components/ConfirmationSheet';
import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import {TextButton} from '@/components/TextButton';
import {AI_PROVIDER_DETAILS} from '@/models/aiProvider';
import type {AiProvider} from '@/models/settings';
import {showToast} from '@/utils/showToast';

interface SavedKeyCardProps {
  provider: AiProvider;
}

export function SavedKeyCard({provider}: SavedKeyCardProps): ReactElement {
  const navigation = useNavigation();
  const removeApiKey = useSetAtom(removeApiKeyAtom);
  const [isConfirming, setIsConfirming] = useState(false);
  const {name} = AI_PROVIDER_DETAILS[provider];

  async function removeKey(): Promise<void> {
    const isRemoved = await removeApiKey(provider);
    showToast(
      isRemoved ? 'Key removed' : "Couldn't remove your key. Try again.",
    );
  }

  return (
    <View className="rounded-card border border-divider px-3 pb-3 pt-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 pb-1">
        <View className="shrink flex-row items-center gap-2">
          <Icon glyph={CircleCheck} color="accent" size={18} />
          <Text size="secondary" weight="medium" className="shrink">
            {`${name} key saved`}
          </Text>
        </View>
        <TextButton
          label="Remove"
          color="danger"
          onPress={() => setIsConfirming(true)}
        />
      </View>
      <Button
        label="Open the AI guide"
        variant="tinted"
        glyph={Sparkles}
        isCompact
        onPress={() => navigation.navigate('Tabs', {screen: 'AiChat'})}
      />
      <ConfirmationSheet
        title={`Remove your ${name} key?`}
        message="The key is deleted from this phone. Your conversations stay."
        confirmLabel="Remove key"
        isOpen={isConfirming}
        onConfirm={removeKey}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}
