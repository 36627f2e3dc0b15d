import {clsx} from 'clsx';
import Copy from 'lucide-react-native/icons/copy';
import {type ReactElement, createContext, useContext} from 'react';
import {Pressable, View} from 'react-native';

import {useLinkActions} from '@/hooks/useLinkActions';

import {Icon} from './Icon';
import {Text} from './Text';

/** True inside a tinted row, where the chip's own tint would disappear. */
export const IsOnTintContext = createContext(false);

interface CodeChipProps {
  code: string;
}

export function CodeChip({code}: CodeChipProps): ReactElement {
  const {copyText} = useLinkActions();
  const isOnTint = useContext(IsOnTintContext);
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
