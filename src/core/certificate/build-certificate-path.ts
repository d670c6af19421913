import { areBytesEqual } from '../bytes';
import type { VerificationContext } from '../context';
import type { TrustAnchor } from '../trust-list/schema';
import { findListedCertificates, groupBySubjectKey, type ListedCertificate } from './anchor-index';
import {
  canIssueAsAnchor,
  canIssueAsIntermediate,
  hasUnknownCriticalExtension,
  isValidAt,
} from './constraints';
import { LinkVerifier } from './link-verifier';
import type { Certificate } from './parse-certificate';
import { isServiceGranted, wasServiceGranted } from './service-status';

/** Real paths hold up to 4 certificates, and the result stores each of them for each signer. */
const MAX_PATH_LENGTH = 10;

export interface PathRequest {
  certificate: Certificate;
  embeddedCertificates: readonly Certificate[];
  serviceTypes: readonly TrustAnchor['serviceType'][];
  /** Decides between alternative paths. */
  time: Date;
}

export interface CertificatePath {
  /** The requested certificate, then its verified issuers. */
  certificates: Certificate[];
  /** The service of the last certificate; null when the path reaches none. */
  service: ListedCertificate | null;
}

export interface PathSearchResult {
  path: CertificatePath;
  isLimitExceeded: boolean;
  /** Whether issuer names alone lead to a listed authority. */
  isListedIssuerNamed: boolean;
}

const PathRank = {
  Unlisted: 0,
  IdentityCard: 1,
  NotGranted: 2,
  FormerlyGranted: 3,
  GrantedOutsideValidity: 4,
  Granted: 5,
} as const;

/**
 * Returns the certificates whose validity period counts. An anchor's does not: its status on the
 * list governs, and many granted anchors have expired.
 */
export function getDatedCertificates({ certificates, service }: CertificatePath): Certificate[] {
  return certificates.slice(0, service ? Math.max(1, certificates.length - 1) : 1);
}

function rankPath(path: CertificatePath, time: Date): number {
  const anchor = path.service?.anchor;
  if (!anchor) return PathRank.Unlisted;
  if (anchor.serviceType === 'identity_card') return PathRank.IdentityCard;
  if (!isServiceGranted(anchor)) {
    return wasServiceGranted(anchor, time) ? PathRank.FormerlyGranted : PathRank.NotGranted;
  }
  const intermediates = path.certificates.slice(1, -1);
  return intermediates.every((intermediate) => isValidAt(intermediate, time))
    ? PathRank.Granted
    : PathRank.GrantedOutsideValidity;
}

function isSameAuthority(left: Certificate, right: Certificate): boolean {
  return left.subjectKey === right.subjectKey && areBytesEqual(left.publicKey, right.publicKey);
}

/** RFC 5280 §6.1.4 (l): the end certificate and self-issued ones do not count. */
function countIntermediates(certificates: readonly Certificate[]): number {
  return certificates.slice(1).filter((item) => item.subjectKey !== item.issuerKey).length;
}

/** A depth-first search that keeps the best path and stops at one that cannot be improved. */
class PathSearch {
  private bestPath: CertificatePath;
  private bestRank: number = PathRank.Unlisted;
  private readonly linkVerifier: LinkVerifier;
  private readonly embeddedIndex: Map<string, Certificate[]>;

  constructor(
    private readonly request: PathRequest,
    private readonly context: VerificationContext,
  ) {
    this.bestPath = { certificates: [request.certificate], service: null };
    this.linkVerifier = new LinkVerifier(context.crypto);
    this.embeddedIndex = groupBySubjectKey(request.embeddedCertificates);
  }

  findBestPath(): PathSearchResult {
    const { certificate } = this.request;
    const ownServices = this.findServices(certificate.subjectKey).filter((service) =>
      areBytesEqual(service.certificate.der, certificate.der),
    );
    for (const service of ownServices) this.offerPath({ certificates: [certificate], service });
    if (ownServices.length === 0) this.extendPath([certificate], certificate);
    return {
      path: this.bestPath,
      isLimitExceeded: this.linkVerifier.isLimitExceeded,
      isListedIssuerNamed: this.isListedIssuerNamed(),
    };
  }

  private get isFinished(): boolean {
    return this.bestRank === PathRank.Granted || this.linkVerifier.isLimitExceeded;
  }

  private findServices(subjectKey: string): ListedCertificate[] {
    return findListedCertificates(subjectKey, this.request.serviceTypes, this.context.trustLists);
  }

  private isListedIssuerNamed(): boolean {
    // A Set iterates over the entries that are added meanwhile, and each name is added once.
    const issuerKeys = new Set([this.request.certificate.issuerKey]);
    for (const issuerKey of issuerKeys) {
      if (this.findServices(issuerKey).length > 0) return true;
      for (const issuer of this.embeddedIndex.get(issuerKey) ?? []) {
        issuerKeys.add(issuer.issuerKey);
      }
    }
    return false;
  }

  private offerPath(path: CertificatePath): void {
    const rank = rankPath(path, this.request.time);
    const isLonger = path.certificates.length > this.bestPath.certificates.length;
    const isBetter = rank === this.bestRank ? !path.service && isLonger : rank > this.bestRank;
    if (!isBetter) return;
    this.bestPath = path;
    this.bestRank = rank;
  }

  private extendPath(certificates: Certificate[], last: Certificate): void {
    if (certificates.length === MAX_PATH_LENGTH || hasUnknownCriticalExtension(last)) return;
    const intermediateCount = countIntermediates(certificates);

    let isIssuerListed = false;
    for (const service of this.findServices(last.issuerKey)) {
      if (this.isFinished) return;
      if (!canIssueAsAnchor(service.certificate, intermediateCount)) continue;
      if (!this.linkVerifier.isSignedBy(last, service.certificate)) continue;
      isIssuerListed = true;
      this.offerPath({ certificates: [...certificates, service.certificate], service });
    }
    // The nearest listed authority decides: a withdrawn one does not regain trust through its root.
    if (isIssuerListed) return;

    const triedIssuers: Certificate[] = [];
    for (const issuer of this.embeddedIndex.get(last.issuerKey) ?? []) {
      if (this.isFinished) return;
      const isLoop = certificates.some((certificate) => isSameAuthority(certificate, issuer));
      if (isLoop || triedIssuers.some(({ der }) => areBytesEqual(der, issuer.der))) continue;
      triedIssuers.push(issuer);
      if (!this.linkVerifier.isSignedBy(last, issuer)) continue;
      if (!canIssueAsIntermediate(issuer, intermediateCount)) continue;
      const extendedCertificates = [...certificates, issuer];
      this.offerPath({ certificates: extendedCertificates, service: null });
      this.extendPath(extendedCertificates, issuer);
    }
  }
}

/** Finds the best path to a listed service, or else the longest verified path that the file offers. */
export function buildCertificatePath(
  request: PathRequest,
  context: VerificationContext,
): PathSearchResult {
  return new PathSearch(request, context).findBestPath();
}
