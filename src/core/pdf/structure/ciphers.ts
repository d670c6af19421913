import { cbc } from '@noble/ciphers/aes.js';

const AES_BLOCK_SIZE = 16;

/** RC4 is its own inverse. No maintained library offers it, but older PDFs are encrypted with it. */
export function applyRc4(key: Uint8Array, input: Uint8Array): Uint8Array {
  const state = Uint8Array.from({ length: 256 }, (_, index) => index);
  const swapAndSum = (first: number, second: number): number => {
    const [firstValue = 0, secondValue = 0] = [state[first], state[second]];
    state[first] = secondValue;
    state[second] = firstValue;
    return (firstValue + secondValue) & 0xff;
  };
  for (let first = 0, second = 0; first < state.length; first++) {
    second = (second + (state[first] ?? 0) + (key[first % key.length] ?? 0)) & 0xff;
    swapAndSum(first, second);
  }
  let second = 0;
  return input.map((byte, index) => {
    const first = (index + 1) & 0xff;
    second = (second + (state[first] ?? 0)) & 0xff;
    return byte ^ (state[swapAndSum(first, second)] ?? 0);
  });
}

/** Decrypts an initialization vector followed by padded blocks. Viewers accept wrong padding. */
export function decryptAes(key: Uint8Array, input: Uint8Array): Uint8Array {
  const blocks = input.subarray(AES_BLOCK_SIZE, input.length - (input.length % AES_BLOCK_SIZE));
  if (blocks.length === 0) return blocks;
  const padded = createAes(key, input.subarray(0, AES_BLOCK_SIZE)).decrypt(blocks);
  const paddingSize = padded[padded.length - 1] ?? 0;
  return paddingSize > AES_BLOCK_SIZE ? padded : padded.subarray(0, padded.length - paddingSize);
}

export function createAes(
  key: Uint8Array,
  initializationVector: Uint8Array = new Uint8Array(AES_BLOCK_SIZE),
): ReturnType<typeof cbc> {
  return cbc(key, initializationVector, { disablePadding: true });
}
