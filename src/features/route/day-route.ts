import type { Reader } from '@/db/database';
import type { Workday } from '@/db/schema';
import { MINUTE_MS } from '@/lib/dates';
import type { RouteDrawing, RouteMarker } from '@/services/route-map';

import { MAX_DRAWN_POINT_COUNT, simplifyLines } from './line-simplification';
import {
  getDurationMs,
  type Leg,
  type RouteAnalysis,
  RouteAnalyzer,
  type Stop,
  type TimeSpan,
} from './route-analysis';
import { loadRoutePoints } from './route-repository';

const MIN_UNRECORDED_DURATION_MS = 10 * MINUTE_MS;

/** The routes of one date's workdays, combined. */
export interface DayRoute {
  /** Null if there is no point to draw. */
  drawing: RouteDrawing | null;
  legs: Leg[];
  stops: Stop[];
  gaps: Leg[];
  /** Working time before a route's first point or after its last, for which no distance counts. */
  unrecordedSpans: TimeSpan[];
}

export type DayRouteLoader = (reader: Reader, workdays: Workday[]) => Promise<DayRoute>;

/** Returns a loader that, when called again for the same workdays, reads only their new points. */
export function createDayRouteLoader(): DayRouteLoader {
  let analyzers = new Map<string, RouteAnalyzer>();

  return async (reader, workdays) => {
    const previousAnalyzers = analyzers;
    analyzers = new Map();
    const routes: WorkdayRoute[] = [];
    for (const workday of workdays) {
      const key = [workday.id, workday.startedAt, workday.endedAt].join(':');
      const analyzer = previousAnalyzers.get(key) ?? new RouteAnalyzer();
      analyzer.addPoints(await loadRoutePoints(reader, workday, analyzer.lastRecordedAt));
      analyzers.set(key, analyzer);
      routes.push({ workday, ...analyzer.getAnalysis() });
    }
    return combineRoutes(routes);
  };
}

interface WorkdayRoute extends RouteAnalysis {
  workday: Workday;
}

function combineRoutes(routes: WorkdayRoute[]): DayRoute {
  const stops = routes.flatMap((route) => route.stops);
  const markers = [
    ...stops.map(({ coordinate }, index): RouteMarker => ({
      kind: 'stop',
      coordinate,
      label: `${index + 1}`,
    })),
    ...routes.flatMap(getEndpointMarkers),
  ];
  const lines = simplifyLines(
    routes.flatMap((route) => route.lines),
    MAX_DRAWN_POINT_COUNT,
  );
  return {
    drawing: markers.length > 0 ? { lines, markers } : null,
    legs: routes.flatMap((route) => route.legs),
    stops,
    gaps: routes.flatMap((route) => route.gaps),
    unrecordedSpans: routes.flatMap(findUnrecordedSpans),
  };
}

function getEndpointMarkers({ workday, firstPoint, lastPoint }: WorkdayRoute): RouteMarker[] {
  if (!firstPoint || !lastPoint) return [];
  return [
    { kind: 'start', coordinate: firstPoint },
    { kind: workday.state === 'active' ? 'current' : 'end', coordinate: lastPoint },
  ];
}

function findUnrecordedSpans({ workday, firstPoint, lastPoint }: WorkdayRoute): TimeSpan[] {
  if (!firstPoint || !lastPoint) return [];
  return [
    { startedAt: workday.startedAt, endedAt: firstPoint.recordedAt },
    { startedAt: lastPoint.recordedAt, endedAt: workday.endedAt ?? lastPoint.recordedAt },
  ].filter((span) => getDurationMs(span) >= MIN_UNRECORDED_DURATION_MS);
}
