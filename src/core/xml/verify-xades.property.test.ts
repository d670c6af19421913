import fc from 'fast-check';

import { timestampWith } from '../../../dev/fixtures/cms/timestamp';
import { canonicalizeWithoutSignatures } from '../../../dev/fixtures/xml/canonical-form';
import { generateDamagedXml } from '../../../dev/fixtures/xml/damage';
import { signXml } from '../../../dev/fixtures/xml/sign-xml';
import { lawyer } from '../../../dev/pki/signers';
import { createVerificationContext } from '../../../dev/pki/verification-context';
import { verifyXadesSignatures } from './verify-xades';

const context = createVerificationContext();
const lines = '<Line n="1"><Text>Caffè &amp; C.</Text><Total>10.00</Total></Line>'.repeat(30);
const xml = `<p:Invoice xmlns:p="urn:invoice">${lines}</p:Invoice>`;

test('damaged XML is intact only when its canonical content is unchanged', async () => {
  const signedXml = signXml(xml, { certificates: [lawyer] });
  const expectedContent = canonicalizeWithoutSignatures(signedXml, 'exclusive');
  const property = fc.asyncProperty(generateDamagedXml(signedXml), async (damagedXml) => {
    const evidence = await verifyXadesSignatures(damagedXml, context);
    if (evidence.some(({ integrity }) => integrity === 'intact')) {
      expect(canonicalizeWithoutSignatures(damagedXml, 'exclusive')).toEqual(expectedContent);
    }
  });
  await fc.assert(property, { seed: 4, numRuns: 1000 });
});

test('damaged XML that still shows a signature never reads unsigned', async () => {
  const signedXml = signXml(xml, { timestamp: timestampWith(), countersigner: {} });
  const property = fc.asyncProperty(generateDamagedXml(signedXml), async (damagedXml) => {
    fc.pre(damagedXml.includes('<ds:SignedInfo '));
    expect(await verifyXadesSignatures(damagedXml, context)).not.toEqual([]);
  });
  await fc.assert(property, { seed: 5, numRuns: 500 });
});
