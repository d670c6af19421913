import type { FieldProps } from '@/components/field';
import type { CertificateDetails, PartyName } from '@/core/certificate/details-schema';
import type { ListedService } from '@/core/verdict/schema';

import {
  createField,
  listIdentifierFields,
  listLimitFields,
} from '../signature/wording/certificate-fields';
import { describeCountry } from '../signature/wording/describe-party';
import {
  describeServiceStatus,
  describeTrustList,
  listStatusChanges,
} from '../signature/wording/describe-service';
import type { Translator } from '../signature/wording/translator';
import type { ChainCertificate } from './chain-certificate';
import { describeExtendedKeyUsage, describePolicy } from './object-identifiers';

/** The fields that share a row of a card. */
type Row = FieldProps[];

export interface CertificateSection {
  title: string;
  rows: Row[];
  note?: string;
}

/** Leaves out every absent field, and every row and section that is then empty. */
export function describeSections(
  entry: ChainCertificate,
  translator: Translator,
): CertificateSection[] {
  const { t } = translator;
  const { certificate, service } = entry;
  const identifierRows = listIdentifierFields(certificate, translator).map(createCopyableRow);
  const policyRows = certificate.policies.map((oid) =>
    createCopyableRow({ label: describePolicy(oid, translator), value: oid, isCode: true }),
  );
  const sections: CertificateSection[] = [
    ...(service ? describeServiceSections(service, translator) : []),
    {
      title: t('certificate:sections.holder'),
      rows: listPartyRows(certificate.subject, identifierRows, translator),
    },
    {
      title: t('certificate:sections.issuer'),
      rows: listPartyRows(certificate.issuer, [], translator),
    },
    {
      title: t('certificate:sections.validity'),
      rows: listValidityRows(entry, translator),
      note: service ? t('certificate:validity.anchorNote') : undefined,
    },
    { title: t('certificate:sections.statements'), rows: listStatementRows(entry, translator) },
    { title: t('certificate:sections.use'), rows: listUseRows(certificate, translator) },
    { title: t('certificate:sections.policies'), rows: policyRows },
    {
      title: t('certificate:sections.technical'),
      rows: listTechnicalRows(certificate, translator),
    },
  ];
  return sections
    .map((section) => ({ ...section, rows: section.rows.filter((row) => row.length > 0) }))
    .filter(({ rows }) => rows.length > 0);
}

function createCopyableRow(field: FieldProps): Row {
  return [{ ...field, copyText: field.value }];
}

function describeServiceSections(
  service: ListedService,
  translator: Translator,
): CertificateSection[] {
  const { t, formatDate } = translator;
  const list = describeTrustList(service, translator);
  const historyRows = listStatusChanges(service).map(({ status, since }, index, changes): Row => {
    const start = formatDate(since);
    const end = changes[index - 1]?.since;
    const label = end
      ? t('certificate:service.period', { start, end: formatDate(end) })
      : t('certificate:service.currentSince', { date: start });
    return [{ label, value: describeServiceStatus(status, translator) }];
  });
  return [
    {
      title: t('certificate:sections.service'),
      rows: [
        createField(t('certificate:service.provider'), service.providerName),
        createField(t('certificate:service.name'), service.serviceName),
        createField(list.subtitle, list.title),
      ],
    },
    { title: t('certificate:sections.statusHistory'), rows: historyRows },
  ];
}

function listPartyRows(party: PartyName, identifierRows: Row[], translator: Translator): Row[] {
  const { t } = translator;
  const values = { ...party, country: party.country && describeCountry(party.country, translator) };
  const createRow = (...keys: Exclude<keyof PartyName, 'displayName'>[]): Row =>
    keys.flatMap((key) => createField(t(`certificate:name.${key}`), values[key]));
  const repeatsName = party.commonName === `${party.givenName} ${party.surname}`;
  return [
    repeatsName ? [] : createRow('commonName'),
    createRow('givenName', 'surname'),
    ...identifierRows,
    createRow('title', 'organization', 'organizationalUnit'),
    createRow('locality', 'country'),
    createRow('email').flatMap(createCopyableRow),
  ];
}

function listValidityRows(
  { certificate, revokedAt }: ChainCertificate,
  { t, formatDateTime }: Translator,
): Row[] {
  return [
    createField(t('certificate:validity.from'), formatDateTime(certificate.notBefore)),
    createField(t('certificate:validity.until'), formatDateTime(certificate.notAfter)),
    createField(t('certificate:validity.revokedAt'), revokedAt && formatDateTime(revokedAt)),
  ];
}

function listStatementRows(
  { certificate, isQualified }: ChainCertificate,
  { t }: Translator,
): Row[] {
  const { claimsQualified, purpose, isKeyOnSecureDevice } = certificate;
  const status = t(`certificate:statements.${isQualified ? 'confirmed' : 'unconfirmed'}`);
  const keyLocation = t('certificate:statements.secureDevice');
  return [
    claimsQualified ? createField(t('certificate:statements.status'), status) : [],
    createField(
      t('certificate:statements.purpose'),
      purpose && t(`certificate:purposes.${purpose}`),
    ),
    isKeyOnSecureDevice ? createField(t('certificate:statements.key'), keyLocation) : [],
  ];
}

function listUseRows(certificate: CertificateDetails, translator: Translator): Row[] {
  const { t } = translator;
  const keyUsages = certificate.keyUsages.map((usage) => t(`certificate:keyUsages.${usage}`));
  const extendedKeyUsages = new Set(
    certificate.extendedKeyUsages.map((oid) => describeExtendedKeyUsage(oid, translator)),
  );
  return [
    createField(t('certificate:use.keyUsage'), keyUsages.join('\n')),
    createField(t('certificate:use.extendedKeyUsage'), [...extendedKeyUsages].join('\n')),
    ...listLimitFields(certificate, translator).map((field) => [field]),
  ];
}

function listTechnicalRows(certificate: CertificateDetails, { t }: Translator): Row[] {
  const createHexRow = (label: string, hex: string): Row =>
    hex ? [{ label, value: hex.replace(/.{4}(?=.)/g, '$& '), isCode: true, copyText: hex }] : [];
  return [
    createField(t('certificate:technical.key'), certificate.keyDescription),
    createHexRow(t('certificate:technical.serialNumber'), certificate.serialNumber),
    createHexRow(t('certificate:technical.sha256'), certificate.sha256Fingerprint),
    createHexRow(t('certificate:technical.sha1'), certificate.sha1Fingerprint),
  ];
}
