import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/headers';
import { Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { QueryView } from '@/components/ui/states';
import { StatRow } from '@/components/ui/StatRow';
import { useScreenQuery } from '@/db/query-hooks';
import { RestoreBanner } from '@/features/sync/components/RestoreBanner';
import { useRestoredRecordCount } from '@/features/sync/hooks/use-restore-progress';
import { NetCard } from '@/features/totals/NetCard';
import { getTotalsStats } from '@/features/totals/stats';
import { EMPTY_TOTALS, hasRecords, type Totals } from '@/features/totals/totals';
import { loadTotals, TOTALS_TABLES } from '@/features/totals/totals-repository';
import { useFormatter } from '@/i18n/formatter-context';
import { getPeriodRange } from '@/lib/dates';
import type { ScreenProps } from '@/navigation/routes';
import { useToday } from '@/services/time-hooks';

import { PdfFooter } from '../components/PdfFooter';
import { RangePicker } from '../components/RangePicker';
import { SavedExports } from '../components/SavedExports';
import { CSV_SUBJECTS } from '../csv';
import { createCsv, createRangePdf } from '../export-actions';
import { findRangeError } from '../export-range';
import { useExporter } from '../hooks/use-exporter';

export function ExportScreen({ route }: ScreenProps<'Export'>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const exporter = useExporter();
  const [range, setRange] = useState(() => getPeriodRange(route.params.month ?? today, 'month'));
  const rangeError = findRangeError(range);
  const query = useScreenQuery({
    key: ['export-totals', range],
    tables: TOTALS_TABLES,
    load: async (reader) => (rangeError ? EMPTY_TOTALS : loadTotals(reader, range)),
    keepsPreviousData: true,
  });
  // A partly restored logbook would give a document with wrong totals.
  const isRestoring = useRestoredRecordCount() !== null;
  const totals = rangeError || isRestoring ? EMPTY_TOTALS : (query.data ?? EMPTY_TOTALS);
  const rowCounts = {
    days: Number(hasRecords(totals)),
    entries: totals.entryCount,
    trips: totals.tripCount,
  };

  function renderTotals(rangeTotals: Totals): ReactNode {
    if (!hasRecords(rangeTotals))
      return <Banner tone="info" message={t('exporting.rangeErrors.empty')} />;
    const stats = getTotalsStats(rangeTotals, formatter);
    return (
      <NetCard title={t('totals.net')} totals={rangeTotals}>
        <StatRow stats={[stats.distance, stats.daysWorked]} />
      </NetCard>
    );
  }

  const footer = (
    <PdfFooter
      exporter={exporter}
      createPdf={(context) => createRangePdf(context, range)}
      isDisabled={!hasRecords(totals)}
    />
  );

  return (
    <Screen header={<StackHeader title={t('exporting.title')} />} footer={footer}>
      <RestoreBanner />
      <RangePicker
        range={range}
        error={rangeError ? t(`exporting.rangeErrors.${rangeError}`) : undefined}
        onChange={(newRange) => {
          // Retry would export the previous range.
          exporter.clearFailure();
          setRange(newRange);
        }}
      />
      {!rangeError && <QueryView query={query}>{renderTotals}</QueryView>}
      <Section title={t('exporting.csvTitle')}>
        <Row wraps>
          {CSV_SUBJECTS.map((subject) => (
            <Button
              key={subject}
              label={t(`exporting.csvSubjects.${subject}`)}
              accessibleName={t('exporting.exportCsv', {
                subject: t(`exporting.csvSubjects.${subject}`),
              })}
              variant="secondary"
              icon="grid-outline"
              iconColor="accent"
              isCompact
              isLoading={exporter.runningName === subject}
              isDisabled={rowCounts[subject] === 0}
              onPress={() =>
                exporter.startExport(subject, (context) => createCsv(context, subject, range))
              }
              style={styles.csvButton}
            />
          ))}
        </Row>
      </Section>
      <SavedExports />
    </Screen>
  );
}

const styles = StyleSheet.create({
  csvButton: { flexGrow: 1 },
});
