import { InspectionError } from './errors';
import { MAX_SIGNER_COUNT } from './limits';
import type { SignatureEvidence } from './verdict/evidence';

export function checkSignerCount(signerCount: number): void {
  if (signerCount > MAX_SIGNER_COUNT) {
    const message = `Signer count exceeds ${MAX_SIGNER_COUNT}`;
    throw new InspectionError('malformed_input', message, 'signer_count');
  }
}

/** Countersigners count as signers. */
export function countSigners(signatures: readonly SignatureEvidence[]): number {
  return signatures.reduce(
    (count, signature) => count + 1 + countSigners(signature.countersignatures),
    0,
  );
}
