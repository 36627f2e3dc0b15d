import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type {ReactElement, Ref} from 'react';

// By default FlashList scrolls to follow a visible row when a filter changes.
const FIXED_SCROLL_POSITION = {disabled: true};
// By default it fills the screen two rows at a time, with a layout pass for each pair.
const SCREEN_SIZED_BATCH = {initialDrawBatchSize: 12};

interface RowListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/** A virtualised list of short rows. */
export function RowList<Item>(props: RowListProps<Item>): ReactElement {
  return (
    <FlashList
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      overrideProps={SCREEN_SIZED_BATCH}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...props}
    />
  );
}
