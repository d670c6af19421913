export type TrustListErrorCode =
  | 'too_large'
  | 'malformed'
  | 'signature_invalid'
  | 'signer_not_pinned'
  | 'wrong_territory'
  | 'lower_sequence';

/** The refusal of a downloaded list. `code` selects the text that the user sees. */
export class TrustListError extends Error {
  override readonly name = 'TrustListError';

  constructor(
    readonly code: TrustListErrorCode,
    message: string,
  ) {
    super(message);
  }
}
