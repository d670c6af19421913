import { latin1fromString } from '@exodus/bytes/single-byte.js';
import { md5 } from '@noble/hashes/legacy.js';
import { concatBytes } from '@noble/hashes/utils.js';

import { createPdfError } from '../budget';
import {
  type PdfDictionary,
  type PdfReference,
  PdfString,
  type PdfValue,
  toNumber,
} from '../syntax/objects';
import { decodeString } from '../syntax/strings';
import { applyRc4, decryptAes } from './ciphers';
import { deriveFileKey, encodeLittleEndian, type StandardSecurity } from './file-key';
import type { Revision } from './revision';

type Decrypt = (bytes: Uint8Array, owner: PdfReference) => Uint8Array;

export interface Decryptor {
  /** When true, both functions throw. */
  requiresPassword: boolean;
  decryptString: Decrypt;
  decryptStream: Decrypt;
}

const KEY_DERIVATION_STEP_COUNT = 200_000;
const DECRYPTED_BYTES_PER_STEP = 2;
const AES_SALT = latin1fromString('sAlT');
const MIN_KEY_SIZE = 5;
const MAX_MD5_KEY_SIZE = 16;

/** Decrypts with the empty user password, as a viewer does before it asks for one. */
export function createDecryptor(revision: Revision, encryption: PdfDictionary): Decryptor {
  const { budget, crypto } = revision.file;
  budget.countSteps(KEY_DERIVATION_STEP_COUNT);
  const version = toNumber(revision.getValue(encryption, 'V')) ?? 0;
  const isStandard = revision.getValue(encryption, 'Filter') === 'Standard';
  const fileKey = isStandard
    ? deriveFileKey(readSecurity(revision, encryption, version), crypto)
    : null;

  const createDecrypt = (filterKey: string): Decrypt => {
    const filterName = String(revision.getValue(encryption, filterKey));
    const filter = revision.getDictionary(revision.getDictionary(encryption, 'CF'), filterName);
    const method = version < 4 ? 'V2' : revision.getValue(filter, 'CFM');
    return (bytes, owner) => {
      if (!fileKey) throw createPdfError('The PDF is encrypted with a password or a certificate');
      budget.countSteps(bytes.length / DECRYPTED_BYTES_PER_STEP);
      return decrypt(method, fileKey, bytes, owner);
    };
  };
  return {
    requiresPassword: !fileKey,
    decryptString: createDecrypt('StrF'),
    decryptStream: createDecrypt('StmF'),
  };
}

function readSecurity(
  revision: Revision,
  encryption: PdfDictionary,
  version: number,
): StandardSecurity {
  const getNumber = (key: string): number => toNumber(revision.getValue(encryption, key)) ?? 0;
  const toBytes = (value: PdfValue | undefined): Uint8Array =>
    value instanceof PdfString ? decodeString(value) : new Uint8Array();
  const statedKeySize = version < 2 ? 0 : Math.floor(getNumber('Length') / 8);
  const keySize = Math.min(Math.max(statedKeySize, MIN_KEY_SIZE), MAX_MD5_KEY_SIZE);
  return {
    revision: getNumber('R'),
    keySize: version >= 4 ? MAX_MD5_KEY_SIZE : keySize,
    ownerEntry: toBytes(revision.getValue(encryption, 'O')),
    userEntry: toBytes(revision.getValue(encryption, 'U')),
    encryptedFileKey: toBytes(revision.getValue(encryption, 'UE')),
    permissions: getNumber('P'),
    fileId: toBytes(revision.getElements(revision.trailer, 'ID')[0]),
    encryptsMetadata: revision.getValue(encryption, 'EncryptMetadata') !== false,
  };
}

/** ISO 32000-2 §7.6.3, algorithms 1 and 1.A. */
function decrypt(
  method: PdfValue,
  fileKey: Uint8Array,
  bytes: Uint8Array,
  { number, generation }: PdfReference,
): Uint8Array {
  const deriveObjectKey = (salt: Uint8Array): Uint8Array =>
    md5(
      concatBytes(fileKey, encodeLittleEndian(number, 3), encodeLittleEndian(generation, 2), salt),
    ).subarray(0, fileKey.length + 5);

  if (method === null || method === 'None') return bytes;
  if (method === 'V2') return applyRc4(deriveObjectKey(new Uint8Array()), bytes);
  if (method === 'AESV2' && fileKey.length === 16) {
    return decryptAes(deriveObjectKey(AES_SALT), bytes);
  }
  if (method === 'AESV3' && fileKey.length === 32) return decryptAes(fileKey, bytes);
  throw createPdfError(
    `PDF crypt filter ${String(method)} with a ${fileKey.length}-byte key is not supported`,
  );
}
