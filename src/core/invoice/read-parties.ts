import type { BlockReader } from './block-reader';
import { createGroup, readGroups } from './detail-groups';
import type { DetailField, DetailGroup, DetailGroupName, Party } from './model';

const PROFESSIONAL_FIELDS = [
  'RegimeFiscale',
  'AlboProfessionale',
  'ProvinciaAlbo',
  'NumeroIscrizioneAlbo',
  'DataIscrizioneAlbo',
] as const;
const REGISTER_FIELDS = [
  'Ufficio',
  'NumeroREA',
  'CapitaleSociale',
  'SocioUnico',
  'StatoLiquidazione',
] as const;

export function readSupplier(header: BlockReader): Party {
  const block = header.requireSection('CedentePrestatore', 'supplier');
  const headerBlock = header.withLocation({ section: 'supplier' });
  const identity = getIdentityBlock(block);
  return {
    name: requireName(getNameBlock(identity)),
    vatId: identity.requireField('IdFiscaleIVA'),
    fiscalCode: identity.readField('CodiceFiscale'),
    address: block.requireField('Sede'),
    details: [
      ...createGroup(null, [
        ...identity.readDetails(PROFESSIONAL_FIELDS),
        ...getNameBlock(identity).readDetails(['Titolo', 'CodEORI']),
        ...block.readDetails(['StabileOrganizzazione', 'RiferimentoAmministrazione']),
      ]),
      ...readGroups(block, 'IscrizioneREA', REGISTER_FIELDS),
      ...readGroups(block, 'Contatti', ['Telefono', 'Fax', 'Email']),
      // The representative is a child of the supplier only in a simplified invoice.
      ...readRelatedParty(block, 'RappresentanteFiscale'),
      ...readRelatedParty(headerBlock, 'RappresentanteFiscale'),
      ...readRelatedParty(headerBlock, 'TerzoIntermediarioOSoggettoEmittente'),
    ],
  };
}

export function readCustomer(header: BlockReader, isSimplified: boolean): Party {
  const block = header.requireSection('CessionarioCommittente', 'customer');
  const identity = block.getBlock(isSimplified ? 'IdentificativiFiscali' : 'DatiAnagrafici');
  const premises = isSimplified ? block.getBlock('AltriDatiIdentificativi') : block;
  const nameBlock = isSimplified ? premises : getNameBlock(identity);
  const transmission = header.withLocation({ section: 'customer' }).getBlock('DatiTrasmissione');
  return {
    // A simplified invoice may identify its customer by tax code alone.
    name: isSimplified ? readName(nameBlock) : requireName(nameBlock),
    vatId: identity.readField('IdFiscaleIVA'),
    fiscalCode: identity.readField('CodiceFiscale'),
    address: isSimplified ? premises.readField('Sede') : premises.requireField('Sede'),
    details: [
      ...createGroup(null, [
        ...transmission.readDetails(['CodiceDestinatario', 'PECDestinatario']),
        ...nameBlock.readDetails(['Titolo', 'CodEORI']),
        ...premises.readDetails(['StabileOrganizzazione']),
      ]),
      ...readRelatedParty(premises, 'RappresentanteFiscale'),
    ],
  };
}

/** A tax representative, a third-party issuer or a carrier. */
export function readRelatedParty(parent: BlockReader, name: DetailGroupName): DetailGroup[] {
  return parent.getBlocks(name).flatMap((block) => {
    const identity = getIdentityBlock(block);
    const nameBlock = getNameBlock(identity);
    const partyName = readName(nameBlock);
    const fields: DetailField[] = partyName ? [{ name: 'Denominazione', value: partyName }] : [];
    return createGroup(name, [
      ...fields,
      ...identity.readDetails(['IdFiscaleIVA', 'CodiceFiscale', 'NumeroLicenzaGuida']),
      ...nameBlock.readDetails(['Titolo', 'CodEORI']),
    ]);
  });
}

// Simplified invoices and a customer's representative omit these two wrapper elements.

function getIdentityBlock(party: BlockReader): BlockReader {
  return party.getBlocks('DatiAnagrafici')[0] ?? party;
}

function getNameBlock(identity: BlockReader): BlockReader {
  return identity.getBlocks('Anagrafica')[0] ?? identity;
}

function readName(block: BlockReader): string | null {
  const companyName = block.readField('Denominazione');
  if (companyName) return companyName;
  return [block.readField('Nome'), block.readField('Cognome')].filter(Boolean).join(' ') || null;
}

function requireName(block: BlockReader): string | null {
  const name = readName(block);
  if (name === null) block.addWarning({ code: 'missing_field', field: 'Denominazione' });
  return name;
}
