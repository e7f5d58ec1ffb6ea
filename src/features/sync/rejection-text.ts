import { t } from '@/i18n';

const PROBLEMS = [
  { pattern: /too_long|less_than/, name: 'tooLarge' },
  { pattern: /too_short|greater_than/, name: 'tooSmall' },
  { pattern: /missing/, name: 'missing' },
] as const;

/** Turns the server's `data.amountCents: greater_than_equal` into "The amount is too small…". */
export function describeRejection(reason: string): string {
  const [path = '', errorType = ''] = reason.split(': ');
  const field = path
    .replace(/^data\.?/, '')
    .replace(/(Cents|Km|Kg)$/, '')
    .replace(/At$/, 'Time')
    .replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
  const problem = PROBLEMS.find(({ pattern }) => pattern.test(errorType))?.name ?? 'invalid';
  return t(`sync.problems.${problem}`, { field: field || t('sync.wholeRecord') });
}
