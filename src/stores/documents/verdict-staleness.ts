import { VERIFIER_VERSION } from '@/core/inspection-schema';
import type { TrustList } from '@/core/trust-list/schema';

import type { HistoryEntry } from './schema';

/** Changes with the verifier and with any list, also one reissued under the same number. */
export function createVerificationKey(trustLists: readonly TrustList[]): string {
  const listKeys = trustLists.map(
    (list) => `${list.country}${list.sequenceNumber}:${list.sourceSha256.slice(0, 8)}`,
  );
  return [`v${VERIFIER_VERSION}`, ...listKeys].join(' ');
}

export function isVerdictCurrent(
  entry: HistoryEntry,
  verificationKey: string,
  currentTime: Date,
): boolean {
  const hasExpired =
    entry.verdictExpiresAt !== null && new Date(entry.verdictExpiresAt) <= currentTime;
  return entry.verificationKey === verificationKey && !hasExpired;
}

export function createStalenessTest(
  trustLists: readonly TrustList[],
  currentTime: Date,
): (entry: HistoryEntry) => boolean {
  const verificationKey = createVerificationKey(trustLists);
  return (entry) => !isVerdictCurrent(entry, verificationKey, currentTime);
}
