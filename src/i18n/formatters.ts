import { useTranslation } from 'react-i18next';

const MAX_FRACTION_DIGITS = 8;
const KIBIBYTE = 1024;

/** Each `time` is an ISO 8601 instant, shown in the phone's time zone. */
export interface Formatters {
  locale: string;
  /** 8 Jan 2027 */
  formatDate(time: string): string;
  /** 8 Jan */
  formatDayAndMonth(time: string): string;
  /** 16:42 */
  formatTime(time: string): string;
  /** 8 Jan 2027, 16:42 CET */
  formatDateTime(time: string): string;
  /** A `YYYY-MM-DD` date, which is the same day in every time zone. */
  formatCalendarDate(date: string): string;
  /** Keeps up to 8 decimals. */
  formatNumber(value: number | string): string;
  /** Keeps 2 to 8 decimals. A null or malformed `currency` gives the bare number. */
  formatAmount(amount: number | string, currency: string | null): string;
  formatFileSize(byteCount: number): string;
}

const localesByLanguage: Record<string, string> = { it: 'it-IT', ro: 'ro-RO' };

export function createFormatters(language: string): Formatters {
  const locale = localesByLanguage[language] ?? 'en-GB';

  function createDateFormatter(options: Intl.DateTimeFormatOptions): (time: string) => string {
    const format = new Intl.DateTimeFormat(locale, options);
    return (time) => format.format(new Date(time));
  }

  // Constructing an Intl format is slow on Hermes, and a long invoice formats many amounts.
  const amountFormats = new Map<string | null, Intl.NumberFormat>();
  function getAmountFormat(currency: string | null): Intl.NumberFormat {
    let format = amountFormats.get(currency);
    if (!format) {
      format = new Intl.NumberFormat(locale, {
        ...(currency && /^[A-Z]{3}$/.test(currency) && { style: 'currency', currency }),
        minimumFractionDigits: 2,
        maximumFractionDigits: MAX_FRACTION_DIGITS,
      });
      amountFormats.set(currency, format);
    }
    return format;
  }

  const numberFormat = new Intl.NumberFormat(locale, {
    maximumFractionDigits: MAX_FRACTION_DIGITS,
  });
  const dateOptions = { day: 'numeric', month: 'short', year: 'numeric' } as const;
  const timeOptions = { hour: '2-digit', minute: '2-digit' } as const;

  return {
    locale,
    formatDate: createDateFormatter(dateOptions),
    formatDayAndMonth: createDateFormatter({ day: 'numeric', month: 'short' }),
    formatTime: createDateFormatter(timeOptions),
    formatDateTime: createDateFormatter({ ...dateOptions, ...timeOptions, timeZoneName: 'short' }),
    formatCalendarDate: createDateFormatter({ ...dateOptions, timeZone: 'UTC' }),
    formatNumber: (value) => numberFormat.format(Number(value)),
    formatAmount: (amount, currency) => getAmountFormat(currency).format(Number(amount)),
    formatFileSize(byteCount) {
      const kibibyteCount = Math.ceil(byteCount / KIBIBYTE);
      if (kibibyteCount < KIBIBYTE) return `${numberFormat.format(kibibyteCount)}\u00A0KB`;
      return `${numberFormat.format(Number((kibibyteCount / KIBIBYTE).toFixed(1)))}\u00A0MB`;
    },
  };
}

const formattersByLanguage = new Map<string, Formatters>();

function getFormatters(language: string): Formatters {
  const formatters = formattersByLanguage.get(language) ?? createFormatters(language);
  formattersByLanguage.set(language, formatters);
  return formatters;
}

export function useFormatters(): Formatters {
  return getFormatters(useTranslation().i18n.language);
}
