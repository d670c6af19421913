/** A difference between two revisions that is not harmless. */
export type Change =
  | { type: 'form_values'; fieldName: string }
  /** `fieldName` is set when the annotation is an existing field, which a signature can lock. */
  | { type: 'annotations'; fieldName?: string }
  /** Never permitted. `detail` names what changed, for debugging. */
  | { type: 'content'; detail: string };

/** In the catalog and the page tree. iText writes its version as `/ITXT`. */
export const METADATA_KEYS = ['Metadata', 'PieceInfo', 'LastModified', 'ITXT'];

export const ANNOTATION_CHANGE: Change = { type: 'annotations' };

export function createContentChange(detail: string): Change {
  return { type: 'content', detail };
}
