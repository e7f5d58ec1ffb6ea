import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useDatabase } from '@/db/database-context';
import { useVisibilityCheck } from '@/db/query-hooks';
import type { CargoTrip } from '@/db/schema';

import {
  loadTripPage,
  TRIP_PAGE_SIZE,
  TRIP_TABLES,
  type TripCursor,
  type TripFilter,
} from '../trip-queries';

export function useTripPages(filter: TripFilter): UseInfiniteQueryResult<CargoTrip[]> {
  const database = useDatabase();
  return useInfiniteQuery({
    queryKey: ['trips', filter],
    queryFn: ({ pageParam }) => database.read((reader) => loadTripPage(reader, filter, pageParam)),
    initialPageParam: null as TripCursor | null,
    getNextPageParam: (page) => (page.length === TRIP_PAGE_SIZE ? page.at(-1) : null),
    select: flattenPages,
    meta: { tables: TRIP_TABLES },
    placeholderData: keepPreviousData,
    enabled: useVisibilityCheck(),
  });
}

function flattenPages({ pages }: { pages: CargoTrip[][] }): CargoTrip[] {
  return pages.flat();
}
