import { CURRENCY_CODES } from './currencies';
import { type DecimalInputError, parseDecimalInput } from './decimal-input';

/** The exclusive upper limit of one amount: 100,000,000.00. Totals may exceed it. */
export const AMOUNT_LIMIT_CENTS = 100_000_000 * 100;

export type AmountInputError = DecimalInputError | 'zero' | 'tooLarge';
export type AmountInputResult = { amountCents: number } | { error: AmountInputError };

/** Currency codes, symbols and common abbreviations. Multipliers such as "k" or "만" are absent. */
const CURRENCY_PATTERN = new RegExp(
  [
    ...CURRENCY_CODES,
    '(?:[a-z]{1,2})?[$¥]|[$][a-z]{2}',
    '[£֏฿\\u20a0-\\u20c0원円元]',
    '(?:kr|fr|rs|rp|rm|zł|kč|ft|lei|лв|руб|грн|tl|r|s/)\\.?',
    'dollars?|euros?|pounds?|won|yen',
  ].join('|'),
);

export function parseAmountInput(text: string, locale: string): AmountInputResult {
  const result = parseDecimalInput(text, locale, CURRENCY_PATTERN);
  if ('error' in result) return result;
  if (result.hundredths === 0) return { error: 'zero' };
  if (result.hundredths >= AMOUNT_LIMIT_CENTS) return { error: 'tooLarge' };
  return { amountCents: result.hundredths };
}

export interface MoneyFormatter {
  currencySymbol: string;
  /** Exact. A currency without a minor unit shows decimals only if the amount has some. */
  formatMoney(cents: number): string;
  /** Like `formatMoney`, with a plus sign on a positive amount. */
  formatSignedMoney(cents: number): string;
  /** Rounds a quotient, such as net per hour, to the currency's minor unit. */
  formatMoneyRate(cents: number): string;
}

export function createMoneyFormatter(locale: string, currency: string): MoneyFormatter {
  const createNumberFormat = (digitCount?: number): Intl.NumberFormat =>
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    });
  const defaultFormat = createNumberFormat();
  const hasMinorUnit = defaultFormat.resolvedOptions().maximumFractionDigits !== 0;
  const fractionFormat = hasMinorUnit ? defaultFormat : createNumberFormat(2);

  function formatMoney(cents: number): string {
    const numberFormat = cents % 100 === 0 ? defaultFormat : fractionFormat;
    return (cents < 0 ? '−' : '') + numberFormat.format(Math.abs(cents) / 100);
  }

  return {
    currencySymbol: createNumberFormat(0)
      .format(0)
      .replace(/[\p{Nd}\s]/gu, ''),
    formatMoney,
    formatSignedMoney: (cents) => (cents > 0 ? '+' : '') + formatMoney(cents),
    formatMoneyRate: (cents) =>
      formatMoney(hasMinorUnit ? Math.round(cents) : Math.round(cents / 100) * 100),
  };
}
