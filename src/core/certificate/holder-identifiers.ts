import {
  AttributeId,
  getNameValue,
  getNameValues,
  PERSONAL_FISCAL_CODE,
  splitCommonName,
  splitOrganization,
} from './describe-name';
import { type HolderIdentifier, holderIdentifierSchema } from './details-schema';
import type { DistinguishedName } from './distinguished-name';

type IdentifierType = HolderIdentifier['type'];

/** The prefixes of ETSI EN 319 412-1 §5.1 and the earlier Italian `IT:`. The groups form the value. */
const IDENTIFIER_PATTERNS: readonly [RegExp, IdentifierType][] = [
  [/(?:^|\s)(?:(?:TIN|PNO|TAX|CF:)IT ?-|IT ?:) ?([A-Z\d]{16}|\d{11})$/i, 'fiscal_code'],
  [/^PNORO[- ] ?(.+)$/i, 'cnp'],
  [/^VAT([A-Z]{2})[- ] ?(?:\1)?(.+)$/i, 'vat_number'],
  [/^(RO) ?(\d{2,10})$/i, 'vat_number'],
  [/^NTR[A-Z]{2}[- ] ?(.+)$/i, 'company_register'],
  [/^PAS[A-Z]{2}[- ] ?(.+)$/i, 'passport'],
  [/^IDC[A-Z]{2}[- ] ?(.+)$/i, 'identity_card'],
];

function classifyIdentifier(value: string): HolderIdentifier {
  if (PERSONAL_FISCAL_CODE.test(value)) return { type: 'fiscal_code', value: value.toUpperCase() };
  for (const [pattern, type] of IDENTIFIER_PATTERNS) {
    const match = pattern.exec(value);
    if (match) return { type, value: match.slice(1).join('').toUpperCase() };
  }
  return { type: 'other', value };
}

function readOwnIdentifiers(subject: DistinguishedName): HolderIdentifier[] {
  const { fiscalCode } = splitCommonName(getNameValue(subject, AttributeId.CommonName));
  const values = getNameValues(subject, AttributeId.SerialNumber);
  return [...values, ...(fiscalCode ? [fiscalCode] : [])].map(classifyIdentifier);
}

function readOrganizationIdentifiers(subject: DistinguishedName): HolderIdentifier[] {
  const isPerson = getNameValue(subject, AttributeId.Surname) !== null;
  const identifiers = getNameValues(subject, AttributeId.OrganizationIdentifier)
    .map(classifyIdentifier)
    // An employer's fiscal code, which is also its register number, must not pass for the person's.
    .map(({ type, value }): HolderIdentifier => ({
      type: isPerson && type === 'fiscal_code' ? 'company_register' : type,
      value,
    }));
  const { vatNumber } = splitOrganization(subject);
  if (vatNumber) identifiers.push({ type: 'vat_number', value: `IT${vatNumber}` });
  return identifiers;
}

/** Returns the codes that identify the holder, each once, in the order of the schema's types. */
export function readHolderIdentifiers(subject: DistinguishedName): HolderIdentifier[] {
  const identifiers = [...readOwnIdentifiers(subject), ...readOrganizationIdentifiers(subject)];
  return holderIdentifierSchema.shape.type.options.flatMap((type) => {
    const values = identifiers.filter((item) => item.type === type).map(({ value }) => value);
    return [...new Set(values)].map((value) => ({ type, value }));
  });
}
