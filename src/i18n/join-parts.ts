/** Joins the parts of a caption that are present. The no-break space keeps a separator from starting a line. */
export function joinParts(parts: (string | null | false | undefined)[]): string {
  return parts.filter(Boolean).join('\u00A0· ');
}
