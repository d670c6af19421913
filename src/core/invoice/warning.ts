import type { FieldName } from './fields';

export type InvoiceSection =
  | 'supplier'
  | 'customer'
  | 'document'
  | 'lines'
  | 'vatSummary'
  | 'payment'
  | 'total'
  | 'attachments';

/** A fault of the XML itself. `sourceLineNumber` counts the text lines of the file from 1. */
export type MarkupFault =
  | { code: 'malformed_xml'; sourceLineNumber: number }
  | {
      code:
        'truncated_xml' | 'nesting_too_deep' | 'unreadable_xml' | 'too_large' | 'doctype_ignored';
    };

export type ContentFault =
  | { code: 'missing_section' }
  | { code: 'missing_field' | 'duplicate_field' | 'invalid_characters'; field: FieldName }
  | { code: 'invalid_value'; field: FieldName; value: string }
  | { code: 'line_total_mismatch'; lineTotal: string; expectedTotal: string };

export interface WarningLocation {
  /** Null when the warning concerns every invoice of the file. */
  invoiceIndex: number | null;
  section: InvoiceSection | null;
  lineNumber: number | null;
}

export type InvoiceWarning = (MarkupFault | ContentFault) & WarningLocation;

export const FILE_LOCATION: WarningLocation = {
  invoiceIndex: null,
  section: null,
  lineNumber: null,
};
