import Big from 'big.js';

import { type BerElement, readChildren, requireTag, Tag } from '../asn1/ber';
import { readInteger, readObjectIdentifier, readString } from '../asn1/values';
import { readOrNull } from '../read-or-null';
import type { CertificateDetails } from './details-schema';
import { decodeExtension, ExtensionId } from './extensions';
import type { Certificate } from './parse-certificate';

/** ETSI EN 319 412-5 §4. */
const StatementId = {
  Compliance: '0.4.0.1862.1.1',
  ValueLimit: '0.4.0.1862.1.2',
  SecureDevice: '0.4.0.1862.1.4',
  Type: '0.4.0.1862.1.6',
} as const;

const PURPOSES = new Map<string, CertificateDetails['purpose']>([
  [`${StatementId.Type}.1`, 'signature'],
  [`${StatementId.Type}.2`, 'seal'],
  [`${StatementId.Type}.3`, 'website'],
]);

const CURRENCY_CODES = new Map([
  [756, 'CHF'],
  [826, 'GBP'],
  [840, 'USD'],
  [946, 'RON'],
  [978, 'EUR'],
]);

const MAX_AMOUNT_EXPONENT = 20;

type QualifiedStatements = Pick<
  CertificateDetails,
  'claimsQualified' | 'isKeyOnSecureDevice' | 'purpose' | 'valueLimit'
>;

export function readQualifiedStatements({ extensions }: Certificate): QualifiedStatements {
  const statements = new Map<string, BerElement | undefined>();
  const elements = decodeExtension(extensions, ExtensionId.QcStatements, readChildren) ?? [];
  for (const element of elements) {
    const [id, value] = readOrNull(() => readChildren(element)) ?? [];
    const oid = readOrNull(() => readObjectIdentifier(id));
    if (oid) statements.set(oid, value);
  }
  const type = statements.get(StatementId.Type);
  const valueLimit = statements.get(StatementId.ValueLimit);
  return {
    claimsQualified: statements.has(StatementId.Compliance),
    isKeyOnSecureDevice: statements.has(StatementId.SecureDevice),
    purpose: type ? readOrNull(() => readPurpose(type)) : null,
    valueLimit: valueLimit ? readOrNull(() => readValueLimit(valueLimit)) : null,
  };
}

function readPurpose(types: BerElement): CertificateDetails['purpose'] {
  return PURPOSES.get(readObjectIdentifier(readChildren(types)[0])) ?? null;
}

function readValueLimit(monetaryValue: BerElement): CertificateDetails['valueLimit'] {
  const [currencyField, amountField, exponentField] = readChildren(
    requireTag(monetaryValue, Tag.Sequence),
  );
  const currency = currencyField && readCurrency(currencyField);
  const amount = readInteger(amountField);
  const exponent = readInteger(exponentField);
  if (!currency || amount < 0 || Math.abs(exponent) > MAX_AMOUNT_EXPONENT) return null;
  return { amount: new Big(`${amount}e${exponent}`).toFixed(), currency };
}

function readCurrency(element: BerElement): string | undefined {
  if (element.tag === Tag.Integer) return CURRENCY_CODES.get(readInteger(element));
  const code = readString(element)?.toUpperCase() ?? '';
  return /^[A-Z]{3}$/.test(code) ? code : undefined;
}
