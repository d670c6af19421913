/** Controls, direction marks and overrides, and invisible characters that can disguise a name. */
const HIDDEN_CHARACTERS =
  // eslint-disable-next-line no-control-regex
  /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u206f\ufeff\ufff9-\ufffb]/g;

/** Makes untrusted text safe to show on one line: removes hidden characters, collapses whitespace. */
export function sanitizeText(text: string): string {
  return text.replace(HIDDEN_CHARACTERS, '').replace(/\s+/g, ' ').trim();
}
