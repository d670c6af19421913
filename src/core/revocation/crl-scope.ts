import {
  type BerElement,
  getContents,
  getContextTag,
  getEncoding,
  readChildren,
} from '../asn1/ber';
import { areBytesEqual } from '../bytes';
import { readBasicConstraints } from '../certificate/constraints';
import {
  decodeExtension,
  type Extension,
  ExtensionId,
  hasExtension,
} from '../certificate/extensions';
import type { Certificate } from '../certificate/parse-certificate';

/** The implicit tags of IssuingDistributionPoint (RFC 5280 §5.2.5). */
const ScopeTag = {
  OnlyUserCertificates: 0x81,
  OnlyAuthorities: 0x82,
  OnlySomeReasons: 0x83,
  Indirect: 0x84,
  OnlyAttributeCertificates: 0x85,
} as const;

const RECOGNIZED_EXTENSIONS = new Set<string>([
  ExtensionId.AuthorityKeyIdentifier,
  ExtensionId.CrlNumber,
  ExtensionId.ExpiredCertsOnCrl,
  ExtensionId.IssuerAltName,
  ExtensionId.IssuingDistributionPoint,
]);

function readScopeFields(crlExtensions: readonly Extension[]): BerElement[] | null {
  return decodeExtension(crlExtensions, ExtensionId.IssuingDistributionPoint, readChildren);
}

function isFlagSet(fields: readonly BerElement[], tag: number): boolean {
  return fields.some((field) => field.tag === tag && getContents(field).some(Boolean));
}

/** The serial numbers on an indirect CRL can belong to other issuers. */
export function isIndirectCrl(crlExtensions: readonly Extension[]): boolean {
  return isFlagSet(readScopeFields(crlExtensions) ?? [], ScopeTag.Indirect);
}

/** Returns the encoded names in the `distributionPoint [0]` field of `point`. */
function readPointNames(point: BerElement): Uint8Array[] {
  const field = readChildren(point).find(({ tag }) => tag === getContextTag(0));
  return field
    ? readChildren(field)
        .flatMap((list) => readChildren(list))
        .map(getEncoding)
    : [];
}

function isPartitionOf(certificate: Certificate, crlExtensions: readonly Extension[]): boolean {
  const crlNames = decodeExtension(
    crlExtensions,
    ExtensionId.IssuingDistributionPoint,
    readPointNames,
  );
  if (!crlNames) return false;
  if (crlNames.length === 0) return true;
  const certificateNames = decodeExtension(
    certificate.extensions,
    ExtensionId.CrlDistributionPoints,
    (points) => readChildren(points).flatMap(readPointNames),
  );
  return crlNames.some((name) => certificateNames?.some((other) => areBytesEqual(name, other)));
}

/** Whether the CRL would list `certificate` if it were revoked (RFC 5280 §6.3.3). */
export function isCompleteFor(
  certificate: Certificate,
  crlExtensions: readonly Extension[],
): boolean {
  const hasUnknownScope = crlExtensions.some(
    ({ oid, isCritical }) => isCritical && !RECOGNIZED_EXTENSIONS.has(oid),
  );
  if (hasUnknownScope || hasExtension(crlExtensions, ExtensionId.DeltaCrlIndicator)) return false;
  if (!hasExtension(crlExtensions, ExtensionId.IssuingDistributionPoint)) return true;

  const fields = readScopeFields(crlExtensions) ?? [];
  const isAuthority = readBasicConstraints(certificate)?.isCertificateAuthority;
  const excludingTags = [
    isAuthority ? ScopeTag.OnlyUserCertificates : ScopeTag.OnlyAuthorities,
    ScopeTag.OnlySomeReasons,
    ScopeTag.OnlyAttributeCertificates,
  ];
  return (
    !excludingTags.some((tag) => isFlagSet(fields, tag)) &&
    isPartitionOf(certificate, crlExtensions)
  );
}
