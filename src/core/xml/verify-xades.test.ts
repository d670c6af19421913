import { createCrl } from '../../../dev/fixtures/cms/crl';
import { createOcspResponse } from '../../../dev/fixtures/cms/ocsp';
import { SIGNING_TIME } from '../../../dev/fixtures/cms/signer-info';
import { createTimestampToken, timestampWith } from '../../../dev/fixtures/cms/timestamp';
import { signXml, signXmlEnveloping } from '../../../dev/fixtures/xml/sign-xml';
import { qualifiedCa } from '../../../dev/pki/authorities';
import { engineer, issueSigner, lawyer, notary } from '../../../dev/pki/signers';
import { createVerificationContext } from '../../../dev/pki/verification-context';
import { MAX_SIGNER_COUNT } from '../limits';
import { decodeXml } from './decode-xml';
import { MAX_NODE_COUNT } from './parse-xml';
import { verifyXadesSignatures } from './verify-xades';

const XML = `<?xml version="1.0" encoding="UTF-8"?>
<?xml-stylesheet type="text/xsl" href="invoice.xsl"?>
<p:Invoice xmlns:p="urn:invoice" xmlns:unused="urn:unused" Id="root">
  <Supplier Id="supplier">Caffè &amp; C.</Supplier>
  <Total>1000.00</Total>
</p:Invoice>`;
const SIGNATURE_PATTERN = /<ds:Signature .*<\/ds:Signature>/s;

const context = createVerificationContext();
const verifyXml = (xml) => verifyXadesSignatures(xml, context);
const verifyFirst = async (xml) => (await verifyXml(xml))[0];
const getIntegrities = async (xml) => (await verifyXml(xml)).map(({ integrity }) => integrity);
const addToSignature = (xml, content) => xml.replace('<ds:Object>', `${content}$&`);

describe('unsigned XML', () => {
  test.each([
    ['no signature', XML],
    ['a Signature element of another vocabulary', '<a xmlns:c="urn:c"><c:Signature/></a>'],
    ['malformed markup', '<a><Signature></a>'],
    ['a signature inside a comment', `<a><!--${SIGNATURE_PATTERN.exec(signXml(XML))}--></a>`],
  ])('has no signers with %s', async (_, xml) => {
    expect(await verifyXml(xml)).toEqual([]);
  });
});

describe('an intact signature', () => {
  test.each([
    { filter: 'enveloped' },
    { filter: 'xpath-filter-2' },
    { filter: 'xpath' },
    { canonicalization: 'inclusive' },
    { canonicalization: 'inclusive-1.1' },
    { certificateProperty: 'SigningCertificate' },
    { usePss: true },
    { targetId: 'root' },
  ])('verifies with %j', async (options) => {
    expect(await getIntegrities(signXml(XML, options))).toEqual(['intact']);
  });

  test('verifies with ECDSA', async () => {
    expect(await getIntegrities(signXml(XML, { certificate: engineer }))).toEqual(['intact']);
  });

  test.each([
    ['other line ends', (xml) => xml.replaceAll('\n', '\r\n')],
    ['whitespace before the declaration', (xml) => `\n${xml}`],
    ['an added comment', (xml) => xml.replace('<Total>', '<!-- note -->$&')],
  ])('survives %s', async (_, change) => {
    expect(await getIntegrities(change(signXml(XML)))).toEqual(['intact']);
  });

  test('verifies ISO-8859-1 that holds a windows-1252 euro sign', async () => {
    const xml = signXml(XML.replace('UTF-8', 'ISO-8859-1').replace('1000.00', '\u0080'));
    expect(await getIntegrities(decodeXml(Buffer.from(xml, 'latin1')))).toEqual(['intact']);
  });

  test('finds the signer anywhere in KeyInfo', async () => {
    const evidence = await verifyFirst(signXml(XML, { certificates: [qualifiedCa, lawyer] }));
    expect(Buffer.from(evidence.signerCertificate.der)).toEqual(Buffer.from(lawyer.der));
  });

  test('verifies beside a second one', async () => {
    const xml = signXml(signXml(XML), { certificate: notary });
    expect(await getIntegrities(xml)).toEqual(['intact', 'intact']);
  });

  test.each(['<a>b</a>', Buffer.from('text')])('verifies when it envelops %p', async (content) => {
    expect(await getIntegrities(signXmlEnveloping(content))).toEqual(['intact']);
  });
});

