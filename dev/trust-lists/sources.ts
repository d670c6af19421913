// The development entries import this module on a phone and in a browser: no Node imports.
import type { TrustListSource } from '@/core/trust-list/official-sources';
import type { Country } from '@/core/trust-list/schema';

export const TRUST_LIST_MODES = [
  'current',
  'higher_sequence',
  'lower_sequence',
  'bad_signature',
  'timeout',
] as const;
/** The `mode` query parameter of the stand-in server. */
export type TrustListMode = (typeof TRUST_LIST_MODES)[number];

/** SHA-256 of `trustListSigner` in dev/pki. */
const TEST_SIGNER_FINGERPRINT = '8f2d5cc31598380e9c5cbdf3496eef65154a6890f6ef5d06a3758da3307cf7e0';

const TEST_COUNTRIES: readonly Country[] = ['IT', 'RO'];

/** The sources `test-it` and `test-ro` on the stand-in server at `baseUrl`. */
export function createTestTrustListSources(baseUrl: string): TrustListSource[] {
  return TEST_COUNTRIES.map((country) => {
    const id = `test-${country.toLowerCase()}`;
    const url = `${baseUrl}/${id}.xml`;
    return { id, country, url, signerFingerprints: [TEST_SIGNER_FINGERPRINT] };
  });
}
