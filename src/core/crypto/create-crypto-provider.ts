import { areBytesEqual } from '../bytes';
import { hashParts } from './compute-digest';
import { encodeDigestInfos } from './digest-info';
import { createKeyInput, type KeyInput } from './key-input';
import type {
  CryptoProvider,
  Hash,
  NativeCodec,
  SignatureAlgorithm,
  SignatureCheck,
  SignatureOutcome,
} from './provider';

interface VerifyOptions {
  padding?: number;
  saltLength?: number;
  dsaEncoding?: 'der' | 'ieee-p1363';
}

interface PublicKey {
  readonly asymmetricKeyType?: string;
}

/** The calls that node:crypto and react-native-quick-crypto both implement. */
export interface CryptoModule<Key extends PublicKey> {
  constants: { RSA_PKCS1_PADDING: number; RSA_PKCS1_PSS_PADDING: number };
  createHash(algorithm: string): Hash;
  createPublicKey(input: KeyInput): Key;
  createVerify(algorithm: string): {
    update(bytes: Uint8Array): unknown;
    verify(options: { key: NoInfer<Key> } & VerifyOptions, signature: Uint8Array): boolean;
  };
  publicDecrypt(options: { key: NoInfer<Key>; padding: number }, bytes: Uint8Array): Uint8Array;
}

// OpenSSL picks the scheme from the key, so a key of another type must not reach it.
const KEY_TYPES: Record<SignatureAlgorithm['scheme'], readonly unknown[]> = {
  'rsa-pkcs1': ['rsa'],
  'rsa-pss': ['rsa', 'rsa-pss'],
  ecdsa: ['ec'],
};

export function createCryptoProvider<Key extends PublicKey>(
  cryptoModule: CryptoModule<Key>,
  codec: NativeCodec,
): CryptoProvider {
  const { RSA_PKCS1_PADDING, RSA_PKCS1_PSS_PADDING } = cryptoModule.constants;

  function importKey({ algorithm, publicKey }: SignatureCheck): Key | null {
    try {
      const key = cryptoModule.createPublicKey(createKeyInput(publicKey));
      return KEY_TYPES[algorithm.scheme].includes(key.asymmetricKeyType) ? key : null;
    } catch {
      return null;
    }
  }

  function isSignatureValid(key: Key, check: SignatureCheck): boolean {
    const { algorithm, messageParts, signature } = check;
    if (algorithm.scheme === 'rsa-pkcs1') {
      // createVerify rejects the DigestInfo without NULL, which some smart cards produce.
      const recovered = cryptoModule.publicDecrypt({ key, padding: RSA_PKCS1_PADDING }, signature);
      const digest = check.digest ?? hashParts(algorithm.hash, messageParts, cryptoModule);
      const digestInfos = encodeDigestInfos(algorithm.hash, digest);
      return digestInfos.some((digestInfo) => areBytesEqual(digestInfo, recovered));
    }
    const options: VerifyOptions =
      algorithm.scheme === 'rsa-pss'
        ? { padding: RSA_PKCS1_PSS_PADDING, saltLength: algorithm.saltLength }
        : { dsaEncoding: algorithm.encoding };
    const verifier = cryptoModule.createVerify(algorithm.hash);
    for (const part of messageParts) verifier.update(part);
    return verifier.verify({ key, ...options }, signature);
  }

  function verifySignature(check: SignatureCheck): SignatureOutcome {
    const key = importKey(check);
    if (!key) return 'unsupported';
    try {
      return isSignatureValid(key, check) ? 'verified' : 'mismatch';
    } catch {
      // Both modules throw on a signature with bad padding or of the wrong size.
      return 'mismatch';
    }
  }

  return { ...codec, createHash: (name) => cryptoModule.createHash(name), verifySignature };
}
