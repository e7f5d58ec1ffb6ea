import type { Reader } from '@/db/database';
import { findRecord } from '@/db/records';
import type { Entry, MaintenanceItem, MaintenanceRecord } from '@/db/schema';
import type { StackParamList } from '@/navigation/routes';

import { loadMaintenanceOverview } from './maintenance-overview';
import { findServiceExpense } from './maintenance-repository';
import type { OdometerEstimate } from './odometer';

export interface ServiceRecordFormData {
  id: string;
  itemId: string;
  /** Null for a new record. */
  savedRecord: MaintenanceRecord | null;
  expense: Entry | null;
  /** The most urgent first. */
  items: MaintenanceItem[];
  odometer: OdometerEstimate | null;
}

export async function loadServiceRecordFormData(
  reader: Reader,
  parameters: StackParamList['ServiceRecordForm'],
  newId: string,
): Promise<ServiceRecordFormData | null> {
  const { itemStatuses, odometer } = await loadMaintenanceOverview(reader);
  const items = itemStatuses.map(({ item }) => item);
  if (!('recordId' in parameters)) {
    const itemId = parameters.itemId ?? items[0]?.id;
    return itemId ? { id: newId, itemId, savedRecord: null, expense: null, items, odometer } : null;
  }
  const savedRecord = await findRecord(reader, 'maintenance_record', parameters.recordId);
  if (!savedRecord) return null;
  const { id, itemId } = savedRecord;
  return {
    id,
    itemId,
    savedRecord,
    expense: await findServiceExpense(reader, id),
    items,
    odometer,
  };
}
