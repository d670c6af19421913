import { encodeElement, encodeInteger, encodeOid, encodeString } from '../../../dev/pki/der';
import { readElement, Tag } from './ber';
import {
  readInteger,
  readObjectIdentifier,
  readOctetString,
  readSerialNumber,
  readString,
  readTime,
} from './values';

const MALFORMED = expect.objectContaining({ code: 'malformed_input' });

const readHex = (hex) => readElement(Uint8Array.from(Buffer.from(hex, 'hex')));
const readText = (tag, text) => readElement(encodeElement(tag, Buffer.from(text)));

describe('readObjectIdentifier', () => {
  test.each(['0.4.0.1862.1.1', '1.2.840.113549.1.1.11', '2.999.3'])('decodes %s', (oid) => {
    expect(readObjectIdentifier(readElement(encodeOid(oid)))).toBe(oid);
  });

  test('keeps every digit of a UUID arc', () => {
    const element = readHex('06146983f09da7ebcfdee0c7a1a7b2c0948cc8f9d776');
    expect(readObjectIdentifier(element)).toBe('2.25.329800735698586629295641978511506172918');
  });

  test('rejects an unfinished arc', () => {
    expect(() => readObjectIdentifier(readHex('06022a86'))).toThrow(MALFORMED);
  });
});

describe('readInteger', () => {
  test.each([0, 128, 65_537, -1, -129])('decodes %d', (value) => {
    expect(readInteger(readElement(encodeInteger(value)))).toBe(value);
  });

  test('rejects a value that a number cannot hold exactly', () => {
    expect(() => readInteger(readHex('02087fffffffffffffff'))).toThrow(MALFORMED);
  });
});

describe('readSerialNumber', () => {
  test('gives one value with and without the sign octet', () => {
    expect(readSerialNumber(readHex('020300ab01'))).toBe('AB01');
    expect(readSerialNumber(readHex('0202ab01'))).toBe('AB01');
  });

  test('keeps a serial number of zero', () => {
    expect(readSerialNumber(readHex('020100'))).toBe('00');
  });
});

describe('readOctetString', () => {
  test('joins nested chunks of an indefinite length', () => {
    const element = readHex('2480' + '040101' + '2406040102040103' + '0000');
    expect([...readOctetString(element)]).toEqual([1, 2, 3]);
  });
});

describe('readString', () => {
  test.each([
    ['utf8', 'Ștefan Țară'],
    ['bmp', 'Ștefan Țară'],
    ['universal', 'Ștefan Țară'],
    ['teletex', 'Niccolò'],
    ['printable', 'Mario Rossi'],
    ['ia5', 'mario@example.com'],
    ['visible', 'Uso limitato'],
  ])('decodes the %s type', (type, text) => {
    expect(readString(readElement(encodeString(text, type)))).toBe(text);
  });

  test.each([
    ['invalid UTF-8', '0c0241ff', 'A\ufffd'],
    ['a BMPString of odd length', '1e03004100', 'A'],
    ['a code point beyond Unicode', '1c04ffffffff', '\ufffd'],
  ])('keeps what is readable of %s', (_, hex, expected) => {
    expect(readString(readHex(hex))).toBe(expected);
  });

  test('returns null for a type that is no string', () => {
    expect(readString(readHex('020101'))).toBeNull();
  });
});

describe('readTime', () => {
  test.each([
    [Tag.UtcTime, '491231235959Z', '2049-12-31T23:59:59.000Z'],
    [Tag.UtcTime, '500101000000Z', '1950-01-01T00:00:00.000Z'],
    [Tag.UtcTime, '2701081542Z', '2027-01-08T15:42:00.000Z'],
    [Tag.UtcTime, '270108003000+0100', '2027-01-07T23:30:00.000Z'],
    [Tag.GeneralizedTime, '20270108120000-0330', '2027-01-08T15:30:00.000Z'],
    [Tag.GeneralizedTime, '20270108154207.5Z', '2027-01-08T15:42:07.500Z'],
    [Tag.GeneralizedTime, '20270108154207.123456Z', '2027-01-08T15:42:07.123Z'],
    [Tag.GeneralizedTime, '99991231235959Z', '9999-12-31T23:59:59.000Z'],
  ])('decodes tag %d with %s', (tag, text, expected) => {
    expect(readTime(readText(tag, text)).toISOString()).toBe(expected);
  });

  test.each(['20270230000000Z', '20271301000000Z', '20270108250000Z', '99991231235959-0100', ''])(
    'rejects "%s"',
    (text) => {
      expect(() => readTime(readText(Tag.GeneralizedTime, text))).toThrow(MALFORMED);
    },
  );
});
