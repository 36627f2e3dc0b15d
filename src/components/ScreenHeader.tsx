import {clsx} from 'clsx';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {BackButton} from './BackButton';
import {Text} from './Text';

interface ScreenHeaderProps {
  title: string;
  hasBackButton?: boolean;
  /** Icon buttons at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  hasBackButton,
  children,
}: ScreenHeaderProps): ReactElement {
  return (
    <View
      className={clsx(
        'min-h-[60px] flex-row items-center gap-1 py-2 pr-2.5',
        hasBackButton ? 'pl-2.5' : 'pl-gutter',
      )}>
      {hasBackButton && <BackButton />}
      <Text
        role="heading"
        size={hasBackButton ? 'heading' : 'title'}
        weight="bold"
        hasLimitedScale
        className="flex-1">
        {title}
      </Text>
      {children}
    </View>
  );
}
