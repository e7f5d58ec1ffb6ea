import { and, asc, between, desc, eq, getTableColumns, gt, or, type SQL, sql } from 'drizzle-orm';

import type { Reader } from '@/db/database';
import { type CargoTrip, cargoTrips, entries } from '@/db/schema';
import type { TimeSpan } from '@/features/route/route-analysis';
import { type DateRange, DAY_MS } from '@/lib/dates';

import { EARNING_ID_PREFIX } from './trip-repository';

export const TRIP_TABLES = ['cargo_trip', 'entry'] as const;
export const TRIP_PAGE_SIZE = 30;

const SUGGESTION_TRIP_COUNT = 300;
const MAX_HAUL_DURATION_MS = 31 * DAY_MS;
const SEARCH_COLUMNS = [
  cargoTrips.loadPlace,
  cargoTrips.unloadPlace,
  cargoTrips.client,
  cargoTrips.cargoType,
];

const isLinkedEarning = eq(
  entries.id,
  sql`coalesce(${cargoTrips.entryId}, ${EARNING_ID_PREFIX} || ${cargoTrips.id})`,
);
/** While the earning exists its amount is the trip's cost, so that the two agree after any sync. */
const shownCostCents = sql<number>`coalesce(${entries.amountCents}, ${cargoTrips.transportCostCents})`;
const isOwed = and(eq(cargoTrips.isPaid, false), gt(shownCostCents, 0));
const newestFirst = [desc(cargoTrips.date), desc(cargoTrips.loadAt), desc(cargoTrips.id)];

export interface TripFilter {
  searchText: string;
  isUnpaidOnly: boolean;
}

export type TripCursor = Pick<CargoTrip, 'date' | 'loadAt' | 'id'>;

export interface TripSuggestions {
  places: string[];
  clients: string[];
  cargoTypes: string[];
}

/** Returns the page of trips that follows `cursor`, newest first. */
export function loadTripPage(
  reader: Reader,
  { searchText, isUnpaidOnly }: TripFilter,
  cursor: TripCursor | null,
): Promise<CargoTrip[]> {
  const isAfterCursor = cursor
    ? sql`(${cargoTrips.date}, ${cargoTrips.loadAt}, ${cargoTrips.id}) < (${cursor.date}, ${cursor.loadAt}, ${cursor.id})`
    : undefined;
  const searchWords = searchText.normalize().split(/\s+/).filter(Boolean);
  const condition = and(
    isAfterCursor,
    isUnpaidOnly ? isOwed : undefined,
    ...searchWords.map(matchWord),
  );
  return selectTrips(reader, condition, newestFirst, TRIP_PAGE_SIZE);
}

/** Returns the trips dated within `range`, oldest first. */
export function loadTrips(reader: Reader, range: DateRange): Promise<CargoTrip[]> {
  const isInRange = between(cargoTrips.date, range.startDate, range.endDate);
  return selectTrips(reader, isInRange, [asc(cargoTrips.date), asc(cargoTrips.loadAt)]);
}

/** Returns the times with cargo on board that overlap `span`, also from earlier days' trips. */
export function loadLoadedSpans(reader: Reader, span: TimeSpan): Promise<TimeSpan[]> {
  return reader.sql
    .select({ startedAt: cargoTrips.loadAt, endedAt: cargoTrips.unloadAt })
    .from(cargoTrips)
    .where(
      and(
        between(cargoTrips.loadAt, span.startedAt - MAX_HAUL_DURATION_MS, span.endedAt),
        gt(cargoTrips.unloadAt, span.startedAt),
      ),
    );
}

export async function hasTrips(reader: Reader): Promise<boolean> {
  return (await reader.sql.select({ id: cargoTrips.id }).from(cargoTrips).limit(1)).length > 0;
}

export async function loadOwedCents(reader: Reader): Promise<number> {
  const [row] = await reader.sql
    .select({ owedCents: sql<number | null>`sum(${shownCostCents})` })
    .from(cargoTrips)
    .leftJoin(entries, isLinkedEarning)
    .where(isOwed);
  return row?.owedCents ?? 0;
}

/** Returns the distinct values of recent trips, most recently used first. */
export async function loadTripSuggestions(reader: Reader): Promise<TripSuggestions> {
  const { loadPlace, unloadPlace, client, cargoType } = cargoTrips;
  const trips = await reader.sql
    .select({ loadPlace, unloadPlace, client, cargoType })
    .from(cargoTrips)
    .orderBy(...newestFirst)
    .limit(SUGGESTION_TRIP_COUNT);
  const listDistinct = (values: string[]): string[] => [...new Set(values.filter(Boolean))];
  return {
    places: listDistinct(trips.flatMap((trip) => [trip.unloadPlace, trip.loadPlace])),
    clients: listDistinct(trips.map((trip) => trip.client ?? '')),
    cargoTypes: listDistinct(trips.map((trip) => trip.cargoType)),
  };
}

/** A `limit` of -1 means no limit. */
function selectTrips(
  reader: Reader,
  condition: SQL | undefined,
  ordering: SQL[],
  limit = -1,
): Promise<CargoTrip[]> {
  return reader.sql
    .select({ ...getTableColumns(cargoTrips), transportCostCents: shownCostCents })
    .from(cargoTrips)
    .leftJoin(entries, isLinkedEarning)
    .where(condition)
    .orderBy(...ordering)
    .limit(limit);
}

/** SQLite's LIKE ignores letter case only in ASCII, so this builds a GLOB with both cases. */
function matchWord(word: string): SQL | undefined {
  const characterPatterns = [...word].map((character) => {
    const bothCases = character.toLowerCase() + character.toUpperCase();
    const hasCase = character.toLowerCase() !== character.toUpperCase();
    return hasCase || '*?['.includes(character) ? `[${bothCases}]` : character;
  });
  const pattern = `*${characterPatterns.join('')}*`;
  return or(...SEARCH_COLUMNS.map((column) => sql`${column} glob ${pattern}`));
}
