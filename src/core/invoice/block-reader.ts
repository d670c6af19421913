import { sanitizeText } from '../text/sanitize-text';
import { FIELD_TYPES, type FieldName, type FieldType } from './fields';
import { MAX_WARNING_COUNT, WarningLimitError } from './invoice-limits';
import type { DetailField } from './model';
import { parseDate, parseDateTime, parseDecimal } from './parse-values';
import { getChildElements, getElementText, type ParsedElement } from './parsed-element';
import type { ContentFault, InvoiceSection, InvoiceWarning, WarningLocation } from './warning';

/** The longest text of the schemas has 1,000 characters. */
const MAX_TEXT_LENGTH = 5000;
const MAX_QUOTED_VALUE_LENGTH = 40;
const REPLACEMENT_CHARACTER = '\uFFFD';

const VALUE_PARSERS: Partial<Record<FieldType, (text: string) => string | null>> = {
  amount: parseDecimal,
  decimal: parseDecimal,
  rate: parseDecimal,
  date: parseDate,
  dateTime: parseDateTime,
  code: (text) => text.toUpperCase(),
};

/** Reads the fields of one element and records what is wrong with them. */
export class BlockReader {
  constructor(
    private readonly element: ParsedElement,
    private readonly location: WarningLocation,
    private readonly warnings: InvoiceWarning[],
  ) {}

  /** The same block, reporting its warnings at another location. */
  withLocation(location: Partial<WarningLocation>): BlockReader {
    return new BlockReader(this.element, { ...this.location, ...location }, this.warnings);
  }

  /** Throws `WarningLimitError` past `MAX_WARNING_COUNT`. */
  addWarning(fault: ContentFault): void {
    if (this.warnings.length >= MAX_WARNING_COUNT) {
      throw new WarningLimitError(`Warning count exceeds ${MAX_WARNING_COUNT}`);
    }
    this.warnings.push({ ...fault, ...this.location });
  }

  getBlocks(name: string): BlockReader[] {
    return getChildElements(this.element, name).map(
      (child) => new BlockReader(child, this.location, this.warnings),
    );
  }

  /** An absent block reads as an empty one. */
  getBlock(name: string): BlockReader {
    return this.getBlocks(name)[0] ?? new BlockReader('', this.location, this.warnings);
  }

  /** An absent section gives one warning, instead of one for each of its fields. */
  requireSection(name: string, section: InvoiceSection): BlockReader {
    const parent = this.withLocation({ section });
    const [block] = parent.getBlocks(name);
    if (block) return block;
    parent.addWarning({ code: 'missing_section' });
    return new BlockReader('', parent.location, []);
  }

  hasField(name: FieldName): boolean {
    return getChildElements(this.element, name).some(
      (child) => typeof child !== 'string' || child.trim() !== '',
    );
  }

  /** Returns null when the field is absent, and null with a warning when it is unreadable. */
  readField(name: FieldName): string | null {
    const [child, duplicate] = getChildElements(this.element, name);
    if (duplicate !== undefined) this.addWarning({ code: 'duplicate_field', field: name });
    return child === undefined ? null : this.parseField(name, child);
  }

  requireField(name: FieldName): string | null {
    const warningCount = this.warnings.length;
    const value = this.readField(name);
    if (value === null && this.warnings.length === warningCount) {
      this.addWarning({ code: 'missing_field', field: name });
    }
    return value;
  }

  readRepeatedField(name: FieldName): string[] {
    return getChildElements(this.element, name).flatMap(
      (child) => this.parseField(name, child) ?? [],
    );
  }

  /** The fields that are present, in the order of `names`. */
  readDetails(names: readonly FieldName[]): DetailField[] {
    if (typeof this.element === 'string') return [];
    return names
      .filter((name) => this.hasField(name))
      .map((name) => ({ name, value: this.readField(name) }));
  }

  readRawText(name: string): string {
    return getElementText(getChildElements(this.element, name)[0] ?? '');
  }

  private parseField(name: FieldName, element: ParsedElement): string | null {
    const type = FIELD_TYPES[name];
    const text = formatElement(type, element);
    if (text === '') return null;

    const parseValue = VALUE_PARSERS[type];
    const value = parseValue ? parseValue(text) : text;
    if (value === null) {
      const quotedValue = truncateText(text, MAX_QUOTED_VALUE_LENGTH);
      this.addWarning({ code: 'invalid_value', field: name, value: quotedValue });
    } else if (value.includes(REPLACEMENT_CHARACTER)) {
      this.addWarning({ code: 'invalid_characters', field: name });
    }
    return value;
  }
}

function formatElement(type: FieldType, element: ParsedElement): string {
  if (type === 'address') return formatAddress(element);
  if (type === 'taxId') return readChild(element, 'IdPaese') + readChild(element, 'IdCodice');
  return readText(element);
}

/** In Italian postal order. The country is omitted when it is Italy. */
function formatAddress(element: ParsedElement): string {
  const province = readChild(element, 'Provincia');
  const country = readChild(element, 'Nazione');
  const segments = [
    [readChild(element, 'Indirizzo'), readChild(element, 'NumeroCivico')],
    [readChild(element, 'CAP'), readChild(element, 'Comune'), province && `(${province})`],
    [country === 'IT' ? '' : country],
  ];
  return segments
    .map((words) => words.filter(Boolean).join(' '))
    .filter(Boolean)
    .join(', ');
}

function readChild(element: ParsedElement, name: string): string {
  return readText(getChildElements(element, name)[0] ?? '');
}

function readText(element: ParsedElement): string {
  const text = sanitizeText(getElementText(element));
  return truncateText(text, MAX_TEXT_LENGTH);
}

function truncateText(text: string, maxLength: number): string {
  return text.length > maxLength ? `${text.slice(0, maxLength)}…` : text;
}
