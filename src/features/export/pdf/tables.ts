import type { CargoTrip, Workday } from '@/db/schema';
import { isTripOwed } from '@/features/cargo/trip-repository';
import { getCategoryLabel } from '@/features/money/categories';
import type { EntryListItem } from '@/features/money/entry-repository';
import { getSignedCents } from '@/features/money/money-month';
import { hasRecords, sumTotals, type Totals } from '@/features/totals/totals';
import { t } from '@/i18n';
import { formatHours, type Formatter, joinDetails } from '@/i18n/formatter';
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

  return [...groupBy(days, (day) => getMonthStart(day.date))].map(([month, monthDays]) => {
    const totals = sumTotals(monthDays.map((day) => day.totals));
    const lineCount = sumBy(monthDays, (day) => Math.max(1, day.workdays.length));
    return renderTables({
      title: formatter.formatDate(month, 'monthYear'),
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
        render: (workday) => t(`workday.distanceSources.${workday.distanceSource}`),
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
  const months = [...groupBy(days, (day) => getMonthStart(day.date))].map(([month, monthDays]) => ({
    label: formatter.formatDate(month, 'monthYear'),
    totals: sumTotals(monthDays.map((day) => day.totals)),
  }));
  return renderTables<(typeof months)[number]>({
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

export function renderCategoryTable(data: ExportData, formatter: Formatter): Html[] {
  const { formatSignedMoney } = formatter;
  return renderTables({
    title: t('exporting.pdf.byCategory'),
    columns: [
      {
        title: t('money.category'),
        type: 'text',
        widthPercent: 44,
        render: (row) => getCategoryLabel(row.category),
      },
      {
        title: t('money.kind'),
        type: 'unbroken',
        widthPercent: 28,
        render: (row) => t(`money.kinds.${row.kind}`),
      },
      {
        title: t('money.amount'),
        type: 'number',
        widthPercent: 28,
        render: (row) => formatSignedMoney(getSignedCents(row)),
      },
    ],
    rows: data.categoryTotals,
    totalCells: [t('totals.net'), null, formatter.formatMoney(data.totals.netCents)],
  });
}

export function renderTripTables(trips: CargoTrip[], formatter: Formatter): Html[] {
  const { formatDate, formatMoney, formatTime, formatWeight } = formatter;
  const renderLines = (firstLine: string, secondLine: string): Html =>
    markup`${firstLine}<div class="muted">${secondLine}</div>`;
  return renderTables({
    title: t('totals.cargoTrips'),
    columns: [
      {
        title: t('form.date'),
        type: 'unbroken',
        widthPercent: 12,
        render: (trip) => formatDate(trip.date, 'medium'),
      },
      {
        title: t('cargo.loading'),
        type: 'text',
        widthPercent: 22,
        render: (trip) => renderLines(trip.loadPlace, formatTime(trip.loadAt, trip.date)),
      },
      {
        title: t('cargo.unloading'),
        type: 'text',
        widthPercent: 22,
        render: (trip) => renderLines(trip.unloadPlace, formatTime(trip.unloadAt, trip.date)),
      },
      {
        title: t('tabs.Cargo'),
        type: 'text',
        widthPercent: 14,
        render: (trip) =>
          renderLines(trip.cargoType, trip.weightKg === null ? '' : formatWeight(trip.weightKg)),
      },
      { title: t('cargo.client'), type: 'text', widthPercent: 17, render: (trip) => trip.client },
      {
        title: t('cargo.transportCost'),
        type: 'number',
        widthPercent: 13,
        render: (trip) =>
          renderLines(
            formatMoney(trip.transportCostCents),
            isTripOwed(trip) ? t('cargo.unpaid') : '',
          ),
      },
    ],
    rows: trips,
    totalCells: [
      t('exporting.pdf.total'),
      null,
      null,
      null,
      null,
      formatMoney(sumBy(trips, (trip) => trip.transportCostCents)),
    ],
    maxRowCount: 12,
  });
}

export function renderEntryTables(data: ExportData, formatter: Formatter): Html[] {
  return renderTables<EntryListItem>({
    title: t('report.entries'),
    columns: [
      {
        title: t('money.category'),
        type: 'text',
        widthPercent: 22,
        render: (entry) => getCategoryLabel(entry.category),
      },
      {
        title: t('form.memo'),
        type: 'text',
        widthPercent: 48,
        render: (entry) => joinDetails(entry.tripDestination, entry.memo),
      },
      {
        title: t('money.paidBy'),
        type: 'unbroken',
        widthPercent: 15,
        render: (entry) => t(`money.paymentMethods.${entry.paymentMethod}`),
      },
      {
        title: t('money.amount'),
        type: 'number',
        widthPercent: 15,
        render: (entry) => formatter.formatSignedMoney(getSignedCents(entry)),
      },
    ],
    rows: data.entries,
    totalCells: [t('totals.net'), null, null, formatter.formatMoney(data.totals.netCents)],
  });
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
