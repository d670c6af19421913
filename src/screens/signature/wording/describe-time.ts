import type { Signer, Timestamp } from '@/core/verdict/schema';

import type { Finding } from './finding';
import { getSigningTime } from './signer-facts';
import type { Translator } from './translator';

/** Covers an ordinary clock error and the delay between signing and timestamping. */
const CLOCK_TOLERANCE_MS = 5 * 60 * 1000;

/** A timestamp proves that a signature existed by its time, not that it was made any earlier. */
export type TimeEvidence = 'none' | 'declared' | 'proven' | 'proven_later' | 'contradicted';

export interface SigningTimeText {
  value: string;
  evidence: TimeEvidence;
  caption: string | null;
  findings: Finding[];
}

export function classifyTimeEvidence({ declaredTime, provenTime }: Signer): TimeEvidence {
  if (!provenTime) return declaredTime ? 'declared' : 'none';
  const delayMs = Date.parse(provenTime) - Date.parse(declaredTime ?? provenTime);
  if (Math.abs(delayMs) <= CLOCK_TOLERANCE_MS) return 'proven';
  return delayMs > 0 ? 'proven_later' : 'contradicted';
}

export function describeSigningTime(signer: Signer, translator: Translator): SigningTimeText {
  const { t, formatDateTime } = translator;
  const evidence = classifyTimeEvidence(signer);
  const signingTime = getSigningTime(signer);
  const time = signer.provenTime ? formatDateTime(signer.provenTime) : '';
  const captions: Partial<Record<TimeEvidence, string>> = {
    declared: t('time.declared'),
    proven_later: t('time.provenLater', { time }),
  };
  const findings = signer.timestamps.map((timestamp) => describeTimestamp(timestamp, translator));
  if (evidence === 'contradicted') {
    const description = t('time.contradicted.description', { time });
    findings.unshift({ status: 'warning', title: t('time.contradicted.title'), description });
  }
  return {
    value: signingTime ? formatDateTime(signingTime) : t('time.missing'),
    evidence,
    caption: captions[evidence] ?? null,
    findings,
  };
}

export function describeTimestamp(
  timestamp: Timestamp,
  { t, formatDateTime }: Translator,
): Finding {
  if (timestamp.status === 'broken' || !timestamp.time) {
    return { status: 'warning', ...t('timestamp.broken', { returnObjects: true }) };
  }
  const time = formatDateTime(timestamp.time);
  const name = timestamp.authorityName || t('timestamp.unknownAuthority');
  if (timestamp.status === 'unlisted') {
    const description = t('timestamp.unlisted.description', { time, name });
    return { status: 'warning', title: t('timestamp.unlisted.title'), description };
  }
  return {
    status: 'passed',
    title: t(`timestamp.${timestamp.type}`, { time }),
    description: t('timestamp.verified', { name }),
  };
}
