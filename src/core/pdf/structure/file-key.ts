import { fromHex } from '@exodus/bytes/hex.js';
import { md5 } from '@noble/hashes/legacy.js';
import { concatBytes } from '@noble/hashes/utils.js';

import { areBytesEqual } from '../../bytes';
import { hashParts } from '../../crypto/compute-digest';
import type { CryptoProvider } from '../../crypto/provider';
import { applyRc4, createAes } from './ciphers';

/** The entries of the standard security handler (ISO 32000-2 §7.6.4). */
export interface StandardSecurity {
  revision: number;
  keySize: number;
  ownerEntry: Uint8Array;
  userEntry: Uint8Array;
  encryptedFileKey: Uint8Array;
  permissions: number;
  fileId: Uint8Array;
  encryptsMetadata: boolean;
}

const PADDED_EMPTY_PASSWORD = fromHex(
  '28bf4e5e4e758a4164004e56fffa01082e2e00b6d0683e802f0ca9fe6453697a',
);
const ROUND_HASHES = ['sha256', 'sha384', 'sha512'] as const;

/** Returns the file key for the empty user password, or null when another password is needed. */
export function deriveFileKey(
  security: StandardSecurity,
  crypto: CryptoProvider,
): Uint8Array | null {
  return security.revision >= 5 ? deriveAes256Key(security, crypto) : deriveMd5Key(security);
}

export function encodeLittleEndian(value: number, size: number): Uint8Array {
  return Uint8Array.from({ length: size }, (_, index) => value >> (8 * index));
}

/** Algorithms 2, 4 and 5. */
function deriveMd5Key(security: StandardSecurity): Uint8Array | null {
  const { revision, keySize, fileId, userEntry } = security;
  let key = md5(
    concatBytes(
      PADDED_EMPTY_PASSWORD,
      security.ownerEntry.subarray(0, 32),
      encodeLittleEndian(security.permissions, 4),
      fileId,
      encodeLittleEndian(-1, revision >= 4 && !security.encryptsMetadata ? 4 : 0),
    ),
  ).subarray(0, keySize);
  for (let round = 0; revision >= 3 && round < 50; round++) key = md5(key).subarray(0, keySize);

  let expected: Uint8Array =
    revision >= 3 ? md5(concatBytes(PADDED_EMPTY_PASSWORD, fileId)) : PADDED_EMPTY_PASSWORD;
  for (let round = 0; round < (revision >= 3 ? 20 : 1); round++) {
    const roundKey = key.map((byte) => byte ^ round);
    expected = applyRc4(roundKey, expected);
  }
  return areBytesEqual(expected, userEntry.subarray(0, expected.length)) ? key : null;
}

/** Algorithms 2.A and 11. */
function deriveAes256Key(security: StandardSecurity, crypto: CryptoProvider): Uint8Array | null {
  const { revision, userEntry, encryptedFileKey } = security;
  if (userEntry.length < 48 || encryptedFileKey.length < 32) return null;
  const [validationSalt, keySalt] = [userEntry.subarray(32, 40), userEntry.subarray(40, 48)];
  if (!areBytesEqual(hashSalt(validationSalt, revision, crypto), userEntry.subarray(0, 32))) {
    return null;
  }
  return createAes(hashSalt(keySalt, revision, crypto)).decrypt(encryptedFileKey.subarray(0, 32));
}

/** Algorithm 2.B, for the empty password. */
function hashSalt(salt: Uint8Array, revision: number, crypto: CryptoProvider): Uint8Array {
  let key = hashParts('sha256', [salt], crypto);
  if (revision === 5) return key;
  for (let round = 0, lastByte = 0; round < 64 || lastByte > round - 32; round++) {
    const repeatedKey = concatBytes(...new Array<Uint8Array>(64).fill(key));
    const encrypted = createAes(key.subarray(0, 16), key.subarray(16, 32)).encrypt(repeatedKey);
    const remainder = encrypted.subarray(0, 16).reduce((sum, byte) => sum + byte) % 3;
    key = hashParts(ROUND_HASHES[remainder] ?? 'sha256', [encrypted], crypto);
    lastByte = encrypted[encrypted.length - 1] ?? 0;
  }
  return key.subarray(0, 32);
}
