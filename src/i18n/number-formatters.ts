import Big from 'big.js';

const MAX_FRACTION_DIGITS = 8;
const CENT_DIGIT_COUNT = 2;
const KIBIBYTE = 1024;
const MINUS_SIGN = '−';

/** A string argument is a decimal with a point, as in `-1234.50`. */
export interface NumberFormatters {
  /** Keeps up to 8 decimals. */
  formatNumber(value: number | string): string;
  /** Keeps 2 to 8 decimals. A null or malformed `currency` gives the bare number. */
  formatAmount(amount: number | string, currency: string | null): string;
  formatFileSize(byteCount: number): string;
}

/**
 * Intl supplies the separators and the currency's position, but not the digits: on Hermes it takes
 * only a double, and cannot be told to group an Italian `4.392,00`.
 */
export function createNumberFormatters(locale: string): NumberFormatters {
  const [groupSeparator = ',', decimalSeparator = '.'] =
    new Intl.NumberFormat(locale).format(11111.5).match(/\D/g) ?? [];

  // Constructing an Intl format is slow on Hermes, and a long invoice formats many amounts.
  const templatesByCurrency = new Map<string, string>();

  /** One unit of `currency`, such as `€1` or `1 €`. */
  function getCurrencyTemplate(currency: string): string {
    const template =
      templatesByCurrency.get(currency) ??
      new Intl.NumberFormat(locale, {
        style: 'currency',
        currency,
        minimumFractionDigits: 0,
        maximumFractionDigits: 0,
      }).format(1);
    templatesByCurrency.set(currency, template);
    return template;
  }

  function formatDecimal(value: number | string, minFractionDigits = 0, template = '1'): string {
    const decimal = new Big(value).round(MAX_FRACTION_DIGITS);
    const [integerDigits = '', fractionDigits = ''] = decimal.abs().toFixed().split('.');
    const integer = integerDigits.replace(/\B(?=(\d{3})+$)/g, groupSeparator);
    const fraction = fractionDigits.padEnd(minFractionDigits, '0');
    const digits = fraction ? integer + decimalSeparator + fraction : integer;
    return (decimal.lt(0) ? MINUS_SIGN : '') + template.replace('1', digits);
  }

  return {
    formatNumber: (value) => formatDecimal(value),
    formatAmount(amount, currency) {
      const hasCurrency = currency !== null && /^[A-Z]{3}$/.test(currency);
      const template = hasCurrency ? getCurrencyTemplate(currency) : undefined;
      return formatDecimal(amount, CENT_DIGIT_COUNT, template);
    },
    formatFileSize(byteCount) {
      const kibibyteCount = Math.ceil(byteCount / KIBIBYTE);
      if (kibibyteCount < KIBIBYTE) return `${formatDecimal(kibibyteCount)}\u00A0KB`;
      return `${formatDecimal((kibibyteCount / KIBIBYTE).toFixed(1))}\u00A0MB`;
    },
  };
}
