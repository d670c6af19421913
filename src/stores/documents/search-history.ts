import type { HistoryEntry } from './schema';

const COMBINING_MARKS = /[\u0300-\u036f]/g;

// Entries are immutable, so each is normalized once however many keystrokes follow.
const searchTexts = new WeakMap<HistoryEntry, string>();

function normalizeText(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARKS, '').replace(/’/g, "'").toLowerCase();
}

function getSearchText(entry: HistoryEntry): string {
  let text = searchTexts.get(entry);
  if (text === undefined) {
    const { source, signerNames, invoice } = entry;
    const invoiceValues = [invoice?.supplierName, invoice?.number, invoice?.total];
    const commaTotal = invoice?.total?.replace('.', ',');
    text = normalizeText(
      [source.fileName, ...signerNames, ...invoiceValues, commaTotal].join('\n'),
    );
    searchTexts.set(entry, text);
  }
  return text;
}

/** `4.392,00` and `4,392.00` match the stored total, which has no grouping. */
function removeDigitGrouping(word: string): string {
  return word.replace(/(\d)[.,](?=\d{3})/g, '$1');
}

/** The entries that contain every word of `query`, ignoring case and accents. */
export function searchHistory(entries: readonly HistoryEntry[], query: string): HistoryEntry[] {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  const spellings = words.map((word) => [word, removeDigitGrouping(word)] as const);
  return entries.filter((entry) =>
    spellings.every(([word, ungroupedWord]) => {
      const text = getSearchText(entry);
      return text.includes(word) || text.includes(ungroupedWord);
    }),
  );
}
