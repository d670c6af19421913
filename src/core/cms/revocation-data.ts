import { type BerElement, getContextTag, getEncoding, Tag } from '../asn1/ber';
import { readOrNull } from '../read-or-null';
import type { RevocationData } from '../verdict/evidence';
import { getAttributeValues, readList } from './attributes';
import { AttributeType } from './identifiers';
import type { SignerInfo } from './signer-info';

export function mergeRevocationData(sources: readonly RevocationData[]): RevocationData {
  return {
    crls: sources.flatMap(({ crls }) => crls),
    ocspResponses: sources.flatMap(({ ocspResponses }) => ocspResponses),
  };
}

/** The `crls` field of SignedData, whose `other` choice carries OCSP responses (RFC 5940 §2). */
export function readRevocationChoices(field: BerElement | undefined): RevocationData {
  const choices = readList(field);
  return {
    crls: choices.filter(({ tag }) => tag === Tag.Sequence).map(getEncoding),
    ocspResponses: choices
      .filter(({ tag }) => tag === getContextTag(1))
      .flatMap((choice) => readList(choice).slice(1, 2))
      .map(getEncoding),
  };
}

/** RevocationValues (RFC 5126 §6.3.4) and RevocationInfoArchival (ISO 32000-1 §12.8.3.3.2) agree in shape. */
function readRevocationValues(value: BerElement): RevocationData {
  const fields = readList(value);
  const readField = (tagNumber: number): Uint8Array[] => {
    const [list] = readList(fields.find(({ tag }) => tag === getContextTag(tagNumber)));
    return readList(list).map(getEncoding);
  };
  return { crls: readField(0), ocspResponses: readField(1) };
}

export function readSignerRevocationData(signer: SignerInfo): RevocationData[] {
  const attributes = [...signer.signedAttributes, ...signer.unsignedAttributes];
  return [AttributeType.RevocationValues, AttributeType.AdobeRevocationArchival]
    .flatMap((type) => getAttributeValues(attributes, type))
    .flatMap((value) => readOrNull(() => readRevocationValues(value)) ?? []);
}
