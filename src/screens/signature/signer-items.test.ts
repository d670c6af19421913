import { inspectSample } from '../../../dev/testing/inspect-sample';
import { createSignerItems } from './signer-items';

it('puts the deciding signer first and keeps countersigners under their signer', async () => {
  const items = createSignerItems((await inspectSample('six-signers')).signers);
  expect(items.map(({ signer, depth, section }) => [signer.id, depth, section])).toEqual([
    ['3', 0, 'attention'],
    ['1', 0, 'others'],
    ['1.1', 1, null],
    ['1.1.1', 2, null],
    ['2', 0, null],
    ['4', 0, null],
  ]);
});

it('moves a deciding countersigner up together with its signer', async () => {
  const { signers } = await inspectSample('six-signers');
  signers[1]!.verdict = 'invalid';
  expect(createSignerItems(signers).slice(0, 4)).toMatchObject([
    { signer: { id: '1' }, isDeciding: false },
    { signer: { id: '1.1' }, isDeciding: true },
    { signer: { id: '1.1.1' }, isDeciding: false },
    { signer: { id: '3' }, isDeciding: false, section: null },
  ]);
});

it.each(['nested', 'expired'] as const)('marks no deciding signer in the sample %s', async (id) => {
  const items = createSignerItems((await inspectSample(id)).signers);
  expect(items.filter(({ isDeciding }) => isDeciding)).toEqual([]);
});
