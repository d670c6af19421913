import { createPrivateKey, createPublicKey, type KeyObject } from 'node:crypto';

import encodedKeys from './keys.json';

/** RSA 2048, except for `rsa1024` and the keys named after a curve. */
export type KeyName = keyof typeof encodedKeys;

export interface TestKey {
  privateKey: KeyObject;
  /** DER-encoded SubjectPublicKeyInfo. */
  publicKeyInfo: Uint8Array;
}

const loadedKeys = new Map<KeyName, TestKey>();

export function getKey(name: KeyName): TestKey {
  const loadedKey = loadedKeys.get(name);
  if (loadedKey) return loadedKey;

  const privateKey = createPrivateKey({
    key: Buffer.from(encodedKeys[name], 'base64'),
    format: 'der',
    type: 'pkcs8',
  });
  const publicKeyInfo = createPublicKey(privateKey).export({ type: 'spki', format: 'der' });
  const key = { privateKey, publicKeyInfo: new Uint8Array(publicKeyInfo) };
  loadedKeys.set(name, key);
  return key;
}
