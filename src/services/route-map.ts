import type { ComponentType } from 'react';

import type { Coordinate } from '@/lib/geo';

export interface RouteLine {
  coordinates: Coordinate[];
  /** A straight line across a gap in the recording. It is drawn dashed. */
  isEstimated: boolean;
}

export interface RouteMarker {
  kind: 'start' | 'stop' | 'end' | 'current';
  coordinate: Coordinate;
  label?: string;
}

/** What a map draws. It has at least one marker. */
export interface RouteDrawing {
  lines: RouteLine[];
  markers: RouteMarker[];
}

/** A view-only map that fills its parent. */
export type RouteMap = ComponentType<RouteDrawing>;
