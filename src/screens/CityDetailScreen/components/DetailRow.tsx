import {clsx} from 'clsx';
import {type ReactElement, type ReactNode, useContext} from 'react';
import {View} from 'react-native';

import {IsOnTintContext} from '@/components/CodeChip';

import {HighlightedRowIdContext} from '../HighlightedRowIdContext';
import {ScrollToRowContext} from './DetailList';

interface DetailRowProps {
  id?: string;
  className?: string;
  children: ReactNode;
}

/** A row of a `DetailList`. It is highlighted and scrolled into view when a search result names its `id`. */
export function DetailRow({
  id,
  className,
  children,
}: DetailRowProps): ReactElement {
  const highlightedRowId = useContext(HighlightedRowIdContext);
  const scrollToRow = useContext(ScrollToRowContext);
  const rowClassName = clsx('border-b border-divider px-gutter', className);

  if (id === undefined || id !== highlightedRowId) {
    return <View className={rowClassName}>{children}</View>;
  }
  return (
    <View
      role="group"
      aria-label="Search result"
      className={clsx(rowClassName, 'bg-accentTint')}
      onLayout={event => scrollToRow?.(event.nativeEvent.layout.y)}>
      <View className="absolute inset-y-0 left-0 w-[3px] bg-accent" />
      <IsOnTintContext value>{children}</IsOnTintContext>
    </View>
  );
}
