import { desc } from 'drizzle-orm';

import type { Database, Reader } from '@/db/database';
import { deleteRecord, saveRecord } from '@/db/records';
import { type ExportFile, exportFiles } from '@/db/schema';
import { createDayRouteLoader } from '@/features/route/day-route';
import { clearUploadRefusals } from '@/features/sync/file-sync';
import type { Formatter } from '@/i18n/formatter';
import { type DateRange, getDayRange, type IsoDate } from '@/lib/dates';
import type { SharedDocument } from '@/services/documents';
import type { Services } from '@/services/services';

import { buildCsv, type CsvSubject } from './csv';
import { loadExportData } from './export-data';
import { buildFileName } from './export-range';
import { getPaperSize } from './pdf/document';
import { buildDayHtml, buildRangeHtml } from './pdf/reports';

export interface ExportContext extends Pick<Services, 'createId' | 'documents'> {
  database: Database;
  formatter: Formatter;
  userId: string;
}

export async function createRangePdf(
  context: ExportContext,
  range: DateRange,
): Promise<SharedDocument> {
  const data = await context.database.read((reader) => loadExportData(reader, range));
  const html = buildRangeHtml(data, context.formatter);
  return printAndSave(context, html, range, buildFileName(range, 'pdf'));
}

export async function createDayPdf(context: ExportContext, date: IsoDate): Promise<SharedDocument> {
  const range = getDayRange(date);
  const html = await context.database.read(async (reader) => {
    const data = await loadExportData(reader, range);
    const route = await createDayRouteLoader()(reader, data.days[0]?.workdays ?? []);
    return buildDayHtml(data, route, context.formatter);
  });
  return printAndSave(context, html, range, buildFileName(range, 'pdf', 'daily report'));
}

export async function createCsv(
  { database, formatter }: ExportContext,
  subject: CsvSubject,
  range: DateRange,
): Promise<SharedDocument> {
  const data = await database.read((reader) => loadExportData(reader, range));
  const bytes = new TextEncoder().encode(buildCsv(subject, data, formatter));
  return { fileName: buildFileName(range, 'csv', subject), format: 'csv', bytes };
}

export function loadExportFiles(reader: Reader, limit: number): Promise<ExportFile[]> {
  return reader.sql.select().from(exportFiles).orderBy(desc(exportFiles.createdAt)).limit(limit);
}

export async function deleteExportFile(context: ExportContext, fileId: string): Promise<void> {
  await context.database.write(async (transaction) => {
    await deleteRecord(transaction, 'export_file', fileId);
    // The deletion frees storage, so a PDF that was refused for the quota may now fit.
    await clearUploadRefusals(transaction);
  });
  await context.documents.deletePdf(context.userId, fileId);
}

async function printAndSave(
  { createId, database, documents, formatter, userId }: ExportContext,
  html: string,
  range: DateRange,
  fileName: string,
): Promise<SharedDocument> {
  const id = createId();
  const bytes = await documents.printToPdf(html, getPaperSize(formatter.locale.languageTag));
  await documents.savePdf(userId, id, bytes);
  await database.write((transaction) =>
    saveRecord(transaction, 'export_file', {
      id,
      fileName,
      ...range,
      sizeBytes: bytes.length,
      createdAt: transaction.currentTime,
    }),
  );
  return { fileName, format: 'pdf', bytes };
}
