const MEBIBYTE = 2 ** 20;

export const MAX_FILE_SIZE = 50 * MEBIBYTE;
export const MAX_ENVELOPE_COUNT = 5;
/** Applies to ASN.1, XML and PDF object nesting. */
export const MAX_STRUCTURE_DEPTH = 64;
/** Elements in one ASN.1 value. It allows content of MAX_FILE_SIZE in chunks of 50 bytes. */
export const MAX_ELEMENT_COUNT = 2 ** 20;
export const MAX_SIGNER_COUNT = 100;
/** Read for one signer. Anyone can append timestamps, and each costs several signature checks. */
export const MAX_TIMESTAMP_COUNT = 20;
export const MAX_PATH_SIGNATURE_CHECK_COUNT = 100;
export const MAX_TRUST_LIST_SIZE = 20 * MEBIBYTE;
export const MAX_IMAGE_PIXEL_COUNT = 40_000_000;
