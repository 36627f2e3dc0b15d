import {type Token, type Tokens, lexer} from 'marked';

import {type Span, parseSpans} from './parseSpans';

export type Block =
  | {type: 'paragraph' | 'heading'; spans: Span[]}
  | {type: 'code'; text: string}
  | {type: 'quote'; blocks: Block[]}
  | {type: 'list'; items: {marker: string; blocks: Block[]}[]}
  /** The first row is the header. */
  | {type: 'table'; rows: Span[][][]}
  | {type: 'rule'};

/** Deeper lists and quotes show as typed: they would leave no width for their text. */
const MAX_NESTING_DEPTH = 4;

function createPlainParagraph(text: string): Block {
  return {type: 'paragraph', spans: [{text: text.trim()}]};
}

function parseList(list: Tokens.List, depth: number): Block {
  const items = list.items.map((item, index) => {
    const bullet = item.task ? (item.checked ? '☑' : '☐') : '•';
    return {
      marker: list.ordered ? `${Number(list.start) + index}.` : bullet,
      blocks: parseBlocks(item.tokens, depth + 1),
    };
  });
  return {type: 'list', items};
}

function parseTable({header, rows}: Tokens.Table): Block {
  return {
    type: 'table',
    rows: [header, ...rows].map(row =>
      row.map(cell => parseSpans(cell.tokens)),
    ),
  };
}

function parseBlock(token: Token, depth: number): Block | null {
  if (
    depth >= MAX_NESTING_DEPTH &&
    ['list', 'blockquote'].includes(token.type)
  ) {
    return createPlainParagraph(token.raw);
  }
  switch (token.type) {
    case 'space':
    case 'def':
    case 'checkbox':
      return null;
    case 'paragraph':
    case 'text':
      return {type: 'paragraph', spans: parseSpans(token.tokens)};
    case 'heading':
      return {type: 'heading', spans: parseSpans(token.tokens)};
    case 'code':
      return {type: 'code', text: token.text};
    case 'blockquote':
      return {type: 'quote', blocks: parseBlocks(token.tokens, depth + 1)};
    // `Token` includes a generic member, so `type` alone does not narrow it.
    case 'list':
      return parseList(token as Tokens.List, depth);
    case 'table':
      return parseTable(token as Tokens.Table);
    case 'hr':
      return {type: 'rule'};
    default:
      return createPlainParagraph(token.raw);
  }
}

function parseBlocks(tokens: Token[] = [], depth = 0): Block[] {
  return tokens
    .map(token => parseBlock(token, depth))
    .filter(block => block !== null);
}

/** Uses the library's lexer alone, because its renderer loads remote images and opens links of any scheme. */
export function parseMarkdown(text: string): Block[] {
  try {
    return parseBlocks(lexer(text));
  } catch {
    // The lexer is recursive, so thousands of nested markers overflow the stack.
    return [createPlainParagraph(text)];
  }
}
