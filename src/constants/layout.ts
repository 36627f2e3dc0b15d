/** The side margin of every screen. */
export const GUTTER = 20;

/** For FlashList's `maintainVisibleContentPosition`. By default it scrolls to follow a visible row when a filter changes. */
export const FIXED_SCROLL_POSITION = {disabled: true};
