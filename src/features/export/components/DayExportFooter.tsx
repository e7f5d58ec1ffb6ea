import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ScreenFooter } from '@/components/ui/Screen';
import { useRestoredRecordCount } from '@/features/sync/hooks/use-restore-progress';
import type { IsoDate } from '@/lib/dates';

import { createDayPdf } from '../export-actions';
import { useExporter } from '../hooks/use-export';
import { ExportFailureBanner } from './ExportFailureBanner';

export function DayExportFooter({ date }: { date: IsoDate }): ReactNode {
  const { t } = useTranslation();
  const exporter = useExporter();
  const isRestoring = useRestoredRecordCount() !== null;
  const isRunning = exporter.runningName !== null;
  return (
    <ScreenFooter>
      <ExportFailureBanner exporter={exporter} />
      <Button
        label={isRunning ? t('exporting.preparingPdf') : t('exporting.exportPdf')}
        icon="share-outline"
        isLoading={isRunning}
        isDisabled={isRestoring}
        onPress={() => exporter.startExport('pdf', (context) => createDayPdf(context, date))}
      />
    </ScreenFooter>
  );
}
