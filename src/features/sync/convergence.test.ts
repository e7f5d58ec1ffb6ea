import { addEntry, listRecords } from '@test/actions';
import { NOW } from '@test/fixtures';
import { createPhonePair, createTestPhone, syncInTurn, type TestPhone } from '@test/test-phone';
import * as fc from 'fast-check';

import { deleteRecord } from '@/db/records';
import { HOUR_MS } from '@/lib/dates';

import { countOutbox } from './outbox';

const ACTIONS = {
  save: (phone: TestPhone, id: string, amountCents: number) => addEntry(phone, { id, amountCents }),
  delete: (phone: TestPhone, id: string) =>
    phone.write((transaction) => deleteRecord(transaction, 'entry', id)),
  sync: (phone: TestPhone) => phone.sync(),
  async loseReply(phone: TestPhone) {
    phone.fetch.mockImplementationOnce(async (request) => {
      await phone.server.fetch(request);
      throw new Error('timeout');
    });
    await expect(phone.sync()).rejects.toThrow('timeout');
  },
  async editDuringSync(phone: TestPhone, id: string, amountCents: number) {
    phone.fetch.mockImplementationOnce(async (request) => {
      const response = await phone.server.fetch(request);
      await addEntry(phone, { id, amountCents });
      return response;
    });
    await phone.sync();
  },
};

const steps = fc.array(
  fc.record({
    phoneIndex: fc.nat(2),
    action: fc.constantFrom(...Object.keys(ACTIONS)),
    id: fc.constantFrom('a', 'b', 'c'),
    amountCents: fc.integer({ min: 1, max: 999 }),
    // Few distinct values, so that ties occur as well as skew.
    clockOffsetMs: fc.constantFrom(-HOUR_MS, 0, 1, HOUR_MS),
  }),
  { minLength: 5, maxLength: 30 },
);

it('converges on three phones with skewed clocks, lost replies, concurrent edits and deletions', async () => {
  const property = fc.asyncProperty(steps, async (scenario) => {
    const [a, b] = await createPhonePair();
    const phones = [a, b, await createTestPhone(a.server, 'signIn')];
    for (const { phoneIndex, action, id, amountCents, clockOffsetMs } of scenario) {
      phones[phoneIndex].device.setTime(NOW + clockOffsetMs);
      await ACTIONS[action](phones[phoneIndex], id, amountCents);
    }

    await syncInTurn(...phones, ...phones);

    const expectedEntries = await listRecords(a, 'entry');
    for (const phone of phones) {
      expect(await listRecords(phone, 'entry')).toEqual(expectedEntries);
      expect(await phone.read(countOutbox)).toMatchObject({ recordCount: 0 });
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 80 });
});
