import type { PartyName } from './details-schema';
import type { DistinguishedName } from './distinguished-name';

export const AttributeId = {
  CommonName: '2.5.4.3',
  Surname: '2.5.4.4',
  SerialNumber: '2.5.4.5',
  Country: '2.5.4.6',
  Locality: '2.5.4.7',
  Organization: '2.5.4.10',
  OrganizationalUnit: '2.5.4.11',
  Title: '2.5.4.12',
  GivenName: '2.5.4.42',
  Pseudonym: '2.5.4.65',
  OrganizationIdentifier: '2.5.4.97',
  Email: '1.2.840.113549.1.9.1',
} as const;

const MAX_VALUE_LENGTH = 256;

/** Italian issuers write this in a mandatory attribute that has no value. */
const ABSENT_VALUE = /^(non presente)?$/i;

/** The letters L to V replace digits when two people would otherwise share a code. */
export const PERSONAL_FISCAL_CODE = /^[A-Z]{6}[\dL-V]{2}[A-Z][\dL-V]{2}[A-Z][\dL-V]{3}[A-Z]$/i;

const ORGANIZATION_WITH_VAT_NUMBER = /^(.*?) ?[/:] ?(\d{11})$/;

/** Returns the values that are present, cut to a length that a screen can show. */
export function getNameValues({ attributes }: DistinguishedName, oid: string): string[] {
  return attributes
    .filter((attribute) => attribute.oid === oid && !ABSENT_VALUE.test(attribute.value))
    .map(({ value }) => truncateValue(value));
}

function truncateValue(value: string): string {
  if (value.length <= MAX_VALUE_LENGTH) return value;
  return `${value.slice(0, MAX_VALUE_LENGTH).replace(/[\ud800-\udbff]$/, '')}…`;
}

export function getNameValue(name: DistinguishedName, oid: string): string | null {
  return getNameValues(name, oid)[0] ?? null;
}

function joinNameValues(name: DistinguishedName, oid: string, separator: string): string | null {
  return truncateValue(getNameValues(name, oid).join(separator)) || null;
}

/** Older Italian certificates write the organization as `NAME/<VAT number>`. */
export function splitOrganization(name: DistinguishedName): {
  organization: string | null;
  vatNumber: string | null;
} {
  const value = getNameValue(name, AttributeId.Organization) ?? '';
  const [, organization = value, vatNumber = null] = ORGANIZATION_WITH_VAT_NUMBER.exec(value) ?? [];
  return { organization: ABSENT_VALUE.test(organization) ? null : organization, vatNumber };
}

/**
 * The common name of a national service card (CNS) is `<fiscal code>/<card number>.<hash>`, and
 * that of early signature certificates `<surname>/<given name>/<fiscal code>/<number>`.
 */
export function splitCommonName(commonName: string | null): {
  holderName: string | null;
  fiscalCode: string | null;
} {
  const parts = commonName?.split('/').map((part) => part.trim()) ?? [];
  const codeIndex = parts.findIndex((part) => PERSONAL_FISCAL_CODE.test(part));
  if (codeIndex < 0) return { holderName: commonName, fiscalCode: null };
  return {
    holderName: parts.slice(0, codeIndex).join(' ') || null,
    fiscalCode: parts[codeIndex]?.toUpperCase() ?? null,
  };
}

export function describeName(name: DistinguishedName): PartyName {
  const commonName = getNameValue(name, AttributeId.CommonName);
  const givenName = joinNameValues(name, AttributeId.GivenName, ' ');
  const surname = joinNameValues(name, AttributeId.Surname, ' ');
  const { organization } = splitOrganization(name);
  const organizationalUnit = joinNameValues(name, AttributeId.OrganizationalUnit, ', ');
  const country = getNameValue(name, AttributeId.Country) ?? '';
  const personName = [givenName, surname].filter(Boolean).join(' ') || null;
  const displayName =
    splitCommonName(commonName).holderName ??
    personName ??
    getNameValue(name, AttributeId.Pseudonym) ??
    chooseOrganizationName(organization, organizationalUnit) ??
    commonName ??
    truncateValue(name.attributes.map(({ value }) => value).join(', '));
  return {
    displayName,
    commonName,
    givenName,
    surname,
    title: joinNameValues(name, AttributeId.Title, ', '),
    organization,
    organizationalUnit,
    locality: getNameValue(name, AttributeId.Locality),
    country: /^[A-Z]{2}$/i.test(country) ? country.toUpperCase() : null,
    email: getNameValue(name, AttributeId.Email),
  };
}

/** Authorities without a common name tell their certificates apart by the organizational unit. */
function chooseOrganizationName(organization: string | null, unit: string | null): string | null {
  return organization && unit ? `${organization} – ${unit}` : (organization ?? unit);
}
