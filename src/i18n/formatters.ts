import { useTranslation } from 'react-i18next';

import { createNumberFormatters, type NumberFormatters } from './number-formatters';

/** Each `time` is an ISO 8601 instant, shown in the phone's time zone. A date has no-break spaces. */
export interface Formatters extends NumberFormatters {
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
}

const localesByLanguage: Record<string, string> = { it: 'it-IT', ro: 'ro-RO' };

export function createFormatters(language: string): Formatters {
  const locale = localesByLanguage[language] ?? 'en-GB';

  function createDateFormatter(options: Intl.DateTimeFormatOptions): (time: string) => string {
    const format = new Intl.DateTimeFormat(locale, options);
    return (time) => format.format(new Date(time)).replaceAll(' ', '\u00A0');
  }

  const dateOptions = { day: 'numeric', month: 'short', year: 'numeric' } as const;
  const timeOptions = { hour: '2-digit', minute: '2-digit' } as const;
  const formatDate = createDateFormatter(dateOptions);
  const formatZonedTime = createDateFormatter({ ...timeOptions, timeZoneName: 'short' });

  return {
    formatDate,
    formatDayAndMonth: createDateFormatter({ day: 'numeric', month: 'short' }),
    formatTime: createDateFormatter(timeOptions),
    formatDateTime: (time) => `${formatDate(time)}, ${formatZonedTime(time)}`,
    formatCalendarDate: createDateFormatter({ ...dateOptions, timeZone: 'UTC' }),
    ...createNumberFormatters(locale),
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
