import { addEntry, listRecords } from '@test/actions';
import { createEntry, NOW } from '@test/fixtures';
import { createTestPhone } from '@test/test-phone';
import { eq } from 'drizzle-orm';

import { deleteRecord, saveRecord } from './records';
import { syncStates } from './schema';

function getEntryState(phone) {
  return phone.read((reader) =>
    reader.sql.select().from(syncStates).where(eq(syncStates.table, 'entry')).get(),
  );
}

function failAfterSaving(phone, id) {
  return phone.write(async (transaction) => {
    await saveRecord(transaction, 'entry', createEntry({ id }));
    throw new Error('failure');
  });
}

it('marks a saved record for sync', async () => {
  const phone = await createTestPhone();
  await addEntry(phone);
  expect(await getEntryState(phone)).toMatchObject({
    recordId: 'entry-1',
    dirty: true,
    updatedAt: NOW,
  });
});

it('keeps a tombstone for a deleted record', async () => {
  const phone = await createTestPhone();
  await addEntry(phone);

  await phone.write((transaction) => deleteRecord(transaction, 'entry', 'entry-1'));

  expect(await listRecords(phone, 'entry')).toEqual([]);
  expect(await getEntryState(phone)).toMatchObject({ recordId: 'entry-1', dirty: true });
});

it('gives an edit a later version even if the clock went back', async () => {
  const phone = await createTestPhone();
  await addEntry(phone);
  phone.device.setTime(NOW - 60_000);

  await addEntry(phone, { amountCents: 1 });

  expect(await getEntryState(phone)).toMatchObject({ updatedAt: NOW + 1 });
});

it('rolls back a failed write without undoing a concurrent one', async () => {
  const phone = await createTestPhone();

  await Promise.allSettled([failAfterSaving(phone, 'failed'), addEntry(phone, { id: 'saved' })]);

  expect(await listRecords(phone, 'entry')).toMatchObject([{ id: 'saved' }]);
});

it('notifies subscribers of commits only', async () => {
  const phone = await createTestPhone();
  const listener = jest.fn();
  phone.database.subscribe(listener);

  await Promise.allSettled([failAfterSaving(phone, 'failed'), addEntry(phone)]);

  expect(listener.mock.calls).toEqual([
    [{ changedTables: new Set(['entry', 'sync_state']), dirtyTables: new Set(['entry']) }],
  ]);
});
