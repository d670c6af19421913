import { type BerElement, readChildren, readElement, requireTag, Tag } from '../asn1/ber';
import { readBoolean, readObjectIdentifier, readOctetString } from '../asn1/values';
import { readOrNull } from '../read-or-null';

export const ExtensionId = {
  SubjectDirectoryAttributes: '2.5.29.9',
  SubjectKeyIdentifier: '2.5.29.14',
  KeyUsage: '2.5.29.15',
  SubjectAltName: '2.5.29.17',
  IssuerAltName: '2.5.29.18',
  BasicConstraints: '2.5.29.19',
  CrlNumber: '2.5.29.20',
  ReasonCode: '2.5.29.21',
  DeltaCrlIndicator: '2.5.29.27',
  IssuingDistributionPoint: '2.5.29.28',
  CrlDistributionPoints: '2.5.29.31',
  CertificatePolicies: '2.5.29.32',
  AuthorityKeyIdentifier: '2.5.29.35',
  ExtendedKeyUsage: '2.5.29.37',
  ExpiredCertsOnCrl: '2.5.29.60',
  AuthorityInfoAccess: '1.3.6.1.5.5.7.1.1',
  QcStatements: '1.3.6.1.5.5.7.1.3',
  OcspNoCheck: '1.3.6.1.5.5.7.48.1.5',
  OcspArchiveCutoff: '1.3.6.1.5.5.7.48.1.6',
} as const;

export interface Extension {
  oid: string;
  isCritical: boolean;
  /** The encoded value, decoded on need so that a damaged one affects only its own readers. */
  value: Uint8Array;
}

/** Reads an Extensions sequence (RFC 5280 §4.1). */
export function readExtensions(element: BerElement | undefined): Extension[] {
  return readChildren(requireTag(element, Tag.Sequence)).map((extension) => {
    const fields = readChildren(extension);
    return {
      oid: readObjectIdentifier(fields[0]),
      isCritical: fields.length > 2 && readBoolean(fields[1]),
      value: readOctetString(fields[fields.length - 1]),
    };
  });
}

/** Reads the Extensions inside the explicit tag `field`, which may be absent. */
export function readTaggedExtensions(field: BerElement | undefined): Extension[] {
  return field ? readExtensions(readChildren(field)[0]) : [];
}

export function hasExtension(extensions: readonly Extension[], oid: string): boolean {
  return extensions.some((extension) => extension.oid === oid);
}

/** Returns null when the extension is absent or unreadable. */
export function decodeExtension<Value>(
  extensions: readonly Extension[],
  oid: string,
  decode: (value: BerElement) => Value,
): Value | null {
  const extension = extensions.find((candidate) => candidate.oid === oid);
  return extension ? readOrNull(() => decode(readElement(extension.value))) : null;
}
