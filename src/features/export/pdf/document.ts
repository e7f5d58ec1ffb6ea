import { t } from '@/i18n';
import { formatHours, type Formatter, joinDetails } from '@/i18n/formatter';
import { splitIntoChunks } from '@/lib/collections';
import { getLocalDate } from '@/lib/dates';
import { PAGE_MARGIN_POINTS, type PaperSize } from '@/services/documents';
import { PRINT_COLORS } from '@/theme/colors';

import type { ExportData } from '../export-data';
import { Html, type HtmlContent, markup } from './html';

const LETTER_REGIONS = [
  'US',
  'CA',
  'MX',
  'PH',
  'CL',
  'CO',
  'VE',
  'CR',
  'GT',
  'PA',
  'PR',
  'DO',
  'SV',
];

const STYLES = new Html(`
  @page { @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif; } }
  * { box-sizing: border-box; }
  body { margin: 0; color: ${PRINT_COLORS.text};
    font: 8.5pt/1.25 -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif; }
  header { display: flex; justify-content: space-between; align-items: flex-end; gap: 16pt;
    padding-bottom: 6pt; border-bottom: 1.5pt solid; }
  h1 { margin: 0; font-size: 16pt; }
  p { margin: 2pt 0 0; }
  .muted { color: ${PRINT_COLORS.muted}; }
  .figures { display: flex; justify-content: space-between; gap: 12pt; margin-top: 8pt; }
  .figures b { display: block; font-size: 11.5pt; white-space: nowrap; }
  section { margin-top: 12pt; break-inside: avoid; page-break-inside: avoid; }
  h2 { margin: 0 0 2pt; font-size: 10.5pt; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; page-break-inside: avoid; }
  th, td { padding: 2pt 3pt; text-align: left; vertical-align: top; overflow-wrap: anywhere;
    border-bottom: 0.5pt solid ${PRINT_COLORS.rule}; }
  th { border-bottom: 1pt solid; white-space: nowrap; }
  .total td { font-weight: bold; border-top: 1pt solid; border-bottom: 0; }
  .number { text-align: right; }
  .number, .unbroken { white-space: nowrap; font-variant-numeric: tabular-nums; }
  svg { display: block; width: 100%; border: 0.5pt solid ${PRINT_COLORS.rule}; }
`);

export interface TableColumn<Row> {
  title: string;
  /** `number` aligns right, `unbroken` never wraps, and `text` wraps anywhere. */
  type: 'number' | 'unbroken' | 'text';
  widthPercent: number;
  render: (row: Row) => HtmlContent;
}

interface TableOptions<Row> {
  title: string;
  columns: TableColumn<Row>[];
  rows: Row[];
  /** The cells of a bold last row. */
  totalCells?: HtmlContent[];
  /** A footnote below each table. */
  note?: string;
  maxRowCount?: number;
}

export function getPaperSize(languageTag: string): PaperSize {
  return languageTag.split('-').some((subtag) => LETTER_REGIONS.includes(subtag)) ? 'Letter' : 'A4';
}

/** Wraps `body` in a page with the vehicle, the dates and the totals at its top. */
export function renderDocument(
  { title, dates }: { title: string; dates: string },
  { vehicle, totals, createdAt }: ExportData,
  formatter: Formatter,
  body: HtmlContent,
): string {
  const figures = [
    [t('totals.income'), formatter.formatMoney(totals.incomeCents)],
    [t('totals.expenses'), formatter.formatMoney(totals.expenseCents)],
    [t('totals.net'), formatter.formatMoney(totals.netCents)],
    [t('totals.distance'), formatter.formatDistance(totals.distanceKm)],
    [t('totals.workingTime'), formatHours(totals.workingTimeMs)],
  ] as const;
  const createdDate = formatter.formatDate(getLocalDate(createdAt), 'medium');
  const paperSize = getPaperSize(formatter.locale.languageTag);

  return markup`<!DOCTYPE html><html lang="en"><head><meta charset="utf-8">
    <title>${title} ${dates}</title>
    <style>@page { size: ${paperSize}; margin: ${PAGE_MARGIN_POINTS}pt; } ${STYLES}</style></head><body>
    <header>
      <div><h1>${title}</h1><p>${joinDetails(dates, vehicle.name, vehicle.plate)}</p></div>
      <p class="muted unbroken">${t('exporting.pdf.created', { date: createdDate, currency: formatter.currency })}</p>
    </header>
    <div class="figures">${figures.map(
      ([label, value]) => markup`<div><span class="muted">${label}</span> <b>${value}</b></div>`,
    )}</div>
    ${body}</body></html>`.markup;
}

/**
 * Renders the rows as tables of at most `maxRowCount` rows that are not split across pages.
 * WebKit does not repeat a table's header, so this is what puts a header on every page.
 */
export function renderTables<Row>(options: TableOptions<Row>): Html[] {
  const { title, columns, rows, totalCells, note, maxRowCount = 16 } = options;
  const renderCells = (cells: HtmlContent[]): Html[] =>
    columns.map(({ type }, index) => markup`<td class="${type}">${cells[index] ?? null}</td>`);
  const headerCells = columns.map(
    (column) =>
      markup`<th class="${column.type}" width="${column.widthPercent}%">${column.title}</th>`,
  );

  return splitIntoChunks(rows, maxRowCount).map((chunk, index, chunks) => {
    const bodyRows = chunk.map(
      (row) => markup`<tr>${renderCells(columns.map((column) => column.render(row)))}</tr>`,
    );
    const hasTotal = totalCells !== undefined && index === chunks.length - 1;
    return markup`<section><h2>${index === 0 ? title : t('exporting.pdf.continued', { title })}</h2>
      <table><thead><tr>${headerCells}</tr></thead><tbody>${bodyRows}
      ${hasTotal && markup`<tr class="total">${renderCells(totalCells)}</tr>`}</tbody></table>
      ${note !== undefined && markup`<p class="muted">${note}</p>`}</section>`;
  });
}
