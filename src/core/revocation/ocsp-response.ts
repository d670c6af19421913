import { areBytesEqual } from '../bytes';
import {
  ExtendedKeyUsage,
  hasUnknownCriticalExtension,
  isValidAt,
  readExtendedKeyUsages,
} from '../certificate/constraints';
import { type Certificate, parseReadableCertificates } from '../certificate/parse-certificate';
import { readPublicKeyBits } from '../certificate/public-key';
import type { TaskContext } from '../context';
import { computeDigest } from '../crypto/compute-digest';
import { type BasicResponse, parseOcspResponse, type SingleResponse } from './parse-ocsp-response';
import type { RevocationSource, StatusQuery, StatusStatement } from './source';

export class OcspResponse implements RevocationSource {
  private readonly response: BasicResponse;

  /** Throws `malformed_input` when `encoding` is no successful OCSP response. */
  constructor(encoding: Uint8Array) {
    this.response = parseOcspResponse(encoding);
  }

  matchesCertificate({ serialNumber }: Certificate): boolean {
    return this.response.responses.some((single) => single.serialNumber === serialNumber);
  }

  async queryStatus(query: StatusQuery, context: TaskContext): Promise<StatusStatement | null> {
    if (!this.isAuthentic(query, context)) return null;
    for (const single of this.response.responses) {
      if (await matchesCertificateId(single, query, context)) return single.statement;
    }
    return null;
  }

  /** RFC 6960 §4.2.2.2: the issuer signs, or a responder that the issuer certified for this. */
  private isAuthentic(
    { issuer, embeddedCertificates, linkVerifier }: StatusQuery,
    { certificateCache }: TaskContext,
  ): boolean {
    const { response } = this;
    if (linkVerifier.isSignedBy(response, issuer)) return true;
    const ownCertificates = parseReadableCertificates(response.certificates, certificateCache);
    return [...ownCertificates, ...embeddedCertificates].some(
      (responder) =>
        responder.issuerKey === issuer.subjectKey &&
        readExtendedKeyUsages(responder).includes(ExtendedKeyUsage.OcspSigning) &&
        isValidAt(responder, response.producedAt) &&
        !hasUnknownCriticalExtension(responder) &&
        linkVerifier.isSignedBy(response, responder) &&
        linkVerifier.isSignedBy(responder, issuer),
    );
  }
}

/** RFC 6960 §4.1.1. One responder can serve several issuers, whose serial numbers overlap. */
async function matchesCertificateId(
  { hashAlgorithm, issuerNameHash, issuerKeyHash, serialNumber }: SingleResponse,
  { certificate, issuer }: StatusQuery,
  context: TaskContext,
): Promise<boolean> {
  if (!hashAlgorithm || serialNumber !== certificate.serialNumber) return false;
  const isHashOf = async (expectedHash: Uint8Array, bytes: Uint8Array): Promise<boolean> =>
    areBytesEqual(expectedHash, await computeDigest(hashAlgorithm, [bytes], context));
  return (
    (await isHashOf(issuerKeyHash, readPublicKeyBits(issuer))) &&
    ((await isHashOf(issuerNameHash, certificate.issuer.encoding)) ||
      (await isHashOf(issuerNameHash, issuer.subject.encoding)))
  );
}
