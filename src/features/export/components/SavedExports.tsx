import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/client';
import { Button, IconButton } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { useConfirmDeletion } from '@/components/ui/deletion-dialogs';
import { ListRow } from '@/components/ui/ListRow';
import { HintCard, Section } from '@/components/ui/Section';
import { useScreenQuery } from '@/db/query-hooks';
import type { ExportFile } from '@/db/schema';
import { loadUploadResults } from '@/features/sync/file-sync';
import { useSyncEngine } from '@/features/sync/SyncProvider';
import { joinDetails } from '@/i18n/formatter';
import { useFormatter } from '@/i18n/formatter-context';

import { deleteExportFile, loadExportFiles } from '../export-actions';
import { useExportContext, useExporter } from '../hooks/use-exporter';
import { ExportFailureBanner } from './ExportFailureBanner';

const PAGE_SIZE = 10;

const STATUS_STYLES = {
  uploaded: { icon: 'cloud-done-outline', iconColor: 'accent' },
  waiting: { icon: 'cloud-upload-outline', iconColor: 'muted' },
  remote: { icon: 'cloud-download-outline', iconColor: 'accent' },
  file_too_large: { icon: 'alert-circle-outline', iconColor: 'expense' },
  storage_quota_exceeded: { icon: 'alert-circle-outline', iconColor: 'expense' },
  not_a_pdf: { icon: 'alert-circle-outline', iconColor: 'expense' },
} as const;

export function SavedExports(): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange, formatNumber } = useFormatter();
  const context = useExportContext();
  const { documents, userId } = context;
  const syncEngine = useSyncEngine();
  const exporter = useExporter();
  const confirmDeletion = useConfirmDeletion();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { mutate: deleteFile } = useMutation({
    mutationFn: (fileId: string) => deleteExportFile(context, fileId),
  });
  const { data: files } = useScreenQuery({
    key: ['saved-exports', limit],
    tables: ['export_file', 'local_value'],
    load: async (reader) => {
      const uploadResults = await loadUploadResults(reader);
      const localIds = await documents.listPdfIds(userId);
      return (await loadExportFiles(reader, limit + 1)).map((file) => {
        const location = localIds.includes(file.id) ? 'waiting' : 'remote';
        return { ...file, status: uploadResults[file.id] ?? location } as const;
      });
    },
    keepsPreviousData: true,
  });
  if (!files) return null;

  function openFile({ id, fileName }: ExportFile): void {
    exporter.startExport(id, async () => {
      const bytes = (await documents.loadPdf(userId, id)) ?? (await syncEngine.downloadPdf(id));
      return { fileName, format: 'pdf', bytes };
    });
  }

  async function removeFile(fileId: string): Promise<void> {
    if (await confirmDeletion(t('exporting.deleteTitle'), t('exporting.deleteMessage')))
      deleteFile(fileId);
  }

  const error = exporter.failure?.error;
  const isNotUploaded = error instanceof ApiError && error.status === 404;
  return (
    <Section title={t('exporting.saved')}>
      <ExportFailureBanner
        exporter={exporter}
        message={isNotUploaded ? t('exporting.notUploadedYet') : t('exporting.openFailed')}
      />
      {files.length === 0 && <HintCard icon="document-outline" hint={t('exporting.savedHint')} />}
      <ListCard>
        {files.slice(0, limit).map((file) => (
          <ListRow
            key={file.id}
            {...STATUS_STYLES[file.status]}
            title={formatDateRange(file)}
            subtitle={joinDetails(
              t('exporting.kilobytes', { value: formatNumber(Math.ceil(file.sizeBytes / 1000)) }),
              exporter.runningName === file.id
                ? t('exporting.opening')
                : t(`exporting.statuses.${file.status}`),
            )}
            onPress={() => openFile(file)}
            action={
              <IconButton
                icon="trash-outline"
                color="muted"
                label={t('exporting.deleteFile', { name: file.fileName })}
                onPress={() => void removeFile(file.id)}
              />
            }
          />
        ))}
      </ListCard>
      {files.length > limit && (
        <Button
          label={t('exporting.showMore')}
          variant="accent"
          isCompact
          onPress={() => setLimit(limit + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
