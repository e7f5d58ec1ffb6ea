/** Zod schemas that turn typed text into stored values. The limits equal the server's. */
import * as z from 'zod';

import { t } from '@/i18n';
import type { Formatter } from '@/i18n/formatter';
import { formatDecimalInput, parseDecimalInput } from '@/lib/decimal-input';
import { AMOUNT_LIMIT_CENTS, type AmountInputError, parseAmountInput } from '@/lib/money';
import { convertKmToUnit, convertUnitToKm } from '@/lib/units';

type TextSchema<Output> = z.ZodType<Output, string>;
type NumberError = AmountInputError | 'notWhole';

const MAX_NAME_LENGTH = 120;
const MAX_MEMO_LENGTH = 1000;
const EXAMPLE_HUNDREDTHS = 125_050;
const UNIT_PATTERNS = {
  km: /km|kilomet(?:er|re)s?/,
  mi: /mi|miles?/,
  kg: /kgs?|kilos?/,
  months: /months?/,
};

function createTextSchema(maxLength: number): TextSchema<string> {
  return z.string().transform((input, context) => {
    // PostgreSQL cannot store NUL or a lone surrogate.
    const text = input.replace(/[\0\ud800-\udfff]/gu, '').trim();
    if (text.length > maxLength) {
      context.addIssue(t('form.textTooLong', { limit: maxLength, length: text.length }));
    }
    return text;
  });
}

/** A single line of text, which may be empty. */
export const nameSchema = createTextSchema(MAX_NAME_LENGTH).transform((text) =>
  text.replace(/\s+/g, ' '),
);
export const requiredNameSchema = nameSchema.refine(Boolean, { error: () => t('form.required') });
export const memoSchema = createTextSchema(MAX_MEMO_LENGTH).transform((text) => text || null);

/** Rejects the null that an empty number field yields. */
export function requireNumber(schema: TextSchema<number | null>): TextSchema<number> {
  return schema.transform((value, context) => {
    if (value === null) context.addIssue(t('form.numberErrors.empty'));
    return value ?? z.NEVER;
  });
}

/** Yields cents, or null for an empty field. */
export function createAmountSchema(
  formatter: Formatter,
  { allowsZero = false } = {},
): TextSchema<number | null> {
  return z.string().transform((text, context) => {
    const result = parseAmountInput(text, formatter.locale.languageTag);
    if ('amountCents' in result) return result.amountCents;
    if (result.error === 'empty') return null;
    if (result.error === 'zero' && allowsZero) return 0;
    context.addIssue(describeError(result.error, formatter, AMOUNT_LIMIT_CENTS / 100));
    return z.NEVER;
  });
}

interface QuantityOptions {
  /** The exclusive upper limit, in the typed unit. */
  limit: number;
  allowsZero?: boolean;
  isWhole?: boolean;
}

/** Yields the number in `unit`, or null for an empty field. */
export function createQuantitySchema(
  formatter: Formatter,
  unit: keyof typeof UNIT_PATTERNS,
  options: QuantityOptions,
): TextSchema<number | null> {
  return z.string().transform((text, context) => {
    const result = parseDecimalInput(text, formatter.locale.languageTag, UNIT_PATTERNS[unit]);
    const error = 'error' in result ? result.error : findRangeError(result.hundredths, options);
    if (error === 'empty') return null;
    if (error) context.addIssue(describeError(error, formatter, options.limit));
    return 'hundredths' in result ? result.hundredths / 100 : z.NEVER;
  });
}

/**
 * Yields kilometres from the driver's unit, or null for an empty field. If the text still equals
 * `formatDistanceInput(savedKm)`, it yields `savedKm` itself, so that saving adds no rounding.
 */
export function createDistanceSchema(
  formatter: Formatter,
  options: QuantityOptions & { savedKm?: number | null },
): TextSchema<number | null> {
  const { distanceUnit } = formatter;
  const { savedKm = null } = options;
  return createQuantitySchema(formatter, distanceUnit, options).transform((distance) => {
    if (distance === null) return null;
    const isUnchanged =
      savedKm !== null &&
      Math.round(convertKmToUnit(savedKm, distanceUnit) * 100) === Math.round(distance * 100);
    return isUnchanged ? savedKm : convertUnitToKm(distance, distanceUnit);
  });
}

export function formatAmountInput(cents: number | null, formatter: Formatter): string {
  return cents ? formatDecimalInput(cents, formatter.locale.languageTag) : '';
}

export function formatQuantityInput(value: number | null, formatter: Formatter): string {
  if (value === null) return '';
  return formatDecimalInput(Math.round(value * 100), formatter.locale.languageTag);
}

export function formatDistanceInput(distanceKm: number | null, formatter: Formatter): string {
  const distance = distanceKm === null ? null : convertKmToUnit(distanceKm, formatter.distanceUnit);
  return formatQuantityInput(distance, formatter);
}

function findRangeError(hundredths: number, options: QuantityOptions): NumberError | null {
  if (hundredths === 0 && !options.allowsZero) return 'zero';
  if (hundredths >= options.limit * 100) return 'tooLarge';
  return options.isWhole && hundredths % 100 !== 0 ? 'notWhole' : null;
}

function describeError(error: NumberError, formatter: Formatter, limit: number): string {
  return t(`form.numberErrors.${error}`, {
    limit: formatter.formatNumber(limit),
    example: formatAmountInput(EXAMPLE_HUNDREDTHS, formatter),
  });
}
