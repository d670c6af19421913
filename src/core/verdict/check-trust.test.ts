import { inspectSigner } from '../../../dev/fixtures/verdict/inspect-signers';
import { italianRoot } from '../../../dev/pki/authorities';
import { createService, GRANTED, WITHDRAWN } from '../../../dev/pki/listed-services';
import {
  foreignSigner,
  identityCardSigner,
  romanianSigner,
  taxAgencySeal,
  unlistedSigner,
} from '../../../dev/pki/signers';

async function inspectTrust(signingTime, statusHistory) {
  const signer = await inspectSigner({ signingTime }, [
    createService(italianRoot, { statusHistory }),
  ]);
  return signer.checks.trust;
}

test('names the list and the service of a granted anchor', async () => {
  const { checks } = await inspectSigner({ certificate: romanianSigner });
  expect(checks.trust).toEqual({
    status: 'granted',
    service: {
      country: 'RO',
      listSequenceNumber: 86,
      listIssueDate: '2026-11-05T10:00:00.000Z',
      providerName: 'Exemplu Semnături S.A.',
      serviceName: 'Exemplu CA Calificat G2',
      statusHistory: [GRANTED],
    },
  });
});

test.each([
  ['unknown', unlistedSigner],
  ['foreign_country', foreignSigner],
  ['identity_card', identityCardSigner],
  ['tax_agency', taxAgencySeal],
])('gives the cause %s for an unlisted issuer', async (cause, certificate) => {
  const { checks } = await inspectSigner({ certificate });
  expect(checks.trust).toEqual({ status: 'issuer_not_listed', cause });
});

test.each([
  ['2026-06-29', true],
  ['2026-07-01', false],
  ['2015-01-01', false],
])('reports whether a withdrawn service was granted on %s', async (time, wasGrantedWhenSigned) => {
  expect(await inspectTrust(time, [WITHDRAWN, GRANTED])).toMatchObject({
    status: 'service_not_granted',
    wasGrantedWhenSigned,
  });
});

test('counts the former status accredited as granted when signed', async () => {
  const accredited = { status: 'accredited', since: '2010-01-01T00:00:00.000Z' };
  const trust = await inspectTrust('2014-01-01', [WITHDRAWN, accredited]);
  expect(trust.wasGrantedWhenSigned).toBe(true);
});

test('does not count national recognition as granted for a signer', async () => {
  const recognized = { ...GRANTED, status: 'recognisedatnationallevel' };
  expect((await inspectTrust('2027-01-08', [recognized])).status).toBe('service_not_granted');
});
