import {
  type BerElement,
  createBerError,
  getContextTag,
  getEncoding,
  readChildren,
  readElement,
  requireTag,
  Tag,
} from '../asn1/ber';
import {
  readInteger,
  readObjectIdentifier,
  readOctetString,
  readSerialNumber,
  readTime,
} from '../asn1/values';
import { readHashAlgorithm } from '../certificate/algorithms';
import { decodeExtension, ExtensionId, readTaggedExtensions } from '../certificate/extensions';
import { readSignedObject, type SignedObject } from '../certificate/signed-object';
import type { HashAlgorithm } from '../crypto/provider';
import { ReasonCode, type Revocation, type StatusStatement } from './source';

const BASIC_RESPONSE_TYPE = '1.3.6.1.5.5.7.48.1.1';
const StatusTag = { Good: 0x80, Revoked: 0xa1 } as const;

export interface SingleResponse {
  hashAlgorithm: HashAlgorithm | null;
  issuerNameHash: Uint8Array;
  issuerKeyHash: Uint8Array;
  serialNumber: string;
  /** Null when the responder does not know the certificate. */
  statement: StatusStatement | null;
}

export interface BasicResponse extends SignedObject {
  producedAt: Date;
  responses: SingleResponse[];
  /** Encoded, since only a response about a signer's certificate needs them parsed. */
  certificates: Uint8Array[];
}

/** Reads an OCSPResponse or a bare BasicOCSPResponse (RFC 6960 §4.2.1). */
export function parseOcspResponse(encoding: Uint8Array): BasicResponse {
  const { signedObject, tbsFields, trailingField } = readSignedObject(
    unwrapResponse(readElement(encoding)),
  );
  const hasVersion = tbsFields[0]?.tag === getContextTag(0);
  const [, producedAt, responses] = tbsFields.slice(hasVersion ? 1 : 0);
  const certificates = trailingField
    ? readChildren(trailingField).flatMap((list) => readChildren(list))
    : [];
  return {
    ...signedObject,
    producedAt: readTime(producedAt),
    responses: readChildren(requireTag(responses, Tag.Sequence)).map(readSingleResponse),
    certificates: certificates.map(getEncoding),
  };
}

function unwrapResponse(element: BerElement): BerElement {
  const [status, taggedBytes] = readChildren(element);
  if (status?.tag !== Tag.Enumerated) return element;
  const [responseBytes] = readChildren(requireTag(taggedBytes, getContextTag(0)));
  const [type, response] = readChildren(requireTag(responseBytes, Tag.Sequence));
  const responseType = readObjectIdentifier(type);
  if (responseType !== BASIC_RESPONSE_TYPE) {
    throw createBerError(`OCSP response type ${responseType} is unsupported`);
  }
  return readElement(readOctetString(response));
}

function readSingleResponse(element: BerElement): SingleResponse {
  const [certificateId, status, thisUpdate, ...optionalFields] = readChildren(element);
  const [hashAlgorithm, nameHash, keyHash, serialNumber] = readChildren(
    requireTag(certificateId, Tag.Sequence),
  );
  const nextUpdate = optionalFields.find(({ tag }) => tag === getContextTag(0));
  const extensions = readTaggedExtensions(
    optionalFields.find(({ tag }) => tag === getContextTag(1)),
  );
  const statement: StatusStatement = {
    source: 'ocsp',
    revocation: status?.tag === StatusTag.Revoked ? readRevokedInfo(status) : null,
    thisUpdate: readTime(thisUpdate),
    nextUpdate: nextUpdate ? readTime(readChildren(nextUpdate)[0]) : null,
    archiveCutoff: decodeExtension(extensions, ExtensionId.OcspArchiveCutoff, readTime),
  };
  return {
    hashAlgorithm: readHashAlgorithm(hashAlgorithm),
    issuerNameHash: readOctetString(nameHash),
    issuerKeyHash: readOctetString(keyHash),
    serialNumber: readSerialNumber(serialNumber),
    statement: statement.revocation || status?.tag === StatusTag.Good ? statement : null,
  };
}

function readRevokedInfo(element: BerElement): Revocation {
  const [revocationTime, reason] = readChildren(element);
  const reasonCode = reason && readInteger(readChildren(reason)[0], Tag.Enumerated);
  return {
    revokedAt: readTime(revocationTime),
    isHold: reasonCode === ReasonCode.CertificateHold,
  };
}
