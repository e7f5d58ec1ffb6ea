import { listRecords } from '@test/actions';
import { createTestFormatter, TODAY } from '@test/fixtures';
import { createPhonePair, syncInTurn } from '@test/test-phone';

import { createDayPdf, deleteExportFile } from '@/features/export/export-actions';

import { downloadPdf, loadUploadResults } from './file-sync';

async function exportOnFirstPhone() {
  const [a, b] = await createPhonePair();
  const context = { ...a.syncContext, createId: () => 'file-1', formatter: createTestFormatter() };
  const { bytes } = await createDayPdf(context, TODAY);
  return { a, b, bytes, context };
}

function refuseUploads(phone, code) {
  phone.fetch.mockImplementation(async (request) =>
    request.method === 'PUT'
      ? Response.json({ code }, { status: 413 })
      : phone.server.fetch(request),
  );
}

it('opens an exported PDF on a second phone', async () => {
  const { a, b, bytes } = await exportOnFirstPhone();
  await syncInTurn(a, b);
  expect([...(await downloadPdf(b.syncContext, 'file-1'))]).toEqual([...bytes]);
});

it('uploads a PDF once', async () => {
  const { a } = await exportOnFirstPhone();
  await syncInTurn(a, a);
  expect(a.fetch.mock.calls.filter(([request]) => request.method === 'PUT')).toHaveLength(1);
});

it.each(['file_too_large', 'storage_quota_exceeded'])(
  'records the refusal %s without failing the sync',
  async (code) => {
    const { a } = await exportOnFirstPhone();
    refuseUploads(a, code);

    await a.sync();

    expect(await a.read(loadUploadResults)).toEqual({ 'file-1': code });
  },
);

it('removes the copy on a second phone when the export is deleted', async () => {
  const { a, b, context } = await exportOnFirstPhone();
  await syncInTurn(a, b);
  await downloadPdf(b.syncContext, 'file-1');

  await deleteExportFile(context, 'file-1');
  await syncInTurn(a, b);

  expect([await listRecords(b, 'export_file'), await b.documents.listPdfIds(b.userId)]).toEqual([
    [],
    [],
  ]);
});