describe('a change after signing', () => {
  test.each([
    ['a value', '1000.00', '9000.00'],
    ['the stylesheet instruction', 'invoice.xsl', 'other.xsl'],
    ['the signing time', '2027-01-08', '2027-01-07'],
  ])('to %s is a digest mismatch', async (_, original, replacement) => {
    const xml = signXml(XML).replace(original, replacement);
    expect(await getIntegrities(xml)).toEqual(['digest_mismatch']);
  });

  test('that hides content in a second signature element is unreadable', async () => {
    const hidden = '<Signature xmlns="http://www.w3.org/2000/09/xmldsig#">9</Signature>';
    const xml = signXml(XML).replace('<Total>', `$&${hidden}`);
    expect(await getIntegrities(xml)).toEqual(['signature_unreadable', 'intact']);
  });
});

describe('the signer', () => {
  test('is a signature mismatch when another key signed', async () => {
    const xml = signXml(XML, { signingKey: 'spare1' });
    expect(await getIntegrities(xml)).toEqual(['signature_mismatch']);
  });

  test('is a certificate mismatch when another certificate of the same key is named', async () => {
    const xml = signXml(XML, { referencedCertificate: issueSigner() });
    expect(await getIntegrities(xml)).toEqual(['signing_certificate_mismatch']);
  });

  test('is missing when KeyInfo holds only the issuer', async () => {
    const xml = signXml(XML, { certificates: [qualifiedCa] });
    expect(await getIntegrities(xml)).toEqual(['signer_certificate_missing']);
  });

  test.each([
    'http://www.w3.org/2001/04/xmldsig-more#rsa-md5',
    'http://www.w3.org/2000/09/xmldsig#hmac-sha1',
  ])('cannot be checked with %s', async (signatureMethodUri) => {
    const xml = signXml(XML, { signatureMethodUri });
    expect(await getIntegrities(xml)).toEqual(['unsupported_algorithm']);
  });
});

describe('coverage', () => {
  test('is incomplete when only one element is signed', async () => {
    const xml = signXml(XML, { targetId: 'supplier' });
    expect(await getIntegrities(xml)).toEqual(['incomplete_coverage']);
  });

  test('is incomplete when the signed root is wrapped in another', async () => {
    const signedRoot = signXml('<a Id="root">1</a>', { targetId: 'root' });
    expect(await getIntegrities(`<b>9${signedRoot}</b>`)).toEqual(['incomplete_coverage']);
  });

  test('is incomplete when an enveloping signature gains an object', async () => {
    const xml = addToSignature(signXmlEnveloping('<a/>'), '<ds:Object><b/></ds:Object>');
    expect(await getIntegrities(xml)).toEqual(['incomplete_coverage']);
  });

  test('is complete for an enveloping signature in an empty wrapper', async () => {
    const xml = `<Envelope xmlns:a="urn:a">\n${signXmlEnveloping('<a/>')}\n</Envelope>`;
    expect(await getIntegrities(xml)).toEqual(['intact']);
  });

  test.each([
    ['text', '<Envelope>9'],
    ['an element', '<Envelope><b/>'],
    ['an attribute', '<Envelope total="9">'],
  ])('is incomplete when the wrapper of an enveloping signature has %s', async (_, head) => {
    const xml = `${head}${signXmlEnveloping('<a/>')}</Envelope>`;
    expect(await getIntegrities(xml)).toEqual(['incomplete_coverage']);
  });

  test('is complete for an enveloped signature in an empty root', async () => {
    expect(await getIntegrities(signXml('<a></a>'))).toEqual(['intact']);
  });

  test('cannot be checked when a base64 object gains markup', async () => {
    const xml = signXmlEnveloping(Buffer.from('text')).replace('Id="content">', '$&<b/>');
    expect(await getIntegrities(xml)).toEqual(['unsupported_algorithm']);
  });

  test('cannot be checked with any other XPath filter', async () => {
    const xml = signXml(XML, { xpathExpression: '/descendant::ds:Signature | //Total' });
    expect(await getIntegrities(xml)).toEqual(['unsupported_algorithm']);
  });
});

describe('a damaged file is unreadable, never unsigned,', () => {
  test.each([
    ['when truncated', (xml) => xml.slice(0, -200)],
    ['with a DOCTYPE', (xml) => xml.replace('<p:Invoice', '<!DOCTYPE a [<!ENTITY b "c">]>$&')],
    ['with a changed signature namespace', (xml) => xml.replace('2000/09', '2000/10')],
    ['with a duplicate Id', (xml) => addToSignature(xml, '<a Id="Signature1-properties"/>')],
    ['with a second SignedInfo', (xml) => addToSignature(xml, '<ds:SignedInfo/>')],
  ])('%s', async (_, damage) => {
    expect(await getIntegrities(damage(signXml(XML)))).toEqual(['signature_unreadable']);
  });
});

