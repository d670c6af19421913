import { readChildren, requireTag, Tag } from '../asn1/ber';
import { readBitString, readBoolean, readInteger, readObjectIdentifier } from '../asn1/values';
import { type KeyUsage, keyUsageSchema } from './details-schema';
import { decodeExtension, ExtensionId, hasExtension } from './extensions';
import type { Certificate } from './parse-certificate';

export const ExtendedKeyUsage = {
  TimeStamping: '1.3.6.1.5.5.7.3.8',
  OcspSigning: '1.3.6.1.5.5.7.3.9',
} as const;

/** These keys sign data that any requester can influence, so they never stand for a signer. */
const AUTOMATED_SERVICE_USAGES: readonly string[] = Object.values(ExtendedKeyUsage);

/** Name and policy constraints are absent: they are not enforced, so a critical one ends a path. */
const RECOGNIZED_EXTENSIONS = new Set<string>([
  ExtensionId.AuthorityInfoAccess,
  ExtensionId.AuthorityKeyIdentifier,
  ExtensionId.BasicConstraints,
  ExtensionId.CertificatePolicies,
  ExtensionId.CrlDistributionPoints,
  ExtensionId.ExtendedKeyUsage,
  ExtensionId.IssuerAltName,
  ExtensionId.KeyUsage,
  ExtensionId.OcspNoCheck,
  ExtensionId.QcStatements,
  ExtensionId.SubjectAltName,
  ExtensionId.SubjectDirectoryAttributes,
  ExtensionId.SubjectKeyIdentifier,
]);

export interface BasicConstraints {
  isCertificateAuthority: boolean;
  maxIntermediateCount: number;
}

export function readBasicConstraints({ extensions }: Certificate): BasicConstraints | null {
  return decodeExtension(extensions, ExtensionId.BasicConstraints, (value) => {
    const fields = readChildren(requireTag(value, Tag.Sequence));
    const authorityFlag = fields.find(({ tag }) => tag === Tag.Boolean);
    const pathLength = fields.find(({ tag }) => tag === Tag.Integer);
    return {
      isCertificateAuthority: authorityFlag ? readBoolean(authorityFlag) : false,
      maxIntermediateCount: pathLength ? readInteger(pathLength) : Infinity,
    };
  });
}

export function readKeyUsages({ extensions }: Certificate): KeyUsage[] {
  const bits = decodeExtension(extensions, ExtensionId.KeyUsage, readBitString) ?? [];
  // The schema lists the usages in the bit order of RFC 5280 §4.2.1.3.
  return keyUsageSchema.options.filter((_, bit) => (bits[bit >> 3] ?? 0) & (0x80 >> (bit & 7)));
}

export function readExtendedKeyUsages({ extensions }: Certificate): string[] {
  const usages = decodeExtension(extensions, ExtensionId.ExtendedKeyUsage, (value) =>
    readChildren(value).map(readObjectIdentifier),
  );
  return usages ?? [];
}

/** An absent extension permits every usage; an unreadable one permits none. */
function permitsAnyKeyUsage(certificate: Certificate, usages: readonly KeyUsage[]): boolean {
  if (!hasExtension(certificate.extensions, ExtensionId.KeyUsage)) return true;
  return readKeyUsages(certificate).some((usage) => usages.includes(usage));
}

export function canSignDocuments(certificate: Certificate): boolean {
  const extendedUsages = readExtendedKeyUsages(certificate);
  const isAutomatedService =
    extendedUsages.length > 0 &&
    extendedUsages.every((usage) => AUTOMATED_SERVICE_USAGES.includes(usage));
  return (
    !isAutomatedService && permitsAnyKeyUsage(certificate, ['nonRepudiation', 'digitalSignature'])
  );
}

export function hasUnknownCriticalExtension({ extensions }: Certificate): boolean {
  return extensions.some(({ oid, isCritical }) => isCritical && !RECOGNIZED_EXTENSIONS.has(oid));
}

/** `intermediateCount` is the number of authorities between `issuer` and the end of the path. */
export function canIssueAsIntermediate(issuer: Certificate, intermediateCount: number): boolean {
  const constraints = readBasicConstraints(issuer);
  return (
    constraints !== null &&
    constraints.isCertificateAuthority &&
    intermediateCount <= constraints.maxIntermediateCount &&
    permitsAnyKeyUsage(issuer, ['keyCertSign'])
  );
}

/**
 * An anchor needs no extensions, but those that it has bind it: the lists also hold certificates of
 * timestamp units and OCSP responders, which are no authorities.
 */
export function canIssueAsAnchor(anchor: Certificate, intermediateCount: number): boolean {
  return hasExtension(anchor.extensions, ExtensionId.BasicConstraints)
    ? canIssueAsIntermediate(anchor, intermediateCount)
    : permitsAnyKeyUsage(anchor, ['keyCertSign']);
}

/** RFC 5280 §4.1.2.5: both ends of the validity period are inclusive. */
export function isValidAt({ notBefore, notAfter }: Certificate, time: Date): boolean {
  return notBefore <= time && time <= notAfter;
}
