import type { Reader } from '@/db/database';
import type { MaintenanceItem } from '@/db/schema';
import { sumTotals } from '@/features/totals/totals';
import { loadDailyTotals } from '@/features/totals/totals-repository';
import { addToDate, countDaysBetween, getLocalDate, type IsoDate } from '@/lib/dates';

import { compareLimits, computeDueStatus, type DueStatus } from './due-status';
import { loadItems, loadServiceRecords } from './maintenance-repository';
import { loadVehicleDetails, ODOMETER_TABLES, type VehicleDetails } from './odometer';

export const MAINTENANCE_TABLES = [...ODOMETER_TABLES, 'maintenance_item'] as const;

const RECENT_DAY_COUNT = 60;
/** A new logbook's first days are averaged over at least a week. */
const MIN_AVERAGED_DAY_COUNT = 7;

export interface ItemStatus {
  item: MaintenanceItem;
  /** Null for an item with no history. */
  dueStatus: DueStatus | null;
}

export interface MaintenanceOverview extends VehicleDetails {
  /** The most urgent first. */
  itemStatuses: ItemStatus[];
}

export async function loadMaintenanceOverview(reader: Reader): Promise<MaintenanceOverview> {
  const today = getLocalDate(reader.currentTime);
  const { vehicle, odometer } = await loadVehicleDetails(reader);
  const context = {
    today,
    odometerKm: odometer?.odometerKm ?? 0,
    dailyDistanceKm: await loadRecentDailyDistanceKm(reader, today),
  };

  const itemStatuses: ItemStatus[] = [];
  for (const item of await loadItems(reader)) {
    const [lastRecord] = await loadServiceRecords(reader, item.id, 1);
    const dueStatus = lastRecord ? computeDueStatus(item, lastRecord, context) : null;
    itemStatuses.push({ item, dueStatus });
  }
  itemStatuses.sort(compareItemStatuses);
  return { vehicle, odometer, itemStatuses };
}

function compareItemStatuses({ dueStatus: a }: ItemStatus, { dueStatus: b }: ItemStatus): number {
  return a && b ? compareLimits(a.leadingLimit, b.leadingLimit) : Number(!a) - Number(!b);
}

async function loadRecentDailyDistanceKm(reader: Reader, today: IsoDate): Promise<number> {
  const startDate = addToDate(today, { days: 1 - RECENT_DAY_COUNT });
  const dailyTotals = await loadDailyTotals(reader, { startDate, endDate: today });
  const [firstDate = today] = [...dailyTotals.keys()].sort();
  const dayCount = Math.max(MIN_AVERAGED_DAY_COUNT, countDaysBetween(firstDate, today) + 1);
  return sumTotals(dailyTotals.values()).distanceKm / dayCount;
}
