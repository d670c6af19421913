import crypto from 'node:crypto';

import { createCryptoProvider } from '../src/core/crypto/create-crypto-provider';

export const nodeCrypto = createCryptoProvider(
  {
    constants: crypto.constants,
    createHash: crypto.createHash,
    // Node accepts any Uint8Array as a key, but its type declarations ask for a Buffer.
    createPublicKey: (input) => crypto.createPublicKey({ ...input, key: Buffer.from(input.key) }),
    createVerify: crypto.createVerify,
    publicDecrypt: crypto.publicDecrypt,
  },
  {
    decodeLatin1: ({ buffer, byteOffset, length }) =>
      Buffer.from(buffer, byteOffset, length).toString('latin1'),
    decodeBase64: (text) => Buffer.from(text, 'base64'),
  },
);
