import { MAX_STRUCTURE_DEPTH } from '../limits';
import { MAX_NODE_COUNT, parseXml } from './parse-xml';
import { findElements, getText, XmlError } from './xml-tree';

const nestElements = (depth) => '<a>'.repeat(depth) + '</a>'.repeat(depth);

test('resolves references and CDATA into one text, across comments', async () => {
  const { root } = await parseXml('<a>1<!-- -->0&amp;&#xE8;&#232;<![CDATA[<&amp;]]></a>', {});
  expect(getText(root)).toBe('10&èè<&amp;');
});

test('gives an unprefixed attribute no namespace', async () => {
  const { root } = await parseXml('<a xmlns="urn:a" xmlns:p="urn:p" b="1" p:c="2"/>', {});
  expect(root.attributes.map(({ namespaceUri }) => namespaceUri)).toEqual(['', 'urn:p']);
});

test('accepts whitespace before the declaration', async () => {
  expect((await parseXml('\n <?xml version="1.0"?><a/>', {})).root.name).toBe('a');
});

test.each([
  ['an entity definition', '<!DOCTYPE a [<!ENTITY b "c">]><a>&b;</a>'],
  ['an external document type', '<!DOCTYPE a SYSTEM "a.dtd"><a/>'],
  ['an undefined entity', '<a>&b;</a>'],
  ['a reference to a surrogate', '<a>&#xD800;</a>'],
  ['an unclosed element', '<a><b></b>'],
  ['a mismatched end tag', '<a></b>'],
  ['a second root', '<a/><a/>'],
  ['text after the root', '<a/>b'],
  ['a duplicate attribute', '<a b="1" b="2"/>'],
  ['an unquoted attribute', '<a b=1/>'],
  ['markup in an attribute', '<a b="<"/>'],
  ['an undeclared prefix', '<p:a/>'],
  ['a rebound xml prefix', '<a xmlns:xml="urn:a"/>'],
  ['markup in the declaration', '<?xml version="<b>"?><a/>'],
  ['an unterminated comment', '<a><!-- </a>'],
  ['empty input', ''],
  [
    'too many attributes',
    `<a${Array.from({ length: 257 }, (_, index) => ` b${index}=""`).join('')}/>`,
  ],
])('refuses %s', async (_, xml) => {
  await expect(parseXml(xml, {})).rejects.toThrow(XmlError);
});

test('accepts the maximum depth', async () => {
  const { root } = await parseXml(nestElements(MAX_STRUCTURE_DEPTH), {});
  expect(findElements(root, ...Array(MAX_STRUCTURE_DEPTH - 1).fill('a'))).toHaveLength(1);
});

test('names the depth limit one level deeper', async () => {
  await expect(parseXml(nestElements(MAX_STRUCTURE_DEPTH + 1), {})).rejects.toMatchObject({
    exceededLimit: 'structure_depth',
  });
});

describe('with a filter that omits the children of the root', () => {
  const filter = { shouldKeepChildren: () => false, indexNode: ({ name }) => name === 'indexed' };

  test('refuses to read them', async () => {
    const { root } = await parseXml('<a>b</a>', {}, filter);
    expect(() => getText(root)).toThrow(XmlError);
  });

  test('does not count them', async () => {
    const { root } = await parseXml(`<a>${'<b/>'.repeat(MAX_NODE_COUNT)}</a>`, {}, filter);
    expect(root.name).toBe('a');
  });

  test('counts the ancestors of an indexed element, with their attributes', async () => {
    const content = '<b c="" xmlns="d"><indexed/></b>'.repeat(MAX_NODE_COUNT / 4);
    await expect(parseXml(`<a>${content}</a>`, {}, filter)).rejects.toThrow('Node count exceeds');
  });
});

test('yields while parsing a large document', async () => {
  const yieldControl = jest.fn(async () => {});
  await parseXml(`<a>${'<b>c</b>'.repeat(30_000)}</a>`, { yieldControl });
  expect(yieldControl.mock.calls.length).toBeGreaterThan(1);
});
