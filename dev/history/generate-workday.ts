import seedrandom from 'seedrandom';

import type { CargoTrip, PaymentMethod, ShiftType } from '@/db/schema';
import { EMPTY_MEASUREMENT, measurePoint } from '@/features/route/distance';
import { getLocalTime, type IsoDate, MINUTE_MS } from '@/lib/dates';

import { createDriveSimulator } from '../stand-ins/simulated-drive';
import type { History } from './history';

const PLACES = [
  'Harbour Terminal 2',
  'Northgate Depot',
  'Elm Valley Market',
  'Riverside Mill',
  'Eastfield Yard',
  'Lakeside Cold Store',
  'Airport Cargo Hall',
];
const CARGO_TYPES = ['Pallets', 'Produce', 'Timber', 'Frozen food', 'Steel coils', 'Packaging'];
const CLIENTS = ['Harbour Freight Desk', 'Valley Growers', 'Millside Supply', null, null];
const START_HOURS = { day: 6, night: 21, all: 5, off: 0 };
const UNPAID_DAY_COUNT = 9;

interface WorkdayOptions {
  date: IsoDate;
  shiftType: ShiftType;
  daysAgo: number;
  hasRoute: boolean;
  isHeavy: boolean;
}

interface Phase {
  minuteCount: number;
  speedMps: number;
}

/** Adds one workday with its route, trips, earnings and expenses to `history`. */
export function addWorkday(history: History, options: WorkdayOptions): void {
  const { date, shiftType, daysAgo, hasRoute, isHeavy } = options;
  const random = seedrandom(String(daysAgo));
  const pickNumber = (min: number, max: number): number => Math.round(min + random() * (max - min));
  const pickItem = <Item>(items: Item[]): Item =>
    items[Math.floor(random() * items.length)] as Item;
  const id = `workday-${date}`;
  const startedAt = getLocalTime(date, START_HOURS[shiftType], pickNumber(0, 25));
  const tripCount = (isHeavy || shiftType === 'all' ? 3 : 2) + Number(isHeavy && random() < 0.05);

  const phases: Phase[] = [];
  let time = startedAt;
  function addPhase(minuteCount: number, speedMps: number): number {
    phases.push({ minuteCount, speedMps });
    time += minuteCount * MINUTE_MS;
    return time;
  }

  for (let tripIndex = 0; tripIndex < tripCount; tripIndex += 1) {
    const loadAt = addPhase(pickNumber(20, 45), 11);
    addPhase(pickNumber(20, 45), 0);
    const unloadAt = addPhase(pickNumber(110, 190), pickNumber(12, 17));
    const loadPlace = pickItem(PLACES);
    const tripId = `${id}-trip-${tripIndex}`;
    const trip: CargoTrip = {
      id: tripId,
      workdayId: id,
      date,
      loadPlace,
      loadAt,
      unloadPlace: pickItem(PLACES.filter((name) => name !== loadPlace)),
      unloadAt,
      cargoType: pickItem(CARGO_TYPES),
      weightKg: pickNumber(6, 70) * 100,
      client: pickItem(CLIENTS),
      transportCostCents: pickNumber(16, 46) * 1000,
      isPaid: daysAgo > UNPAID_DAY_COUNT || tripIndex > 0,
      entryId: `trip-${tripId}`,
    };
    history.cargo_trip.push(trip);
    history.entry.push({
      id: `trip-${tripId}`,
      date,
      kind: 'earning',
      amountCents: trip.transportCostCents,
      category: 'transport',
      paymentMethod: 'transfer',
      memo: null,
      cargoTripId: tripId,
    });
  }

  function addExpense(
    category: string,
    amountCents: number,
    paymentMethod: PaymentMethod,
    memo: string | null = null,
  ): void {
    const entryId = `${id}-expense-${history.entry.length}`;
    history.entry.push({
      id: entryId,
      date,
      kind: 'expense',
      amountCents,
      category,
      paymentMethod,
      memo,
      cargoTripId: null,
    });
  }
  addExpense('fuel', pickNumber(8_500, 14_500), 'card');
  if (random() < 0.7) addExpense('tolls', pickNumber(80, 290) * 10, 'card', 'Bridge, both ways');
  if (random() < 0.6) addExpense('meals', pickNumber(900, 2_200), 'cash');
  if (random() < 0.12) addExpense('parking', pickNumber(6, 18) * 100, 'cash');
  if (daysAgo % 28 === 8) addExpense('insurance', 31_000, 'transfer');
  for (let index = 0; isHeavy && index < 6; index += 1)
    addExpense('tolls', pickNumber(150, 600), 'card');

  const route = hasRoute ? addRoute(history, id, startedAt, phases) : null;
  const distanceKm =
    route?.distanceKm ??
    Math.round(
      phases.reduce((total, phase) => total + phase.minuteCount * 60 * phase.speedMps, 0) / 1000,
    );
  history.workday.push({
    id,
    date,
    state: 'finished',
    startedAt,
    endedAt: time,
    distanceKm,
    distanceSource: route ? 'gps' : 'manual',
    gpsDistanceKm: route?.distanceKm ?? 0,
    routeEnabled: hasRoute,
    routePointCount: route?.pointCount ?? 0,
    deviceId: 'generated',
  });
}

function addRoute(
  history: History,
  workdayId: string,
  startedAt: number,
  phases: Phase[],
): { distanceKm: number; pointCount: number } {
  const simulateDrive = createDriveSimulator(workdayId);
  let startTime = startedAt;
  const fixes = phases.flatMap(({ minuteCount, speedMps }) => {
    const legFixes = simulateDrive({
      startTime,
      durationSeconds: minuteCount * 60,
      speedMps,
      intervalSeconds: 15,
    });
    startTime += minuteCount * MINUTE_MS;
    return legFixes;
  });
  history.route_point.push(...fixes.map((fix) => ({ ...fix, workdayId })));
  return {
    distanceKm: fixes.reduce(measurePoint, EMPTY_MEASUREMENT).distanceM / 1000,
    pointCount: fixes.length,
  };
}
