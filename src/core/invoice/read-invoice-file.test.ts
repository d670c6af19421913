import {
  buildAttachment,
  buildBody,
  buildInvoice,
  buildInvoiceFile,
  buildLine,
  SAMPLE_IBAN,
} from '../../../dev/fixtures/invoice/build-invoice';
import { buildAddress, COMPANY_SUPPLIER } from '../../../dev/fixtures/invoice/parties';
import {
  buildCreditNote,
  buildInvoiceBatch,
  buildOrdinaryInvoice,
  buildProfessionalFeeInvoice,
  buildSimplifiedInvoice,
} from '../../../dev/fixtures/invoice/sample-invoices';
import { readInvoiceFile } from './read-invoice-file';

const readInvoice = (text) => readInvoiceFile(text).invoices[0];
const findGroup = (details, name) => {
  const { fields } = details.find((group) => group.name === name);
  return Object.fromEntries(fields.map((field) => [field.name, field.value]));
};

describe('detection', () => {
  it.each([
    ['a UBL invoice', '<Invoice xmlns="urn:oasis:names:specification:ubl:schema:xsd:Invoice-2"/>'],
    ['a longer root name', '<FatturaElettronicaHeader/>'],
    ['an invoice inside another root', '<Lotto><FatturaElettronica/></Lotto>'],
    ['a root name inside a comment', '<!-- <FatturaElettronica> --><Ricevuta/>'],
    ['a root name inside an entity', '<!DOCTYPE a [<!ENTITY b "<FatturaElettronica>">]><a/>'],
    ['an empty text', ''],
  ])('returns null for %s', (_, text) => {
    expect(readInvoiceFile(text)).toBeNull();
  });

  it('reads version 1.1', () => {
    const text = buildInvoice()
      .replaceAll('FPR12', 'SDI11')
      .replace(/xmlns:p="[^"]+"/, 'xmlns:p="http://www.fatturapa.gov.it/sdi/fatturapa/v1.1"');
    expect(readInvoiceFile(text)).toMatchObject({ version: 'SDI11', warnings: [] });
  });
});

describe('parties', () => {
  it('reads a company, keeping the leading zero of its VAT number', () => {
    expect(readInvoice(buildOrdinaryInvoice()).supplier).toMatchObject({
      name: 'Alfa Impianti S.r.l.',
      vatId: 'IT01234567890',
      fiscalCode: null,
      address: 'Via Roma 12, 20121 Milano (MI)',
    });
  });

  it('joins the given name and surname of a person', () => {
    expect(readInvoice(buildProfessionalFeeInvoice()).supplier.name).toBe('Giulia Ferrarò');
  });

  it('names the country of a foreign address', () => {
    const Sede = { ...buildAddress('Strada Mare', '5', '00000', 'Cluj', undefined), Nazione: 'RO' };
    const header = { CedentePrestatore: { ...COMPANY_SUPPLIER, Sede } };
    const { supplier } = readInvoice(buildInvoiceFile({ header, bodies: [buildBody()] }));
    expect(supplier.address).toBe('Strada Mare 5, 00000 Cluj, RO');
  });

  it.each(['RappresentanteFiscale', 'TerzoIntermediarioOSoggettoEmittente'])(
    'lists %s among the details of the supplier',
    (name) => {
      const DatiAnagrafici = {
        IdFiscaleIVA: { IdPaese: 'IT', IdCodice: '00112233445' },
        Anagrafica: { Denominazione: 'Delta Servizi' },
      };
      const text = buildInvoiceFile({
        header: { [name]: { DatiAnagrafici } },
        bodies: [buildBody()],
      });
      expect(findGroup(readInvoice(text).supplier.details, name)).toEqual({
        Denominazione: 'Delta Servizi',
        IdFiscaleIVA: 'IT00112233445',
      });
    },
  );

  it('lists the recipient code among the details of the customer', () => {
    const { details } = readInvoice(buildOrdinaryInvoice()).customer;
    expect(findGroup(details, null)).toEqual({ CodiceDestinatario: 'K7X2M9A' });
  });
});

