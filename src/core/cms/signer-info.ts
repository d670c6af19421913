import { toHex } from '@exodus/bytes/hex.js';

import {
  type BerElement,
  getContents,
  getContextTag,
  readChildren,
  requireTag,
  Tag,
} from '../asn1/ber';
import { readOctetString, readSerialNumber } from '../asn1/values';
import { readHashAlgorithm, readSignatureAlgorithm } from '../certificate/algorithms';
import { readNameKey } from '../certificate/distinguished-name';
import type { Certificate } from '../certificate/parse-certificate';
import type { HashAlgorithm, SignatureAlgorithm } from '../crypto/provider';
import { checkSignerCount } from '../signer-limit';
import { type Attribute, getAttributeValues, readAttributes, readList } from './attributes';
import { AttributeType } from './identifiers';

const KEY_IDENTIFIER_TAG = 0x80;

type SignerIdentifier = { issuerKey: string; serialNumber: string } | { keyIdentifier: string };

/** RFC 5652 §5.3. An unsupported algorithm is null. */
export interface SignerInfo {
  identifier: SignerIdentifier;
  digestAlgorithm: HashAlgorithm | null;
  signatureAlgorithm: SignatureAlgorithm | null;
  signature: Uint8Array;
  /** Undefined when the signature is made directly over the content. */
  signedAttributesField: BerElement | undefined;
  signedAttributes: Attribute[];
  unsignedAttributes: Attribute[];
  countersigners: SignerInfo[];
}

export function isIdentifiedBy(certificate: Certificate, identifier: SignerIdentifier): boolean {
  if ('keyIdentifier' in identifier) return certificate.keyIdentifier === identifier.keyIdentifier;
  const { serialNumber, issuerKey } = identifier;
  return certificate.serialNumber === serialNumber && certificate.issuerKey === issuerKey;
}

function readSignerIdentifier(element: BerElement | undefined): SignerIdentifier {
  if (element?.tag === KEY_IDENTIFIER_TAG) return { keyIdentifier: toHex(getContents(element)) };
  const [issuer, serialNumber] = readList(requireTag(element, Tag.Sequence));
  return { issuerKey: readNameKey(issuer), serialNumber: readSerialNumber(serialNumber) };
}

/** Reads a SignerInfos set with all countersigners, and stops once they pass the signer limit. */
export function readSignerInfos(set: BerElement): SignerInfo[] {
  let signerCount = 0;

  function readSignerInfo(element: BerElement): SignerInfo {
    checkSignerCount(++signerCount);
    const [, identifier, digestField, ...fields] = readList(requireTag(element, Tag.Sequence));
    const signedAttributesField = fields[0]?.tag === getContextTag(0) ? fields.shift() : undefined;
    const [algorithmField, signature, unsignedField] = fields;
    const digestAlgorithm = readHashAlgorithm(digestField);
    const unsignedAttributes = readAttributes(
      unsignedField && requireTag(unsignedField, getContextTag(1)),
    );
    const countersignatures = getAttributeValues(
      unsignedAttributes,
      AttributeType.Countersignature,
    );
    return {
      identifier: readSignerIdentifier(identifier),
      digestAlgorithm,
      signatureAlgorithm: readSignatureAlgorithm(algorithmField, digestAlgorithm),
      signature: readOctetString(signature),
      signedAttributesField,
      signedAttributes: readAttributes(signedAttributesField),
      unsignedAttributes,
      countersigners: countersignatures.map(readSignerInfo),
    };
  }

  return readChildren(requireTag(set, Tag.Set)).map(readSignerInfo);
}
