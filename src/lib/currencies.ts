import currencyNames from './currency-names.json';

/** ISO 4217 codes and their English names, from Unicode CLDR. Hermes has no `Intl.DisplayNames`. */
const CURRENCY_NAMES: Record<string, string> = currencyNames;

export const CURRENCY_CODES = Object.keys(CURRENCY_NAMES);

export function getCurrencyName(code: string): string {
  return CURRENCY_NAMES[code] ?? code;
}

/** Returns the codes whose code or name contains `text`, in any letter case and without accents. */
export function searchCurrencies(text: string): string[] {
  const searchText = normalizeForSearch(text.trim());
  return CURRENCY_CODES.filter((code) =>
    normalizeForSearch(`${code} ${getCurrencyName(code)}`).includes(searchText),
  );
}

function normalizeForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
