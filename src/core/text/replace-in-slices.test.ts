import { replaceInSlices } from './replace-in-slices';

test.each(['', 'x', 'xx'])('equals a single replace on many slices after %j', (head) => {
  const text = `${head}${'a\r\n'.repeat(100_000)}b`;
  expect(replaceInSlices(text, /\r\n?/g, () => '\n')).toBe(text.replace(/\r\n?/g, '\n'));
});
