import {clsx} from 'clsx';
import {useAtomValue, useSetAtom} from 'jotai';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type {ReactElement} from 'react';
import {Pressable} from 'react-native';

import {attachedCityAtom} from '@/atoms/activeConversation';
import {askQuestionAtom, canAskAtom} from '@/atoms/questions';
import {StatusMessage} from '@/components/StatusMessage';
import {Text} from '@/components/Text';
import type {City} from '@/models/city';

const GENERAL_QUESTIONS = [
  'Plan three days in Lisbon',
  'How does tipping work in Tokyo?',
  'What is a SWIFT code for?',
];

function createCityQuestions({name}: City): string[] {
  return [
    `Plan one day in ${name}`,
    `How do I get around ${name}?`,
    'Which customs should I know?',
  ];
}

export function SuggestedQuestions(): ReactElement {
  const city = useAtomValue(attachedCityAtom);
  const canAsk = useAtomValue(canAskAtom);
  const askQuestion = useSetAtom(askQuestionAtom);
  const questions = city ? createCityQuestions(city) : GENERAL_QUESTIONS;
  return (
    <StatusMessage
      glyph={Sparkles}
      title={city ? `Curious about ${city.name}?` : 'Where are you going?'}
      help="AI answers can be wrong, so check anything you rely on.">
      {questions.map(question => (
        <Pressable
          key={question}
          role="button"
          disabled={!canAsk}
          onPress={() => askQuestion(question)}
          className={clsx(
            'min-h-touch justify-center rounded-card border border-divider px-4 py-2.5 active:opacity-60',
            !canAsk && 'opacity-40',
          )}>
          <Text size="secondary" weight="medium" className="text-center">
            {question}
          </Text>
        </Pressable>
      ))}
    </StatusMessage>
  );
}
