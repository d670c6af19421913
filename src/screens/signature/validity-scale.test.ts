import { computeValidityScale } from './validity-scale';

const period = { notBefore: '2026-01-01T00:00:00Z', notAfter: '2026-01-05T00:00:00Z' };

it('places a time within the validity in proportion', () => {
  expect(computeValidityScale(period, '2026-01-02T00:00:00Z').markerOffset).toBe(25);
});

it('places a time one second after notAfter beyond the period', () => {
  const { markerOffset, endInset } = computeValidityScale(period, '2026-01-05T00:00:01Z');
  expect(markerOffset).toBeGreaterThan(100 - endInset);
});

it('places a time one second before notBefore ahead of the period', () => {
  const { markerOffset, startInset } = computeValidityScale(period, '2025-12-31T23:59:59Z');
  expect(markerOffset).toBeLessThan(startInset);
});

it('gives a finite offset for a period of zero length', () => {
  const instant = { ...period, notAfter: period.notBefore };
  expect(computeValidityScale(instant, period.notBefore).markerOffset).toBe(0);
});
