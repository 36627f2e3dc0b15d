import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from '@/components/Text';

import {MarkdownTable} from './MarkdownTable';
import {MarkdownText} from './MarkdownText';
import {CODE_FONT_STYLE} from './codeFont';
import type {Block} from './parseMarkdown';

interface MarkdownBlocksProps {
  blocks: Block[];
  className: string;
}

function renderBlock(block: Block, key: number): ReactElement {
  switch (block.type) {
    case 'paragraph':
      return <MarkdownText key={key} spans={block.spans} />;
    case 'heading':
      return (
        <MarkdownText
          key={key}
          spans={block.spans}
          role="heading"
          weight="bold"
        />
      );
    case 'code':
      return (
        <View key={key} className="rounded-code bg-background px-2.5 py-2">
          <Text size="label" style={CODE_FONT_STYLE}>
            {block.text}
          </Text>
        </View>
      );
    case 'quote':
      return (
        <MarkdownBlocks
          key={key}
          blocks={block.blocks}
          className="gap-2 border-l-2 border-iconMuted pl-3"
        />
      );
    case 'list':
      return (
        <View key={key} className="gap-1">
          {block.items.map(({marker, blocks}, index) => (
            <View key={index} className="flex-row gap-1.5">
              <Text color="textSecondary" className="min-w-4 text-center">
                {marker}
              </Text>
              <MarkdownBlocks blocks={blocks} className="flex-1 gap-1" />
            </View>
          ))}
        </View>
      );
    case 'table':
      return <MarkdownTable key={key} rows={block.rows} />;
    case 'rule':
      return <View key={key} className="h-px bg-iconMuted opacity-40" />;
  }
}

export function MarkdownBlocks({
  blocks,
  className,
}: MarkdownBlocksProps): ReactElement {
  return <View className={className}>{blocks.map(renderBlock)}</View>;
}
