// WebCrypto is asynchronous and has no raw RSA, brainpool or SHA-3, so the preview uses JavaScript.
import { fromBase64 } from '@exodus/bytes/base64.js';
import { latin1toString } from '@exodus/bytes/single-byte.js';
import { pow } from '@noble/curves/abstract/modular.js';
import { brainpoolP256r1, brainpoolP384r1, brainpoolP512r1 } from '@noble/curves/misc.js';
import { p256, p384, p521 } from '@noble/curves/nist.js';
import { bitLen, bytesToNumberBE, concatBytes, numberToBytesBE } from '@noble/curves/utils.js';
import { sha1 } from '@noble/hashes/legacy.js';
import { sha224, sha256, sha384, sha512 } from '@noble/hashes/sha2.js';
import { sha3_224, sha3_256, sha3_384, sha3_512 } from '@noble/hashes/sha3.js';

import { getContents, readChildren, readElement, requireTag, Tag } from '@/core/asn1/ber';
import { readObjectIdentifier } from '@/core/asn1/values';
import { areBytesEqual } from '@/core/bytes';
import { encodeDigestInfos } from '@/core/crypto/digest-info';
import type {
  CryptoProvider,
  Hash,
  HashAlgorithm,
  SignatureCheck,
  SignatureOutcome,
} from '@/core/crypto/provider';

const HASHES = {
  sha1,
  sha224,
  sha256,
  sha384,
  sha512,
  'sha3-224': sha3_224,
  'sha3-256': sha3_256,
  'sha3-384': sha3_384,
  'sha3-512': sha3_512,
};

const CURVES: Record<string, typeof p256> = {
  '1.2.840.10045.3.1.7': p256,
  '1.3.132.0.34': p384,
  '1.3.132.0.35': p521,
  '1.3.36.3.3.2.8.1.1.7': brainpoolP256r1,
  '1.3.36.3.3.2.8.1.1.11': brainpoolP384r1,
  '1.3.36.3.3.2.8.1.1.13': brainpoolP512r1,
};

interface NobleHash {
  update(bytes: Uint8Array): unknown;
  digest(): Uint8Array;
  clone(): NobleHash;
}

function adaptHash(hash: NobleHash): Hash {
  return {
    update: (bytes) => hash.update(bytes),
    digest: () => hash.digest(),
    copy: () => adaptHash(hash.clone()),
  };
}

function hashParts(algorithm: HashAlgorithm, parts: readonly Uint8Array[]): Uint8Array {
  const hash = HASHES[algorithm].create();
  for (const part of parts) hash.update(part);
  return hash.digest();
}

/** RFC 8017 §8.2.2. */
function isPkcs1Encoding(encoded: Uint8Array, hash: HashAlgorithm, digest: Uint8Array): boolean {
  return encodeDigestInfos(hash, digest).some((digestInfo) => {
    const padding = new Uint8Array(encoded.length - digestInfo.length - 3).fill(0xff);
    const expected = concatBytes(Uint8Array.of(0, 1), padding, Uint8Array.of(0), digestInfo);
    return areBytesEqual(encoded, expected);
  });
}

/** RFC 8017 §9.1.2, with MGF1 on the same hash. */
function isPssEncoding(
  message: bigint,
  bitCount: number,
  { hash, saltLength }: { hash: HashAlgorithm; saltLength: number },
  digest: Uint8Array,
): boolean {
  const encoded = numberToBytesBE(message, Math.ceil(bitCount / 8));
  const blockLength = encoded.length - digest.length - 1;
  const seed = encoded.subarray(blockLength, -1);
  const mask = concatBytes(
    ...Array.from({ length: Math.ceil(blockLength / digest.length) }, (_, counter) =>
      hashParts(hash, [seed, numberToBytesBE(counter, 4)]),
    ),
  );
  const block = encoded.slice(0, blockLength).map((byte, index) => byte ^ (mask[index] ?? 0));
  block[0] = (block[0] ?? 0) & (0xff >> (encoded.length * 8 - bitCount));
  const salt = block.subarray(blockLength - saltLength);
  return (
    encoded.at(-1) === 0xbc &&
    bytesToNumberBE(block.subarray(0, blockLength - saltLength)) === 1n &&
    areBytesEqual(seed, hashParts(hash, [new Uint8Array(8), digest, salt]))
  );
}

/** Returns null when the key is not of a usable kind. */
function isSignatureValid(check: SignatureCheck): boolean | null {
  const { algorithm, signature } = check;
  const [keyAlgorithm, keyBits] = readChildren(readElement(check.publicKey));
  const [, parameters] = readChildren(requireTag(keyAlgorithm, Tag.Sequence));
  const key = getContents(requireTag(keyBits, Tag.BitString)).subarray(1);
  const digest = hashParts(algorithm.hash, check.messageParts);
  const curveId =
    parameters?.tag === Tag.ObjectIdentifier ? readObjectIdentifier(parameters) : null;

  if (algorithm.scheme === 'ecdsa') {
    const format = algorithm.encoding === 'der' ? 'der' : 'compact';
    const curve = CURVES[curveId ?? ''];
    return curve?.verify(signature, digest, key, { prehash: false, lowS: false, format }) ?? null;
  }

  if (curveId) return null;
  const [modulus, exponent] = readChildren(readElement(key)).map((element) =>
    bytesToNumberBE(getContents(element)),
  );
  if (!modulus || !exponent) return null;
  const message = pow(bytesToNumberBE(signature), exponent, modulus);
  return algorithm.scheme === 'rsa-pss'
    ? isPssEncoding(message, bitLen(modulus) - 1, algorithm, digest)
    : isPkcs1Encoding(
        numberToBytesBE(message, Math.ceil(bitLen(modulus) / 8)),
        algorithm.hash,
        digest,
      );
}

function verifySignature(check: SignatureCheck): SignatureOutcome {
  try {
    const isValid = isSignatureValid(check);
    if (isValid === null) return 'unsupported';
    return isValid ? 'verified' : 'mismatch';
  } catch {
    return 'mismatch';
  }
}

function decodeBase64(text: string): Uint8Array {
  const digits = text.replace(/[^A-Za-z0-9+/]/g, '');
  // Completing the last group with zero digits makes a strict decoder accept any final bits.
  const completed = digits.padEnd(Math.ceil(digits.length / 4) * 4, 'A');
  return fromBase64(completed).subarray(0, Math.floor((digits.length * 3) / 4));
}

export const browserCrypto: CryptoProvider = {
  createHash: (algorithm) => adaptHash(HASHES[algorithm].create()),
  verifySignature,
  decodeLatin1: latin1toString,
  decodeBase64,
};
