import type { BlockReader } from './block-reader';
import { createGroup, getFieldValue, readGroups } from './detail-groups';
import type { DetailGroup, Invoice } from './model';
import { readRelatedParty } from './read-parties';

const RELATED_DOCUMENT_GROUPS = [
  'DatiFattureCollegate',
  'DatiOrdineAcquisto',
  'DatiContratto',
  'DatiConvenzione',
  'DatiRicezione',
] as const;
const RELATED_DOCUMENT_FIELDS = [
  'IdDocumento',
  'Data',
  'CodiceCIG',
  'CodiceCUP',
  'NumItem',
  'CodiceCommessaConvenzione',
] as const;
const TRANSPORT_FIELDS = [
  'MezzoTrasporto',
  'CausaleTrasporto',
  'NumeroColli',
  'Descrizione',
  'PesoLordo',
  'PesoNetto',
  'UnitaMisuraPeso',
  'DataOraRitiro',
  'DataInizioTrasporto',
  'DataOraConsegna',
  'TipoResa',
  'IndirizzoResa',
] as const;

/** The documents that one invoice refers to, and its transport and vehicle data. */
export function readDocumentDetails(body: BlockReader): DetailGroup[] {
  const general = body.getBlock('DatiGenerali');
  return [
    ...createGroup(null, general.getBlock('DatiGeneraliDocumento').readDetails(['Art73'])),
    ...readGroups(general, 'DatiFatturaRettificata', ['NumeroFR', 'DataFR', 'ElementiRettificati']),
    ...RELATED_DOCUMENT_GROUPS.flatMap((name) =>
      readGroups(general, name, RELATED_DOCUMENT_FIELDS),
    ),
    ...readGroups(general, 'FatturaPrincipale', [
      'NumeroFatturaPrincipale',
      'DataFatturaPrincipale',
    ]),
    ...readGroups(general, 'DatiSAL', ['RiferimentoFase']),
    ...readGroups(general, 'DatiDDT', ['NumeroDDT', 'DataDDT']),
    ...readGroups(general, 'DatiTrasporto', TRANSPORT_FIELDS),
    ...readRelatedParty(general.getBlock('DatiTrasporto'), 'DatiAnagraficiVettore'),
    ...readGroups(body, 'DatiVeicoli', ['Data', 'TotalePercorso']),
  ];
}

export function listLinkedInvoices(details: DetailGroup[]): Invoice['linkedInvoices'] {
  return details
    .filter(({ name }) => name === 'DatiFattureCollegate' || name === 'DatiFatturaRettificata')
    .flatMap(({ fields }) => {
      const number = getFieldValue(fields, 'IdDocumento') ?? getFieldValue(fields, 'NumeroFR');
      const date = getFieldValue(fields, 'Data') ?? getFieldValue(fields, 'DataFR');
      return number === null ? [] : [{ number, date }];
    });
}

/** How the file was sent, which is the same for all its invoices. */
export function readTransmissionDetails(header: BlockReader): DetailGroup[] {
  const transmission = header.getBlock('DatiTrasmissione');
  return createGroup('DatiTrasmissione', [
    ...transmission.readDetails(['FormatoTrasmissione', 'ProgressivoInvio', 'IdTrasmittente']),
    ...transmission.getBlock('ContattiTrasmittente').readDetails(['Telefono', 'Email']),
    ...header.readDetails(['SoggettoEmittente']),
  ]);
}
