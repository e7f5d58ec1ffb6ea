export type DecimalInputError =
  | 'empty'
  | 'notANumber'
  | 'negative'
  | 'invalidGrouping'
  | 'ambiguousSeparator'
  | 'tooManyDecimals';

export type DecimalInputResult = { hundredths: number } | { error: DecimalInputError };

const MAX_INPUT_LENGTH = 40;
/** Groups of three (1,234,567) or the Indian grouping (12,34,567), with `_` as the separator. */
const GROUPED_INTEGER = /^(?:[1-9]\d{0,2}(?:_\d{3})+|[1-9]\d?(?:_\d{2})+_\d{3})$/;
const UNICODE_DIGIT = /\p{Nd}/u;

/**
 * Parses a non-negative number with at most two decimals, as typed or pasted in any locale.
 * `unitPattern` matches a unit that may precede or follow the number, such as a currency symbol.
 */
export function parseDecimalInput(
  input: string,
  locale: string,
  unitPattern: RegExp,
): DecimalInputResult {
  if (input.trim().length > MAX_INPUT_LENGTH) return { error: 'notANumber' };
  const normalizedInput = normalizeCharacters(input).trim();
  if (normalizedInput === '') return { error: 'empty' };

  // "12,-" and "12.-" denote a whole amount in German-speaking and Nordic countries.
  const text = stripUnit(normalizedInput, unitPattern).replace(/(\d)[.,]-+$/, '$1');
  if (/^[-(].*\d|\d-$/.test(text)) return { error: 'negative' };
  if (!/^\+?[\d.,' ]*\d[.,]?$/.test(text)) return { error: 'notANumber' };

  const number = text.replace('+', '').trim();
  const decimalIndex = findDecimalIndex(number, locale);
  if (decimalIndex === 'ambiguous') return { error: 'ambiguousSeparator' };

  const integerPart = number.slice(0, decimalIndex);
  const fractionPart = number.slice(decimalIndex + 1).trim();
  const separators = new Set(integerPart.match(/\D/g));
  const isGroupingValid =
    separators.size === 0 ||
    (separators.size === 1 && GROUPED_INTEGER.test(integerPart.replace(/\D/g, '_')));
  if (!isGroupingValid || /\D/.test(fractionPart)) return { error: 'invalidGrouping' };
  if (fractionPart.length > 2) return { error: 'tooManyDecimals' };

  return { hundredths: Number(integerPart.replace(/\D/g, '') + fractionPart.padEnd(2, '0')) };
}

/** Formats `hundredths` for an input field, so that `parseDecimalInput` returns it unchanged. */
export function formatDecimalInput(hundredths: number, locale: string): string {
  const integerPart = String(Math.trunc(hundredths / 100));
  if (hundredths % 100 === 0) return integerPart;
  const fractionPart = String(hundredths % 100).padStart(2, '0');
  return `${integerPart}${getSeparators(locale).decimal}${fractionPart}`;
}

/** Returns the index of the decimal separator, or `number.length` if there is none. */
function findDecimalIndex(number: string, locale: string): number | 'ambiguous' {
  const index = Math.max(number.lastIndexOf('.'), number.lastIndexOf(','));
  const separator = number[index];
  if (separator === undefined || number.indexOf(separator) !== index) return number.length;

  // Only "1,250" can be read both ways. It is a thousand where the locale groups with that mark.
  if (!/^[1-9]\d{0,2}[.,]\d{3}$/.test(number)) return index;
  return separator === getSeparators(locale).group ? number.length : 'ambiguous';
}

/** Hermes on iOS has no `formatToParts`, so the separators are read from a formatted sample. */
export function getSeparators(locale: string): { group: string; decimal: string } {
  const sample = normalizeCharacters(new Intl.NumberFormat(locale).format(1234567.5));
  const separators = sample.match(/\D/g) ?? [];
  return { group: separators[0] ?? ',', decimal: separators.at(-1) ?? '.' };
}

function stripUnit(text: string, unitPattern: RegExp): string {
  const unit = `(?:${unitPattern.source})`;
  return text.replace(new RegExp(`^${unit} ?| ?${unit}$`, 'gi'), '');
}

/** Maps any script’s digits, separators, dashes and spaces to ASCII. */
export function normalizeCharacters(text: string): string {
  return text
    .replace(/[’‘`´ʼ]/g, "'")
    .replace(/[²³¹]/g, '?') // NFKC would turn a superscript into a digit.
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069\u061c]/g, '')
    .replace(/\p{Nd}/gu, (digit) => String(getDigitValue(digit)))
    .replace(/\u066b/g, '.')
    .replace(/\u066c/g, "'")
    .replace(/[−–—]/g, '-')
    .replace(/\s+/g, ' ');
}

/** Unicode encodes each script's digits as a contiguous run from 0 to 9. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (UNICODE_DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return offset % 10;
}
