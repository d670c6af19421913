// Browsers and mail apps number a repeated download before its last extension, or after it.
const ENVELOPE_SUFFIX = /\s?(\(\d{1,4}\))?\.(p7m|p7s|pkcs7|csig|pem|b64)\s?(\(\d{1,4}\))?$/i;

/** The name of the enclosed document: `atto.pdf (1).p7m.p7m` gives `atto.pdf`. */
export function removeEnvelopeSuffixes(fileName: string): string {
  let name = fileName.trim();
  while (ENVELOPE_SUFFIX.test(name)) name = name.replace(ENVELOPE_SUFFIX, '');
  return name;
}

/** In lower case and without the dot; empty when the enclosed document's name has none. */
export function getInnerExtension(fileName: string): string {
  const match = /\.([a-z0-9]+)(\s?\(\d+\)|[-_]\d+)?$/i.exec(removeEnvelopeSuffixes(fileName));
  return match?.[1]?.toLowerCase() ?? '';
}
