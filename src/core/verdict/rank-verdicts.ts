import type { Signer, SignerVerdict } from './schema';

const SEVERITIES: Record<SignerVerdict, number> = {
  valid: 0,
  expired: 1,
  untrusted: 2,
  invalid: 3,
};

/** Returns the first signer with the worst verdict, or null when there is no signer. */
export function findDecidingSigner(signers: readonly Signer[]): Signer | null {
  return signers.reduce<Signer | null>(
    (worst, signer) =>
      !worst || SEVERITIES[signer.verdict] > SEVERITIES[worst.verdict] ? signer : worst,
    null,
  );
}
