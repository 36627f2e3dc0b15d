import {useAtomValue} from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {MAX_HISTORY_MESSAGE_COUNT} from '@/api/ai/prompt';
import {hasApiKeyAtoms} from '@/atoms/apiKeys';
import {Button} from '@/components/Button';
import {Note} from '@/components/Note';
import {SectionLabel} from '@/components/SectionLabel';
import {SegmentedControl} from '@/components/SegmentedControl';
import {TextButton} from '@/components/TextButton';
import {useLinkActions} from '@/hooks/useLinkActions';
import {useSetting} from '@/hooks/useSetting';
import {AI_PROVIDER_DETAILS} from '@/models/aiProvider';

import {ApiKeyField} from './ApiKeyField';
import {SavedKeyCard} from './SavedKeyCard';
import {useApiKeyForm} from './useApiKeyForm';

const PROVIDER_LABELS = {
  primary: AI_PROVIDER_DETAILS.primary.name,
  alternate: AI_PROVIDER_DETAILS.alternate.name,
};

export function AiKeySection(): ReactElement {
  const [provider, setProvider] = useSetting('aiProvider');
  const hasApiKey = useAtomValue(hasApiKeyAtoms[provider]);
  const form = useApiKeyForm(provider);
  const {openWebPage} = useLinkActions();
  const {name, company, keyPageUrl, dataUse} = AI_PROVIDER_DETAILS[provider];

  return (
    <View>
      <SectionLabel label="AI guide" />
      <View className="gap-3 px-gutter pt-1">
        <SegmentedControl
          label="AI provider"
          options={PROVIDER_LABELS}
          selectedValue={provider}
          onSelect={setProvider}
        />
        <Note
          text={`Saving a key means you're 18 or over and agree to send ${company} your questions, each with up to ${MAX_HISTORY_MESSAGE_COUNT} earlier messages and any city you attach. ${dataUse} Only this phone stores the key.`}
        />
        {hasApiKey && <SavedKeyCard provider={provider} />}
        <View className="flex-row flex-wrap gap-3">
          <ApiKeyField
            label={`${name} key`}
            placeholder={hasApiKey ? 'Paste a new key' : 'Paste your key'}
            value={form.keyText}
            readOnly={form.isSaving}
            onChangeText={form.changeKeyText}
            onSubmitEditing={form.submitKey}
            className="min-w-[60%] flex-1"
          />
          <Button
            label="Save"
            isCompact
            isBusy={form.isSaving}
            onPress={form.submitKey}
          />
        </View>
        {form.errorMessage !== null && (
          <Note text={form.errorMessage} glyph={CircleAlert} color="danger" />
        )}
      </View>
      <TextButton
        label="Get a free key"
        role="link"
        onPress={() => openWebPage(keyPageUrl)}
        className="mx-gutter self-start"
      />
    </View>
  );
}
