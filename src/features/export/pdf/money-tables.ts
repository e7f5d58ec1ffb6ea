import type { CargoTrip } from '@/db/schema';
import { isTripOwed } from '@/features/cargo/trip-repository';
import { getCategoryLabel } from '@/features/money/categories';
import type { EntryListItem } from '@/features/money/entry-repository';
import { getSignedCents } from '@/features/money/money-month';
import { t } from '@/i18n';
import { type Formatter, joinDetails } from '@/i18n/formatter';
import { sumBy } from '@/lib/collections';

import type { ExportData } from '../export-data';
import { renderTables } from './document';
import { type Html, markup } from './html';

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
