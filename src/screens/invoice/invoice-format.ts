import type { TFunction } from 'i18next';
import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { FIELD_TYPES, type FieldName } from '@/core/invoice/fields';
import type { Decimal, DetailField } from '@/core/invoice/model';
import { useFormatters } from '@/i18n/formatters';

/** The currency of the invoice on screen. */
export const CurrencyContext = createContext<string | null>(null);

/** Each function gives the word for "missing" when its value is null. */
export interface InvoiceFormat {
  t: TFunction<'invoice'>;
  formatAmount(amount: Decimal | null): string;
  formatNumber(value: Decimal | null): string;
  formatRate(rate: Decimal | null): string;
  formatDate(date: string | null): string;
  /** The meaning of a code, followed by the code. An unknown code shows as itself. */
  formatCode(table: FieldName, code: string | null): string;
  /** The meaning alone. An unknown code shows as itself. */
  describeCode(table: FieldName, code: string | null): string;
  formatField(field: DetailField): string;
}

export function useInvoiceFormat(): InvoiceFormat {
  const { t, i18n } = useTranslation('invoice');
  const formatters = useFormatters();
  const currency = useContext(CurrencyContext);

  const handleMissing = (format: (value: string) => string) => (value: string | null) =>
    value === null ? t('missing') : format(value);

  const formatAmount = handleMissing((amount) => formatters.formatAmount(amount, currency));
  const formatNumber = handleMissing(formatters.formatNumber);
  const formatRate = handleMissing((rate) => `${formatNumber(rate)}%`);
  const formatDate = handleMissing(formatters.formatCalendarDate);

  function describeCode(table: FieldName, code: string | null): string {
    if (code === null) return t('missing');
    // The code comes from the file, so it is never made part of a translation key.
    const meanings = i18n.getResource(i18n.language, 'invoice', `codes.${table}`);
    return typeof meanings?.[code] === 'string' ? meanings[code] : code;
  }

  function formatCode(table: FieldName, code: string | null): string {
    const meaning = describeCode(table, code);
    // Codes such as SI or LN say nothing more than their meaning.
    return code !== null && meaning !== code && /\d/.test(code) ? `${meaning} (${code})` : meaning;
  }

  function formatField({ name, value }: DetailField): string {
    if (value === null) return t('missing');
    switch (FIELD_TYPES[name]) {
      case 'amount':
        return formatAmount(value);
      case 'decimal':
        return formatNumber(value);
      case 'rate':
        return formatRate(value);
      case 'code':
        return formatCode(name, value);
      case 'date':
      case 'dateTime': {
        const [date = '', time] = value.split('T');
        return time ? `${formatDate(date)}, ${time}` : formatDate(date);
      }
      default:
        return value;
    }
  }

  return {
    t,
    formatAmount,
    formatNumber,
    formatRate,
    formatDate,
    formatCode,
    describeCode,
    formatField,
  };
}
