/** A difference between two revisions that is not harmless. */
export type Change =
  | { type: 'form_values'; fieldName: string }
  | { type: 'annotations' }
  /** Never permitted. `detail` names the place, for debugging. */
  | { type: 'content'; detail: string };

export const ANNOTATION_CHANGE: Change = { type: 'annotations' };

export function createContentChange(detail: string): Change {
  return { type: 'content', detail };
}
