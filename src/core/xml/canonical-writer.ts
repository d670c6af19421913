import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

import { sliceCodePoints } from '../text/slice-code-points';

/** The number of characters in one part of the output. */
const PART_LENGTH = 2 ** 16;

/** Canonical XML §2.3. The ampersand comes first, since the other replacements contain it. */
const TEXT_ESCAPES = Object.entries({ '&': '&amp;', '<': '&lt;', '>': '&gt;', '\r': '&#xD;' });
const ATTRIBUTE_ESCAPES = Object.entries({
  '&': '&amp;',
  '<': '&lt;',
  '"': '&quot;',
  '\t': '&#x9;',
  '\n': '&#xA;',
  '\r': '&#xD;',
});

/** Encodes canonical XML as UTF-8 in small parts, so that the whole is never in memory. */
export class CanonicalWriter {
  private fragments: string[] = [];
  private pendingLength = 0;

  constructor(private readonly onPart: (part: Uint8Array) => void) {}

  writeMarkup(markup: string): void {
    this.fragments.push(markup);
    this.pendingLength += markup.length;
    if (this.pendingLength >= PART_LENGTH) this.flush();
  }

  writeText(text: string): void {
    // Without a JIT, four native searches are several times faster than one character class.
    const hasEscapes =
      text.includes('&') || text.includes('<') || text.includes('>') || text.includes('\r');
    if (hasEscapes || text.length > PART_LENGTH) this.writeEscaped(text, TEXT_ESCAPES);
    else this.writeMarkup(text);
  }

  writeAttribute(name: string, value: string): void {
    this.writeMarkup(` ${name}="`);
    this.writeEscaped(value, ATTRIBUTE_ESCAPES);
    this.writeMarkup('"');
  }

  flush(): void {
    this.onPart(utf8fromStringLoose(this.fragments.join('')));
    this.fragments = [];
    this.pendingLength = 0;
  }

  private writeEscaped(text: string, escapes: [string, string][]): void {
    for (let start = 0; start < text.length;) {
      let fragment = sliceCodePoints(text, start, start + PART_LENGTH);
      start += fragment.length;
      for (const escape of escapes) fragment = fragment.replaceAll(escape[0], escape[1]);
      this.writeMarkup(fragment);
    }
  }
}
