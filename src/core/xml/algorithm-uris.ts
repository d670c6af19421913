import type { HashAlgorithm, SignatureAlgorithm } from '../crypto/provider';
import type { CanonicalizationMethod } from './write-start-tag';
import { findElements, getAttribute, type XmlElement } from './xml-tree';

// The identifiers of XML Signature 1.1 §6 and RFC 9231.
export const DSIG_NAMESPACE = 'http://www.w3.org/2000/09/xmldsig#';
const XMLENC = 'http://www.w3.org/2001/04/xmlenc#';
const MORE_2001 = 'http://www.w3.org/2001/04/xmldsig-more#';
const MORE_2007 = 'http://www.w3.org/2007/05/xmldsig-more#';
const MORE_2021 = 'http://www.w3.org/2021/04/xmldsig-more#';

const HASH_ALGORITHMS = new Map<string, HashAlgorithm>([
  [`${DSIG_NAMESPACE}sha1`, 'sha1'],
  [`${MORE_2001}sha224`, 'sha224'],
  [`${XMLENC}sha256`, 'sha256'],
  [`${MORE_2001}sha384`, 'sha384'],
  [`${XMLENC}sha384`, 'sha384'],
  [`${XMLENC}sha512`, 'sha512'],
  [`${MORE_2007}sha3-224`, 'sha3-224'],
  [`${MORE_2007}sha3-256`, 'sha3-256'],
  [`${MORE_2007}sha3-384`, 'sha3-384'],
  [`${MORE_2007}sha3-512`, 'sha3-512'],
]);

const DIGEST_SIZES: [HashAlgorithm, number][] = [
  ['sha1', 20],
  ['sha224', 28],
  ['sha256', 32],
  ['sha384', 48],
  ['sha512', 64],
  ['sha3-224', 28],
  ['sha3-256', 32],
  ['sha3-384', 48],
  ['sha3-512', 64],
];

const SIGNATURE_ALGORITHMS = new Map(
  DIGEST_SIZES.flatMap(([hash, digestSize]): [string, SignatureAlgorithm][] => {
    const namespace = hash.startsWith('sha3-') ? MORE_2021 : MORE_2001;
    return [
      [`${hash === 'sha1' ? DSIG_NAMESPACE : namespace}rsa-${hash}`, { scheme: 'rsa-pkcs1', hash }],
      [`${MORE_2007}${hash}-rsa-MGF1`, { scheme: 'rsa-pss', hash, saltLength: digestSize }],
      [`${namespace}ecdsa-${hash}`, { scheme: 'ecdsa', hash, encoding: 'ieee-p1363' }],
    ];
  }),
);

const INCLUSIVE_1_0 = 'http://www.w3.org/TR/2001/REC-xml-c14n-20010315';
const INCLUSIVE_1_1 = 'http://www.w3.org/2006/12/xml-c14n11';
const EXCLUSIVE = 'http://www.w3.org/2001/10/xml-exc-c14n#';

/** Applies when a reference or timestamp names no method (XML Signature §4.4.3.2). */
export const DEFAULT_CANONICALIZATION: CanonicalizationMethod = {
  variant: 'inclusive-1.0',
  withComments: false,
};

const CANONICALIZATION_METHODS = new Map<string, CanonicalizationMethod>([
  [INCLUSIVE_1_0, DEFAULT_CANONICALIZATION],
  [`${INCLUSIVE_1_0}#WithComments`, { variant: 'inclusive-1.0', withComments: true }],
  [INCLUSIVE_1_1, { variant: 'inclusive-1.1', withComments: false }],
  [`${INCLUSIVE_1_1}#WithComments`, { variant: 'inclusive-1.1', withComments: true }],
  [EXCLUSIVE, { variant: 'exclusive', withComments: false }],
  [`${EXCLUSIVE}WithComments`, { variant: 'exclusive', withComments: true }],
]);

export function getAlgorithmUri(method: XmlElement | undefined): string {
  return getAttribute(method, 'Algorithm') ?? '';
}

export function readHashAlgorithm(digestMethod: XmlElement | undefined): HashAlgorithm | null {
  return HASH_ALGORITHMS.get(getAlgorithmUri(digestMethod)) ?? null;
}

export function readSignatureAlgorithm(signatureMethod: XmlElement): SignatureAlgorithm | null {
  return SIGNATURE_ALGORITHMS.get(getAlgorithmUri(signatureMethod)) ?? null;
}

/** Reads a `CanonicalizationMethod` or `Transform` element; null when it names something else. */
export function readCanonicalizationMethod(element: XmlElement): CanonicalizationMethod | null {
  const method = CANONICALIZATION_METHODS.get(getAlgorithmUri(element));
  if (!method) return null;
  const prefixList = getAttribute(findElements(element, 'InclusiveNamespaces')[0], 'PrefixList');
  const prefixes = prefixList?.match(/\S+/g)?.map((name) => (name === '#default' ? '' : name));
  return { ...method, inclusivePrefixes: new Set(prefixes) };
}
