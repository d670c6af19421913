import type { Signer } from '@/core/verdict/schema';

import { inspectSigner } from '../../../dev/fixtures/verdict/inspect-signers';
import { foreignSigner, issueSigner, withdrawnSigner } from '../../../dev/pki/signers';
import { createTranslator } from '../../../dev/testing/create-translator';
import { findChainCertificate } from './chain-certificate';
import { describeSections } from './describe-sections';

const english = createTranslator();

function listFieldsBySection(signer: Signer, chainIndex = 0) {
  const sections = describeSections(findChainCertificate(signer, chainIndex)!, english);
  return Object.fromEntries(sections.map(({ title, rows }) => [title, rows.flat()]));
}

it('leaves out the sections of which a certificate has no field', async () => {
  const certificate = issueSigner({ qcStatements: undefined, policies: undefined });
  expect(Object.keys(listFieldsBySection(await inspectSigner({ certificate })))).toEqual([
    'Holder',
    'Issuer',
    'Validity',
    'Use',
    'Technical details',
  ]);
});

it('reports a qualified claim as unconfirmed when no granted service backs it', async () => {
  const fields = listFieldsBySection(await inspectSigner({ certificate: foreignSigner }));
  expect(fields['Qualified statements']?.[0]?.value).toContain('not confirmed');
});

it('puts known and unknown policies into words', async () => {
  const certificate = issueSigner({ policies: [{ oid: '1.3.76.16.6' }, { oid: '1.2.3.4' }] });
  expect(listFieldsBySection(await inspectSigner({ certificate })).Policies).toMatchObject([
    { label: 'Follows the AgID recommendations', value: '1.3.76.16.6' },
    { label: 'The issuer’s own policy', value: '1.2.3.4' },
  ]);
});

it('puts known and unknown extended key usages into words', async () => {
  const certificate = issueSigner({ extendedKeyUsage: ['1.3.6.1.5.5.7.3.4', '1.2.3.4'] });
  expect(listFieldsBySection(await inspectSigner({ certificate })).Use).toContainEqual({
    label: 'Other uses',
    value: 'Secure email\nUse defined by the issuer (1.2.3.4)',
  });
});

it('gives each status of the anchor with its period', async () => {
  const signer = await inspectSigner({ certificate: withdrawnSigner });
  expect(listFieldsBySection(signer, 1)['Status history']).toEqual([
    { label: 'Current, since 30 Jun 2026', value: 'Withdrawn' },
    { label: '1 Jul 2016 – 30 Jun 2026', value: 'Granted' },
  ]);
});
