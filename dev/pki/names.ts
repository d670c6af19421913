import { encodeOid, encodeSequence, encodeSet, encodeString, type StringType } from './der';

const ATTRIBUTE_OIDS = {
  commonName: '2.5.4.3',
  surname: '2.5.4.4',
  serialNumber: '2.5.4.5',
  country: '2.5.4.6',
  locality: '2.5.4.7',
  organization: '2.5.4.10',
  organizationalUnit: '2.5.4.11',
  title: '2.5.4.12',
  description: '2.5.4.13',
  givenName: '2.5.4.42',
  dnQualifier: '2.5.4.46',
  pseudonym: '2.5.4.65',
  organizationIdentifier: '2.5.4.97',
  email: '1.2.840.113549.1.9.1',
};
type AttributeName = keyof typeof ATTRIBUTE_OIDS;

const DEFAULT_STRING_TYPES: Record<string, StringType> = {
  country: 'printable',
  serialNumber: 'printable',
  dnQualifier: 'printable',
  email: 'ia5',
};

/** Text in the attribute's usual string type, text in a chosen type, or an encoded element. */
type AttributeValue = string | { text: string; type: StringType } | Uint8Array;

/** Keys are attribute names or object identifiers, in encoding order. An array repeats one. */
export type DistinguishedName = {
  [Key in AttributeName | `${number}.${string}`]?: AttributeValue | AttributeValue[];
};

function encodeAttribute(key: string, value: AttributeValue): Uint8Array {
  const oid = encodeOid(ATTRIBUTE_OIDS[key as AttributeName] ?? key);
  if (typeof value === 'string') {
    return encodeSequence(oid, encodeString(value, DEFAULT_STRING_TYPES[key]));
  }
  return encodeSequence(oid, 'text' in value ? encodeString(value.text, value.type) : value);
}

export function encodeName(name: DistinguishedName): Uint8Array {
  const relativeNames = Object.entries(name).flatMap(([key, values]) =>
    [values ?? []].flat().map((value) => encodeSet(encodeAttribute(key, value))),
  );
  return encodeSequence(...relativeNames);
}
