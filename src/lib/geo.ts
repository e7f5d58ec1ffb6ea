export interface Coordinate {
  lat: number;
  lng: number;
}

/** A position on a plane, in metres east (`x`) and south (`y`) of a projection's origin. */
export interface PlanePoint {
  x: number;
  y: number;
}

const EARTH_RADIUS_M = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export function computeHaversineM(from: Coordinate, to: Coordinate): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const haversine = latSine ** 2 + getLngScale(from.lat) * getLngScale(to.lat) * lngSine ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Returns the length of a degree of longitude at `lat`, relative to a degree of latitude. */
export function getLngScale(lat: number): number {
  return Math.cos(lat * RADIANS_PER_DEGREE);
}

/** An equirectangular projection, which is accurate enough to draw one day's route. */
export function projectCoordinate(coordinate: Coordinate, origin: Coordinate): PlanePoint {
  const lngOffset = ((coordinate.lng - origin.lng + 540) % 360) - 180;
  return {
    x: lngOffset * getLngScale(origin.lat) * METERS_PER_DEGREE,
    y: (origin.lat - coordinate.lat) * METERS_PER_DEGREE,
  };
}

export interface PlaneBounds {
  center: PlanePoint;
  width: number;
  height: number;
}

export function getPlaneBounds(points: PlanePoint[]): PlaneBounds {
  let [minX, maxX, minY, maxY] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const { x, y } of points) {
    minX = Math.min(minX, x);
    maxX = Math.max(maxX, x);
    minY = Math.min(minY, y);
    maxY = Math.max(maxY, y);
  }
  return {
    center: { x: (minX + maxX) / 2, y: (minY + maxY) / 2 },
    width: maxX - minX,
    height: maxY - minY,
  };
}
