import type { DayRoute } from '@/features/route/day-route';
import { getDurationMs } from '@/features/route/route-analysis';
import { listRouteNotes } from '@/features/route/route-notes';
import { t } from '@/i18n';
import { formatDuration, type Formatter } from '@/i18n/formatter';
import { getMonthStart } from '@/lib/dates';

import type { ExportData } from '../export-data';
import { renderDayTables, renderMonthTable, renderWorkdayTable } from './day-tables';
import { renderDocument } from './document';
import { type HtmlContent, markup } from './html';
import { renderCategoryTable, renderEntryTables, renderTripTables } from './money-tables';
import { renderRouteSvg } from './route-svg';

// In CSS pixels.
const MAP_HEIGHT = { min: 140, max: 280 };
const MAP_AND_ROWS_HEIGHT = 500;
const TABLE_LINE_HEIGHT = 20;

export function buildRangeHtml(data: ExportData, formatter: Formatter): string {
  const heading = {
    title: t('exporting.pdf.rangeTitle'),
    dates: formatter.formatDateRange(data.range),
  };
  const summaryTables = [renderMonthTable(data, formatter), renderCategoryTable(data, formatter)];
  const dayTables = renderDayTables(data.days, formatter);
  // One month's days fit below the header. Several months open with their summary.
  const isSingleMonth = getMonthStart(data.range.startDate) === getMonthStart(data.range.endDate);
  return renderDocument(heading, data, formatter, [
    isSingleMonth ? [dayTables, summaryTables] : [summaryTables, dayTables],
    renderTripTables(data.trips, formatter),
  ]);
}

export function buildDayHtml(data: ExportData, route: DayRoute, formatter: Formatter): string {
  const dates = formatter.formatDate(data.range.startDate, 'full');
  return renderDocument({ title: t('exporting.pdf.dayTitle'), dates }, data, formatter, [
    renderWorkdayTable(data.days, formatter),
    renderRouteSection(route, getMapHeight(data), formatter),
    renderTripTables(data.trips, formatter),
    renderEntryTables(data, formatter),
  ]);
}

/** A day with many rows gets a lower map, so that it still fits on one page. */
function getMapHeight({ trips, entries }: ExportData): number {
  const rowsHeight = (trips.length * 2 + entries.length) * TABLE_LINE_HEIGHT;
  return Math.max(MAP_HEIGHT.min, Math.min(MAP_HEIGHT.max, MAP_AND_ROWS_HEIGHT - rowsHeight));
}

function renderRouteSection(route: DayRoute, mapHeight: number, formatter: Formatter): HtmlContent {
  if (!route.drawing) return null;
  const stops = route.stops.map((stop, index) =>
    t('exporting.pdf.stop', {
      number: index + 1,
      times: formatter.formatTimeRange(stop.startedAt, stop.endedAt),
      duration: formatDuration(getDurationMs(stop)),
    }),
  );
  const notes = [t('exporting.pdf.mapLegend'), ...stops, ...listRouteNotes(route, formatter)];
  return markup`<section><h2>${t('route.title')}</h2>
    ${renderRouteSvg(route.drawing, mapHeight, formatter.distanceUnit)}
    <p class="muted">${notes.join(' ')}</p></section>`;
}
