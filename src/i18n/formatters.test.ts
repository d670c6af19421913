import { createFormatters } from './formatters';

test.each([
  ['en', '€14,392.50'],
  ['it', '14.392,50\u00A0€'],
  ['ro', '14.392,50\u00A0EUR'],
])('formats an amount in %s', (language, expected) => {
  expect(createFormatters(language).formatAmount('14392.5', 'EUR')).toBe(expected);
});

test('keeps the eight decimals of a unit price', () => {
  expect(createFormatters('en').formatAmount('0.12345678', 'EUR')).toBe('€0.12345678');
});

test('formats an amount with a malformed currency as a number', () => {
  expect(createFormatters('en').formatAmount('5', 'Euro')).toBe('5.00');
});

test('formats a calendar date in the chosen language', () => {
  expect(createFormatters('it').formatCalendarDate('2027-01-01')).toBe('1 gen 2027');
});

test.each([
  [300, '1\u00A0KB'],
  [421_888, '412\u00A0KB'],
  [2_202_010, '2,1\u00A0MB'],
])('formats %i bytes as %s', (byteCount, expected) => {
  expect(createFormatters('it').formatFileSize(byteCount)).toBe(expected);
});
