import { searchHistory } from './search-history';

const createEntry = (fileName, signerNames, invoice = null) => ({
  source: { fileName },
  signerNames,
  invoice,
});

const entries = [
  createEntry('Perizia città.pdf.p7m', ['Niccolò D’Angelo']),
  createEntry('Contract.pdf', ['Ion Popescu', 'Ștefan Țurcanu']),
  createEntry('IT001.xml', [], {
    supplierName: 'Alfa Impianti',
    number: '142/27',
    total: '4392.00',
  }),
];

test.each([
  ['a file name, ignoring case and accents', 'CITTA', 0],
  ['a signer with a typographic apostrophe', "d'angelo", 0],
  ['a later signer, without diacritics', 'stefan turcanu', 1],
  ['a comma-below name typed with cedillas', 'ŞTEFAN', 1],
  ['words in any order', 'popescu contract', 1],
  ['a supplier', 'alfa', 2],
  ['an invoice number', '142/27', 2],
  ['a total in the Italian format', '4.392,00', 2],
  ['a total in the English format', '4,392.00', 2],
])('finds %s', (_description, query, expectedIndex) => {
  expect(searchHistory(entries, query)).toEqual([entries[expectedIndex]]);
});

test('returns every entry for a blank query', () => {
  expect(searchHistory(entries, '  ')).toEqual(entries);
});

test('treats pattern characters as text', () => {
  expect(searchHistory(entries, '.*')).toEqual([]);
});
