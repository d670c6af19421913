import { createFormatters } from './formatters';

test.each([
  ['en', '€14,392.50'],
  ['it', '14.392,50\u00A0€'],
  ['ro', '14.392,50\u00A0EUR'],
])('formats an amount in %s', (language, expected) => {
  expect(createFormatters(language).formatAmount('14392.5', 'EUR')).toBe(expected);
});

test.each([
  ['en', '€4,392.00'],
  ['it', '4.392,00\u00A0€'],
  ['ro', '4.392,00\u00A0EUR'],
])('groups an amount of four digits in %s', (language, expected) => {
  expect(createFormatters(language).formatAmount('4392.00', 'EUR')).toBe(expected);
});

test('keeps every digit of an amount that a double cannot hold', () => {
  expect(createFormatters('en').formatAmount('12345678901234567890.12345678', 'EUR')).toBe(
    '€12,345,678,901,234,567,890.12345678',
  );
});

test.each([
  ['en', '−€460.00'],
  ['it', '−460,00\u00A0€'],
])('starts a negative amount with a minus sign in %s', (language, expected) => {
  expect(createFormatters(language).formatAmount('-460', 'EUR')).toBe(expected);
});

test('formats negative zero without a sign', () => {
  expect(createFormatters('en').formatAmount('-0.00', 'EUR')).toBe('€0.00');
});

test('formats a store price without its binary rounding error', () => {
  expect(createFormatters('en').formatAmount(0.1 + 0.2, 'EUR')).toBe('€0.30');
});

test.each([
  ['22.00', '22'],
  ['-1500.250', '−1.500,25'],
])('formats the number %s as %s', (value, expected) => {
  expect(createFormatters('it').formatNumber(value)).toBe(expected);
});

test('keeps the eight decimals of a unit price', () => {
  expect(createFormatters('en').formatAmount('0.12345678', 'EUR')).toBe('€0.12345678');
});

test('formats an amount with a malformed currency as a number', () => {
  expect(createFormatters('en').formatAmount('5', 'Euro')).toBe('5.00');
});

test('formats a calendar date in the chosen language', () => {
  expect(createFormatters('it').formatCalendarDate('2027-01-01')).toBe('1\u00A0gen\u00A02027');
});

test.each([
  [300, '1\u00A0KB'],
  [421_888, '412\u00A0KB'],
  [2_202_010, '2,1\u00A0MB'],
])('formats %i bytes as %s', (byteCount, expected) => {
  expect(createFormatters('it').formatFileSize(byteCount)).toBe(expected);
});

test('joins the parts of a date with no-break spaces', () => {
  expect(createFormatters('en').formatDate('2027-01-08T12:00:00Z')).toBe('8\u00A0Jan\u00A02027');
});
