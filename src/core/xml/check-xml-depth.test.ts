import { checkXmlDepth } from './check-xml-depth';

const nestElements = (depth, content = '') =>
  `${'<a>'.repeat(depth)}${content}${'</a>'.repeat(depth)}`;

test.each([
  ['a depth of 64', nestElements(64)],
  ['sibling empty elements', nestElements(63, '<b c=">"/>'.repeat(2))],
  ['tags in a comment', nestElements(64, '<!-- <b> -->')],
  ['tags in a CDATA section', nestElements(64, '<![CDATA[<b>]]>')],
  ['tags in a processing instruction', nestElements(64, '<?c <b> ?>')],
  ['unclosed elements', nestElements(1, '<p><br></p>'.repeat(100))],
])('accepts %s', async (_, xml) => {
  await expect(checkXmlDepth(xml, {})).resolves.toBeUndefined();
});

test.each([
  ['an empty element', nestElements(64, '<b/>')],
  ['an element after end tags in a comment', nestElements(64, '<!-- </a> --><b c="1"></b>')],
  ['an element after a DOCTYPE', `<!DOCTYPE a>${nestElements(65)}`],
])('refuses %s at a depth of 65', async (_, xml) => {
  await expect(checkXmlDepth(xml, {})).rejects.toMatchObject({ exceededLimit: 'structure_depth' });
});
