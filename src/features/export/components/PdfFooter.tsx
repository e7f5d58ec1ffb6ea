import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ScreenFooter } from '@/components/ui/Screen';
import { useRestoredRecordCount } from '@/features/sync/hooks/use-restore-progress';

import type { CreateDocument, Exporter } from '../hooks/use-exporter';
import { ExportFailureBanner } from './ExportFailureBanner';

interface PdfFooterProps {
  exporter: Exporter;
  createPdf: CreateDocument;
  isDisabled?: boolean;
}

export function PdfFooter({ exporter, createPdf, isDisabled }: PdfFooterProps): ReactNode {
  const { t } = useTranslation();
  const isRestoring = useRestoredRecordCount() !== null;
  const isRunning = exporter.runningName === 'pdf';
  return (
    <ScreenFooter>
      <ExportFailureBanner exporter={exporter} />
      <Button
        label={isRunning ? t('exporting.preparingPdf') : t('exporting.exportPdf')}
        icon="share-outline"
        isLoading={isRunning}
        isDisabled={isDisabled || isRestoring}
        onPress={() => exporter.startExport('pdf', createPdf)}
      />
    </ScreenFooter>
  );
}
