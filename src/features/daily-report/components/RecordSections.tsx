import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { TextButton } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/layout';
import { HintCard, Section } from '@/components/ui/Section';
import { TripCard } from '@/features/cargo/components/TripCard';
import { EntryRow } from '@/features/money/components/EntryRow';
import { useFormatter } from '@/i18n/formatter-context';
import { SPACING } from '@/theme/tokens';

import type { DailyReport } from '../daily-report';

export function TripSection({ report: { date, trips } }: { report: DailyReport }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addButton = (
    <TextButton
      label={t('common.add')}
      accessibleName={t('cargo.add')}
      onPress={() => navigation.navigate('CargoForm', { date })}
    />
  );
  return (
    <Section title={t('totals.cargoTrips')} trailing={addButton}>
      {trips.length === 0 && <HintCard icon="cube-outline" hint={t('report.noTrips')} />}
      {trips.map((trip) => (
        <TripCard key={trip.id} trip={trip} />
      ))}
    </Section>
  );
}

export function EntrySection({
  report: { date, entries, totals },
}: {
  report: DailyReport;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatter();
  const addButton = (
    <TextButton
      label={t('common.add')}
      accessibleName={t('money.addEntry')}
      onPress={() => navigation.navigate('EntryForm', { kind: 'expense', date })}
    />
  );
  return (
    <Section title={t('report.entries')} trailing={addButton}>
      {entries.length === 0 ? (
        <HintCard icon="wallet-outline" hint={t('report.noEntries')} />
      ) : (
        <ListCard>
          {entries.map((entry) => (
            <EntryRow key={entry.id} entry={entry} />
          ))}
          <Row wraps style={styles.netRow}>
            <AppText variant="label">{t('totals.net')}</AppText>
            <AppText variant="metric" color={totals.netCents < 0 ? 'expense' : 'text'}>
              {formatMoney(totals.netCents)}
            </AppText>
          </Row>
        </ListCard>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  netRow: { justifyContent: 'space-between', padding: SPACING.lg },
});
