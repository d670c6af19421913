import fc from 'fast-check';

import { InspectionError } from '../errors';
import { MAX_ELEMENT_COUNT } from '../limits';
import { CONSTRUCTED_BIT, getContents, readChildren, readElement } from './ber';
import { BerCursor } from './ber-cursor';

const hex = (text) => Buffer.from(text.replaceAll(' ', ''), 'hex');
const nestIndefinitely = (depth) => hex('3080'.repeat(depth) + '0000'.repeat(depth));

function readTree(element) {
  if (!(element.tag & CONSTRUCTED_BIT)) return [element];
  return [element, ...readChildren(element).flatMap(readTree)];
}

describe('readElement', () => {
  test.each([
    ['a short length', '04 02 aabb'],
    ['a long length', '04 81 02 aabb'],
    ['a length with leading zeros', '04 84 00000002 aabb'],
    ['a tag of several octets', '1f 81 01 02 aabb'],
    ['trailing bytes', '04 02 aabb ffff'],
  ])('reads the contents with %s', (_, encoding) => {
    expect(getContents(readElement(hex(encoding)))).toEqual(hex('aabb'));
  });

  test('does not take zeros inside a child for the end of an indefinite length', () => {
    expect(readElement(hex('3080 04020000 0000 ff')).end).toBe(8);
  });

  test.each([
    ['no bytes', ''],
    ['a missing length', '30'],
    ['a truncated length', '04 84 0000'],
    ['truncated contents', '04 03 aabb'],
    ['a length beyond 2^53', `04 88 ${'ff'.repeat(8)}`],
    ['a tag that does not end', `1f ${'ff'.repeat(20)} 01 00`],
    ['a primitive of indefinite length', '04 80 0000'],
    ['half an end-of-contents marker', '3080 0500 00'],
  ])('refuses %s', (_, encoding) => {
    expect(() => readElement(hex(encoding))).toThrow(InspectionError);
  });

  test('accepts a depth of 64', () => {
    expect(readTree(readElement(nestIndefinitely(64)))).toHaveLength(64);
  });

  test('names the limit at a depth of 65', () => {
    expect(() => readElement(nestIndefinitely(65))).toThrow(
      expect.objectContaining({ exceededLimit: 'structure_depth' }),
    );
  });

  test('refuses more elements than the limit', () => {
    const bytes = hex(`3080 ${'0500'.repeat(MAX_ELEMENT_COUNT + 1)} 0000`);
    expect(() => readElement(bytes)).toThrow(`more than ${MAX_ELEMENT_COUNT} elements`);
  });

  test('refuses arbitrary input or stays within it', () => {
    const octet = fc.constantFrom(0, 1, 2, 4, 0x1f, 0x24, 0x30, 0x80, 0x81, 0x82, 0xff);
    const property = fc.property(fc.array(octet, { maxLength: 24 }), (octets) => {
      try {
        const elements = readTree(readElement(Uint8Array.from(octets)));
        return elements.every(({ start, end }) => start < end && end <= octets.length);
      } catch (error) {
        return error.code === 'malformed_input';
      }
    });
    fc.assert(property, { seed: 1, numRuns: 5000 });
  });
});

describe('readChildren', () => {
  test('refuses a child that runs past its parent', () => {
    expect(() => readChildren(readElement(hex('3003 0402aa bb')))).toThrow(InspectionError);
  });
});

describe('BerCursor', () => {
  test('locates chunks that are nested in constructed octet strings', () => {
    const cursor = new BerCursor(hex('2480 0401aa 2404 0402bbcc 2400 0400 0000'));
    expect(cursor.readOctetChunks()).toEqual({
      starts: [4, 9, 15],
      ends: [5, 11, 15],
      totalLength: 3,
    });
  });

  test('refuses a chunk that is not an octet string', () => {
    expect(() => new BerCursor(hex('2480 0201aa 0000')).readOctetChunks()).toThrow(InspectionError);
  });

  test('refuses to leave an element that has unread children', () => {
    const cursor = new BerCursor(hex('3002 0500'));
    cursor.enter(0x30);
    expect(() => cursor.leave()).toThrow(InspectionError);
  });
});
