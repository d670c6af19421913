import type { ListedCertificate } from '../certificate/anchor-index';
import type { PathSearchResult } from '../certificate/build-certificate-path';
import { describeName } from '../certificate/describe-name';
import { isServiceGranted, wasServiceGranted } from '../certificate/service-status';
import { countrySchema } from '../trust-list/schema';
import type { ListedService, TrustCheck } from './schema';

type UnlistedCause = Extract<TrustCheck, { status: 'issuer_not_listed' }>['cause'];

const TAX_AGENCY_NAME = /agenzia (delle )?entrate/i;

export function checkTrust(search: PathSearchResult, signingTime: Date): TrustCheck {
  const { service } = search.path;
  if (service?.anchor.serviceType !== 'qualified_ca') {
    return { status: 'issuer_not_listed', cause: findUnlistedCause(search) };
  }
  if (isServiceGranted(service.anchor)) {
    return { status: 'granted', service: describeService(service) };
  }
  return {
    status: 'service_not_granted',
    service: describeService(service),
    wasGrantedWhenSigned: wasServiceGranted(service.anchor, signingTime),
  };
}

function findUnlistedCause(search: PathSearchResult): UnlistedCause {
  const { certificates, service } = search.path;
  if (service) return 'identity_card';
  if (search.isLimitExceeded) return 'search_limit';
  if (search.isListedIssuerNamed) return 'unverified_link';

  const issuer = certificates[0] && describeName(certificates[0].issuer);
  if (TAX_AGENCY_NAME.test(`${issuer?.organization} ${issuer?.commonName}`)) return 'tax_agency';
  const isForeign = issuer?.country && !countrySchema.safeParse(issuer.country).success;
  return isForeign ? 'foreign_country' : 'unknown';
}

function describeService({ list, anchor }: ListedCertificate): ListedService {
  return {
    country: list.country,
    listSequenceNumber: list.sequenceNumber,
    listIssueDate: list.issueDate,
    providerName: anchor.providerName,
    serviceName: anchor.serviceName,
    statusHistory: anchor.statusHistory,
  };
}
