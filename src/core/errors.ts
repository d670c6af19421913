export type InspectionErrorCode =
  | 'unsupported_format'
  | 'malformed_input'
  | 'file_too_large'
  | 'detached_signature'
  | 'nesting_too_deep';

/** A limit that has no error code of its own. It accompanies `malformed_input`. */
export type ExceededLimit = 'structure_depth' | 'signer_count';

/** The refusal of a file. `code` and `exceededLimit` select the text that the user sees. */
export class InspectionError extends Error {
  override readonly name = 'InspectionError';

  constructor(
    readonly code: InspectionErrorCode,
    message: string,
    readonly exceededLimit: ExceededLimit | null = null,
  ) {
    super(message);
  }
}
