import {
  type ReactElement,
  type ReactNode,
  createContext,
  useCallback,
  useRef,
} from 'react';
import {ScrollView} from 'react-native';

// Leaves part of the previous row visible, which shows that the list scrolls up.
const SCROLL_MARGIN = 88;

export const ScrollToRowContext = createContext<
  ((rowY: number) => void) | null
>(null);

interface DetailListProps {
  /** Each `DetailRow` must be a direct child in the layout, since it reports its position relative to its parent. */
  children: ReactNode;
}

/** A tab's scrolling content. A city has a few dozen rows at most, so it is not virtualised. */
export function DetailList({children}: DetailListProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollToRow = useCallback((rowY: number) => {
    scrollViewRef.current?.scrollTo({
      y: Math.max(rowY - SCROLL_MARGIN, 0),
      animated: false,
    });
  }, []);

  return (
    <ScrollView ref={scrollViewRef} className="flex-1" tabIndex={0}>
      <ScrollToRowContext value={scrollToRow}>{children}</ScrollToRowContext>
    </ScrollView>
  );
}
