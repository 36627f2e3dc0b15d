import {clsx} from 'clsx';
import Copy from 'lucide-react-native/icons/copy';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';

import {useLinkActions} from '@/hooks/useLinkActions';

import {Icon} from './Icon';
import {Text} from './Text';

interface CodeChipProps {
  code: string;
  /** Inverts the background, for use on a highlighted row. */
  isOnTint?: boolean;
}

export function CodeChip({code, isOnTint}: CodeChipProps): ReactElement {
  const {copyText} = useLinkActions();
  return (
    <Pressable
      role="button"
      aria-label={`Copy ${code}`}
      onPress={() => copyText(code)}
      className="min-h-touch justify-center active:opacity-50">
      <View
        className={clsx(
          'flex-row items-center gap-1.5 rounded-code px-2.5 py-1.5',
          isOnTint ? 'bg-background' : 'bg-accentTint',
        )}>
        <Text
          size="label"
          weight="semibold"
          color="accent"
          className="tracking-[0.5px]"
          maxFontSizeMultiplier={2}>
          {code}
        </Text>
        <Icon glyph={Copy} color="accent" size={15} />
      </View>
    </Pressable>
  );
}
