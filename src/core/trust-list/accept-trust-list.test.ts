import fc from 'fast-check';

import { generateDamagedXml } from '../../../dev/fixtures/xml/damage';
import { signXml } from '../../../dev/fixtures/xml/sign-xml';
import { italianRoot, trustListSigner, unlistedCa } from '../../../dev/pki/authorities';
import { createService, GRANTED, WITHDRAWN } from '../../../dev/pki/listed-services';
import { lawyer } from '../../../dev/pki/signers';
import { buildListXml, buildProviderXml } from '../../../dev/trust-lists/list-xml';
import { getTestListContent, signList } from '../../../dev/trust-lists/signed-lists';
import { createTestTrustListSources } from '../../../dev/trust-lists/sources';
import { nodeCrypto } from '../../../scripts/node-crypto';
import { parseCertificate } from '../certificate/parse-certificate';
import { MAX_TRUST_LIST_SIZE } from '../limits';
import { acceptTrustList } from './accept-trust-list';
import { TrustListError } from './errors';
import { trustListSchema } from './schema';

const [source] = createTestTrustListSources('');
const content = getTestListContent('IT');
const listXml = signList(content);

const acceptXml = (xml, currentList = null, yieldControl) =>
  acceptTrustList(Buffer.from(xml), source, currentList, { crypto: nodeCrypto, yieldControl });
const readAnchors = async (...services) =>
  (await acceptXml(signList({ ...content, services }))).anchors;

describe('an accepted list', () => {
  test('has its scheme information', async () => {
    expect(trustListSchema.parse(await acceptXml(listXml))).toMatchObject({
      country: 'IT',
      operatorName: 'Plico test list',
      sequenceNumber: content.sequenceNumber,
      issueDate: '2026-11-05T10:00:00.000Z',
      nextUpdate: '2027-05-05T10:00:00.000Z',
    });
  });

  test('indexes a service by its subject', async () => {
    const service = createService(italianRoot, { providerName: 'A & B' });
    expect(await readAnchors(service)).toEqual([
      {
        serviceType: 'qualified_ca',
        providerName: 'A & B',
        serviceName: 'Esempio Root CA',
        statusHistory: [GRANTED],
        subjectKey: parseCertificate(italianRoot.der).subjectKey,
        certDer: Buffer.from(italianRoot.der).toString('base64'),
      },
    ]);
  });

  test('orders the status history newest first', async () => {
    const accredited = { status: 'accredited', since: '2010-01-01T00:00:00.000Z' };
    const service = createService(italianRoot, { statusHistory: [WITHDRAWN, accredited, GRANTED] });
    const [anchor] = await readAnchors(service);
    expect(anchor.statusHistory).toEqual([WITHDRAWN, GRANTED, accredited]);
  });

  test('keeps one certificate under each of its services', async () => {
    const withdrawn = createService(italianRoot, { statusHistory: [WITHDRAWN] });
    expect(await readAnchors(createService(italianRoot), withdrawn)).toHaveLength(2);
  });

  test.each([
    [{ typePath: 'TSA' }, ['timestamp']],
    [{ typePath: 'TSA/TSS-QC' }, ['timestamp']],
    [{ typePath: 'IdV' }, ['identity_card']],
    [{ typePath: 'CA/PKC' }, []],
    [{ usages: ['ForWebSiteAuthentication'] }, []],
    [{ usages: ['ForWebSiteAuthentication', 'ForeSeals'] }, ['qualified_ca']],
  ])('reads a service with %j as %j', async (overrides, expectedTypes) => {
    const anchors = await readAnchors(createService(italianRoot, overrides));
    expect(anchors.map(({ serviceType }) => serviceType)).toEqual(expectedTypes);
  });

  test('skips an unreadable certificate and keeps the others', async () => {
    const unreadable = createService({ ...unlistedCa, der: Uint8Array.of(1, 2, 3) });
    expect(await readAnchors(unreadable, createService(italianRoot))).toHaveLength(1);
  });

  test('takes no service from inside the signature', async () => {
    const provider = buildProviderXml(createService(unlistedCa));
    const hidden = `<TrustServiceProviderList>${provider}</TrustServiceProviderList>`;
    const { anchors } = await acceptXml(listXml.replace('</ds:Signature>', `${hidden}$&`));
    expect(anchors).toEqual((await acceptXml(listXml)).anchors);
  });
});

describe('against the current list', () => {
  test('an identical download returns that list itself', async () => {
    const currentList = await acceptXml(listXml);
    expect(await acceptXml(listXml, currentList)).toBe(currentList);
  });

  test.each([0, 1])('a sequence number higher by %i is accepted', async (offset) => {
    const sequenceNumber = content.sequenceNumber + offset;
    const xml = signList({ ...content, sequenceNumber, services: [] });
    const list = await acceptXml(xml, await acceptXml(listXml));
    expect(list).toMatchObject({ sequenceNumber, anchors: [] });
  });

  test('a lower sequence number is refused', async () => {
    const xml = signList(getTestListContent('IT', 'lower_sequence'));
    const acceptance = acceptXml(xml, await acceptXml(listXml));
    await expect(acceptance).rejects.toMatchObject({ code: 'lower_sequence' });
  });
});

test.each([
  ['too_large', 'an oversized download', () => ' '.repeat(MAX_TRUST_LIST_SIZE + 1)],
  ['malformed', 'a web page', () => '<html><body>Sign in</body></html>'],
  ['malformed', 'a truncated list', () => listXml.slice(0, -100)],
  ['malformed', 'deep nesting', () => '<a>'.repeat(100)],
  ['malformed', 'a list without a next update', () => signList({ ...content, nextUpdate: '' })],
  ['signature_invalid', 'an unsigned list', () => buildListXml(content)],
  ['signature_invalid', 'a changed status', () => listXml.replace('withdrawn', 'granted')],
  ['signature_invalid', 'a forged signature', () => signList(content, { signingKey: 'spare1' })],
  ['signature_invalid', 'a partial signature', () => signList(content, { targetId: 'scheme' })],
  [
    'signature_invalid',
    'a second signature',
    () => signXml(signList(content, { filter: 'xpath' })),
  ],
  ['signer_not_pinned', 'another signer', () => signList(content, { certificate: lawyer })],
  [
    'signer_not_pinned',
    'another signer who encloses the pinned certificate',
    () => signList(content, { certificate: lawyer, certificates: [trustListSigner, lawyer] }),
  ],
  ['wrong_territory', 'the list of another country', () => signList(getTestListContent('RO'))],
])('gives %s for %s', async (code, _, createXml) => {
  await expect(acceptXml(createXml())).rejects.toMatchObject({ name: 'TrustListError', code });
});

test('passes on a cancellation', async () => {
  const cancellation = new Error('cancelled');
  const yieldControl = () => Promise.reject(cancellation);
  await expect(acceptXml(listXml, null, yieldControl)).rejects.toBe(cancellation);
});

test('a damaged list is refused, or reads exactly as the original', async () => {
  const original = await acceptXml(listXml);
  const property = fc.asyncProperty(generateDamagedXml(listXml), async (xml) => {
    const outcome = await acceptXml(xml).catch((error) => error);
    if (outcome instanceof TrustListError) return;
    expect(outcome).toEqual({ ...original, sourceSha256: expect.any(String) });
  });
  await fc.assert(property, { seed: 6, numRuns: 1000 });
});
