import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { TextButton } from '@/components/ui/Button';
import { Card, HeadingRow } from '@/components/ui/Card';
import { FitText } from '@/components/ui/FitText';
import { Column } from '@/components/ui/layout';
import { useFormatter } from '@/i18n/formatter-context';
import { getLocalDate } from '@/lib/dates';

import type { OdometerEstimate } from '../odometer';

export function OdometerCard({ odometer }: { odometer: OdometerEstimate | null }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatWholeDistance } = useFormatter();

  function describeBasis({ reading, recordedKm }: OdometerEstimate): string {
    return t(recordedKm > 0 ? 'odometer.basisWithDistance' : 'odometer.basis', {
      date: formatDate(getLocalDate(reading.odometerReadAt), 'medium'),
      distance: formatWholeDistance(recordedKm),
    });
  }

  const updateButton = (
    <TextButton
      label={odometer ? t('odometer.update') : t('odometer.enter')}
      onPress={() => navigation.navigate('OdometerForm')}
    />
  );
  return (
    <Card tone="hero">
      <Column gap="xs">
        <HeadingRow title={t('odometer.title')} trailing={updateButton} />
        {odometer && <FitText variant="title">{formatWholeDistance(odometer.odometerKm)}</FitText>}
        <AppText variant="caption" color="muted">
          {odometer ? describeBasis(odometer) : t('odometer.hint')}
        </AppText>
      </Column>
    </Card>
  );
}
