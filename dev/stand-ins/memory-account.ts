import type { ApiSchemas } from '@/api/client';
import type { WireRecord } from '@/features/sync/wire-records';

const INITIAL_CURSOR = new Date(0).toISOString();

interface StoredRecord {
  record: WireRecord;
  /** The position in the pull order, as epoch milliseconds. */
  cursorTime: number;
}

/** One user's records on the in-memory server. */
export class MemoryAccount {
  readonly files = new Map<string, ArrayBuffer>();

  private readonly records = new Map<string, StoredRecord>();
  private readonly pointsByWorkdayId = new Map<string, Map<string, StoredRecord>>();
  private syncClock = 0;

  constructor(
    readonly user: ApiSchemas['UserResponse'],
    readonly password: string,
  ) {}

  pushRecords({ records }: { records: WireRecord[] }): ApiSchemas['PushResponse'] {
    const rejectedRecords: ApiSchemas['RejectedRecord'][] = [];
    for (const record of records) {
      if (record.table === 'entry' && record.data && record.data.amountCents < 1) {
        const reason = 'data.amountCents: greater_than_equal';
        rejectedRecords.push({ table: record.table, recordId: record.recordId, reason });
      } else {
        this.storeRecord(record);
      }
    }
    return { rejectedRecords };
  }

  pullRecords(
    since: string = INITIAL_CURSOR,
    limit: number,
    workdayId?: string,
  ): ApiSchemas['PullResponse'] {
    const source = workdayId === undefined ? this.records : this.pointsByWorkdayId.get(workdayId);
    const newRecords = [...(source?.values() ?? [])]
      .filter(({ cursorTime }) => cursorTime > Date.parse(since))
      .sort((a, b) => a.cursorTime - b.cursorTime);
    const page = newRecords.slice(0, limit);
    return {
      records: page.map(({ record }) => record),
      nextCursor: new Date(page.at(-1)?.cursorTime ?? since).toISOString(),
      hasMore: newRecords.length > limit,
    };
  }

  hasExportFile(fileId: string): boolean {
    return Boolean(this.records.get(`export_file ${fileId}`)?.record.data);
  }

  private storeRecord(record: WireRecord): void {
    if (record.table === 'route_point') {
      if (
        !record.data ||
        this.records.get(`workday ${record.data.workdayId}`)?.record.data === null
      )
        return;
      const points =
        this.pointsByWorkdayId.get(record.data.workdayId) ?? new Map<string, StoredRecord>();
      points.set(record.recordId, { record, cursorTime: Date.parse(record.data.recordedAt) });
      this.pointsByWorkdayId.set(record.data.workdayId, points);
      return;
    }

    const key = `${record.table} ${record.recordId}`;
    const storedRecord = this.records.get(key)?.record;
    if (storedRecord && Date.parse(record.updatedAt) <= Date.parse(storedRecord.updatedAt)) return;
    this.syncClock += 1;
    this.records.set(key, { record, cursorTime: this.syncClock });
    if (record.table === 'workday' && !record.data) this.pointsByWorkdayId.delete(record.recordId);
    if (record.table === 'export_file' && !record.data) this.files.delete(record.recordId);
  }
}
