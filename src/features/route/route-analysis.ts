import { MINUTE_MS } from '@/lib/dates';
import { computeHaversineM, type Coordinate } from '@/lib/geo';
import type { LocationFix } from '@/services/location';
import type { RouteLine } from '@/services/route-map';

import { EMPTY_MEASUREMENT, type Measurement, measurePoint } from './distance';
import { MAX_DRAWN_POINT_COUNT, simplifyLines } from './line-simplification';

const STOP_RADIUS_M = 100;
const MIN_STOP_DURATION_MS = 10 * MINUTE_MS;
const MAX_POINT_INTERVAL_MS = 2 * MINUTE_MS;

export interface TimeSpan {
  startedAt: number;
  endedAt: number;
}

export interface Stop extends TimeSpan {
  coordinate: Coordinate;
}

export interface Leg extends TimeSpan {
  distanceM: number;
}

export interface RouteAnalysis {
  firstPoint: LocationFix | null;
  lastPoint: LocationFix | null;
  lines: RouteLine[];
  /** Every counted movement, in time order. */
  legs: Leg[];
  /** Periods of 10 minutes or more within 100 m. */
  stops: Stop[];
  /** Movements of more than 2 minutes without a point, which count as a straight line. */
  gaps: Leg[];
}

/** Consecutive points within `STOP_RADIUS_M` of their mean position. */
interface Cluster extends Stop {
  pointCount: number;
}

/** Derives a route's drawing, stops and gaps incrementally, so a live route is never reread. */
export class RouteAnalyzer {
  /** The time of the last point added, including a rejected one. */
  lastRecordedAt = 0;

  private measurement: Measurement = EMPTY_MEASUREMENT;
  private firstPoint: LocationFix | null = null;
  private cluster: Cluster | null = null;
  private lines: RouteLine[] = [];
  private readonly legs: Leg[] = [];
  private readonly stops: Stop[] = [];
  private readonly gaps: Leg[] = [];

  /** `points` are in time order and follow all points added earlier. */
  addPoints(points: LocationFix[]): void {
    points.forEach((point) => this.addPoint(point));
    this.lines = simplifyLines(this.lines, MAX_DRAWN_POINT_COUNT);
  }

  /** Returns a snapshot that later points do not change. */
  getAnalysis(): RouteAnalysis {
    return {
      firstPoint: this.firstPoint,
      lastPoint: this.measurement.lastKeptPoint,
      lines: this.lines.map((line) => ({ ...line, coordinates: [...line.coordinates] })),
      legs: [...this.legs],
      stops: isStop(this.cluster) ? [...this.stops, this.cluster] : [...this.stops],
      gaps: [...this.gaps],
    };
  }

  private addPoint(point: LocationFix): void {
    const { anchor, lastKeptPoint, distanceM } = this.measurement;
    this.lastRecordedAt = point.recordedAt;
    this.measurement = measurePoint(this.measurement, point);
    if (this.measurement.lastKeptPoint !== point) return;

    this.addToCluster(point);
    if (this.measurement.anchor !== point) return;

    const legDistanceM = this.measurement.distanceM - distanceM;
    if (anchor === null || lastKeptPoint === null || legDistanceM === 0) {
      this.firstPoint = point;
      return;
    }
    const leg = {
      startedAt: lastKeptPoint.recordedAt,
      endedAt: point.recordedAt,
      distanceM: legDistanceM,
    };
    const isGap =
      leg.endedAt - leg.startedAt > MAX_POINT_INTERVAL_MS && legDistanceM > STOP_RADIUS_M;
    this.legs.push(leg);
    if (isGap) this.gaps.push(leg);

    const lastLine = this.lines.at(-1);
    if (lastLine?.isEstimated === isGap) lastLine.coordinates.push(point);
    else this.lines.push({ coordinates: [anchor, point], isEstimated: isGap });
  }

  private addToCluster(point: LocationFix): void {
    const { cluster } = this;
    const { recordedAt, lat, lng } = point;
    if (cluster === null || computeHaversineM(cluster.coordinate, point) > STOP_RADIUS_M) {
      if (isStop(cluster)) this.stops.push(cluster);
      const coordinate = { lat, lng };
      this.cluster = { coordinate, startedAt: recordedAt, endedAt: recordedAt, pointCount: 1 };
      return;
    }
    const pointCount = cluster.pointCount + 1;
    const coordinate = {
      lat: cluster.coordinate.lat + (lat - cluster.coordinate.lat) / pointCount,
      lng: cluster.coordinate.lng + (lng - cluster.coordinate.lng) / pointCount,
    };
    this.cluster = { coordinate, startedAt: cluster.startedAt, endedAt: recordedAt, pointCount };
  }
}

function isStop(cluster: Cluster | null): cluster is Cluster {
  return cluster !== null && getDurationMs(cluster) >= MIN_STOP_DURATION_MS;
}

export function getDurationMs(span: TimeSpan): number {
  return span.endedAt - span.startedAt;
}

/** Returns the fraction of the distance of `legs` that was driven during any of `spans`. */
export function computeDistanceShare(legs: Leg[], spans: TimeSpan[]): number | null {
  const mergedSpans = mergeSpans(spans);
  let totalM = 0;
  let coveredM = 0;
  for (const leg of legs) {
    totalM += leg.distanceM;
    for (const span of mergedSpans) {
      const overlapMs =
        Math.min(leg.endedAt, span.endedAt) - Math.max(leg.startedAt, span.startedAt);
      if (overlapMs > 0) coveredM += (leg.distanceM * overlapMs) / getDurationMs(leg);
    }
  }
  return totalM === 0 ? null : coveredM / totalM;
}

function mergeSpans(spans: TimeSpan[]): TimeSpan[] {
  const mergedSpans: TimeSpan[] = [];
  for (const span of [...spans].sort((a, b) => a.startedAt - b.startedAt)) {
    const lastSpan = mergedSpans.at(-1);
    if (lastSpan && span.startedAt <= lastSpan.endedAt) {
      lastSpan.endedAt = Math.max(lastSpan.endedAt, span.endedAt);
    } else {
      mergedSpans.push({ ...span });
    }
  }
  return mergedSpans;
}
