import { PREFERENCES_ID, type ScheduleDay, type ShiftType, VEHICLE_ID } from '@/db/schema';
import { listMissingRecommendedItems } from '@/features/maintenance/recommended-items';
import { resolveScheduleDays } from '@/features/schedule/schedule';
import { addToDate, getEndOfLocalDate, getLocalTime, type IsoDate } from '@/lib/dates';

import { addWorkday } from './generate-workday';
import { createEmptyHistory, type History } from './history';

const PATTERN: ShiftType[] = ['day', 'day', 'day', 'night', 'night', 'off', 'off'];
const INITIAL_ODOMETER_KM = 62_000;
const SERVICE_COST_CENTS = {
  'recommended-engine-oil': 18_950,
  'recommended-tires': 124_000,
  'recommended-coolant': 9_600,
};

export interface HistoryOptions {
  /** The history ends on the day before. */
  today: IsoDate;
  dayCount: number;
  /** How many of the last days have route points. */
  routeDayCount: number;
  /** About 8,000 trips and 30,000 entries in ten years, instead of a typical driver's. */
  isHeavy?: boolean;
}

/** Generates a cargo driver's logbook. A date's records depend only on its distance from `today`. */
export function generateHistory({
  today,
  dayCount,
  routeDayCount,
  isHeavy = false,
}: HistoryOptions): History {
  const history = createEmptyHistory();
  const firstDate = addToDate(today, { days: -dayCount });
  // Today is always the pattern's third day, so that yesterday is a finished day shift.
  const startDate = addToDate(today, {
    days: -2 - Math.ceil(dayCount / PATTERN.length) * PATTERN.length,
  });

  history.preferences.push({
    id: PREFERENCES_ID,
    currency: 'USD',
    distanceUnit: 'km',
    dailyGoalCents: 45_000,
  });
  history.shift_cycle.push({ id: startDate, startDate, endDate: null, pattern: PATTERN });
  history.schedule_day.push(createManualDay(today, 8, 'off'));
  for (let dayOffset = -4; dayOffset > -dayCount; dayOffset -= 35) {
    history.schedule_day.push(createManualDay(today, dayOffset, 'all'));
  }

  const range = { startDate: firstDate, endDate: addToDate(today, { days: -1 }) };
  resolveScheduleDays(range, history.shift_cycle, history.schedule_day).forEach(
    ({ date, type }, index) => {
      const daysAgo = dayCount - index;
      if (type === null || type === 'off') return;
      addWorkday(history, {
        date,
        shiftType: type,
        daysAgo,
        hasRoute: daysAgo <= routeDayCount,
        isHeavy,
      });
    },
  );
  addMaintenance(history, today, firstDate);
  return history;
}

function createManualDay(today: IsoDate, dayOffset: number, type: ShiftType): ScheduleDay {
  const date = addToDate(today, { days: dayOffset });
  return { id: date, date, type, source: 'manual' };
}

/** Leaves the oil overdue, the coolant due soon, the tires fine and the brake pads without history. */
function addMaintenance(history: History, today: IsoDate, firstDate: IsoDate): void {
  history.maintenance_item.push(...listMissingRecommendedItems([]));
  history.vehicle.push({
    id: VEHICLE_ID,
    name: 'Box truck',
    plate: '82 KL 417',
    odometerKm: INITIAL_ODOMETER_KM,
    odometerReadAt: getLocalTime(firstDate),
  });

  function addService(
    itemId: keyof typeof SERVICE_COST_CENTS,
    date: IsoDate,
    odometerKm: number,
  ): void {
    const id = `${itemId}-${date}`;
    const costCents = SERVICE_COST_CENTS[itemId];
    const entryId = date < firstDate ? null : `service-${id}`;
    const odometerReadAt = getEndOfLocalDate(date);
    history.maintenance_record.push({
      id,
      itemId,
      date,
      odometerKm: Math.round(odometerKm),
      odometerReadAt,
      costCents,
      memo: null,
      entryId,
    });
    if (entryId === null) return;
    const memo = history.maintenance_item.find((item) => item.id === itemId)?.name ?? null;
    history.entry.push({
      id: entryId,
      date,
      kind: 'expense',
      amountCents: costCents,
      category: 'repairs',
      paymentMethod: 'card',
      memo,
      cargoTripId: null,
    });
  }

  addService(
    'recommended-coolant',
    addToDate(today, { months: -24, days: 18 }),
    INITIAL_ODOMETER_KM / 2,
  );
  let odometerKm = history.workday.reduce(
    (total, workday) => total + workday.distanceKm,
    INITIAL_ODOMETER_KM,
  );
  let nextOilKm = odometerKm - 10_200;
  let nextTiresKm = odometerKm - 18_000;
  for (const { date, distanceKm } of [...history.workday].reverse()) {
    if (odometerKm <= nextOilKm) {
      addService('recommended-engine-oil', date, odometerKm);
      nextOilKm = odometerKm - 9_600;
    }
    if (odometerKm <= nextTiresKm) {
      addService('recommended-tires', date, odometerKm);
      nextTiresKm = odometerKm - 39_000;
    }
    odometerKm -= distanceKm;
  }
}
