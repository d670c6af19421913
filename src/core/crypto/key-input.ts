import { toHex } from '@exodus/bytes/hex.js';

import { getEncoding, readChildren, readElement } from '../asn1/ber';
import { readBitString } from '../asn1/values';

/** The AlgorithmIdentifier `rsaEncryption` with NULL parameters, which restricts no use of the key. */
const PLAIN_RSA_ALGORITHM = '300d06092a864886f70d0101010500';

/** The argument of `createPublicKey`. */
export interface KeyInput {
  key: Uint8Array;
  format: 'der';
  type: 'spki' | 'pkcs1';
}

/** OpenSSL 3 imports a bare RSA key about ten times faster than its SubjectPublicKeyInfo. */
export function createKeyInput(subjectPublicKeyInfo: Uint8Array): KeyInput {
  const [algorithm, keyBits] = readChildren(readElement(subjectPublicKeyInfo));
  return algorithm && toHex(getEncoding(algorithm)) === PLAIN_RSA_ALGORITHM
    ? { key: readBitString(keyBits), format: 'der', type: 'pkcs1' }
    : { key: subjectPublicKeyInfo, format: 'der', type: 'spki' };
}
