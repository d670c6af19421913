import fc from 'fast-check';

import { MAX_STRUCTURE_DEPTH } from '../limits';
import { generateIndentedLines, MAX_LINE_LENGTH } from './indent-xml';

const indentXml = (xml) => [...generateIndentedLines(xml)];
const joinTokens = ({ tokens }) => tokens.map(({ text }) => text).join('');
const renderLines = (xml) =>
  indentXml(xml).map((line) => ' '.repeat(line.depth) + joinTokens(line));

test('indents children and keeps a value on the line of its element', () => {
  expect(renderLines('<a><b>1</b>\r\n\t<c><d/></c></a>')).toEqual([
    '<a>',
    ' <b>1</b>',
    ' <c>',
    '  <d/>',
    ' </c>',
    '</a>',
  ]);
});

test('gives each part of an element its token type', () => {
  expect(indentXml('<a b="1>2">x</a>')[0].tokens).toEqual([
    { type: 'tag', text: '<a' },
    { type: 'attribute_name', text: ' b=' },
    { type: 'attribute_value', text: '"1>2"' },
    { type: 'tag', text: '>' },
    { type: 'text', text: 'x' },
    { type: 'tag', text: '</a>' },
  ]);
});

test.each([
  ['comment', '<!-- <b> -->'],
  ['text', '<![CDATA[<b>]]>'],
  ['instruction', '<?style <b>?>'],
  ['instruction', '<!DOCTYPE b>'],
])('keeps markup inside a section as one %s token: %s', (type, text) => {
  expect(indentXml(text)).toEqual([{ depth: 0, tokens: [{ type, text }] }]);
});

test('puts each line of a multi-line value on its own line', () => {
  expect(renderLines('<a>x\r\n  y</a>')).toEqual(['<a>', ' x', ' y', '</a>']);
});

test('splits a long value into bounded lines', () => {
  const lines = indentXml(`<a>${'x'.repeat(2 * MAX_LINE_LENGTH + 1)}</a>`).slice(1, -1);
  expect(lines.map((line) => joinTokens(line).length)).toEqual([
    MAX_LINE_LENGTH,
    MAX_LINE_LENGTH,
    1,
  ]);
});

test('does not split a surrogate pair', () => {
  const head = 'x'.repeat(MAX_LINE_LENGTH - 1);
  expect(renderLines(`${head}😀`)).toEqual([head, '😀']);
});

test('stops indenting at the depth limit', () => {
  expect(indentXml('<a>'.repeat(100))[99].depth).toBe(MAX_STRUCTURE_DEPTH);
});

test('shows a tag with thousands of attributes as text', () => {
  const tokens = indentXml(`<a${' b=""'.repeat(2000)}>`).flatMap((line) => line.tokens);
  expect(new Set(tokens.map(({ type }) => type))).toEqual(new Set(['text']));
});

const fragments = ['<', '>', '</', '/>', '<a', '<a>', '</a>', ' b="', '"', '=', '<!--', '-->'];
const malformedXml = fc
  .array(fc.constantFrom(...fragments, '<?', '?>', '<![CDATA[', ']]>', '\n', 'x'.repeat(150)), {
    maxLength: 40,
    size: 'max',
  })
  .map((parts) => parts.join(''));

test('shows every visible character of malformed XML, in order', () => {
  const removeWhitespace = (text) => text.replace(/\s/g, '');
  const property = fc.property(malformedXml, (xml) => {
    expect(removeWhitespace(renderLines(xml).join(''))).toBe(removeWhitespace(xml));
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('bounds every line of malformed XML', () => {
  const isBounded = (text) => text.length <= MAX_LINE_LENGTH && !text.includes('\n');
  const property = fc.property(malformedXml, (xml) =>
    indentXml(xml).map(joinTokens).every(isBounded),
  );
  fc.assert(property, { seed: 2, numRuns: 1000 });
});
