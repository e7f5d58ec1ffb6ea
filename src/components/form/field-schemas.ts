/** Schemas that turn typed text into stored values. Their limits are within the server's. */
import * as v from 'valibot';

import { t } from '@/i18n';
import type { Formatter } from '@/i18n/formatter';
import { formatDecimalInput, parseDecimalInput } from '@/lib/decimal-input';
import { AMOUNT_LIMIT_CENTS, type AmountInputError, parseAmountInput } from '@/lib/money';
import { convertKmToUnit, convertUnitToKm } from '@/lib/units';

type TextSchema<Output> = v.GenericSchema<string, Output>;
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

/** `parseText` returns the field's value, or the message to show beside it. */
function defineTextSchema<Output>(
  parseText: (text: string) => { value: Output } | { message: string },
): TextSchema<Output> {
  return v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const result = parseText(dataset.value);
      if ('value' in result) return result.value;
      addIssue(result);
      return NEVER;
    }),
  );
}

function createTextSchema(maxLength: number): TextSchema<string> {
  return defineTextSchema<string>((input) => {
    // PostgreSQL cannot store NUL or a lone surrogate.
    const text = input.replace(/[\0\ud800-\udfff]/gu, '').trim();
    return text.length <= maxLength
      ? { value: text }
      : { message: t('form.textTooLong', { limit: maxLength, length: text.length }) };
  });
}

const convertEmptyToNull = v.transform((text: string) => text || null);

/** A single line of text, which may be empty. */
export const nameSchema = v.pipe(
  createTextSchema(MAX_NAME_LENGTH),
  v.transform((text) => text.replace(/\s+/g, ' ')),
);
export const requiredNameSchema = v.pipe(nameSchema, v.nonEmpty(t('form.required')));
export const nullableNameSchema = v.pipe(nameSchema, convertEmptyToNull);
export const memoSchema = v.pipe(createTextSchema(MAX_MEMO_LENGTH), convertEmptyToNull);

/** Rejects the null that an empty number field yields. */
export function requireNumber(schema: TextSchema<number | null>): TextSchema<number> {
  return v.pipe(schema, v.number(t('form.numberErrors.empty')));
}

/** Yields cents. An empty field yields null, and so does 0 if `isOptional`. */
export function createAmountSchema(
  formatter: Formatter,
  { isOptional = false } = {},
): TextSchema<number | null> {
  return defineTextSchema<number | null>((text) => {
    const result = parseAmountInput(text, formatter.locale.languageTag);
    if ('amountCents' in result) return { value: result.amountCents };
    if (result.error === 'empty' || (result.error === 'zero' && isOptional)) return { value: null };
    return { message: describeError(result.error, formatter, AMOUNT_LIMIT_CENTS / 100) };
  });
}

/** Yields cents, and 0 for an empty field. */
export function createCostSchema(formatter: Formatter): TextSchema<number> {
  return v.pipe(
    createAmountSchema(formatter, { isOptional: true }),
    v.transform((cents) => cents ?? 0),
  );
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
  return defineTextSchema<number | null>((text) => {
    const result = parseDecimalInput(text, formatter.locale.languageTag, UNIT_PATTERNS[unit]);
    const error = 'error' in result ? result.error : findRangeError(result.hundredths, options);
    if (error && error !== 'empty')
      return { message: describeError(error, formatter, options.limit) };
    return { value: 'hundredths' in result ? result.hundredths / 100 : null };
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

  function convertToKm(distance: number | null): number | null {
    if (distance === null) return null;
    const isUnchanged =
      formatQuantityInput(distance, formatter) === formatDistanceInput(savedKm, formatter);
    return isUnchanged ? savedKm : convertUnitToKm(distance, distanceUnit);
  }

  return v.pipe(createQuantitySchema(formatter, distanceUnit, options), v.transform(convertToKm));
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
