import crypto from 'node:crypto';

import { createCryptoProvider } from '../src/core/crypto/create-crypto-provider';

function viewAsBuffer({ buffer, byteOffset, length }: Uint8Array): Buffer {
  return Buffer.from(buffer, byteOffset, length);
}

export const nodeCrypto = createCryptoProvider<crypto.KeyObject>(
  {
    constants: crypto.constants,
    createHash: crypto.createHash,
    // Node accepts any Uint8Array as a key, but its type declarations ask for a Buffer.
    createPublicKey: (input) => crypto.createPublicKey({ ...input, key: viewAsBuffer(input.key) }),
    createVerify: crypto.createVerify,
    publicDecrypt: crypto.publicDecrypt,
  },
  {
    decodeLatin1: (bytes) => viewAsBuffer(bytes).toString('latin1'),
    decodeBase64: (text, scratch = new Uint8Array(text.length)) =>
      scratch.subarray(0, viewAsBuffer(scratch).write(text, 'base64')),
  },
);
