export type ImageErrorCode = 'damaged' | 'too_large' | 'unsupported';

/** The refusal of an image or of one TIFF page. `code` selects the text that the user sees. */
export class ImageError extends Error {
  override readonly name = 'ImageError';

  constructor(
    readonly code: ImageErrorCode,
    message: string,
  ) {
    super(message);
  }
}
