import type { HistoryEntry } from '@/stores/documents/schema';

export type HistorySection = 'today' | 'yesterday' | 'earlier';

export interface HistoryItem {
  entry: HistoryEntry;
  section: HistorySection;
  isFirstInSection: boolean;
  isLastInSection: boolean;
}

function getStartOfDay(time: Date, dayOffset: number): string {
  return new Date(time.getFullYear(), time.getMonth(), time.getDate() + dayOffset).toISOString();
}

/** Groups `entries`, which are newest first, by the local day on which they were opened. */
export function createHistoryItems(
  entries: readonly HistoryEntry[],
  currentTime: Date,
): HistoryItem[] {
  const startOfToday = getStartOfDay(currentTime, 0);
  const startOfYesterday = getStartOfDay(currentTime, -1);

  function getSection({ source }: HistoryEntry): HistorySection {
    if (source.importedAt >= startOfToday) return 'today';
    return source.importedAt >= startOfYesterday ? 'yesterday' : 'earlier';
  }

  const sections = entries.map(getSection);
  return entries.map((entry, index) => {
    const section = getSection(entry);
    return {
      entry,
      section,
      isFirstInSection: sections[index - 1] !== section,
      isLastInSection: sections[index + 1] !== section,
    };
  });
}
