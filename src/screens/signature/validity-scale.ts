import type { CertificateDetails } from '@/core/certificate/details-schema';

/** The gap for a time outside the validity is not to scale, so that one day out still shows. */
const OUTSIDE_GAP_PERCENT = 16;

/** Percentages of the width of the bar. */
export interface ValidityScale {
  startInset: number;
  endInset: number;
  markerOffset: number;
  isWithinValidity: boolean;
}

export function computeValidityScale(
  { notBefore, notAfter }: Pick<CertificateDetails, 'notBefore' | 'notAfter'>,
  time: string,
): ValidityScale {
  const elapsedMs = Date.parse(time) - Date.parse(notBefore);
  const durationMs = Date.parse(notAfter) - Date.parse(notBefore);
  const scale = { startInset: 0, endInset: 0, isWithinValidity: false };
  if (elapsedMs > durationMs) return { ...scale, endInset: OUTSIDE_GAP_PERCENT, markerOffset: 94 };
  if (elapsedMs < 0) return { ...scale, startInset: OUTSIDE_GAP_PERCENT, markerOffset: 6 };
  const markerOffset = (100 * elapsedMs) / Math.max(durationMs, 1);
  return { ...scale, markerOffset, isWithinValidity: true };
}
