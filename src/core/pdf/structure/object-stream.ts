import { type Budget, createPdfError, STEPS_PER_PARSED_VALUE } from '../budget';
import { type IndirectObject, type PdfDictionary, PdfReference, toNumber } from '../syntax/objects';
import { Parser } from '../syntax/parser';

/** The compressed objects of one stream (ISO 32000-2 §7.5.7), parsed on demand. */
export class ObjectStream {
  readonly objectNumbers: number[] = [];
  private readonly offsets: number[] = [];
  private readonly objects = new Map<number, IndirectObject>();
  private readonly hasDuplicates: boolean;

  constructor(
    private readonly container: IndirectObject,
    dictionary: PdfDictionary,
    private readonly data: Uint8Array,
    private readonly budget: Budget,
  ) {
    const count = toNumber(dictionary.get('N'));
    const firstOffset = toNumber(dictionary.get('First'));
    if (count === null || firstOffset === null) {
      throw createPdfError(`PDF object stream at ${container.start} lacks /N or /First`);
    }
    const parser = new Parser(data, 0, budget);
    while (this.offsets.length < count) {
      budget.countSteps(STEPS_PER_PARSED_VALUE);
      const objectNumber = parser.readInteger();
      const offset = parser.readInteger();
      if (objectNumber === null || offset === null) break;
      this.objectNumbers.push(objectNumber);
      this.offsets.push(firstOffset + offset);
    }
    // Some viewers select an object by its number and others by its index.
    this.hasDuplicates = new Set(this.objectNumbers).size < this.objectNumbers.length;
  }

  readObject(objectNumber: number, statedIndex: number): IndirectObject | null {
    const isIndexCorrect = this.objectNumbers[statedIndex] === objectNumber;
    if (!isIndexCorrect) this.budget.countScannedBytes(this.objectNumbers.length);
    const index = isIndexCorrect ? statedIndex : this.objectNumbers.indexOf(objectNumber);
    const offset = this.offsets[index];
    if (offset === undefined) return null;

    let object = this.objects.get(index);
    if (!object) {
      const parser = new Parser(this.data, offset, this.budget);
      const value = parser.readValue();
      const isAmbiguous = parser.isAmbiguous || this.container.isAmbiguous || this.hasDuplicates;
      const { start, end } = this.container;
      const streamNumber = this.container.reference.number;
      const reference = new PdfReference(objectNumber, 0);
      object = {
        reference,
        value,
        references: parser.references,
        start,
        end,
        streamNumber,
        isAmbiguous,
      };
      this.objects.set(index, object);
    }
    return object;
  }
}
