import { createTestFormatter } from '@test/fixtures';
import { parse, safeParse } from 'valibot';

import {
  createAmountSchema,
  createDistanceSchema,
  formatDistanceInput,
  memoSchema,
  requiredNameSchema,
  requireNumber,
} from './field-schemas';

const miles = createTestFormatter('en-US', 'USD', 'mi');
const getMessage = (schema, text) => safeParse(schema, text).issues?.[0].message;

it('names the limit of an amount', () => {
  expect(getMessage(createAmountSchema(miles), '100,000,000')).toBe('Enter less than 100,000,000.');
});

it('asks for a required number that is empty', () => {
  expect(getMessage(requireNumber(createAmountSchema(miles)), '')).toBe('Enter a number.');
});

it('converts typed miles to kilometres', () => {
  expect(parse(createDistanceSchema(miles, { limit: 1000 }), '100 MI')).toBeCloseTo(160.9344, 6);
});

it('refuses a distance typed in the other unit', () => {
  expect(getMessage(createDistanceSchema(miles, { limit: 1000 }), '100 km')).toBe(
    'Use digits only, like 1250.50.',
  );
});

it('keeps a saved distance exactly when its text is unchanged', () => {
  const schema = createDistanceSchema(miles, { limit: 100_000, savedKm: 10_000 });
  expect(parse(schema, formatDistanceInput(10_000, miles))).toBe(10_000);
});

it('removes stray spaces from a name', () => {
  expect(parse(requiredNameSchema, '  Northgate   Depot ')).toBe('Northgate Depot');
});

it('refuses a name of only spaces', () => {
  expect(getMessage(requiredNameSchema, '  ')).toBe('Fill this in.');
});

it('keeps emoji and drops what PostgreSQL cannot store', () => {
  expect(parse(memoSchema, '🚚\0 toll\ud800')).toBe('🚚 toll');
});

it('names the length of a memo that is too long', () => {
  expect(getMessage(memoSchema, 'x'.repeat(1001))).toBe(
    'Use at most 1000 characters. This has 1001.',
  );
});