describe('document', () => {
  it('reads the type, number, date and currency', () => {
    expect(readInvoice(buildOrdinaryInvoice())).toMatchObject({
      docType: 'TD01',
      isCreditNote: false,
      number: '142/2027',
      date: '2027-01-08',
      currency: 'EUR',
    });
  });

  it('recognizes a credit note', () => {
    expect(readInvoice(buildCreditNote()).isCreditNote).toBe(true);
  });

  it('reads every invoice of a file', () => {
    const { invoices } = readInvoiceFile(buildInvoiceBatch());
    expect(invoices.map(({ number }) => number)).toEqual(['142/2027', '143/2027', 'NC 3/2027']);
  });

  it('joins repeated Causale elements', () => {
    const text = buildInvoice({ document: { Causale: ['Prima parte', 'Seconda parte'] } });
    expect(readInvoice(text).notes).toBe('Prima parte\nSeconda parte');
  });

  it('reads a contract with its CIG and the lines that it refers to', () => {
    const DatiContratto = {
      RiferimentoNumeroLinea: ['1', '3'],
      IdDocumento: '007',
      CodiceCIG: 'Z1A2B3C4D5',
    };
    const { details } = readInvoice(buildInvoice({ references: { DatiContratto } }));
    expect(findGroup(details, 'DatiContratto')).toEqual({
      IdDocumento: '007',
      CodiceCIG: 'Z1A2B3C4D5',
      RiferimentoNumeroLinea: '1, 3',
    });
  });

  it('keeps the local time of a delivery', () => {
    const DatiTrasporto = { DataOraConsegna: '2027-01-07T23:30:12.000-05:00' };
    const { details } = readInvoice(buildInvoice({ references: { DatiTrasporto } }));
    expect(findGroup(details, 'DatiTrasporto')).toEqual({ DataOraConsegna: '2027-01-07T23:30' });
  });
});

describe('lines, payments and attachments', () => {
  it('reads a line with its discount', () => {
    expect(readInvoice(buildOrdinaryInvoice()).lines[0]).toMatchObject({
      lineNumber: 1,
      description: 'Climatizzatore 12000 BTU',
      quantity: '2.00',
      unitPrice: '1500.00',
      adjustments: [{ type: 'discount', percentage: '10.00', amount: null }],
      vatRate: '22.00',
      lineTotal: '2700.00',
    });
  });

  it('keeps all 8 decimals of a price that a float cannot hold', () => {
    const lines = [buildLine({ PrezzoUnitario: '99999999999.12345678' })];
    expect(readInvoice(buildInvoice({ lines })).lines[0].unitPrice).toBe('99999999999.12345678');
  });

  it('reads every instalment', () => {
    expect(readInvoice(buildProfessionalFeeInvoice()).payments).toMatchObject([
      {
        terms: 'TP01',
        method: 'MP05',
        amount: '1292.84',
        dueDate: '2027-01-31',
        iban: SAMPLE_IBAN,
      },
      { terms: 'TP01', dueDate: '2027-02-28' },
    ]);
  });

  it('reads an attachment whose base64 has line breaks', () => {
    const attachments = [buildAttachment('a.txt', Uint8Array.of(97), { FormatoAttachment: 'TXT' })];
    expect(
      readInvoice(buildInvoice({ attachments }).replace('YQ==', '\n YQ\r\n==')).attachments,
    ).toEqual([
      { name: 'a.txt', description: null, format: 'TXT', compression: null, base64: 'YQ==' },
    ]);
  });
});

describe('simplified invoice', () => {
  it('accepts a customer known only by fiscal code', () => {
    expect(readInvoiceFile(buildSimplifiedInvoice())).toMatchObject({
      isSimplified: true,
      customer: { name: null, fiscalCode: 'BNCMRC75C12G702Y' },
      warnings: [],
    });
  });

  it('numbers the lines by position', () => {
    expect(readInvoice(buildSimplifiedInvoice()).lines).toMatchObject([
      { lineNumber: 1, lineTotal: '68.20', vatRate: '10.00' },
      { lineNumber: 2, lineTotal: '18.30', vatRate: null },
    ]);
  });
});
