import type { FieldName } from './fields';
import type { InvoiceWarning } from './warning';

// Throughout this file, null means absent or unreadable, and dates are `YYYY-MM-DD`.

/** An exact decimal in plain notation, such as `-1234.50`. */
export type Decimal = string;

/** A secondary field. `FIELD_TYPES[name]` gives the format of `value`. */
export interface DetailField {
  name: FieldName;
  value: string | null;
}

export type DetailGroupName =
  | 'IscrizioneREA'
  | 'Contatti'
  | 'RappresentanteFiscale'
  | 'TerzoIntermediarioOSoggettoEmittente'
  | 'DatiTrasmissione'
  | 'DatiOrdineAcquisto'
  | 'DatiContratto'
  | 'DatiConvenzione'
  | 'DatiRicezione'
  | 'DatiFattureCollegate'
  | 'DatiFatturaRettificata'
  | 'FatturaPrincipale'
  | 'DatiSAL'
  | 'DatiDDT'
  | 'DatiTrasporto'
  | 'DatiAnagraficiVettore'
  | 'DatiVeicoli'
  | 'CodiceArticolo'
  | 'AltriDatiGestionali';

export interface DetailGroup {
  /** Null for the fields of the enclosing block itself. */
  name: DetailGroupName | null;
  fields: DetailField[];
}

export interface Party {
  name: string | null;
  /** With its country prefix. */
  vatId: string | null;
  fiscalCode: string | null;
  address: string | null;
  details: DetailGroup[];
}

/** A `ScontoMaggiorazione`. When both values are present, `amount` applies. */
export interface PriceAdjustment {
  type: 'discount' | 'surcharge' | null;
  percentage: Decimal | null;
  amount: Decimal | null;
}

export interface InvoiceLine {
  /** `NumeroLinea`, or the position from 1 when the line has none. */
  lineNumber: number;
  description: string | null;
  /** Tells an absent quantity, which counts as 1, from an unreadable one. */
  hasQuantity: boolean;
  quantity: Decimal | null;
  unit: string | null;
  unitPrice: Decimal | null;
  adjustments: PriceAdjustment[];
  vatRate: Decimal | null;
  vatNature: string | null;
  /** Includes VAT in a simplified invoice, and only there. */
  lineTotal: Decimal | null;
  /** The result of the line check, when it differs from `lineTotal`. */
  expectedTotal: Decimal | null;
  details: DetailGroup[];
}

export interface VatSummaryEntry {
  rate: Decimal | null;
  nature: string | null;
  taxable: Decimal | null;
  tax: Decimal | null;
  /** `EsigibilitaIVA`. */
  chargeability: string | null;
  legalReference: string | null;
  details: DetailGroup[];
}

/** One instalment, a `DettaglioPagamento`. */
export interface Payment {
  terms: string | null;
  method: string | null;
  amount: Decimal | null;
  /** Tells an absent due date from an unreadable one. */
  hasDueDate: boolean;
  dueDate: string | null;
  iban: string | null;
  details: DetailGroup[];
}

/** A pension fund contribution or a withholding. */
export interface Levy {
  type: string | null;
  rate: Decimal | null;
  amount: Decimal | null;
  details: DetailGroup[];
}

export interface InvoiceTotals {
  total: Decimal | null;
  isTotalCalculated: boolean;
  taxableTotal: Decimal | null;
  taxTotal: Decimal | null;
  /** The VAT that the customer pays to the treasury instead of the supplier. */
  splitPaymentTax: Decimal | null;
  pensionFunds: Levy[];
  withholdings: Levy[];
  /** A stamp duty can be declared without its amount. */
  stampDuty: { amount: Decimal | null } | null;
  adjustments: PriceAdjustment[];
  rounding: Decimal | null;
  /** Null unless it is known and differs from `total`. */
  payable: { amount: Decimal; isCalculated: boolean } | null;
}

export interface Attachment {
  name: string | null;
  description: string | null;
  format: string | null;
  compression: string | null;
  /** Without whitespace, and not yet validated. */
  base64: string;
}

export interface Invoice extends InvoiceTotals {
  supplier: Party;
  customer: Party;
  docType: string | null;
  isCreditNote: boolean;
  /** The earlier invoices that this one is linked to or corrects. */
  linkedInvoices: { number: string; date: string | null }[];
  number: string | null;
  date: string | null;
  currency: string | null;
  /** Every `Causale`, one per text line. */
  notes: string | null;
  details: DetailGroup[];
  lines: InvoiceLine[];
  mismatchedLineNumbers: number[];
  vatSummary: VatSummaryEntry[];
  payments: Payment[];
  attachments: Attachment[];
}

export interface InvoiceFile {
  /** `FormatoTrasmissione`, such as FPR12, FSM10 or SDI11. */
  version: string | null;
  isSimplified: boolean;
  supplier: Party;
  customer: Party;
  /** Empty when the file has no readable body. */
  invoices: Invoice[];
  /** Those of the file and of all its invoices. */
  warnings: InvoiceWarning[];
}
