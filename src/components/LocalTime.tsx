import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';

import {currentMinuteAtom} from '@/atoms/clock';
import {formatLocalTime} from '@/utils/time';

import {Text, type TextProps} from './Text';

interface LocalTimeProps extends TextProps {
  timeZone: string;
}

/** A live clock. It subscribes by itself, so a tick does not render its parent. */
export function LocalTime({
  timeZone,
  ...textProps
}: LocalTimeProps): ReactElement {
  const currentMinute = useAtomValue(currentMinuteAtom);
  return <Text {...textProps}>{formatLocalTime(timeZone, currentMinute)}</Text>;
}
