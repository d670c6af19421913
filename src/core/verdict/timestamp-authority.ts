import { buildCertificatePath, getDatedCertificates } from '../certificate/build-certificate-path';
import { ExtendedKeyUsage, isValidAt, readExtendedKeyUsages } from '../certificate/constraints';
import type { Certificate } from '../certificate/parse-certificate';
import { isServiceGranted } from '../certificate/service-status';
import type { VerificationContext } from '../context';

/** Whether a token that `certificate` signed, stating `time`, proves that time. */
export function isListedTimestampAuthority(
  certificate: Certificate,
  embeddedCertificates: readonly Certificate[],
  time: Date,
  context: VerificationContext,
): boolean {
  // RFC 3161 §2.3. Without it, any holder of a certificate from the same authority could date a file.
  if (!readExtendedKeyUsages(certificate).includes(ExtendedKeyUsage.TimeStamping)) return false;
  const { path } = buildCertificatePath(
    { certificate, embeddedCertificates, serviceTypes: ['timestamp'], time },
    context,
  );
  return (
    path.service !== null &&
    isServiceGranted(path.service.anchor) &&
    getDatedCertificates(path).every((pathCertificate) => isValidAt(pathCertificate, time))
  );
}
