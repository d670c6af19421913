const SLICE_LENGTH = 2 ** 16;

/**
 * `text.replace` for a global `pattern` that can match millions of times. An engine collects all
 * matches before it replaces one, which takes many times the memory of the text. Each slice ends
 * with a match, so no match of `pattern` may end inside another.
 */
export function replaceInSlices(
  text: string,
  pattern: RegExp,
  replaceMatch: (match: string) => string,
): string {
  if (text.length <= SLICE_LENGTH) return text.replace(pattern, replaceMatch);
  const slices: string[] = [];
  for (let start = 0; start < text.length;) {
    pattern.lastIndex = start + SLICE_LENGTH;
    const end = pattern.test(text) ? pattern.lastIndex : text.length;
    slices.push(text.slice(start, end).replace(pattern, replaceMatch));
    start = end;
  }
  return slices.join('');
}
