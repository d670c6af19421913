import { readSubjectKey } from '@/core/certificate/parse-certificate';
import type { TrustList } from '@/core/trust-list/schema';

import { LISTED_SERVICES, type TestService } from './listed-services';

/** Builds an accepted Italian list of `services` without any XML, with `overrides` applied. */
export function createTrustList(
  services: readonly TestService[],
  overrides: Partial<TrustList> = {},
): TrustList {
  return {
    version: 1,
    country: 'IT',
    operatorName: 'Plico Test',
    sequenceNumber: 225,
    issueDate: '2026-11-05T10:00:00.000Z',
    nextUpdate: '2027-05-05T10:00:00.000Z',
    sourceSha256: '0'.repeat(64),
    anchors: services.map(({ certificate, ...service }) => ({
      ...service,
      subjectKey: readSubjectKey(certificate.der),
      certDer: Buffer.from(certificate.der).toString('base64'),
    })),
    ...overrides,
  };
}

/** The Italian and the Romanian list of `LISTED_SERVICES`. */
export function createTestTrustLists(): TrustList[] {
  return [
    createTrustList(LISTED_SERVICES.IT),
    createTrustList(LISTED_SERVICES.RO, { country: 'RO', sequenceNumber: 86 }),
  ];
}
