import {clsx} from 'clsx';
import type {ReactElement} from 'react';

import {Text, type TextProps} from '@/components/Text';
import {useLinkActions} from '@/hooks/useLinkActions';

import {CODE_FONT_STYLE} from './codeFont';
import type {Span} from './parseSpans';

interface MarkdownTextProps extends TextProps {
  spans: Span[];
}

/** The bundled font has no italic, so emphasis is a medium weight. */
function getSpanWeight(span: Span): TextProps['weight'] {
  if (span.isBold) {
    return 'semibold';
  }
  return span.isEmphasised ? 'medium' : undefined;
}

export function MarkdownText({
  spans,
  ...textProps
}: MarkdownTextProps): ReactElement {
  const {openWebPage} = useLinkActions();

  function createLinkProps(url: string): TextProps {
    return {
      role: 'link',
      testID: 'inline-link',
      color: 'accent',
      onPress: () => openWebPage(url),
    };
  }

  return (
    <Text {...textProps}>
      {spans.map((span, index) => (
        <Text
          key={index}
          size={textProps.size}
          weight={getSpanWeight(span) ?? textProps.weight}
          className={clsx(
            span.url && 'underline',
            span.isStruck && 'line-through',
          )}
          style={span.isCode && CODE_FONT_STYLE}
          {...(span.url && createLinkProps(span.url))}>
          {span.text}
        </Text>
      ))}
    </Text>
  );
}
