import fc from 'fast-check';

import { Budget } from '../budget';
import { Parser } from './parser';
import { findPlainStreamEnd } from './plain-stream';
import { findStatedEnd } from './streams';

const createObject = (entries, lineEnd = '\n') =>
  Buffer.from(`7 0 obj\n<<${entries}>>\nstream${lineEnd}data\nendstream`, 'latin1');

test.each(['\n', '\r\n'])('finds the end of a stream with line end %j', (lineEnd) => {
  const bytes = createObject('/Filter/FlateDecode/Length 4 /Width 8', lineEnd);
  expect(findPlainStreamEnd(bytes, 0, 7)).toBe(bytes.length);
});

test('rejects another object number', () => {
  expect(findPlainStreamEnd(createObject('/Length 4'), 0, 8)).toBeNull();
});

test.each([
  ['a reference', '/Length 4 /SMask 9 0 R'],
  ['an indirect length', '/Length 4 0 R'],
  ['a wrong length', '/Length 2'],
  ['a second length', '/Length 4 /Length 900'],
  ['an escaped second length', '/Length 4 /L#65ngth 900'],
  ['/Length as a value', '/Type /Length 4'],
  ['a comment', '/Length 4 %'],
])('rejects a dictionary with %s', (_, entries) => {
  expect(findPlainStreamEnd(createObject(entries), 0, 7)).toBeNull();
});

test('agrees with the parser on every object that it accepts', () => {
  const fragment = fc.oneof(
    { weight: 6, arbitrary: fc.constantFrom('/A/B', '/C 1', ' ', '\r\n') },
    fc.constantFrom('/Length', '/Length1', ' 0', ' 4', ' 0 R', 'R', '/', '<<', '>>', '[', '(', '%'),
  );
  const fragments = fc.array(fragment, { maxLength: 4 }).map((items) => items.join(''));
  const property = fc.property(fragments, fragments, (before, after) => {
    const bytes = createObject(`${before}/Length 4${after}`);
    const end = findPlainStreamEnd(bytes, 0, 7);
    fc.pre(end !== null);
    const parser = new Parser(bytes, 0, new Budget());
    const { dataStart, dictionary } = parser.readObjectBody(parser.readObjectHeader());
    expect(parser.references).toEqual([]);
    expect(findStatedEnd(bytes, dataStart, dictionary.get('Length'))).toBe(end);
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});
