import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/i18n/formatters';
import { useServices } from '@/services/services-context';
import type { HistoryEntry } from '@/stores/documents/schema';

import type { HistorySection } from './history-items';

interface RowTexts {
  /** The supplier and total of an invoice, else the signers. */
  summary: string;
  openedTime: string;
}

export function useRowTexts(entry: HistoryEntry, section: HistorySection): RowTexts {
  const { t } = useTranslation('home');
  const { formatAmount, formatDate, formatDayAndMonth, formatTime } = useFormatters();
  const { getCurrentTime } = useServices();

  function getInvoiceSummary(): string {
    if (!entry.invoice) return '';
    const { supplierName, invoiceCount, total, currency } = entry.invoice;
    const amount = total && formatAmount(total, currency);
    const detail = invoiceCount > 1 ? t('row.invoiceCount', { count: invoiceCount }) : amount;
    return [supplierName, detail].filter(Boolean).join(' · ');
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

  return { summary: getInvoiceSummary() || getSignerSummary(), openedTime: getOpenedTime() };
}
