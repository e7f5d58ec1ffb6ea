import { eq } from 'drizzle-orm';

import type { Reader, Transaction } from './database';
import { localValues } from './schema';

export interface LocalValue<Value> {
  load(reader: Reader): Promise<Value | null>;
  save(transaction: Transaction, value: Value): Promise<void>;
  remove(transaction: Transaction): Promise<void>;
}

/** Returns typed accessors for the JSON value stored under `key` in `local_value`. */
export function defineLocalValue<Value>(key: string): LocalValue<Value> {
  const hasKey = eq(localValues.key, key);
  return {
    async load(reader) {
      const row = await reader.sql.select().from(localValues).where(hasKey).get();
      return row ? (row.value as Value) : null;
    },
    async save(transaction, value) {
      await transaction.sql
        .insert(localValues)
        .values({ key, value })
        .onConflictDoUpdate({ target: localValues.key, set: { value } });
      transaction.changedTables.add('local_value');
    },
    async remove(transaction) {
      await transaction.sql.delete(localValues).where(hasKey);
      transaction.changedTables.add('local_value');
    },
  };
}
