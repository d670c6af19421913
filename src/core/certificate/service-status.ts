import type { TrustAnchor } from '../trust-list/schema';

const GRANTED_STATUSES: Record<TrustAnchor['serviceType'], readonly string[]> = {
  qualified_ca: ['granted'],
  timestamp: ['granted', 'recognisedatnationallevel'],
  identity_card: [],
};

/** `granted` and the statuses that it replaced on 1 July 2016 (ETSI TS 119 612 annex J). */
const HISTORICAL_GRANTED_STATUSES = [
  'granted',
  'accredited',
  'undersupervision',
  'supervisionincessation',
];

export function isServiceGranted({ serviceType, statusHistory }: TrustAnchor): boolean {
  return GRANTED_STATUSES[serviceType].includes(statusHistory[0]?.status ?? '');
}

export function wasServiceGranted({ statusHistory }: TrustAnchor, time: Date): boolean {
  const entry = statusHistory.find(({ since }) => new Date(since) <= time);
  return HISTORICAL_GRANTED_STATUSES.includes(entry?.status ?? '');
}
