import { and, eq } from 'drizzle-orm';

import { type ApiClient, ApiError, unwrapResponse, withTimeout } from '@/api/client';
import type { Reader, Transaction } from '@/db/database';
import { defineLocalValue } from '@/db/local-values';
import { findRecord } from '@/db/records';
import { syncStates } from '@/db/schema';
import { MINUTE_MS } from '@/lib/dates';

import type { SyncContext } from './sync-context';

/** A PDF may be 10 MB, which the 15 s timeout of other requests would cut off on a slow network. */
const TRANSFER_TIMEOUT_MS = 2 * MINUTE_MS;
const REFUSAL_CODES = ['file_too_large', 'storage_quota_exceeded', 'not_a_pdf'] as const;

export type UploadResult = 'uploaded' | (typeof REFUSAL_CODES)[number];

const uploadResults = defineLocalValue<Record<string, UploadResult>>('upload-results');

/** Returns the result for each PDF on this phone that is not waiting to be uploaded. */
export async function loadUploadResults(reader: Reader): Promise<Record<string, UploadResult>> {
  return (await uploadResults.load(reader)) ?? {};
}

/** Makes refused PDFs wait for an upload again. */
export async function clearUploadRefusals(transaction: Transaction): Promise<void> {
  const results = Object.entries(await loadUploadResults(transaction));
  await uploadResults.save(
    transaction,
    Object.fromEntries(results.filter(([, result]) => result === 'uploaded')),
  );
}

/** Makes every PDF on this phone wait for an upload again. */
export function clearUploadResults(transaction: Transaction): Promise<void> {
  return uploadResults.remove(transaction);
}

/** Uploads each local PDF whose record has been pushed, and deletes those whose record is deleted. */
export async function syncFiles(context: SyncContext): Promise<void> {
  const { database, documents, userId } = context;
  const results = await database.read(loadUploadResults);

  for (const fileId of await documents.listPdfIds(userId)) {
    const recordState = await database.read((reader) => getRecordState(reader, fileId));
    if (recordState === 'deleted') await documents.deletePdf(userId, fileId);
    if (recordState !== 'pushed' || fileId in results) continue;

    const bytes = await documents.loadPdf(userId, fileId);
    const result = bytes && (await uploadPdf(context.api, fileId, bytes));
    if (result)
      await database.write((transaction) => saveUploadResult(transaction, fileId, result));
  }
}

/** Downloads a PDF that another phone made, and keeps it for offline use. */
export async function downloadPdf(
  { api, database, documents, userId }: SyncContext,
  fileId: string,
): Promise<Uint8Array<ArrayBuffer>> {
  const buffer = unwrapResponse(
    await api.GET('/files/{fileId}', {
      params: { path: { fileId } },
      parseAs: 'arrayBuffer',
      ...withTimeout(TRANSFER_TIMEOUT_MS),
    }),
  );
  const bytes = new Uint8Array(buffer);
  await documents.savePdf(userId, fileId, bytes);
  await database.write((transaction) => saveUploadResult(transaction, fileId, 'uploaded'));
  return bytes;
}

/** Returns null if another phone deleted the record meanwhile. */
async function uploadPdf(
  api: ApiClient,
  fileId: string,
  bytes: Uint8Array,
): Promise<UploadResult | null> {
  try {
    unwrapResponse(
      await api.PUT('/files/{fileId}', {
        params: { path: { fileId } },
        // OpenAPI types a binary body as a string, so the serializer supplies the bytes.
        body: '',
        bodySerializer: () => bytes,
        headers: { 'Content-Type': 'application/pdf' },
        ...withTimeout(TRANSFER_TIMEOUT_MS),
      }),
    );
    return 'uploaded';
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (error.code === 'export_file_not_found') return null;
    const refusalCode = REFUSAL_CODES.find((code) => code === error.code);
    if (!refusalCode) throw error;
    return refusalCode;
  }
}

async function saveUploadResult(
  transaction: Transaction,
  fileId: string,
  result: UploadResult,
): Promise<void> {
  await uploadResults.save(transaction, {
    ...(await loadUploadResults(transaction)),
    [fileId]: result,
  });
}

async function getRecordState(
  reader: Reader,
  fileId: string,
): Promise<'unpushed' | 'pushed' | 'deleted'> {
  const [state] = await reader.sql
    .select()
    .from(syncStates)
    .where(and(eq(syncStates.table, 'export_file'), eq(syncStates.recordId, fileId)));
  if (!state) return 'unpushed';
  if (!(await findRecord(reader, 'export_file', fileId))) return 'deleted';
  return state.dirty ? 'unpushed' : 'pushed';
}
