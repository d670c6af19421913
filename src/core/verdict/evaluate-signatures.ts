import type { VerificationContext } from '../context';
import { readRevocationSources } from '../revocation/read-revocation-sources';
import { checkSignerCount } from '../signer-limit';
import { evaluateSigner } from './evaluate-signer';
import type { SignatureEvidence } from './evidence';
import { findDecidingSigner } from './rank-verdicts';
import type { Signer, Verdict } from './schema';

export interface Evaluation {
  signers: Signer[];
  verdict: Verdict;
  verdictExpiresAt: string | null;
}

interface IdentifiedSignature extends Pick<Signer, 'id' | 'parentId'> {
  evidence: SignatureEvidence;
}

/** Gives each signature of a document its verdict. Throws when there are too many signers. */
export async function evaluateSignatures(
  evidence: readonly SignatureEvidence[],
  context: VerificationContext,
): Promise<Evaluation> {
  const signatures = flattenSignatures(evidence, null);
  checkSignerCount(signatures.length);
  // Revocation data is signed by its issuer, so it counts wherever in the file it is.
  const revocationSources = await readRevocationSources(
    signatures.map((signature) => signature.evidence.revocationData),
    context,
  );

  const signers: Signer[] = [];
  for (const { id, parentId, evidence: signature } of signatures) {
    if (signers.length > 0) await context.yieldControl?.();
    const result = await evaluateSigner(signature, revocationSources, context);
    signers.push({ id, parentId, ...result });
  }
  return {
    signers,
    verdict: findDecidingSigner(signers)?.verdict ?? 'unsigned',
    verdictExpiresAt: findVerdictExpiry(signers, context.currentTime),
  };
}

/** An id is the position in the tree: `2.1` is the first countersigner of the second signer. */
function flattenSignatures(
  siblings: readonly SignatureEvidence[],
  parentId: string | null,
): IdentifiedSignature[] {
  return siblings.flatMap((evidence, index) => {
    const id = parentId ? `${parentId}.${index + 1}` : `${index + 1}`;
    return [{ id, parentId, evidence }, ...flattenSignatures(evidence.countersignatures, id)];
  });
}

/** Returns the next date that changes a check of a signer who is verified at the current time. */
function findVerdictExpiry(signers: readonly Signer[], currentTime: Date): string | null {
  const now = currentTime.toISOString();
  const dates = signers
    .filter(({ declaredTime, provenTime }) => !declaredTime && !provenTime)
    .flatMap(({ chain, checks: { revocation, validity } }) => {
      const belowAnchor = chain.length > 1 ? chain.slice(0, -1) : chain;
      const validityDates = belowAnchor.flatMap(({ notBefore, notAfter }) => [notBefore, notAfter]);
      return [
        ...(validity === 'certificate_expired' ? [] : validityDates),
        ...(revocation.status === 'revoked_after_signing' ? [revocation.revokedAt] : []),
      ];
    });
  // Strings from toISOString sort in time order.
  return dates.filter((date) => date >= now).sort()[0] ?? null;
}
