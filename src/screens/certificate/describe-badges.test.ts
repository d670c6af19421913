import { CURRENT_TIME } from '../../../dev/pki/verification-context';
import { createTranslator } from '../../../dev/testing/create-translator';
import { inspectSampleSigner } from '../../../dev/testing/inspect-sample';
import { findChainCertificate } from './chain-certificate';
import { describeBadges } from './describe-badges';

it.each([
  ['valid', 0, ['Qualified', 'Signature', 'Secure device']],
  ['valid', 1, ['Certification authority']],
  ['valid', 2, ['Trust anchor', 'Certification authority']],
  ['expired', 0, ['Expired', 'Qualified', 'Signature', 'Secure device']],
  ['revoked', 0, ['Revoked', 'Qualified', 'Signature', 'Secure device']],
  ['foreign-issuer', 0, ['Not trusted', 'Signature']],
  ['withdrawn-service', 1, ['Not trusted', 'Certification authority']],
] as const)('labels the sample %s at chainIndex %i as %j', async (id, chainIndex, expected) => {
  const entry = findChainCertificate(await inspectSampleSigner(id), chainIndex)!;
  const badges = describeBadges(entry, CURRENT_TIME, createTranslator());
  expect(badges.map(({ label }) => label)).toEqual(expected);
});
