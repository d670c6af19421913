const NAME_PATTERN = /\/[^\0\t\n\f\r ()<>[\]{}/%]*/g;

/** ISO 32000-2 §7.3.5. */
export function decodeNameEscapes(name: string): string {
  if (!name.includes('#')) return name;
  return name.replace(/#([\da-f]{2})/gi, (_, hex) => String.fromCharCode(parseInt(hex, 16)));
}

/** Lists the names in content stream operators, and whatever resembles one in their strings. */
export function listNames(operators: string): string[] {
  return [...new Set(operators.match(NAME_PATTERN))].map((name) =>
    decodeNameEscapes(name.slice(1)),
  );
}
