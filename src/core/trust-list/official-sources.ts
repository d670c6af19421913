import type { Country } from './schema';

export interface TrustListSource {
  id: string;
  country: Country;
  url: string;
  /** Lower-case hexadecimal SHA-256 of each certificate that may sign the list. */
  signerFingerprints: readonly string[];
}

/**
 * The addresses and unexpired signers in the EU list of trusted lists no. 398 (2026-11-09).
 * docs/trust-lists.md says how to renew them.
 */
export const OFFICIAL_TRUST_LIST_SOURCES: readonly TrustListSource[] = [
  {
    id: 'it',
    country: 'IT',
    url: 'https://eidas.agid.gov.it/TL/TSL-IT.xml',
    signerFingerprints: [
      'ddf02ac377a55fbda3709158a15fe1a10330743413ff1de72a91edb6ee285661',
      '504df2989c61767678428d20092e81b6a39f92c7ea57f14c4c4b8dde6c2eea4d',
    ],
  },
  {
    id: 'ro',
    country: 'RO',
    url: 'https://trustedlist.adr.gov.ro/trustedlist.xml',
    signerFingerprints: [
      'f00b4897d03b1fe99efe5b016f7173146862b749ed46a757de3052a33c855048',
      'a1febe0887324ce41f2822e3603ae5be8a6289c1809bad50b72beff2f604a197',
      '02eaf0092be08825f0219e3dd168e991ce44ed2cb31a90707163c9332094c252',
      'f82769a21b6ab4ed6cbf7dc3c1cb802a30c62df60e7ef61f805b011b3e51cac1',
    ],
  },
];
