/** Entries of one size for consecutive object numbers (ISO 32000-2 §7.5.4). */
export interface Subsection {
  firstNumber: number;
  count: number;
  /** Of the first entry. */
  offset: number;
}

/** Locates the entries of a section without visiting each: a tagged PDF can have 200,000. */
export class EntryIndex {
  private readonly sortedSubsections: Subsection[];
  /** Set when subsections overlap, which rules out a binary search. The last entry applies. */
  private readonly subsectionsByNumber: Map<number, Subsection> | null;

  constructor(
    subsections: Subsection[],
    private readonly entrySize: number,
  ) {
    this.sortedSubsections = subsections
      .filter(({ count }) => count > 0)
      .sort((first, second) => first.firstNumber - second.firstNumber);
    const hasOverlap = this.sortedSubsections.some(
      ({ firstNumber, count }, index, sorted) =>
        firstNumber + count > (sorted[index + 1]?.firstNumber ?? Infinity),
    );
    this.subsectionsByNumber = hasOverlap ? mapByNumber(subsections) : null;
  }

  get hasDuplicates(): boolean {
    return this.subsectionsByNumber !== null;
  }

  listObjectNumbers(): number[] {
    return this.sortedSubsections.flatMap(listNumbers);
  }

  findOffset(objectNumber: number): number | null {
    const subsection =
      this.subsectionsByNumber?.get(objectNumber) ?? this.findSubsection(objectNumber);
    if (!subsection) return null;
    return subsection.offset + (objectNumber - subsection.firstNumber) * this.entrySize;
  }

  private findSubsection(objectNumber: number): Subsection | undefined {
    for (let low = 0, high = this.sortedSubsections.length; low < high;) {
      const middle = (low + high) >> 1;
      const subsection = this.sortedSubsections[middle];
      if (!subsection || objectNumber < subsection.firstNumber) high = middle;
      else if (objectNumber < subsection.firstNumber + subsection.count) return subsection;
      else low = middle + 1;
    }
    return undefined;
  }
}

function listNumbers({ firstNumber, count }: Subsection): number[] {
  return Array.from({ length: count }, (_, index) => firstNumber + index);
}

function mapByNumber(subsections: Subsection[]): Map<number, Subsection> {
  const subsectionsByNumber = new Map<number, Subsection>();
  for (const subsection of subsections) {
    for (const objectNumber of listNumbers(subsection)) {
      subsectionsByNumber.set(objectNumber, subsection);
    }
  }
  return subsectionsByNumber;
}
