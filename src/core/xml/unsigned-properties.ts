import { MAX_TIMESTAMP_COUNT } from '../limits';
import type { RevocationData } from '../verdict/evidence';
import { isSignature } from './signature-elements';
import { findElements, readBase64, type XmlElement } from './xml-tree';

export interface UnsignedProperties {
  certificates: XmlElement[];
  revocationData: RevocationData;
  /** The `EncapsulatedTimeStamp` elements of the signature timestamps. */
  timestampTokens: XmlElement[];
  countersignatures: XmlElement[];
}

const PROPERTIES_PATH = [
  'Object',
  'QualifyingProperties',
  'UnsignedProperties',
  'UnsignedSignatureProperties',
];

/** Reads `UnsignedSignatureProperties` (EN 319 132-1 §4.3.6). Nothing in it is authentic yet. */
export function readUnsignedProperties(signature: XmlElement): UnsignedProperties {
  const findProperties = (...path: string[]): XmlElement[] =>
    findElements(signature, ...PROPERTIES_PATH, ...path);
  const findValidationData = (...path: string[]): XmlElement[] => [
    ...findProperties(...path),
    ...findProperties('TimeStampValidationData', ...path),
    ...findProperties('AnyValidationData', ...path),
  ];
  const readRevocationValues = (...path: string[]): Uint8Array[] =>
    findValidationData('RevocationValues', ...path).flatMap((element) => readBase64(element) ?? []);

  const timestampTokens = findProperties('SignatureTimeStamp', 'EncapsulatedTimeStamp');
  return {
    certificates: findValidationData('CertificateValues', 'EncapsulatedX509Certificate'),
    revocationData: {
      crls: readRevocationValues('CRLValues', 'EncapsulatedCRLValue'),
      ocspResponses: readRevocationValues('OCSPValues', 'EncapsulatedOCSPValue'),
    },
    timestampTokens: timestampTokens.slice(0, MAX_TIMESTAMP_COUNT),
    countersignatures: findProperties('CounterSignature', 'Signature').filter(isSignature),
  };
}
