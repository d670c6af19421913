import type { Country, ServiceStatus, TrustAnchor } from '@/core/trust-list/schema';

import {
  identityCardCa,
  italianRoot,
  romanianCa,
  timestampAuthority,
  withdrawnCa,
} from './authorities';
import type { TestCertificate } from './issue-certificate';

/** One entry of a test trust list. */
export interface TestService {
  certificate: TestCertificate;
  serviceType: TrustAnchor['serviceType'];
  providerName: string;
  serviceName: string;
  /** Newest first. */
  statusHistory: ServiceStatus[];
}

export const GRANTED: ServiceStatus = { status: 'granted', since: '2016-07-01T00:00:00.000Z' };
export const WITHDRAWN: ServiceStatus = { status: 'withdrawn', since: '2026-06-30T00:00:00.000Z' };

/** Describes a granted CA/QC service named after `certificate`, with `overrides` applied. */
export function createService(
  certificate: TestCertificate,
  overrides: Partial<TestService> = {},
): TestService {
  const { organization, commonName } = certificate.options.subject;
  return {
    certificate,
    serviceType: 'qualified_ca',
    providerName: typeof organization === 'string' ? organization : 'Test provider',
    serviceName: typeof commonName === 'string' ? commonName : 'Test service',
    statusHistory: [GRANTED],
    ...overrides,
  };
}

export const LISTED_SERVICES: Record<Country, TestService[]> = {
  IT: [
    createService(italianRoot),
    createService(timestampAuthority, { serviceType: 'timestamp' }),
    createService(withdrawnCa, { statusHistory: [WITHDRAWN, GRANTED] }),
    createService(identityCardCa, {
      serviceType: 'identity_card',
      statusHistory: [{ ...GRANTED, status: 'recognisedatnationallevel' }],
    }),
  ],
  RO: [createService(romanianCa)],
};
