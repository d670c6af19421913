import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Invoice, InvoiceFile } from '@/core/invoice/model';
import { getAttachmentSize } from '@/core/invoice/unpack-attachment';
import { joinParts } from '@/i18n/join-parts';

import type { Section } from './card-list';
import { DetailGroupView } from './details';
import { DisclosureRow } from './disclosure-row';
import { CreditNoteBanner, DocumentRow } from './document-row';
import { FileRow } from './file-row';
import { type InvoiceFormat } from './invoice-format';
import { InvoiceSelector } from './invoice-selector';
import { LineColumnTitles, LineRow } from './line-row';
import { PartyRow } from './party-row';
import { PaymentRow } from './payment-row';
import { rowStyles } from './row-styles';
import { listTotalEntries } from './total-entries';
import { TotalRow } from './total-row';
import { VatRow } from './vat-row';
import { WarningRow, WarningsHeading } from './warning-row';

// Long lists start shortened, so that the sections after them stay within reach.
const INITIAL_ROW_COUNTS = { warnings: 3, lines: 20 };

export type ExpandableSection = 'warnings' | 'document' | 'lines';

export interface SectionContext {
  file: InvoiceFile;
  invoiceIndex: number;
  format: InvoiceFormat;
  hasColumns: boolean;
  expandedSections: ReadonlySet<ExpandableSection>;
  toggleSection(section: ExpandableSection): void;
  selectInvoice(index: number): void;
  openAttachment(index: number): void;
}

/** The sections of the selected invoice, in display order. One without rows is not shown. */
export function buildSections(context: SectionContext): Section[] {
  const { file, invoiceIndex, selectInvoice } = context;
  const invoice = file.invoices[invoiceIndex];
  const selector = (
    <InvoiceSelector file={file} selectedIndex={invoiceIndex} onSelect={selectInvoice} />
  );
  const sections: Section[] = [
    { key: 'selector', isPlain: true, rows: file.invoices.length > 1 ? [selector] : [] },
    {
      key: 'creditNote',
      isPlain: true,
      rows: invoice?.isCreditNote ? [<CreditNoteBanner invoice={invoice} />] : [],
    },
    { key: 'warnings', rows: buildWarningRows(invoice, context) },
    {
      key: 'parties',
      rows: [
        <PartyRow section="supplier" party={file.supplier} />,
        <PartyRow section="customer" party={file.customer} />,
      ],
    },
  ];
  return invoice ? [...sections, ...buildBodySections(invoice, context)] : sections;
}

function buildBodySections(invoice: Invoice, context: SectionContext): Section[] {
  const { format, invoiceIndex, openAttachment } = context;
  const { payments } = invoice;
  const rowsBySection = [
    ['lines', buildLineRows(invoice, context)],
    ['vatSummary', invoice.vatSummary.map((entry) => <VatRow entry={entry} />)],
    [
      'payment',
      payments.map((payment, index) => (
        <PaymentRow payment={payment} index={index} paymentCount={payments.length} />
      )),
    ],
    ['total', listTotalEntries(invoice, format).map((entries) => <TotalRow entries={entries} />)],
    [
      'attachments',
      invoice.attachments.map((attachment, index) => (
        <FileRow
          name={attachment.name}
          description={attachment.description}
          size={getAttachmentSize(attachment)}
          onPress={() => openAttachment(index)}
        />
      )),
    ],
  ] as const;
  // The index in the key closes the disclosed details when another invoice is selected.
  return [
    { key: 'document', rows: buildDocumentRows(invoice, context) },
    ...rowsBySection.map(([name, rows]) => ({
      key: `${name}-${invoiceIndex}`,
      title: format.t(`sections.${name}`),
      rows,
    })),
  ];
}

function buildWarningRows(invoice: Invoice | undefined, context: SectionContext): ReactElement[] {
  const warnings = context.file.warnings.filter(
    ({ invoiceIndex }) => invoiceIndex === null || invoiceIndex === context.invoiceIndex,
  );
  if (warnings.length === 0) return [];
  const descriptions = new Map<number | null, string | null>(
    invoice?.lines.map((line) => [line.lineNumber, line.description]),
  );
  const rows = warnings.map((warning) => (
    <WarningRow warning={warning} lineDescription={descriptions.get(warning.lineNumber) ?? null} />
  ));
  return [<WarningsHeading count={warnings.length} />, ...shortenRows(rows, 'warnings', context)];
}

function buildDocumentRows(invoice: Invoice, context: SectionContext): ReactElement[] {
  const { t } = context.format;
  const mainRow = <DocumentRow invoice={invoice} />;
  if (invoice.details.length === 0) return [mainRow];

  const isExpanded = context.expandedSections.has('document');
  const groupNames = new Set(invoice.details.flatMap(({ name }) => name ?? []));
  const disclosedGroups = isExpanded ? invoice.details : [];
  return [
    mainRow,
    <DisclosureRow
      title={t('document.references')}
      subtitle={joinParts([...groupNames].map((name) => t(`groups.${name}`)))}
      isExpanded={isExpanded}
      onPress={() => context.toggleSection('document')}
    />,
    ...disclosedGroups.map((group) => (
      <View style={rowStyles.padded}>
        <DetailGroupView group={group} />
      </View>
    )),
  ];
}

function buildLineRows(invoice: Invoice, context: SectionContext): ReactElement[] {
  const { isSimplified } = context.file;
  // A simplified line has no quantity or price to put in columns.
  const hasColumns = context.hasColumns && !isSimplified && invoice.lines.length > 0;
  const rows = invoice.lines.map((line) => (
    <LineRow line={line} isSimplified={isSimplified} hasColumns={hasColumns} />
  ));
  return [...(hasColumns ? [<LineColumnTitles />] : []), ...shortenRows(rows, 'lines', context)];
}

function shortenRows(
  rows: ReactElement[],
  section: keyof typeof INITIAL_ROW_COUNTS,
  context: SectionContext,
): ReactElement[] {
  const initialCount = INITIAL_ROW_COUNTS[section];
  if (rows.length <= initialCount + 1 || context.expandedSections.has(section)) return rows;
  return [
    ...rows.slice(0, initialCount),
    <DisclosureRow
      title={context.format.t(`${section}.showAll`, { count: rows.length })}
      isExpanded={false}
      onPress={() => context.toggleSection(section)}
    />,
  ];
}
