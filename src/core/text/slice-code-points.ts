/** Like `slice`, but ends early rather than inside a surrogate pair. */
export function sliceCodePoints(text: string, start: number, end: number): string {
  const splitsPair = (text.codePointAt(end - 1) ?? 0) > 0xffff;
  return text.slice(start, splitsPair ? end - 1 : end);
}
