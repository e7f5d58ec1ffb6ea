import { computeRouteLayout, type RouteLayout } from '@/features/route/route-layout';
import type { DistanceUnit } from '@/lib/units';
import type { RouteDrawing } from '@/services/route-map';
import { PRINT_COLORS } from '@/theme/colors';

import { type Html, markup } from './html';

const WIDTH = 700;
const SCALE_BAR_INSET = 12;
const { text: INK, paper: PAPER } = PRINT_COLORS;

/** Draws the route in black and white: a ring at the start, a square at the end, numbered stops. */
export function renderRouteSvg(drawing: RouteDrawing, height: number, unit: DistanceUnit): Html {
  const { lines, markers, scaleBar } = computeRouteLayout(drawing, { width: WIDTH, height }, unit);
  const barEndX = WIDTH - SCALE_BAR_INSET;
  const barY = height - SCALE_BAR_INSET;
  const polylines = lines.map(
    ({ points, isEstimated }) => markup`<polyline points="${points}" fill="none" stroke="${INK}"
      stroke-width="2" stroke-linejoin="round" stroke-dasharray="${isEstimated ? '5 5' : 'none'}"/>`,
  );
  return markup`<svg viewBox="0 0 ${WIDTH} ${height}" text-anchor="middle" font-size="10">
    ${polylines}${markers.map(renderMarker)}
    <path d="M${barEndX} ${barY - 4}v4h${-scaleBar.width}v-4" fill="none" stroke="${INK}"/>
    <text x="${barEndX - scaleBar.width / 2}" y="${barY - 5}">${scaleBar.label}</text></svg>`;
}

function renderMarker({ kind, x, y, label }: RouteLayout['markers'][number]): Html {
  if (kind === 'end' || kind === 'current') {
    return markup`<rect x="${x - 5}" y="${y - 5}" width="10" height="10" fill="${INK}"/>`;
  }
  const isStop = kind === 'stop';
  return markup`<circle cx="${x}" cy="${y}" r="${isStop ? 8 : 5}" fill="${PAPER}" stroke="${INK}"
    stroke-width="${isStop ? 1 : 3}"/><text x="${x}" y="${y + 3.5}">${label ?? null}</text>`;
}
