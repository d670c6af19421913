import { Budget } from '../budget';
import { PdfReference } from './objects';
import { Parser } from './parser';

const createParser = (text) => new Parser(Buffer.from(text, 'latin1'), 0, new Budget());

test.each([
  ['/Key /Name', 'Name'],
  ['/Key/Na#6de', 'Name'],
  ['/K#65y 12', 12],
  ['/Key 12.5', 12.5],
  ['/Key 12 0 R', new PdfReference(12, 0)],
  ['/Key 12 3 R', new PdfReference(12, 3)],
  ['/Key 12 %>\n0\tR', new PdfReference(12, 0)],
])('reads the entry %j at every distance from the start of its dictionary', (entry, expected) => {
  for (let distance = 0; distance < 600; distance++) {
    const parser = createParser(`<</First 1${' '.repeat(distance)}${entry}>>`);
    expect(Object.fromEntries(parser.readValue())).toEqual({ First: 1, Key: expected });
    expect(parser.references).toEqual(expected instanceof PdfReference ? [expected] : []);
  }
});

test('marks a dictionary with a duplicate key as ambiguous', () => {
  const parser = createParser('<< /Key 1 /Key 2 >>');
  parser.readValue();
  expect(parser.isAmbiguous).toBe(true);
});
