import { inspectSigner } from '../../../../dev/fixtures/verdict/inspect-signers';
import { companySeal, foreignSigner, issueSigner, lawyer } from '../../../../dev/pki/signers';
import { createTranslator } from '../../../../dev/testing/create-translator';
import { inspectSample } from '../../../../dev/testing/inspect-sample';
import { describeLevel, describePosition, describeRole, getInitials } from './describe-signer';

const english = createTranslator();

it.each([
  ['Qualified electronic signature', 'a qualified certificate on a secure device', lawyer],
  ['Qualified electronic seal', 'a qualified seal on a secure device', companySeal],
  [
    'Signature with a qualified certificate',
    'no secure device',
    issueSigner({ qcStatements: { isQualified: true } }),
  ],
  ['Electronic signature', 'a qualified claim that no list backs', foreignSigner],
])('says "%s" for %s', async (expected, _, certificate) => {
  expect(describeLevel(await inspectSigner({ certificate }), english)).toBe(expected);
});

it.each([
  ['two-signers', ['Parallel signature', 'Parallel signature']],
  ['nested', ['Outer envelope', 'Inner envelope']],
  ['pdf-two-revisions', ['PDF signature 1', 'PDF signature 2']],
] as const)('names the positions in the sample %s', async (id, expected) => {
  const { signers } = await inspectSample(id);
  expect(signers.map((signer) => describePosition(signer, signers, english))).toEqual(expected);
});

it('names the signer whom a countersigner countersigns', async () => {
  const { signers } = await inspectSample('six-signers');
  expect(describePosition(signers[2]!, signers, english)).toBe('Countersigns Giulia Ferraro');
});

it('does not repeat the name of a company as its role', async () => {
  expect(describeRole(await inspectSigner({ certificate: companySeal }))).toBeNull();
});

it('has no initials for a name without letters', async () => {
  const certificate = issueSigner({ subject: { commonName: '12345 (7)' } });
  expect(getInitials(await inspectSigner({ certificate }))).toBeNull();
});
