import type {Token} from 'marked';

interface SpanFormat {
  isBold?: boolean;
  isEmphasised?: boolean;
  isStruck?: boolean;
  isCode?: boolean;
  /** Always an https address. */
  url?: string;
}

export interface Span extends SpanFormat {
  text: string;
}

const HTTPS_URL_PATTERN = /^https:\/\/[^\s/]\S*$/;
const LINE_BREAK_TAG_PATTERN = /^<br ?\/?>$/i;

const CHARACTERS_BY_ENTITY: Partial<Record<string, string>> = {
  '&amp;': '&',
  '&lt;': '<',
  '&gt;': '>',
  '&quot;': '"',
  '&#39;': "'",
  '&nbsp;': '\u00A0',
};

function decodeEntities(text: string): string {
  return text.replace(/&#?\w+;/g, name => CHARACTERS_BY_ENTITY[name] ?? name);
}

function parseSpan(token: Token, format: SpanFormat): Span[] {
  switch (token.type) {
    case 'strong':
      return parseSpans(token.tokens, {...format, isBold: true});
    case 'em':
      return parseSpans(token.tokens, {...format, isEmphasised: true});
    case 'del':
      // Models write ranges such as "~5 to ~10 km", which GFM can read as struck text.
      return token.raw.startsWith('~~')
        ? parseSpans(token.tokens, {...format, isStruck: true})
        : [{...format, text: token.raw}];
    case 'link': {
      const url = decodeEntities(token.href);
      return parseSpans(
        token.tokens,
        HTTPS_URL_PATTERN.test(url) ? {...format, url} : format,
      );
    }
    case 'codespan':
      return [{...format, isCode: true, text: token.text}];
    case 'br':
      return [{text: '\n'}];
    // The list's marker already shows it.
    case 'checkbox':
      return [];
    case 'html':
      // `<br>` is the only way to break a line in a table cell. Other tags show as typed.
      return [
        {...format, text: token.raw.replace(LINE_BREAK_TAG_PATTERN, '\n')},
      ];
    // The text of an image is its description.
    case 'image':
    case 'escape':
    case 'text':
      return [{...format, text: decodeEntities(token.text)}];
    default:
      return [{...format, text: token.raw}];
  }
}

/** Flattens inline tokens into runs of text. No span can hold an image or markup. */
export function parseSpans(
  tokens: Token[] = [],
  format: SpanFormat = {},
): Span[] {
  return tokens.flatMap(token => parseSpan(token, format));
}
