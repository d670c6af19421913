import { constants, createHash, privateEncrypt, sign, type KeyObject } from 'node:crypto';

import {
  NULL,
  encodeBitString,
  encodeInteger,
  encodeOctetString,
  encodeOid,
  encodeSequence,
  encodeTagged,
} from './der';

const NIST = '2.16.840.1.101.3.4';
const PKCS1 = '1.2.840.113549.1.1';
const ECDSA = '1.2.840.10045.4';

const OIDS_BY_HASH = {
  md5: { digest: '1.2.840.113549.2.5', rsa: `${PKCS1}.4`, ecdsa: null },
  sha1: { digest: '1.3.14.3.2.26', rsa: `${PKCS1}.5`, ecdsa: `${ECDSA}.1` },
  sha224: { digest: `${NIST}.2.4`, rsa: `${PKCS1}.14`, ecdsa: `${ECDSA}.3.1` },
  sha256: { digest: `${NIST}.2.1`, rsa: `${PKCS1}.11`, ecdsa: `${ECDSA}.3.2` },
  sha384: { digest: `${NIST}.2.2`, rsa: `${PKCS1}.12`, ecdsa: `${ECDSA}.3.3` },
  sha512: { digest: `${NIST}.2.3`, rsa: `${PKCS1}.13`, ecdsa: `${ECDSA}.3.4` },
  'sha3-224': { digest: `${NIST}.2.7`, rsa: `${NIST}.3.13`, ecdsa: `${NIST}.3.9` },
  'sha3-256': { digest: `${NIST}.2.8`, rsa: `${NIST}.3.14`, ecdsa: `${NIST}.3.10` },
  'sha3-384': { digest: `${NIST}.2.9`, rsa: `${NIST}.3.15`, ecdsa: `${NIST}.3.11` },
  'sha3-512': { digest: `${NIST}.2.10`, rsa: `${NIST}.3.16`, ecdsa: `${NIST}.3.12` },
};
export type HashName = keyof typeof OIDS_BY_HASH;

/** The key's type chooses between RSA and ECDSA. */
export interface SigningOptions {
  /** Default: `sha256`. */
  hash?: HashName;
  /** Signs with RSASSA-PSS and this salt length in bytes. */
  pssSaltLength?: number;
  /** Leaves the NULL parameters out of the RSA DigestInfo, as some smart cards do. */
  omitDigestInfoNull?: boolean;
  /** Replaces the algorithm's object identifier, for example with `RSA_ENCRYPTION_OID`. */
  signatureAlgorithmOid?: string;
}

export const RSA_ENCRYPTION_OID = `${PKCS1}.1`;

export function hashBytes(bytes: Uint8Array, hash: HashName = 'sha256'): Uint8Array {
  return new Uint8Array(createHash(hash).update(bytes).digest());
}

export function encodeDigestAlgorithm(hash: HashName = 'sha256'): Uint8Array {
  return encodeSequence(encodeOid(OIDS_BY_HASH[hash].digest));
}

export function encodeSignatureAlgorithm(key: KeyObject, options: SigningOptions): Uint8Array {
  const { hash = 'sha256', pssSaltLength, signatureAlgorithmOid } = options;
  if (key.asymmetricKeyType === 'ec') {
    const oid = signatureAlgorithmOid ?? OIDS_BY_HASH[hash].ecdsa;
    if (!oid) throw new Error(`ECDSA has no object identifier for hash "${hash}"`);
    return encodeSequence(encodeOid(oid));
  }
  if (pssSaltLength === undefined) {
    return encodeSequence(encodeOid(signatureAlgorithmOid ?? OIDS_BY_HASH[hash].rsa), NULL);
  }
  // RFC 4055 §3.1: RSASSA-PSS-params, with MGF1 over the same hash.
  const parameters = encodeSequence(
    encodeTagged(0, encodeDigestAlgorithm(hash)),
    encodeTagged(1, encodeSequence(encodeOid(`${PKCS1}.8`), encodeDigestAlgorithm(hash))),
    encodeTagged(2, encodeInteger(pssSaltLength)),
  );
  return encodeSequence(encodeOid(signatureAlgorithmOid ?? `${PKCS1}.10`), parameters);
}

export function signBytes(
  message: Uint8Array,
  key: KeyObject,
  { hash = 'sha256', pssSaltLength, omitDigestInfoNull }: SigningOptions = {},
): Uint8Array {
  if (omitDigestInfoNull) {
    const digest = encodeOctetString(hashBytes(message, hash));
    return new Uint8Array(privateEncrypt(key, encodeSequence(encodeDigestAlgorithm(hash), digest)));
  }
  const padding =
    pssSaltLength === undefined
      ? {}
      : { padding: constants.RSA_PKCS1_PSS_PADDING, saltLength: pssSaltLength };
  return new Uint8Array(sign(hash, message, { key, ...padding }));
}

/** Builds the SEQUENCE of data, algorithm and signature that certificates, CRLs and OCSP share. */
export function signStructure(
  toBeSigned: Uint8Array,
  key: KeyObject,
  options: SigningOptions,
  ...trailingFields: Uint8Array[]
): Uint8Array {
  return encodeSequence(
    toBeSigned,
    encodeSignatureAlgorithm(key, options),
    encodeBitString(signBytes(toBeSigned, key, options)),
    ...trailingFields,
  );
}
