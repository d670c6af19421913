import fc from 'fast-check';

import { canonicalizeNode, parseDom } from '../../../dev/fixtures/xml/canonical-form';
import { createCanonicalizationBudget, streamCanonicalForm } from './canonicalize';
import { parseXml } from './parse-xml';
import { findElements, XmlError } from './xml-tree';

async function canonicalizeText(xml, { apexName, excludedName, ...method } = {}) {
  const document = await parseXml(xml, {});
  const request = {
    document: { ...document, budget: createCanonicalizationBudget(document) },
    apex: findElements(document.root, apexName)[0],
    excludedElements: findElements(document.root, excludedName),
    method: { variant: 'inclusive-1.0', withComments: false, ...method },
  };
  const parts = [];
  await streamCanonicalForm(request, {}, (part) => parts.push(part));
  return Buffer.concat(parts).toString();
}

describe('nodes around the root', () => {
  const xml = '<?xml version="1.0"?>\n<?style  a="b"?><!--c--><a><!--d--></a> <?end?><!--e-->\n';

  test('are separated by line feeds', async () => {
    expect(await canonicalizeText(xml)).toBe('<?style a="b"?>\n<a></a>\n<?end?>');
  });

  test('include comments when the method keeps them', async () => {
    expect(await canonicalizeText(xml, { withComments: true })).toBe(
      '<?style a="b"?>\n<!--c-->\n<a><!--d--></a>\n<?end?>\n<!--e-->',
    );
  });
});

test('normalizes only the line ends of XML 1.0', async () => {
  expect(await canonicalizeText('<a>\r\n\r\u0085\u2028&#13;</a>')).toBe(
    '<a>\n\n\u0085\u2028&#xD;</a>',
  );
});

test('turns literal whitespace in an attribute into spaces and escapes the referenced', async () => {
  expect(await canonicalizeText(`<a b='\t\n&#9;&#10;">'/>`)).toBe(
    '<a b="  &#x9;&#xA;&quot;>"></a>',
  );
});

test('sorts attributes by namespace, not by prefix', async () => {
  expect(await canonicalizeText('<e b:x="" a:x="" z="" xmlns:b="urn:1" xmlns:a="urn:2"/>')).toBe(
    '<e xmlns:a="urn:2" xmlns:b="urn:1" z="" b:x="" a:x=""></e>',
  );
});

test.each(['inclusive-1.0', 'exclusive'])(
  '%s undeclares the default namespace only below a declaration',
  async (variant) => {
    const xml = '<a xmlns=""><b xmlns="urn:b"><c xmlns=""/></b></a>';
    expect(await canonicalizeText(xml, { variant })).toBe(
      '<a><b xmlns="urn:b"><c xmlns=""></c></b></a>',
    );
  },
);

describe('an element taken out of its document', () => {
  const xml =
    '<a xmlns="urn:a" xmlns:p="urn:p" xmlns:q="urn:q" xml:lang="it" xml:id="a"><p:b/></a>';
  const declarations = 'xmlns="urn:a" xmlns:p="urn:p" xmlns:q="urn:q"';

  test.each([
    ['inclusive-1.0', `<p:b ${declarations} xml:id="a" xml:lang="it"></p:b>`],
    ['inclusive-1.1', `<p:b ${declarations} xml:lang="it"></p:b>`],
    ['exclusive', '<p:b xmlns:p="urn:p"></p:b>'],
  ])('inherits what %s prescribes', async (variant, expected) => {
    expect(await canonicalizeText(xml, { apexName: 'b', variant })).toBe(expected);
  });

  test('keeps the InclusiveNamespaces prefixes under the exclusive method', async () => {
    const method = { variant: 'exclusive', inclusivePrefixes: new Set(['', 'q']) };
    expect(await canonicalizeText(xml, { apexName: 'b', ...method })).toBe(
      `<p:b ${declarations}></p:b>`,
    );
  });
});

test('leaves out the excluded elements, empty or not', async () => {
  const xml = '<a>1<b/>2<b><c>9</c></b><c>3</c></a>';
  expect(await canonicalizeText(xml, { excludedName: 'b' })).toBe('<a>12<c>3</c></a>');
});

test('keeps surrogate pairs whole in a text of several parts', async () => {
  const xml = `<a>&gt;${'😀'.repeat(100_000)}</a>`;
  expect(await canonicalizeText(xml)).toBe(xml);
});

test('refuses a small file whose declarations multiply', async () => {
  const xml = `<a xmlns:p="${'u'.repeat(100_000)}">${'<p:b/>'.repeat(10_000)}</a>`;
  await expect(canonicalizeText(xml, { variant: 'exclusive' })).rejects.toThrow(XmlError);
});

const leaves = ['è', ' \r\n', '&amp;&#13;>', '<![CDATA[<&]]>', '<!--c-->', '<?p d?>', '😀'];
const attributes = [' b="1"', " a='\"&lt;'", ' q:c="&#10;"', ' xmlns:r="urn:r"', ' xml:lang="it"'];
const { element } = fc.letrec((tie) => ({
  node: fc.oneof({ maxDepth: 4 }, fc.constantFrom(...leaves), tie('element')),
  element: fc
    .tuple(
      fc.constantFrom('e', 'p:e', 'q:e'),
      fc.shuffledSubarray(attributes),
      fc.array(tie('node'), { maxLength: 4 }),
    )
    .map(([name, values, children]) => `<${name}${values.join('')}>${children.join('')}</${name}>`),
}));

test.each([
  ['inclusive-1.0', 'inclusive'],
  ['exclusive', 'exclusive'],
])('%s agrees with xmldsigjs on generated documents', async (variant, peerName) => {
  const property = fc.asyncProperty(element, fc.boolean(), async (content, withComments) => {
    const xml = `<root xmlns="urn:d" xmlns:q="urn:q" xmlns:p="urn:p">${content}</root>`;
    expect(await canonicalizeText(xml, { variant, withComments })).toBe(
      canonicalizeNode(parseDom(xml), peerName, withComments).toString(),
    );
  });
  await fc.assert(property, { seed: 3, numRuns: 300 });
});
