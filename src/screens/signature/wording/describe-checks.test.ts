import type { Signer } from '@/core/verdict/schema';

import { createCrl } from '../../../../dev/fixtures/cms/crl';
import { timestampWith } from '../../../../dev/fixtures/cms/timestamp';
import { inspectSigner } from '../../../../dev/fixtures/verdict/inspect-signers';
import {
  qualifiedCa,
  unlistedCa,
  unlistedTimestampAuthority,
} from '../../../../dev/pki/authorities';
import { expiredSigner, issueSigner, lawyer } from '../../../../dev/pki/signers';
import { CURRENT_TIME } from '../../../../dev/pki/verification-context';
import { createTranslator } from '../../../../dev/testing/create-translator';
import { inspectSampleSigner } from '../../../../dev/testing/inspect-sample';
import { describeChecks } from './describe-checks';

const english = createTranslator();

function listChecks(signer: Signer) {
  return describeChecks(signer, CURRENT_TIME, english);
}

function listWarningTitles(signer: Signer) {
  return listChecks(signer).flatMap(({ status, title }) => (status === 'warning' ? title : []));
}

it('lists integrity, trust, validity and revocation in that order', async () => {
  expect(listChecks(await inspectSigner())).toMatchObject([
    { status: 'passed', title: 'Not changed since it was signed' },
    { status: 'passed', title: 'Issuer is on the Italian trust list' },
    { status: 'passed', title: 'Certificate was valid when signed' },
    { status: 'info', title: 'Revocation not checked' },
  ]);
});

it('neither passes nor fails a check without the signer certificate', async () => {
  const checks = listChecks(await inspectSigner({ certificates: [] }));
  expect(checks.map(({ status }) => status)).toEqual(['info', 'info', 'info', 'info']);
});

it('gives the cause of a failure that did not decide the verdict', async () => {
  const certificate = issueSigner({ issuer: unlistedCa, notAfter: '2026-11-14T12:00:00Z' });
  expect(listChecks(await inspectSigner({ certificate }))[2]).toMatchObject({
    status: 'expired',
    description: 'The certificate expired on 14 Nov 2026',
  });
});

it('does not call a revoked certificate valid', async () => {
  const checks = listChecks(await inspectSampleSigner('revoked'));
  expect(checks[2]?.title).toBe('Within the certificate’s validity dates');
});

it('vouches only for the signed version of a PDF with a later revision', async () => {
  const checks = listChecks(await inspectSampleSigner('pdf-two-revisions'));
  expect(checks[0]?.title).toBe('The signed version is intact');
});

it('warns of a weak algorithm', async () => {
  expect(listWarningTitles(await inspectSampleSigner('weak-algorithm'))).toEqual([
    'Weak algorithm',
  ]);
});

describe('a certificate that has expired since signing', () => {
  const options = { certificate: expiredSigner, signingTime: '2026-10-12T12:00:00Z' };
  const warning = 'Certificate later expired on 14 Nov 2026';

  it.each([
    ['no timestamp', undefined],
    ['a timestamp after expiry', timestampWith({ time: '2026-12-01T12:00:00Z' })],
    ['a forged timestamp', timestampWith({ time: options.signingTime, signingKey: 'spare1' })],
    [
      'an unlisted timestamp',
      timestampWith({ time: options.signingTime, authority: unlistedTimestampAuthority }),
    ],
  ])('has a warning with %s', async (_, timestamp) => {
    expect(listWarningTitles(await inspectSigner({ ...options, timestamp }))).toEqual([warning]);
  });

  it('has no warning with a verified timestamp within its validity', async () => {
    const timestamp = timestampWith({ time: options.signingTime });
    expect(listWarningTitles(await inspectSigner({ ...options, timestamp }))).toEqual([]);
  });
});

describe('revocation', () => {
  it('attributes a good status to the file and not to an online check', async () => {
    const signer = await inspectSigner({ crls: [createCrl({ issuer: qualifiedCa })] });
    expect(listChecks(signer).at(-1)).toMatchObject({
      status: 'passed',
      description: 'From a revocation list (CRL) in the file, with no online check',
    });
  });

  it('tells forged data from absent data', async () => {
    const crls = [createCrl({ issuer: qualifiedCa, signingKey: 'spare1' })];
    expect(listChecks(await inspectSigner({ crls })).at(-1)?.description).toContain(
      'not authentic',
    );
  });

  it('says that a timestamp places the signature before a revocation', async () => {
    const check = listChecks(await inspectSampleSigner('revoked-after-signing')).at(-1);
    expect(check?.description).toBe('A timestamp proves that the signature came earlier');
  });

  it('says that only a declared time places the signature before a revocation', async () => {
    const revoked = [{ certificate: lawyer, revokedAt: '2027-01-07T12:00:00Z' }];
    const crls = [createCrl({ issuer: qualifiedCa, revoked })];
    const signer = await inspectSigner({ signingTime: '2027-01-04T10:00:00Z', crls });
    expect(listChecks(signer).at(-1)?.description).toContain('no timestamp proves');
  });
});
