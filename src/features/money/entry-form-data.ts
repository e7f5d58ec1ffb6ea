import type { Reader, Transaction } from '@/db/database';
import { defineLocalValue } from '@/db/local-values';
import { findRecord } from '@/db/records';
import type { Entry, EntryKind } from '@/db/schema';
import { getCurrentWorkDate } from '@/features/workday/workday-repository';
import type { StackParamList } from '@/navigation/routes';

import { findLinkedServiceRecord, loadCustomCategories } from './entry-repository';

type EntryChoices = Record<EntryKind, Pick<Entry, 'category' | 'paymentMethod'>>;

const DEFAULT_CHOICES: EntryChoices = {
  earning: { category: 'transport', paymentMethod: 'cash' },
  expense: { category: 'fuel', paymentMethod: 'card' },
};

const lastChoices = defineLocalValue<EntryChoices>('last-entry-choices');

/** The trip or service record that an entry belongs to. */
export interface EntryLink {
  kind: 'trip' | 'service';
  id: string;
}

export interface EntryFormData {
  /** The saved entry, or a new one with the last choices and an amount of 0. */
  entry: Entry;
  isNew: boolean;
  link: EntryLink | null;
  choices: EntryChoices;
  customCategories: Record<EntryKind, string[]>;
}

export async function loadEntryFormData(
  reader: Reader,
  parameters: StackParamList['EntryForm'],
  newId: string,
): Promise<EntryFormData | null> {
  const choices = (await lastChoices.load(reader)) ?? DEFAULT_CHOICES;
  const entry =
    'entryId' in parameters
      ? await findRecord(reader, 'entry', parameters.entryId)
      : {
          id: newId,
          kind: parameters.kind,
          date: parameters.date ?? (await getCurrentWorkDate(reader)),
          ...choices[parameters.kind],
          amountCents: 0,
          memo: null,
          cargoTripId: null,
        };
  if (!entry) return null;

  return {
    entry,
    isNew: entry.id === newId,
    link: await findEntryLink(reader, entry),
    choices,
    customCategories: {
      earning: await loadCustomCategories(reader, 'earning'),
      expense: await loadCustomCategories(reader, 'expense'),
    },
  };
}

async function findEntryLink(reader: Reader, entry: Entry): Promise<EntryLink | null> {
  const trip = entry.cargoTripId && (await findRecord(reader, 'cargo_trip', entry.cargoTripId));
  if (trip) return { kind: 'trip', id: trip.id };
  const serviceRecord = await findLinkedServiceRecord(reader, entry.id);
  return serviceRecord && { kind: 'service', id: serviceRecord.id };
}

export async function saveLastChoices(transaction: Transaction, entry: Entry): Promise<void> {
  const { kind, category, paymentMethod } = entry;
  const choices = (await lastChoices.load(transaction)) ?? DEFAULT_CHOICES;
  await lastChoices.save(transaction, { ...choices, [kind]: { category, paymentMethod } });
}