describe('the signing time', () => {
  test('comes from the signed properties', async () => {
    expect((await verifyFirst(signXml(XML))).declaredTime).toEqual(SIGNING_TIME);
  });

  test('is absent when no reference covers the properties', async () => {
    const xml = signXml(XML, { omitPropertiesReference: true });
    expect((await verifyFirst(xml)).declaredTime).toBeNull();
  });

  test('ignores an unsigned copy of the properties', async () => {
    const xml = signXml(XML);
    const [object] = /<ds:Object>.*<\/ds:Object>/s.exec(xml);
    const copy = object.replace('Signature1-properties', 'copy').replace('2027', '2020');
    expect((await verifyFirst(addToSignature(xml, copy))).declaredTime).toEqual(SIGNING_TIME);
  });
});

describe('unsigned properties', () => {
  test('give a verified timestamp', async () => {
    const { timestamps } = await verifyFirst(signXml(XML, { timestamp: timestampWith() }));
    expect(timestamps).toMatchObject([{ status: 'verified' }]);
  });

  test('give a broken timestamp for a token over other data', async () => {
    const timestamp = () => createTimestampToken(Buffer.from('other'));
    const { timestamps } = await verifyFirst(signXml(XML, { timestamp }));
    expect(timestamps).toMatchObject([{ status: 'broken' }]);
  });

  test('give an unlisted timestamp for an unknown canonicalization', async () => {
    const xml = signXml(XML, { timestamp: timestampWith() }).replace(
      /(<xades:SignatureTimeStamp>.*? Algorithm=")[^"]+/,
      '$1urn:unknown',
    );
    expect((await verifyFirst(xml)).timestamps).toMatchObject([{ status: 'unlisted' }]);
  });

  test('give the revocation values', async () => {
    const crls = [createCrl({ issuer: qualifiedCa })];
    const ocspResponses = [createOcspResponse({ certificate: lawyer })];
    const { revocationData } = await verifyFirst(signXml(XML, { crls, ocspResponses }));
    expect(revocationData).toEqual({ crls, ocspResponses });
  });

  test('give a countersignature under its signer', async () => {
    const xml = signXml(XML, { countersigner: { certificate: notary } });
    expect(await verifyXml(xml)).toMatchObject([{ countersignatures: [{ integrity: 'intact' }] }]);
  });

  test('give no coverage to a countersignature moved to another signer', async () => {
    const countersigned = signXml(XML, { countersigner: { certificate: notary } });
    const [properties] = /<xades:UnsignedProperties>.*<\/xades:UnsignedProperties>/s.exec(
      countersigned,
    );
    const xml = signXml(countersigned.replace(properties, '')).replace(
      /.*<\/xades:SignedProperties>/s,
      `$&${properties}`,
    );
    const [, second] = await verifyXml(xml);
    expect(second.countersignatures).toMatchObject([{ integrity: 'incomplete_coverage' }]);
  });
});

test('does not apply the node limit to signed content', async () => {
  const xml = signXml(XML).replace('<Total>', `${'<a/>'.repeat(MAX_NODE_COUNT)}$&`);
  expect(await getIntegrities(xml)).toEqual(['digest_mismatch']);
});

test('is unreadable when SignedInfo multiplies in its canonical form', async () => {
  const content = `<a xmlns:p="${'u'.repeat(100_000)}">${'<p:b/>'.repeat(100)}</a>`;
  const xml = signXml(XML).replace('</ds:SignedInfo>', `${content}$&`);
  expect(await getIntegrities(xml)).toEqual(['signature_unreadable']);
});

test('names the limit when there are too many signatures', async () => {
  const signatures = '<Signature/>'.repeat(MAX_SIGNER_COUNT + 1);
  const xml = `<a xmlns="http://www.w3.org/2000/09/xmldsig#">${signatures}</a>`;
  await expect(verifyXml(xml)).rejects.toMatchObject({ exceededLimit: 'signer_count' });
});

test('passes on a cancellation', async () => {
  const cancellation = new Error('cancelled');
  const yieldControl = () => Promise.reject(cancellation);
  const verification = verifyXadesSignatures(signXml(XML), { ...context, yieldControl });
  await expect(verification).rejects.toBe(cancellation);
});
