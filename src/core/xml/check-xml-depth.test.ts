import { checkXmlDepth } from './check-xml-depth';

const nest = (depth, content = '') => `${'<a>'.repeat(depth)}${content}${'</a>'.repeat(depth)}`;

test.each([
  ['a depth of 64', nest(64)],
  ['sibling empty elements', nest(63, '<b c=">"/>'.repeat(2))],
  ['tags in a comment', nest(64, '<!-- <b> -->')],
  ['tags in a CDATA section', nest(64, '<![CDATA[<b>]]>')],
  ['tags in a processing instruction', nest(64, '<?c <b> ?>')],
  ['unclosed elements', nest(1, '<p><br></p>'.repeat(100))],
])('accepts %s', async (_, xml) => {
  await expect(checkXmlDepth(xml, {})).resolves.toBeUndefined();
});

test.each([
  ['an empty element', nest(64, '<b/>')],
  ['an element after end tags in a comment', nest(64, '<!-- </a> --><b c="1"></b>')],
  ['an element after a DOCTYPE', `<!DOCTYPE a>${nest(65)}`],
])('refuses %s at a depth of 65', async (_, xml) => {
  await expect(checkXmlDepth(xml, {})).rejects.toMatchObject({ exceededLimit: 'structure_depth' });
});
