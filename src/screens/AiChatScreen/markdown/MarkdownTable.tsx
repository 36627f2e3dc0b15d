import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {ScrollView, View, useWindowDimensions} from 'react-native';

import {MarkdownText} from './MarkdownText';
import type {Span} from './parseSpans';

const CHARACTER_WIDTH = 9;
const CELL_PADDING = 20;
const MIN_COLUMN_WIDTH = 56;
const MAX_COLUMN_WIDTH = 180;

interface MarkdownTableProps {
  /** The first row is the header. */
  rows: Span[][][];
}

/** React Native has no table layout, so each column is sized for its longest cell. */
function estimateColumnWidths(rows: Span[][][]): number[] {
  const widths: number[] = [];
  for (const row of rows) {
    row.forEach((spans, columnIndex) => {
      const {length} = spans.map(span => span.text).join('');
      widths[columnIndex] = Math.max(
        widths[columnIndex] ?? MIN_COLUMN_WIDTH,
        Math.min(length * CHARACTER_WIDTH + CELL_PADDING, MAX_COLUMN_WIDTH),
      );
    });
  }
  return widths;
}

export function MarkdownTable({rows}: MarkdownTableProps): ReactElement {
  const {fontScale} = useWindowDimensions();
  const cellStyles = estimateColumnWidths(rows).map(width => ({
    width: width * fontScale,
  }));
  return (
    <ScrollView
      horizontal
      persistentScrollbar
      tabIndex={0}
      className="rounded-code bg-background"
      contentContainerClassName="grow flex-col">
      {rows.map((row, rowIndex) => (
        <View
          key={rowIndex}
          className={clsx(
            'flex-row',
            rowIndex > 0 && 'border-t border-divider',
          )}>
          {row.map((spans, columnIndex) => (
            <MarkdownText
              key={columnIndex}
              spans={spans}
              size="label"
              weight={rowIndex === 0 ? 'semibold' : 'regular'}
              className="grow px-2.5 py-2"
              style={cellStyles[columnIndex]}
            />
          ))}
        </View>
      ))}
    </ScrollView>
  );
}
