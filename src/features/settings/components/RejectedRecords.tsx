import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { GroupLabel } from '@/components/ui/Section';
import type { Reader } from '@/db/database';
import { useScreenQuery } from '@/db/query-hooks';
import { findRecord } from '@/db/records';
import { loadRejectedStates } from '@/features/sync/outbox';
import { describeRejection } from '@/features/sync/rejection-text';
import type { SyncedTableName } from '@/features/sync/wire-records';
import { joinDetails } from '@/i18n/formatter';
import { useFormatter } from '@/i18n/formatter-context';
import type { IsoDate } from '@/lib/dates';

const MAX_ROW_COUNT = 20;

interface RejectedRecord {
  table: SyncedTableName;
  recordId: string;
  reason: string;
  date: IsoDate | null;
}

/** The records that the server refused. One that has a date opens that day's report. */
export function RejectedRecords(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const { data: records = [] } = useScreenQuery({
    key: ['rejected-records'],
    tables: ['sync_state'],
    load: loadRejectedRecords,
  });
  if (records.length === 0) return null;
  return (
    <>
      <GroupLabel title={t('sync.rejectedTitle')} />
      <ListCard>
        {records.map(({ table, recordId, reason, date }) => (
          <ListRow
            key={`${table} ${recordId}`}
            icon="alert-circle-outline"
            iconColor="expense"
            title={joinDetails(t(`sync.tables.${table}`), date && formatDate(date, 'medium'))}
            subtitle={describeRejection(reason)}
            onPress={date ? () => navigation.navigate('DailyReport', { date }) : undefined}
          />
        ))}
      </ListCard>
    </>
  );
}

async function loadRejectedRecords(reader: Reader): Promise<RejectedRecord[]> {
  const records: RejectedRecord[] = [];
  for (const state of await loadRejectedStates(reader, MAX_ROW_COUNT)) {
    const table = state.table as SyncedTableName;
    const record = table === 'route_point' ? null : await findRecord(reader, table, state.recordId);
    const date = record && 'date' in record ? record.date : null;
    records.push({ table, recordId: state.recordId, reason: state.rejectionReason ?? '', date });
  }
  return records;
}
