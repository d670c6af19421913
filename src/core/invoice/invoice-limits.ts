// The exchange system accepts files of 5 MB, which stay within every limit here.

/** An invoice of 9,999 lines has about 160,000 tags. */
export const MAX_TAG_COUNT = 500_000;
/** 50 MB of base64 has about 800,000 lines, and each can end in two character references. */
export const MAX_REFERENCE_COUNT = 2_000_000;
export const MAX_SOURCE_LINE_COUNT = 2_000_000;
/** Without the text of attachments, which the parser does not read. */
export const MAX_PARSED_LENGTH = 2 ** 23;
/** An empty line or invoice is one tag, but has several warnings. */
export const MAX_WARNING_COUNT = 200_000;

export class WarningLimitError extends Error {
  override readonly name = 'WarningLimitError';
}

/** Counts the characters that each cost an allocation, also inside comments and CDATA. */
export function exceedsCharacterLimits(text: string): boolean {
  return (
    exceedsCount(text, '<', MAX_TAG_COUNT) ||
    exceedsCount(text, '&', MAX_REFERENCE_COUNT) ||
    exceedsCount(text, '\n', MAX_SOURCE_LINE_COUNT)
  );
}

function exceedsCount(text: string, character: string, maxCount: number): boolean {
  if (text.length <= maxCount) return false;
  let count = 0;
  for (
    let index = text.indexOf(character);
    index >= 0;
    index = text.indexOf(character, index + 1)
  ) {
    if (++count > maxCount) return true;
  }
  return false;
}
