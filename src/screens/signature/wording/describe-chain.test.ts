import { inspectSigner } from '../../../../dev/fixtures/verdict/inspect-signers';
import { unlistedSigner } from '../../../../dev/pki/signers';
import { createTranslator } from '../../../../dev/testing/create-translator';
import { inspectSampleSigner } from '../../../../dev/testing/inspect-sample';
import { describeChain } from './describe-chain';

const english = createTranslator();

it.each([
  ['valid', 'success', 'Trust anchor · granted since 1 Jul 2016'],
  ['withdrawn-service', 'danger', 'Trust anchor · Withdrawn, 30 Jun 2026'],
  ['identity-card', 'danger', 'Listed for identity cards only'],
  ['untrusted', 'danger', 'Root authority · not a listed one'],
] as const)('ends the chain of the sample %s in the tone %s', async (id, tone, role) => {
  expect(describeChain(await inspectSampleSigner(id), english).at(-1)).toMatchObject({
    tone,
    role,
  });
});

it('ends with an unconfirmed issuer when its certificate is absent', async () => {
  const signer = await inspectSigner({
    certificate: unlistedSigner,
    certificates: [unlistedSigner],
  });
  expect(describeChain(signer, english).at(-1)).toMatchObject({
    role: 'Named as issuer · not confirmed',
    chainIndex: null,
  });
});
