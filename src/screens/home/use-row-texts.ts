import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/i18n/formatters';
import { useServices } from '@/services/services-context';
import type { HistoryEntry } from '@/stores/documents/schema';

import type { HistorySection } from './history-items';

export interface RowTexts {
  /** The supplier of an invoice, else the signers. */
  party: string;
  /** The total of an invoice, or the number of invoices in the file. */
  invoiceDetail: string | null;
  openedTime: string;
}

export function useRowTexts(entry: HistoryEntry, section: HistorySection): RowTexts {
  const { t } = useTranslation('home');
  const { formatAmount, formatDate, formatDayAndMonth, formatTime } = useFormatters();
  const { getCurrentTime } = useServices();

  function getInvoiceDetail(): string | null {
    if (!entry.invoice) return null;
    const { invoiceCount, total, currency } = entry.invoice;
    if (invoiceCount > 1) return t('row.invoiceCount', { count: invoiceCount });
    return total && formatAmount(total, currency);
  }

  function getSignerSummary(): string {
    const [name, ...otherNames] = entry.signerNames;
    if (!name) return t(entry.verdict === 'unsigned' ? 'row.noSigner' : 'row.unknownSigner');
    if (otherNames.length === 0) return name;
    return t('row.signerAndOthers', { name, count: otherNames.length });
  }

  function getOpenedTime(): string {
    const { importedAt } = entry.source;
    if (section !== 'earlier') return formatTime(importedAt);
    const isThisYear = new Date(importedAt).getFullYear() === getCurrentTime().getFullYear();
    return isThisYear ? formatDayAndMonth(importedAt) : formatDate(importedAt);
  }

  return {
    party: entry.invoice?.supplierName || getSignerSummary(),
    invoiceDetail: getInvoiceDetail(),
    openedTime: getOpenedTime(),
  };
}
