export type HashAlgorithm =
  | 'sha1'
  | 'sha224'
  | 'sha256'
  | 'sha384'
  | 'sha512'
  | 'sha3-224'
  | 'sha3-256'
  | 'sha3-384'
  | 'sha3-512';

export type SignatureAlgorithm =
  | { scheme: 'rsa-pkcs1'; hash: HashAlgorithm }
  | { scheme: 'rsa-pss'; hash: HashAlgorithm; saltLength: number }
  /** `der` is Ecdsa-Sig-Value (CMS, X.509); `ieee-p1363` is r followed by s (XML signatures). */
  | { scheme: 'ecdsa'; hash: HashAlgorithm; encoding: 'der' | 'ieee-p1363' };

export interface Hash {
  update(bytes: Uint8Array): unknown;
  copy(): Hash;
  digest(): Uint8Array;
}

export interface SignatureCheck {
  algorithm: SignatureAlgorithm;
  /** DER-encoded SubjectPublicKeyInfo. */
  publicKey: Uint8Array;
  /** The signed message is the concatenation of these parts. */
  messageParts: readonly Uint8Array[];
  /** The hash of the message, if known. Native modules can use it for `rsa-pkcs1` only. */
  digest?: Uint8Array;
  signature: Uint8Array;
}

/** `unsupported` means that the key or algorithm cannot be used, so nothing was checked. */
export type SignatureOutcome = 'verified' | 'mismatch' | 'unsupported';

/** For megabytes of input: on Hermes, @exodus/bytes converts byte by byte in JavaScript. */
export interface NativeCodec {
  decodeLatin1(bytes: Uint8Array): string;
  /**
   * Takes unpadded text, and skips every character that is outside the base64 alphabet. To save an
   * allocation, it can write the result to the start of `scratch` and return that view.
   */
  decodeBase64(text: string, scratch?: Uint8Array): Uint8Array;
}

/** The primitives that are too slow in JavaScript without a JIT. */
export interface CryptoProvider extends NativeCodec {
  createHash(algorithm: HashAlgorithm): Hash;
  verifySignature(check: SignatureCheck): SignatureOutcome;
}
