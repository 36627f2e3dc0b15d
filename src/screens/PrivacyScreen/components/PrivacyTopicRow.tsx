import type {ReactElement} from 'react';
import {View} from 'react-native';

import {IconBadge} from '@/components/IconBadge';
import {Text} from '@/components/Text';

import type {PrivacyTopic} from '../privacyTopics';

interface PrivacyTopicRowProps {
  topic: PrivacyTopic;
}

export function PrivacyTopicRow({topic}: PrivacyTopicRowProps): ReactElement {
  return (
    <View className="flex-row gap-3 px-gutter py-2.5">
      <IconBadge glyph={topic.glyph} />
      <View className="flex-1">
        <Text role="heading" weight="semibold">
          {topic.title}
        </Text>
        <Text size="label" color="textSecondary">
          {topic.text}
        </Text>
      </View>
    </View>
  );
}
