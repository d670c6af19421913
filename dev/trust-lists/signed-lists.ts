import { acceptTrustList } from '@/core/trust-list/accept-trust-list';
import type { Country, TrustList } from '@/core/trust-list/schema';

import { nodeCrypto } from '../../scripts/node-crypto';
import { signXml, type SignXmlOptions } from '../fixtures/xml/sign-xml';
import { trustListSigner } from '../pki/authorities';
import { LISTED_SERVICES } from '../pki/listed-services';
import { buildListXml, type ListContent } from './list-xml';
import { createTestTrustListSources } from './sources';

export const TEST_SEQUENCE_NUMBERS: Record<Country, number> = { IT: 12, RO: 7 };

const EDITIONS = {
  lower_sequence: {
    sequenceOffset: -1,
    issueDate: '2026-06-08T10:00:00Z',
    nextUpdate: '2026-12-08T10:00:00Z',
  },
  current: {
    sequenceOffset: 0,
    issueDate: '2026-11-05T10:00:00Z',
    nextUpdate: '2027-05-05T10:00:00Z',
  },
  higher_sequence: {
    sequenceOffset: 1,
    issueDate: '2027-01-08T10:00:00Z',
    nextUpdate: '2027-07-08T10:00:00Z',
  },
};
export type ListEdition = keyof typeof EDITIONS;

export function getTestListContent(
  country: Country,
  edition: ListEdition = 'current',
): ListContent {
  const { sequenceOffset, ...dates } = EDITIONS[edition];
  const sequenceNumber = TEST_SEQUENCE_NUMBERS[country] + sequenceOffset;
  return { territory: country, sequenceNumber, ...dates, services: LISTED_SERVICES[country] };
}

/** Signs as the publishers do, with the pinned test signer. Equal arguments give equal text. */
export function signList(content: ListContent, options: SignXmlOptions = {}): string {
  return signXml(buildListXml(content), {
    certificate: trustListSigner,
    filter: 'enveloped',
    signingTime: content.issueDate,
    ...options,
  });
}

/** The current test lists as the app stores them, in the order of `createTestTrustListSources`. */
export function acceptTestTrustLists(): Promise<TrustList[]> {
  return Promise.all(
    createTestTrustListSources('').map((source) => {
      const bytes = Buffer.from(signList(getTestListContent(source.country)));
      return acceptTrustList(bytes, source, null, { crypto: nodeCrypto });
    }),
  );
}
