import type { CryptoProvider } from '../crypto/provider';
import { MAX_PATH_SIGNATURE_CHECK_COUNT } from '../limits';
import type { Certificate } from './parse-certificate';
import type { SignedObject } from './signed-object';

/** The signers of a file share their authorities and revocation data, and a CRL can be megabytes. */
const outcomesByObject = new WeakMap<SignedObject, Map<Certificate, boolean>>();

/** Verifies signatures up to a limit, so that a file full of candidates cannot prolong a search. */
export class LinkVerifier {
  private checkCount = 0;

  constructor(private readonly crypto: CryptoProvider) {}

  /** True once a check has been refused. */
  get isLimitExceeded(): boolean {
    return this.checkCount > MAX_PATH_SIGNATURE_CHECK_COUNT;
  }

  isSignedBy(object: SignedObject, issuer: Certificate): boolean {
    this.checkCount++;
    if (this.isLimitExceeded) return false;
    const outcomes = outcomesByObject.get(object) ?? new Map<Certificate, boolean>();
    const isSigned = outcomes.get(issuer) ?? this.verifyLink(object, issuer);
    outcomesByObject.set(object, outcomes.set(issuer, isSigned));
    return isSigned;
  }

  private verifyLink(object: SignedObject, { publicKey }: Certificate): boolean {
    const { tbs, signatureAlgorithm: algorithm, signature } = object;
    if (!algorithm) return false;
    const check = { algorithm, publicKey, messageParts: [tbs], signature };
    return this.crypto.verifySignature(check) === 'verified';
  }
}
