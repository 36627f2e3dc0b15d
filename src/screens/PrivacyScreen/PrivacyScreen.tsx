import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';

import {BottomInset} from '@/components/BottomInset';
import {Note} from '@/components/Note';
import {Screen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';
import {SectionLabel} from '@/components/SectionLabel';
import {SummaryCard} from '@/components/SummaryCard';

import {PrivacyTopicRow} from './components/PrivacyTopicRow';
import {LOCAL_TOPICS, SENT_TOPICS} from './privacyTopics';

export function PrivacyScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Privacy" hasBackButton />
      <ScrollView className="flex-1" tabIndex={0}>
        <SummaryCard
          glyph={ShieldCheck}
          title="No account, no ads"
          text="The app has no server, analytics or crash reporting of its own, so we receive nothing about you."
        />
        <SectionLabel label="Stays on your phone" />
        {LOCAL_TOPICS.map(topic => (
          <PrivacyTopicRow key={topic.title} topic={topic} />
        ))}
        <SectionLabel label="Sent when you use it" />
        {SENT_TOPICS.map(topic => (
          <PrivacyTopicRow key={topic.title} topic={topic} />
        ))}
        <Note
          text="Like any website, each online service also sees your IP address."
          className="px-gutter py-4"
        />
        <BottomInset />
      </ScrollView>
    </Screen>
  );
}
