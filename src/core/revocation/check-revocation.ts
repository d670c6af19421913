import { LinkVerifier } from '../certificate/link-verifier';
import type { Certificate } from '../certificate/parse-certificate';
import type { TaskContext } from '../context';
import type { RevocationCheck } from '../verdict/schema';
import type { RevocationSource, StatusQuery, StatusStatement } from './source';

/**
 * Signing software fetches revocation data just before it signs, and an issuer has 24 hours to
 * publish a revocation (Regulation (EU) 910/2014, article 24(3)).
 */
const MAX_AGE_AT_SIGNING_MS = 24 * 60 * 60 * 1000;

export interface RevocationRequest {
  /** The signer's certificate, then its verified issuers. */
  chain: readonly Certificate[];
  embeddedCertificates: readonly Certificate[];
  sources: readonly RevocationSource[];
  /** The proven time, else the verification time. */
  time: Date;
}

type RevokedCheck = Extract<RevocationCheck, { revokedAt: string }>;

/** Any revoked certificate below the top of the chain counts; `good` is about the signer's alone. */
export async function checkRevocation(
  { chain, embeddedCertificates, sources, time }: RevocationRequest,
  context: TaskContext,
): Promise<RevocationCheck> {
  const linkVerifier = new LinkVerifier(context.crypto);
  const revocations: RevokedCheck[] = [];
  let signerCheck: RevocationCheck = { status: 'not_checked', cause: 'no_data' };

  for (const [chainIndex, certificate] of chain.entries()) {
    const issuer = chain[chainIndex + 1];
    const relevantSources = sources.filter((source) => source.matchesCertificate(certificate));
    if (relevantSources.length === 0) continue;
    const query = issuer && { certificate, issuer, embeddedCertificates, linkVerifier };
    const statements = query ? await collectStatements(relevantSources, query, context) : [];
    revocations.push(...findRevocations(statements, chainIndex, time));
    if (chainIndex === 0) signerCheck = findGoodStatus(statements, certificate, time);
  }

  const [earliest] = revocations.sort((a, b) => Date.parse(a.revokedAt) - Date.parse(b.revokedAt));
  if (earliest) return earliest;
  // Data that the limit left unread could show a revocation.
  return linkVerifier.isLimitExceeded
    ? { status: 'not_checked', cause: 'unusable_data' }
    : signerCheck;
}

async function collectStatements(
  sources: readonly RevocationSource[],
  query: StatusQuery,
  context: TaskContext,
): Promise<StatusStatement[]> {
  const statements: StatusStatement[] = [];
  for (const source of sources) {
    if (query.linkVerifier.isLimitExceeded) break;
    const statement = await source.queryStatus(query, context);
    if (statement) statements.push(statement);
  }
  return statements;
}

function findRevocations(
  statements: readonly StatusStatement[],
  chainIndex: number,
  time: Date,
): RevokedCheck[] {
  return statements.flatMap(({ source, revocation, thisUpdate }): RevokedCheck[] => {
    if (!revocation) return [];
    const wasLiftedBeforeSigning =
      revocation.isHold &&
      statements.some(
        (later) => !later.revocation && later.thisUpdate > thisUpdate && later.thisUpdate <= time,
      );
    if (wasLiftedBeforeSigning) return [];
    const status = revocation.revokedAt <= time ? 'revoked' : 'revoked_after_signing';
    return [{ status, source, revokedAt: revocation.revokedAt.toISOString(), chainIndex }];
  });
}

function findGoodStatus(
  statements: readonly StatusStatement[],
  certificate: Certificate,
  time: Date,
): RevocationCheck {
  const [latest] = statements
    .filter((statement) => !statement.revocation && coversTime(statement, certificate, time))
    .sort((a, b) => b.thisUpdate.getTime() - a.thisUpdate.getTime());
  if (!latest) return { status: 'not_checked', cause: 'unusable_data' };
  return { status: 'good', source: latest.source, asOf: latest.thisUpdate.toISOString() };
}

/** Whether `statement` would show a revocation of `certificate` that happened by `time`. */
function coversTime(
  { thisUpdate, nextUpdate, archiveCutoff }: StatusStatement,
  { notAfter }: Certificate,
  time: Date,
): boolean {
  const isStale =
    time.getTime() - thisUpdate.getTime() > MAX_AGE_AT_SIGNING_MS ||
    (nextUpdate !== null && nextUpdate < time);
  // RFC 5280 §3.3: an issuer may forget a revoked certificate once it has expired.
  const isStillReported =
    thisUpdate <= notAfter || (archiveCutoff !== null && archiveCutoff <= notAfter);
  return !isStale && isStillReported;
}
