import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';

import {minuteStartMsAtom} from '@/atoms/clock';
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
  const minuteStartMs = useAtomValue(minuteStartMsAtom);
  return <Text {...textProps}>{formatLocalTime(timeZone, minuteStartMs)}</Text>;
}
