import fc from 'fast-check';

import {parseMarkdown} from './parseMarkdown';

function parseFirstSpans(markdown) {
  return parseMarkdown(markdown)[0].spans;
}

function createParagraph(text) {
  return {type: 'paragraph', spans: [{text}]};
}

function collectUrls(node) {
  if (typeof node !== 'object') {
    return [];
  }
  return node.url ? [node.url] : Object.values(node).flatMap(collectUrls);
}

it.each([
  ['**a**', {text: 'a', isBold: true}],
  ['*a*', {text: 'a', isEmphasised: true}],
  ['***a***', {text: 'a', isBold: true, isEmphasised: true}],
  ['~~a~~', {text: 'a', isStruck: true}],
  ['`a`', {text: 'a', isCode: true}],
  ['[a](https://example.com)', {text: 'a', url: 'https://example.com'}],
  ['A &amp; B', {text: 'A & B'}],
])('parses the inline format of %s', (markdown, span) => {
  expect(parseFirstSpans(markdown)).toEqual([span]);
});

it('keeps the tildes of a range', () => {
  const spans = parseFirstSpans('10~20 or 30~40');

  expect(spans.map(span => span.text).join('')).toBe('10~20 or 30~40');
});

it('numbers an ordered list from its first number', () => {
  expect(parseMarkdown('3. a\n4. b')).toEqual([
    {
      type: 'list',
      items: [
        {marker: '3.', blocks: [createParagraph('a')]},
        {marker: '4.', blocks: [createParagraph('b')]},
      ],
    },
  ]);
});

it('marks the items of a task list', () => {
  expect(parseMarkdown('- [x] a\n\n- [ ] b')[0].items).toEqual([
    {marker: '☑', blocks: [createParagraph('a')]},
    {marker: '☐', blocks: [createParagraph('b')]},
  ]);
});

it('breaks the line of a table cell at a br tag', () => {
  expect(parseMarkdown('| a |\n| - |\n| b<br>c |')[0].rows).toEqual([
    [[{text: 'a'}]],
    [[{text: 'b'}, {text: '\n'}, {text: 'c'}]],
  ]);
});

it('replaces an image with its description', () => {
  expect(parseFirstSpans('![Map](https://example.com/a.png)')).toEqual([
    {text: 'Map'},
  ]);
});

it('keeps HTML as text', () => {
  const html = '<img src="https://example.com/a.png">';

  expect(parseMarkdown(html)).toEqual([createParagraph(html)]);
});

it.each([
  'http://example.com',
  'tel:+15555550100',
  'intent://example.com',
  'worldcityguide://settings',
  'file:///example.txt',
  '//example.com',
  'https:example.com',
])('makes no link to %s', url => {
  expect(parseFirstSpans(`[a](${url})`)).toEqual([{text: 'a'}]);
});

it.each([50, 20_000])('keeps the text inside %d nested quotes', depth => {
  const blocks = parseMarkdown(`${'>'.repeat(depth)} a`);

  expect(JSON.stringify(blocks)).toContain('>>> a');
});

it('parses any text into blocks whose links are all https', () => {
  const fragmentArbitrary = fc.oneof(
    fc.string({unit: 'binary', maxLength: 4}),
    fc.constantFrom(
      ...'*_~`[]()<>|!#\n',
      '\n- ',
      '\n1. ',
      '\n|-|\n',
      'a@example.com',
    ),
    fc.constantFrom(
      '[a](https://example.com)',
      '[a](tel:1)',
      ' www.example.com ',
    ),
  );
  fc.assert(
    fc.property(fc.array(fragmentArbitrary, {size: 'medium'}), fragments => {
      const urls = collectUrls(parseMarkdown(fragments.join('')));
      expect(urls.filter(url => !url.startsWith('https://'))).toEqual([]);
    }),
    {seed: 1, numRuns: 300},
  );
});
