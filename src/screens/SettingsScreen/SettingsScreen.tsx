import BookOpen from 'lucide-react-native/icons/book-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';

import {Screen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';
import {Text} from '@/components/Text';
import {APP_NAME, APP_VERSION} from '@/constants/app';
import type {TabScreenProps} from '@/models/routes';

import {AiKeySection} from './components/AiKeySection/AiKeySection';
import {ClearStationCacheRow} from './components/ClearStationCacheRow';
import {DisplaySettings} from './components/DisplaySettings';
import {SettingsRow} from './components/SettingsRow';
import {useScrollToAiSection} from './hooks/useScrollToAiSection';

/** Leaves room above the keyboard for the error message under the key field. */
const KEYBOARD_GAP = 72;

export function SettingsScreen(
  props: TabScreenProps<'Settings'>,
): ReactElement {
  const {navigation} = props;
  const {scrollViewRef, recordSectionLayout} = useScrollToAiSection(props);

  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={KEYBOARD_GAP}
        keyboardShouldPersistTaps="handled">
        <DisplaySettings />
        <View onLayout={recordSectionLayout}>
          <AiKeySection />
        </View>
        <ClearStationCacheRow />
        <SettingsRow
          glyph={ShieldCheck}
          label="Privacy"
          onPress={() => navigation.navigate('Privacy')}
        />
        <SettingsRow
          glyph={BookOpen}
          label="Data sources"
          onPress={() => navigation.navigate('DataSources')}
        />
        <Text
          size="caption"
          color="textSecondary"
          className="px-gutter py-5 text-center">
          {`${APP_NAME} ${APP_VERSION}`}
        </Text>
      </KeyboardAwareScrollView>
    </Screen>
  );
}
