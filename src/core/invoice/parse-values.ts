import type { Decimal } from './model';

// The schemas allow 12 integer and 8 fraction digits. The wider bounds admit padded numbers.
const DECIMAL_PATTERN = /^(?:\+|(-))?(?=\.?\d)0{0,20}(\d{0,20})(?:\.(\d{0,20}))?$/;
const DATE_PATTERN =
  /^(\d{4}-\d\d-\d\d)(T(?:[01]\d|2[0-4]):[0-5]\d)?(?::\d\d(?:\.\d+)?)?(?:Z|[+-]\d\d:\d\d)?$/;

/** Parses an `xs:decimal`. A comma is refused, since `1,234` has two readings. */
export function parseDecimal(text: string): Decimal | null {
  const match = DECIMAL_PATTERN.exec(text);
  if (!match) return null;
  const [, sign = '', integerDigits, fractionDigits] = match;
  return `${sign}${integerDigits || '0'}${fractionDigits ? `.${fractionDigits}` : ''}`;
}

/** Parses an `xs:dateTime` to the minute. The zone is dropped, so the time stays as written. */
export function parseDateTime(text: string): string | null {
  const [, date, time = ''] = DATE_PATTERN.exec(text) ?? [];
  if (!date) return null;
  // Date rolls 30 February over to March.
  const isCalendarDay = new Date(date).getUTCDate() === Number(date.slice(-2));
  return isCalendarDay ? date + time : null;
}

/** Parses an `xs:date` to its calendar day, whatever the zone suffix. */
export function parseDate(text: string): string | null {
  return parseDateTime(text)?.slice(0, 'YYYY-MM-DD'.length) ?? null;
}
