import {useAtom, useAtomValue, useSetAtom} from 'jotai';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {attachedCityAtom} from '@/atoms/activeConversation';
import {canSendDraftAtom, draftAtom, sendDraftAtom} from '@/atoms/questions';
import {IconButton} from '@/components/IconButton';
import {TextField} from '@/components/TextField';

import {CharacterCounter} from './CharacterCounter';
import {CityChip} from './CityChip';

const INPUT_STYLE = {maxHeight: 120, paddingTop: 12, paddingBottom: 12};

export function Composer(): ReactElement {
  const [draft, setDraft] = useAtom(draftAtom);
  const canSendDraft = useAtomValue(canSendDraftAtom);
  const sendDraft = useSetAtom(sendDraftAtom);
  const city = useAtomValue(attachedCityAtom);
  return (
    <View className="gap-1 px-gutter pb-2.5 pt-1">
      {city && (
        <View className="flex-row">
          <CityChip city={city} />
        </View>
      )}
      <CharacterCounter text={draft} />
      <View className="flex-row items-end gap-2">
        {/* No `maxLength`: it would cut a pasted question silently. */}
        <TextField
          label="Question"
          placeholder={city ? `Ask about ${city.name}` : 'Ask about any city'}
          multiline
          value={draft}
          onChangeText={setDraft}
          style={INPUT_STYLE}
          className="flex-1"
        />
        <IconButton
          glyph={ArrowUp}
          label="Send"
          color="white"
          size={22}
          disabled={!canSendDraft}
          onPress={() => sendDraft()}
          className="bg-accentFill"
        />
      </View>
    </View>
  );
}
