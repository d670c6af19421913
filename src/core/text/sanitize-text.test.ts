import { sanitizeText } from './sanitize-text';

test('removes a direction override that disguises a file extension', () => {
  expect(sanitizeText('fattura\u202efdp.exe')).toBe('fatturafdp.exe');
});

test('removes control characters and direction isolates', () => {
  expect(sanitizeText('Mario\u0000 \u2066Rossi\u2069\u009b')).toBe('Mario Rossi');
});

test('collapses line breaks and repeated spaces into one space', () => {
  expect(sanitizeText('  Mario\r\n\tRossi\u2028Avvocato ')).toBe('Mario Rossi Avvocato');
});

test('keeps accented letters and typographic punctuation', () => {
  expect(sanitizeText('Ștefan D’Alò – Țară')).toBe('Ștefan D’Alò – Țară');
});
