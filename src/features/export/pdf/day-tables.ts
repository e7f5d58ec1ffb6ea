import type { Workday } from '@/db/schema';
import { hasRecords, sumTotals, type Totals } from '@/features/totals/totals';
import { t } from '@/i18n';
import { formatHours, type Formatter } from '@/i18n/formatter';
import { groupBy, sumBy } from '@/lib/collections';
import { countDaysBetween, getLocalDate, getMonthStart } from '@/lib/dates';

import { type ExportData, type ExportDay, hasTypedDistance } from '../export-data';
import { renderTables, type TableColumn } from './document';
import { type Html, type HtmlContent, markup } from './html';

const TYPED_MARK = '*';
const DAYS_PER_TABLE = 31;
/** A month with more lines than this, from split shifts, does not fit on one page. */
const MAX_LINES_PER_PAGE = 42;

/** Renders one table per month, each with its own total. */
export function renderDayTables(days: ExportDay[], formatter: Formatter): HtmlContent {
  const totalsColumns = createTotalsColumns(formatter);
  const columns: TableColumn<ExportDay>[] = [
    {
      title: t('form.date'),
      type: 'unbroken',
      widthPercent: 16,
      render: (day) => formatter.formatDate(day.date, 'shortFull'),
    },
    {
      title: t('exporting.pdf.shift'),
      type: 'unbroken',
      widthPercent: 7,
      render: (day) => day.type && t(`schedule.types.${day.type}`),
    },
    {
      title: t('exporting.pdf.times'),
      type: 'unbroken',
      widthPercent: 21,
      render: (day) =>
        day.workdays.map((workday) => markup`<div>${describeTimes(workday, formatter)}</div>`),
    },
    ...totalsColumns.map((column) => ({
      ...column,
      render: (day: ExportDay) =>
        hasRecords(day.totals) ? column.render({ ...day, isTyped: hasTypedDistance(day) }) : '–',
    })),
  ];

  return groupDaysByMonth(days, formatter).map(({ label, monthDays, totals }) => {
    const lineCount = sumBy(monthDays, (day) => Math.max(1, day.workdays.length));
    return renderTables({
      title: label,
      columns,
      rows: monthDays,
      totalCells: [
        t('exporting.pdf.total'),
        null,
        null,
        ...totalsColumns.map((column) => column.render({ totals })),
      ],
      note: monthDays.some(hasTypedDistance)
        ? `${TYPED_MARK} ${t('exporting.pdf.typedDistance')}`
        : undefined,
      maxRowCount: lineCount > MAX_LINES_PER_PAGE ? undefined : DAYS_PER_TABLE,
    });
  });
}

/** Renders the workdays of a daily report, one row each. */
export function renderWorkdayTable(days: ExportDay[], formatter: Formatter): Html[] {
  const shiftType = days[0]?.type;
  return renderTables({
    title: shiftType ? t(`schedule.shiftNames.${shiftType}`) : t('workday.title'),
    columns: [
      {
        title: t('exporting.pdf.times'),
        type: 'unbroken',
        widthPercent: 44,
        render: (workday) => describeTimes(workday, formatter),
      },
      {
        title: t('exporting.pdf.distanceSource'),
        type: 'unbroken',
        widthPercent: 28,
        render: (workday) =>
          workday.distanceSource === 'gps' && workday.routePointCount === 0
            ? t('report.noRoute')
            : t(`workday.distanceSources.${workday.distanceSource}`),
      },
      {
        title: t('totals.distance'),
        type: 'number',
        widthPercent: 28,
        render: (workday) => formatter.formatDistance(workday.distanceKm),
      },
    ],
    rows: days.flatMap((day) => day.workdays),
  });
}

/** Renders each month's totals and the grand total. Renders nothing for a single month. */
export function renderMonthTable({ days, totals }: ExportData, formatter: Formatter): Html[] {
  const totalsColumns = createTotalsColumns(formatter);
  const months = groupDaysByMonth(days, formatter);
  return renderTables<ExportMonth>({
    title: t('exporting.pdf.byMonth'),
    columns: [
      {
        title: t('exporting.pdf.month'),
        type: 'unbroken',
        widthPercent: 44,
        render: (month) => month.label,
      },
      ...totalsColumns,
    ],
    rows: months.length > 1 ? months : [],
    totalCells: [
      t('exporting.pdf.grandTotal'),
      ...totalsColumns.map((column) => column.render({ totals })),
    ],
  });
}

interface ExportMonth {
  label: string;
  monthDays: ExportDay[];
  totals: Totals;
}

function groupDaysByMonth(days: ExportDay[], formatter: Formatter): ExportMonth[] {
  return [...groupBy(days, (day) => getMonthStart(day.date))].map(([month, monthDays]) => ({
    label: formatter.formatDate(month, 'monthYear'),
    monthDays,
    totals: sumTotals(monthDays.map((day) => day.totals)),
  }));
}

function createTotalsColumns(
  formatter: Formatter,
): TableColumn<{ totals: Totals; isTyped?: boolean }>[] {
  const { formatDistance, formatMoney } = formatter;
  const column = { type: 'number', widthPercent: 12 } as const;
  return [
    {
      ...column,
      title: t('exporting.pdf.hours'),
      widthPercent: 8,
      render: ({ totals }) => formatHours(totals.workingTimeMs),
    },
    {
      ...column,
      title: t('totals.distance'),
      render: ({ totals, isTyped }) =>
        (isTyped ? `${TYPED_MARK} ` : '') + formatDistance(totals.distanceKm),
    },
    {
      ...column,
      title: t('totals.income'),
      render: ({ totals }) => formatMoney(totals.incomeCents),
    },
    {
      ...column,
      title: t('totals.expenses'),
      render: ({ totals }) => formatMoney(totals.expenseCents),
    },
    { ...column, title: t('totals.net'), render: ({ totals }) => formatMoney(totals.netCents) },
  ];
}

function describeTimes({ startedAt, endedAt }: Workday, formatter: Formatter): string {
  if (endedAt === null) return `${formatter.formatTime(startedAt)} – ${t('workday.inProgress')}`;
  const dayOffset = countDaysBetween(getLocalDate(startedAt), getLocalDate(endedAt));
  return formatter.formatTimeRange(startedAt, endedAt) + (dayOffset > 0 ? ` (+${dayOffset})` : '');
}
