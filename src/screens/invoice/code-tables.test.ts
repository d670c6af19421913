import { FIELD_TYPES } from '@/core/invoice/fields';
import en from '@/i18n/locales/en/invoice.json';
import italian from '@/i18n/locales/it/invoice.json';
import ro from '@/i18n/locales/ro/invoice.json';

const listCodes = (prefix, first, last, digitCount = 2) =>
  Array.from(
    { length: last - first + 1 },
    (_, index) => prefix + String(first + index).padStart(digitCount, '0'),
  );

const EXPECTED_CODES = {
  TipoDocumento: [...listCodes('TD', 1, 9), ...listCodes('TD', 16, 29)],
  Natura: [
    ...listCodes('N', 1, 7, 1),
    ...listCodes('N2.', 1, 2, 1),
    ...listCodes('N3.', 1, 6, 1),
    ...listCodes('N6.', 1, 9, 1),
  ],
  ModalitaPagamento: listCodes('MP', 1, 23),
  CondizioniPagamento: listCodes('TP', 1, 3),
  RegimeFiscale: listCodes('RF', 1, 21),
  TipoCassa: listCodes('TC', 1, 22),
  TipoRitenuta: listCodes('RT', 1, 6),
  EsigibilitaIVA: ['D', 'I', 'S'],
};

describe.each(Object.entries({ en, it: italian, ro }))('the %s text', (_, { codes, fields }) => {
  it.each(Object.entries(EXPECTED_CODES))('explains every %s code', (table, expectedCodes) => {
    expect(Object.keys(codes[table]).sort()).toEqual([...expectedCodes].sort());
  });

  it('has a table for every field that holds a code', () => {
    const codeFields = Object.keys(FIELD_TYPES).filter((name) => FIELD_TYPES[name] === 'code');
    expect(Object.keys(codes).sort()).toEqual(codeFields.sort());
  });

  it('labels every field', () => {
    expect(Object.keys(fields).sort()).toEqual(Object.keys(FIELD_TYPES).sort());
  });
});
