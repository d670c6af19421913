import { parseDate, parseDecimal } from './parse-values';

describe('parseDecimal', () => {
  it.each([
    ['0012.50', '12.50'],
    ['+3', '3'],
    ['-.5', '-0.5'],
    ['7.', '7'],
    ['000', '0'],
  ])('reads %s as %s', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each(['1,50', '1.234.50', '1e3', '0x10', '€ 5', '-', '.', 'NaN', '9'.repeat(50)])(
    'refuses %s',
    (text) => {
      expect(parseDecimal(text)).toBeNull();
    },
  );
});

describe('parseDate', () => {
  it.each(['2028-02-29', '2028-02-29Z', '2028-02-29+14:00', '2028-02-29T23:59:59.5-12:00'])(
    'keeps the calendar day of %s',
    (text) => {
      expect(parseDate(text)).toBe('2028-02-29');
    },
  );

  it.each(['2027-02-29', '2027-13-01', '2027-01-00', '08/01/2027', '20270108'])(
    'refuses %s',
    (text) => {
      expect(parseDate(text)).toBeNull();
    },
  );
});
