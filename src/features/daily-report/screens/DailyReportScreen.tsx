import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/Screen';
import { QueryView } from '@/components/ui/states';
import { useScreenQuery } from '@/db/query-hooks';
import { PdfFooter } from '@/features/export/components/PdfFooter';
import { createDayPdf } from '@/features/export/export-actions';
import { useExporter } from '@/features/export/hooks/use-exporter';
import { createDayRouteLoader } from '@/features/route/day-route';
import { ShiftChip } from '@/features/schedule/components/ShiftChip';
import { RestoreBanner } from '@/features/sync/components/RestoreBanner';
import { NetCard } from '@/features/totals/NetCard';
import { hasRecords } from '@/features/totals/totals';
import { useFormatter } from '@/i18n/formatter-context';
import type { ScreenProps } from '@/navigation/routes';
import { useToday } from '@/services/time-hooks';

import { DrivingSection } from '../components/DrivingSection';
import { EntrySection, TripSection } from '../components/RecordSections';
import { WorkdaySheet } from '../components/WorkdaySheet';
import { DAILY_REPORT_TABLES, loadDailyReport } from '../daily-report';

export function DailyReportScreen({ route }: ScreenProps<'DailyReport'>): ReactNode {
  const { date } = route.params;
  const { t } = useTranslation();
  const { formatDayTitle } = useFormatter();
  const today = useToday();
  const exporter = useExporter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [loadDayRoute] = useState(createDayRouteLoader);
  const query = useScreenQuery({
    key: ['daily-report', date],
    tables: DAILY_REPORT_TABLES,
    load: (reader) => loadDailyReport(reader, date, loadDayRoute),
  });
  const report = query.data;

  const header = (
    <StackHeader title={formatDayTitle(date, today)}>
      {report && report.workdays.length > 0 && (
        <IconButton
          icon="create-outline"
          color="accent"
          label={t('workday.edit')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
    </StackHeader>
  );

  return (
    <Screen
      header={header}
      footer={
        report &&
        hasRecords(report.totals) && (
          <PdfFooter exporter={exporter} createPdf={(context) => createDayPdf(context, date)} />
        )
      }
    >
      <QueryView query={query}>
        {(data) => (
          <>
            <RestoreBanner />
            <NetCard
              title={t('report.net')}
              totals={data.totals}
              trailing={<ShiftChip day={data} isCompact />}
              showsRates
            />
            <DrivingSection report={data} isFuture={date > today} />
            <TripSection report={data} />
            <EntrySection report={data} />
            {isSheetOpen && <WorkdaySheet report={data} onClose={() => setIsSheetOpen(false)} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
