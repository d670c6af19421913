import type { CertificateCache } from './certificate/parse-certificate';
import type { HashCache } from './crypto/hash-cache';
import type { CryptoProvider } from './crypto/provider';
import type { TrustList } from './trust-list/schema';

/** What a long computation needs from its caller. */
export interface TaskContext {
  crypto: CryptoProvider;
  /**
   * Awaited between slices of work. The app uses it to let the UI render, and rejects to cancel:
   * a `catch` in the core must never swallow that rejection.
   */
  yieldControl?: () => Promise<void>;
  /** Set by `inspectDocument`, so that the signatures of one document share their hashing. */
  hashCache?: HashCache;
  /** Set by `inspectDocument`, for all the signatures of one file. */
  certificateCache?: CertificateCache;
}

export interface VerificationContext extends TaskContext {
  trustLists: readonly TrustList[];
  currentTime: Date;
}
