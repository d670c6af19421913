import { buildCertificatePath, getDatedCertificates } from '../certificate/build-certificate-path';
import { canSignDocuments, isValidAt } from '../certificate/constraints';
import { describeCertificate } from '../certificate/describe-certificate';
import type { Certificate } from '../certificate/parse-certificate';
import type { VerificationContext } from '../context';
import { checkRevocation } from '../revocation/check-revocation';
import type { RevocationSource } from '../revocation/source';
import { checkTrust } from './check-trust';
import { decideVerdict } from './decide-verdict';
import { describeAlgorithm } from './describe-algorithm';
import type { SignatureEvidence } from './evidence';
import type { Signer, Timestamp } from './schema';

type CertificateChecks = Omit<Signer['checks'], 'integrity'>;

interface CertificateEvaluation {
  chain: Signer['chain'];
  checks: CertificateChecks;
}

const MISSING_CERTIFICATE_EVALUATION: CertificateEvaluation = {
  chain: [],
  checks: {
    trust: { status: 'not_checked' },
    isKeyUsageAllowed: true,
    validity: 'not_checked',
    validityChainIndex: 0,
    revocation: { status: 'not_checked', cause: 'no_data' },
  },
};

export async function evaluateSigner(
  evidence: SignatureEvidence,
  revocationSources: readonly RevocationSource[],
  context: VerificationContext,
): Promise<Omit<Signer, 'id' | 'parentId'>> {
  const { declaredTime } = evidence;
  const provenTime = findProvenTime(evidence.timestamps);
  const verificationTime = declaredTime ?? provenTime ?? context.currentTime;
  const evaluation = await evaluateCertificate(
    evidence,
    { verificationTime, revocationTime: provenTime ?? verificationTime },
    revocationSources,
    context,
  );
  const checks = { integrity: evidence.integrity, ...evaluation.checks };
  const [details] = evaluation.chain;
  const claimsQualified = !!details?.claimsQualified && details.purpose !== 'website';
  return {
    location: evidence.location,
    ...decideVerdict(checks),
    chain: evaluation.chain,
    ...describeAlgorithm(evidence),
    isQualified: claimsQualified && checks.trust.status === 'granted',
    declaredTime: declaredTime?.toISOString() ?? null,
    provenTime: provenTime?.toISOString() ?? null,
    verificationTime: verificationTime.toISOString(),
    timestamps: evidence.timestamps,
    checks,
  };
}

function findProvenTime(timestamps: readonly Timestamp[]): Date | null {
  const earliest = timestamps.reduce(
    (minimum, { status, time }) =>
      status === 'verified' && time ? Math.min(minimum, Date.parse(time)) : minimum,
    Infinity,
  );
  return earliest === Infinity ? null : new Date(earliest);
}

async function evaluateCertificate(
  { signerCertificate: certificate, embeddedCertificates }: SignatureEvidence,
  { verificationTime, revocationTime }: { verificationTime: Date; revocationTime: Date },
  revocationSources: readonly RevocationSource[],
  context: VerificationContext,
): Promise<CertificateEvaluation> {
  if (!certificate) return MISSING_CERTIFICATE_EVALUATION;
  const search = buildCertificatePath(
    {
      certificate,
      embeddedCertificates,
      serviceTypes: ['qualified_ca', 'identity_card'],
      time: verificationTime,
    },
    context,
  );
  const { certificates } = search.path;
  const revocation = await checkRevocation(
    { chain: certificates, embeddedCertificates, sources: revocationSources, time: revocationTime },
    context,
  );
  return {
    chain: certificates.map((item) => describeCertificate(item, context.crypto)),
    checks: {
      trust: checkTrust(search, verificationTime),
      isKeyUsageAllowed: canSignDocuments(certificate),
      ...checkValidity(getDatedCertificates(search.path), verificationTime),
      revocation,
    },
  };
}

function checkValidity(
  certificates: readonly Certificate[],
  time: Date,
): Pick<CertificateChecks, 'validity' | 'validityChainIndex'> {
  const failing = certificates.find((certificate) => !isValidAt(certificate, time));
  if (!failing) return { validity: 'valid', validityChainIndex: 0 };
  return {
    validity: time > failing.notAfter ? 'certificate_expired' : 'certificate_not_yet_valid',
    validityChainIndex: certificates.indexOf(failing),
  };
}
