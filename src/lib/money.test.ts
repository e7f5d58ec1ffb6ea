import * as fc from 'fast-check';

import { formatDecimalInput } from './decimal-input';
import { AMOUNT_LIMIT_CENTS, createMoneyFormatter, parseAmountInput } from './money';

const LOCALES = [
  'en-US',
  'de-DE',
  'de-CH',
  'fr-FR',
  'es-ES',
  'ko-KR',
  'en-IN',
  'ar-EG',
  'sv-SE',
  'pt-BR',
];
const amounts = fc.integer({ min: 1, max: AMOUNT_LIMIT_CENTS - 1 });

describe('parseAmountInput', () => {
  it.each([
    ['19.99', 'en-US', 1_999],
    ['84,35', 'de-DE', 8_435],
    ['84,35', 'en-US', 8_435],
    ["2'480.50", 'de-CH', 248_050],
    ['2’480.50', 'de-CH', 248_050],
    ['2,480.50', 'en-US', 248_050],
    ['2.480,50', 'de-DE', 248_050],
    ['2\u202f480,5', 'fr-FR', 248_050],
    ['1.250', 'de-DE', 125_000],
    ['12,34,567', 'en-IN', 123_456_700],
    ['350,000', 'ko-KR', 35_000_000],
    ['99,999,999', 'ko-KR', 9_999_999_900],
    ['  $ 12. ', 'en-US', 1_200],
    ['.5', 'en-US', 50],
    ['12,- €', 'de-DE', 1_200],
    ['usd 12', 'en-US', 1_200],
    ['35,000원', 'ko-KR', 3_500_000],
    ['１２．５', 'ja-JP', 1_250],
    ['١٢٫٥', 'ar-EG', 1_250],
    ['१२', 'hi-IN', 1_200],
  ])('reads %j in %s as %d cents', (text, locale, amountCents) => {
    expect(parseAmountInput(text, locale)).toEqual({ amountCents });
  });

  it.each([
    [' ', 'en-US', 'empty'],
    ['0,00', 'de-DE', 'zero'],
    ['100,000,000', 'ko-KR', 'tooLarge'],
    ['-5', 'en-US', 'negative'],
    ['-$5', 'en-US', 'negative'],
    ['(5.00)', 'en-US', 'negative'],
    ['2,48,0.5', 'en-US', 'invalidGrouping'],
    ['12 5', 'en-US', 'invalidGrouping'],
    ['1.250', 'en-US', 'ambiguousSeparator'],
    ['1,250', 'de-DE', 'ambiguousSeparator'],
    ['0.125', 'en-US', 'tooManyDecimals'],
    ['12k', 'en-US', 'notANumber'],
    ['3만', 'ko-KR', 'notANumber'],
    ['1e3', 'en-US', 'notANumber'],
    ['50¢', 'en-US', 'notANumber'],
    ['10²', 'en-US', 'notANumber'],
    ['9'.repeat(100_000), 'en-US', 'notANumber'],
  ])('refuses input %#', (text, locale, error) => {
    expect(parseAmountInput(text, locale)).toEqual({ error });
  });

  it('reads back every amount that a form shows', () => {
    const property = fc.property(amounts, fc.constantFrom(...LOCALES), (amountCents, locale) => {
      expect(parseAmountInput(formatDecimalInput(amountCents, locale), locale)).toEqual({
        amountCents,
      });
    });
    fc.assert(property, { seed: 1 });
  });

  it('reads back every amount that is pasted from the app', () => {
    const property = fc.property(
      amounts,
      fc.constantFrom(...LOCALES),
      fc.constantFrom('USD', 'EUR', 'KRW'),
      (amountCents, locale, currency) => {
        const text = createMoneyFormatter(locale, currency).formatMoney(amountCents);
        expect(parseAmountInput(text, locale)).toEqual({ amountCents });
      },
    );
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

describe('createMoneyFormatter', () => {
  it.each([
    ['USD', 1_999, '$19.99'],
    ['USD', -4_550, '−$45.50'],
    ['USD', -0, '$0.00'],
    ['KRW', 26_250_000, '₩262,500'],
    ['KRW', 26_250_050, '₩262,500.50'],
    ['KRW', 19_999_999_800, '₩199,999,998'],
  ])('formats %s %d as %s', (currency, cents, text) => {
    expect(createMoneyFormatter('en-US', currency).formatMoney(cents)).toBe(text);
  });

  it('rounds a rate in won to whole won', () => {
    expect(createMoneyFormatter('en-US', 'KRW').formatMoneyRate(3_088_235.3)).toBe('₩30,882');
  });
});
