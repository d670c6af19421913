import { BasicConstraints, ExtKeyUsage, Extension } from 'pkijs';

import {
  encodeBitString,
  encodeElement,
  encodeInteger,
  encodeObject,
  encodeOctetString,
  encodeOid,
  encodeOptional,
  encodeSequence,
  encodeString,
  type StringType,
} from './der';

// RFC 5280 §4.2.1.3, in bit order.
const KEY_USAGES = [
  'digitalSignature',
  'nonRepudiation',
  'keyEncipherment',
  'dataEncipherment',
  'keyAgreement',
  'keyCertSign',
  'cRLSign',
  'encipherOnly',
  'decipherOnly',
] as const;
type KeyUsage = (typeof KEY_USAGES)[number];

const QC_STATEMENT = '0.4.0.1862.1';
const QC_TYPE_NUMBERS = { signature: 1, seal: 2, website: 3 };

export const TIME_STAMPING_OID = '1.3.6.1.5.5.7.3.8';
export const OCSP_SIGNING_OID = '1.3.6.1.5.5.7.3.9';

export interface RawExtension {
  oid: string;
  isCritical?: boolean;
  /** The content of `extnValue`. It need not be valid DER. */
  value: Uint8Array;
}

interface QcStatements {
  isQualified?: boolean;
  isKeyOnSecureDevice?: boolean;
  purpose?: keyof typeof QC_TYPE_NUMBERS;
  /** The limit is `amount` × 10^`exponent`. `currency` is an alphabetic or numeric ISO 4217 code. */
  valueLimit?: { currency: string | number; amount: number; exponent?: number };
}

interface Policy {
  oid: string;
  userNotice?: string;
  userNoticeType?: StringType;
}

export interface ExtensionOptions {
  /** Omitted: no basic constraints extension. */
  isCa?: boolean;
  pathLength?: number;
  /** Default: certificate and CRL signing for a CA, else nonRepudiation. Null omits it. */
  keyUsage?: KeyUsage[] | null;
  extendedKeyUsage?: string[];
  qcStatements?: QcStatements;
  policies?: Policy[];
  /** Default: derived from the public key. Null omits it. */
  subjectKeyIdentifier?: Uint8Array | null;
  /** Default: that of the issuer. Null omits it. */
  authorityKeyIdentifier?: Uint8Array | null;
  extraExtensions?: RawExtension[];
}

function encodeBasicConstraints(cA: boolean, pathLenConstraint?: number): Uint8Array {
  const fields = pathLenConstraint === undefined ? { cA } : { cA, pathLenConstraint };
  return encodeObject(new BasicConstraints(fields).toSchema());
}

function encodeKeyUsage(usages: KeyUsage[]): Uint8Array {
  const bitIndexes = usages.map((usage) => KEY_USAGES.indexOf(usage));
  const bitCount = Math.max(-1, ...bitIndexes) + 1;
  const bits = bitIndexes.reduce((mask, index) => mask | (0x8000 >> index), 0);
  const bytes = Uint8Array.of(bits >> 8, bits & 0xff).subarray(0, Math.ceil(bitCount / 8));
  return encodeBitString(bytes, bytes.length * 8 - bitCount);
}

// ETSI EN 319 412-5 §4.
function encodeQcStatements(statements: QcStatements): Uint8Array {
  const encodeStatement = (number: number, ...info: Uint8Array[]): Uint8Array =>
    encodeSequence(encodeOid(`${QC_STATEMENT}.${number}`), ...info);
  return encodeSequence(
    ...(statements.isQualified ? [encodeStatement(1)] : []),
    ...encodeOptional(statements.valueLimit, ({ currency, amount, exponent = 0 }) => {
      const code =
        typeof currency === 'string'
          ? encodeString(currency, 'printable')
          : encodeInteger(currency);
      const limit = encodeSequence(code, encodeInteger(amount), encodeInteger(exponent));
      return encodeStatement(2, limit);
    }),
    ...(statements.isKeyOnSecureDevice ? [encodeStatement(4)] : []),
    ...encodeOptional(statements.purpose, (purpose) => {
      const type = encodeOid(`${QC_STATEMENT}.6.${QC_TYPE_NUMBERS[purpose]}`);
      return encodeStatement(6, encodeSequence(type));
    }),
  );
}

function encodePolicy({ oid, userNotice, userNoticeType }: Policy): Uint8Array {
  const qualifiers = encodeOptional(userNotice, (text) => {
    const notice = encodeSequence(encodeString(text, userNoticeType));
    return encodeSequence(encodeSequence(encodeOid('1.3.6.1.5.5.7.2.2'), notice));
  });
  return encodeSequence(encodeOid(oid), ...qualifiers);
}

export function createExtension({ oid, isCritical = false, value }: RawExtension): Extension {
  return new Extension({
    extnID: oid,
    critical: isCritical,
    extnValue: new Uint8Array(value).buffer,
  });
}

export function createExtensions(options: ExtensionOptions): Extension[] {
  const { isCa, extendedKeyUsage, qcStatements, policies } = options;
  const defaultKeyUsage: KeyUsage[] = isCa ? ['keyCertSign', 'cRLSign'] : ['nonRepudiation'];
  const { keyUsage = defaultKeyUsage, subjectKeyIdentifier, authorityKeyIdentifier } = options;

  const extensions: RawExtension[] = [];
  const addExtension = (oid: string, value: Uint8Array, isCritical = false): void => {
    extensions.push({ oid, value, isCritical });
  };
  if (isCa !== undefined) {
    addExtension('2.5.29.19', encodeBasicConstraints(isCa, options.pathLength), true);
  }
  if (keyUsage) addExtension('2.5.29.15', encodeKeyUsage(keyUsage), true);
  if (extendedKeyUsage) {
    const purposes = new ExtKeyUsage({ keyPurposes: extendedKeyUsage }).toSchema();
    // RFC 3161 §2.3: the extension is critical in the certificate of a timestamp authority.
    addExtension('2.5.29.37', encodeObject(purposes), extendedKeyUsage.includes(TIME_STAMPING_OID));
  }
  if (qcStatements) addExtension('1.3.6.1.5.5.7.1.3', encodeQcStatements(qcStatements));
  if (policies) addExtension('2.5.29.32', encodeSequence(...policies.map(encodePolicy)));
  if (subjectKeyIdentifier) addExtension('2.5.29.14', encodeOctetString(subjectKeyIdentifier));
  if (authorityKeyIdentifier) {
    addExtension('2.5.29.35', encodeSequence(encodeElement(0x80, authorityKeyIdentifier)));
  }
  return [...extensions, ...(options.extraExtensions ?? [])].map(createExtension);
}
