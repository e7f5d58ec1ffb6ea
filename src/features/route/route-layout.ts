import { t } from '@/i18n';
import {
  type Coordinate,
  getPlaneBounds,
  type PlaneBounds,
  type PlanePoint,
  projectCoordinate,
} from '@/lib/geo';
import { convertUnitToKm, type DistanceUnit } from '@/lib/units';
import type { RouteDrawing, RouteMarker } from '@/services/route-map';

/** A parked vehicle is shown with this much of its surroundings. */
const MIN_EXTENT_M = 300;

const PADDING = 36;
const MAX_SCALE_BAR_WIDTH = 80;
const METERS_PER_FOOT = 0.3048;

/** A drawing in the pixel coordinates of an SVG. The grid map and the PDF both draw it. */
export interface RouteLayout {
  lines: { points: string; isEstimated: boolean }[];
  markers: (RouteMarker & PlanePoint)[];
  scaleBar: { width: number; label: string };
}

/** Returns the area that a map must show, in metres on the plane projected from `origin`. */
export function getDrawingBounds({
  lines,
  markers,
}: RouteDrawing): PlaneBounds & { origin: Coordinate } {
  const coordinates = [
    ...markers.map((marker) => marker.coordinate),
    ...lines.flatMap((line) => line.coordinates),
  ];
  const origin = coordinates[0] ?? { lat: 0, lng: 0 };
  const { center, width, height } = getPlaneBounds(
    coordinates.map((coordinate) => projectCoordinate(coordinate, origin)),
  );
  return {
    origin,
    center,
    width: Math.max(width, MIN_EXTENT_M),
    height: Math.max(height, MIN_EXTENT_M),
  };
}

export function computeRouteLayout(
  drawing: RouteDrawing,
  size: { width: number; height: number },
  unit: DistanceUnit,
): RouteLayout {
  const { origin, ...bounds } = getDrawingBounds(drawing);
  const metersPerPixel = Math.max(
    bounds.width / Math.max(1, size.width - 2 * PADDING),
    bounds.height / Math.max(1, size.height - 2 * PADDING),
  );

  function convertToPixels(coordinate: Coordinate): PlanePoint {
    const { x, y } = projectCoordinate(coordinate, origin);
    return {
      x: size.width / 2 + (x - bounds.center.x) / metersPerPixel,
      y: size.height / 2 + (y - bounds.center.y) / metersPerPixel,
    };
  }

  return {
    lines: drawing.lines.map(({ coordinates: lineCoordinates, isEstimated }) => ({
      isEstimated,
      points: lineCoordinates
        .map(convertToPixels)
        .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
        .join(' '),
    })),
    markers: drawing.markers.map((marker) => ({
      ...marker,
      ...convertToPixels(marker.coordinate),
    })),
    scaleBar: computeScaleBar(metersPerPixel, unit),
  };
}

function computeScaleBar(metersPerPixel: number, unit: DistanceUnit): RouteLayout['scaleBar'] {
  const maxLengthM = MAX_SCALE_BAR_WIDTH * metersPerPixel;
  const largeUnit = { name: unit, lengthM: convertUnitToKm(1, unit) * 1000 };
  const smallUnit =
    unit === 'km'
      ? ({ name: 'meters', lengthM: 1 } as const)
      : ({ name: 'feet', lengthM: METERS_PER_FOOT } as const);
  const { name, lengthM } = maxLengthM >= largeUnit.lengthM ? largeUnit : smallUnit;

  const value = roundDownToStep(maxLengthM / lengthM);
  return { width: (value * lengthM) / metersPerPixel, label: t(`units.${name}`, { value }) };
}

/** Rounds down to 1, 2 or 5 times a power of ten. */
function roundDownToStep(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return magnitude * ([5, 2].find((step) => step * magnitude <= value) ?? 1);
}
