/**
 * - `amount`, `decimal`, `rate`: an exact decimal string; a rate is a percentage.
 * - `date`: `YYYY-MM-DD`. `dateTime`: `YYYY-MM-DDThh:mm`, the issuer's local time.
 * - `code`: an entry of the code table that has the field's name.
 * - `taxId`, `address`: the element's children, joined into one line.
 */
export type FieldType =
  'text' | 'code' | 'amount' | 'decimal' | 'rate' | 'date' | 'dateTime' | 'taxId' | 'address';

/** Every FatturaPA element that is read, by its name in the official schemas. */
export const FIELD_TYPES = {
  // Transmission
  IdTrasmittente: 'taxId',
  ProgressivoInvio: 'text',
  FormatoTrasmissione: 'text',
  CodiceDestinatario: 'text',
  PECDestinatario: 'text',
  SoggettoEmittente: 'code',

  // Parties
  IdFiscaleIVA: 'taxId',
  CodiceFiscale: 'text',
  Denominazione: 'text',
  Nome: 'text',
  Cognome: 'text',
  Titolo: 'text',
  CodEORI: 'text',
  Sede: 'address',
  StabileOrganizzazione: 'address',
  RegimeFiscale: 'code',
  AlboProfessionale: 'text',
  ProvinciaAlbo: 'text',
  NumeroIscrizioneAlbo: 'text',
  DataIscrizioneAlbo: 'date',
  Ufficio: 'text',
  NumeroREA: 'text',
  CapitaleSociale: 'decimal',
  SocioUnico: 'code',
  StatoLiquidazione: 'code',
  Telefono: 'text',
  Fax: 'text',
  Email: 'text',
  RiferimentoAmministrazione: 'text',

  // Document
  TipoDocumento: 'code',
  Divisa: 'text',
  Data: 'date',
  Numero: 'text',
  Causale: 'text',
  Art73: 'code',
  IdDocumento: 'text',
  NumItem: 'text',
  CodiceCommessaConvenzione: 'text',
  CodiceCUP: 'text',
  CodiceCIG: 'text',
  RiferimentoNumeroLinea: 'text',
  RiferimentoFase: 'text',
  NumeroDDT: 'text',
  DataDDT: 'date',
  NumeroFatturaPrincipale: 'text',
  DataFatturaPrincipale: 'date',
  NumeroFR: 'text',
  DataFR: 'date',
  ElementiRettificati: 'text',
  TotalePercorso: 'text',

  // Transport
  NumeroLicenzaGuida: 'text',
  MezzoTrasporto: 'text',
  CausaleTrasporto: 'text',
  NumeroColli: 'text',
  UnitaMisuraPeso: 'text',
  PesoLordo: 'decimal',
  PesoNetto: 'decimal',
  DataOraRitiro: 'dateTime',
  DataInizioTrasporto: 'date',
  TipoResa: 'text',
  IndirizzoResa: 'address',
  DataOraConsegna: 'dateTime',

  // Lines
  NumeroLinea: 'decimal',
  TipoCessionePrestazione: 'code',
  CodiceTipo: 'text',
  CodiceValore: 'text',
  Descrizione: 'text',
  Quantita: 'decimal',
  UnitaMisura: 'text',
  DataInizioPeriodo: 'date',
  DataFinePeriodo: 'date',
  PrezzoUnitario: 'amount',
  Tipo: 'text',
  Percentuale: 'rate',
  Importo: 'amount',
  PrezzoTotale: 'amount',
  Aliquota: 'rate',
  AliquotaIVA: 'rate',
  Ritenuta: 'code',
  Natura: 'code',
  TipoDato: 'text',
  RiferimentoTesto: 'text',
  RiferimentoNumero: 'decimal',
  RiferimentoData: 'date',

  // VAT summary
  SpeseAccessorie: 'amount',
  Arrotondamento: 'amount',
  ImponibileImporto: 'amount',
  Imposta: 'amount',
  EsigibilitaIVA: 'code',
  RiferimentoNormativo: 'text',

  // Payment
  CondizioniPagamento: 'code',
  Beneficiario: 'text',
  ModalitaPagamento: 'code',
  DataRiferimentoTerminiPagamento: 'date',
  GiorniTerminiPagamento: 'text',
  DataScadenzaPagamento: 'date',
  ImportoPagamento: 'amount',
  CodUfficioPostale: 'text',
  CognomeQuietanzante: 'text',
  NomeQuietanzante: 'text',
  CFQuietanzante: 'text',
  TitoloQuietanzante: 'text',
  IstitutoFinanziario: 'text',
  IBAN: 'text',
  ABI: 'text',
  CAB: 'text',
  BIC: 'text',
  ScontoPagamentoAnticipato: 'amount',
  DataLimitePagamentoAnticipato: 'date',
  PenalitaPagamentiRitardati: 'amount',
  DataDecorrenzaPenale: 'date',
  CodicePagamento: 'text',

  // Total
  ImportoTotaleDocumento: 'amount',
  TipoRitenuta: 'code',
  ImportoRitenuta: 'amount',
  AliquotaRitenuta: 'rate',
  CausalePagamento: 'text',
  BolloVirtuale: 'text',
  ImportoBollo: 'amount',
  TipoCassa: 'code',
  AlCassa: 'rate',
  ImportoContributoCassa: 'amount',
  ImponibileCassa: 'amount',

  // Attachments
  NomeAttachment: 'text',
  AlgoritmoCompressione: 'text',
  FormatoAttachment: 'text',
  DescrizioneAttachment: 'text',
} as const satisfies Record<string, FieldType>;

export type FieldName = keyof typeof FIELD_TYPES;
