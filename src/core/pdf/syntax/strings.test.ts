import { Budget } from '../budget';
import { Parser } from './parser';
import { decodeString, decodeText, parseDate } from './strings';

const parseText = (source) =>
  decodeText(decodeString(new Parser(Buffer.from(source, 'latin1'), 0, new Budget()).readValue()));

test.each([
  ['balanced parentheses', '(a(b)c)', 'a(b)c'],
  ['escaped characters', '(\\)\\\\\\n\\q)', ')\\\nq'],
  ['octal escapes', '(D\\0722\\53)', 'D:2+'],
  ['a line continuation', '(a\\\r\nb)', 'ab'],
  ['hexadecimal digits with whitespace and an odd count', '<41 4\n2 5>', 'ABP'],
  ['UTF-16', '<FEFF0219>', 'ș'],
  ['UTF-8', '<EFBBBFC899>', 'ș'],
])('decodes a string with %s', (_, source, expected) => {
  expect(parseText(source)).toBe(expected);
});

test.each([
  ["D:20270108164200+01'00'", '2027-01-08T15:42:00.000Z'],
  ["D:20270108101200-05'30", '2027-01-08T15:42:00.000Z'],
  ["D:20270108154200Z00'00'", '2027-01-08T15:42:00.000Z'],
  ['20270108154200', '2027-01-08T15:42:00.000Z'],
  ['D:2027', '2027-01-01T00:00:00.000Z'],
])('parses the date %s', (text, expected) => {
  expect(parseDate(text).toISOString()).toBe(expected);
});

test.each(['', 'yesterday', 'D:20271308', "D:99991231235959-10'00'"])(
  'returns null for the date "%s"',
  (text) => {
    expect(parseDate(text)).toBeNull();
  },
);
