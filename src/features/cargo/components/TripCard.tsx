import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Badge } from '@/components/ui/Chip';
import { Column, Divider, Row } from '@/components/ui/layout';
import type { CargoTrip } from '@/db/schema';
import { joinDetails } from '@/i18n/formatter';
import { useFormatter } from '@/i18n/formatter-context';
import { useTheme } from '@/theme/theme-context';
import { RADII, SPACING } from '@/theme/tokens';

import { isTripOwed } from '../trip-repository';

const DOT_SIZE = 10;
const MIN_DETAILS_WIDTH = 120;

export const TripCard = memo(function TripCard({ trip }: { trip: CargoTrip }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatTime, formatWeight } = useFormatter();
  return (
    <Card onPress={() => navigation.navigate('CargoForm', { tripId: trip.id })}>
      <View>
        <TripStop location={trip.loadPlace} time={formatTime(trip.loadAt, trip.date)} isLoading />
        <TripStop location={trip.unloadPlace} time={formatTime(trip.unloadAt, trip.date)} />
      </View>
      <Divider />
      <Row wraps style={styles.footer}>
        <AppText variant="caption" color="muted" style={styles.details}>
          {joinDetails(
            trip.cargoType,
            trip.weightKg !== null && formatWeight(trip.weightKg),
            trip.client,
          )}
        </AppText>
        {isTripOwed(trip) && <Badge label={t('cargo.unpaid')} color="warning" />}
        <AppText variant="label" color={trip.transportCostCents > 0 ? 'income' : 'muted'}>
          {formatMoney(trip.transportCostCents)}
        </AppText>
      </Row>
    </Card>
  );
});

function TripStop({
  location,
  time,
  isLoading,
}: {
  location: string;
  time: string;
  isLoading?: boolean;
}): ReactNode {
  const { colors } = useTheme();
  const connectorStyle = { backgroundColor: colors.heroBorder };
  return (
    <Row gap="md">
      <View style={styles.rail}>
        <View style={[styles.connector, !isLoading && connectorStyle]} />
        <View
          style={[
            styles.dot,
            { borderColor: colors.accent },
            !isLoading && { backgroundColor: colors.accent },
          ]}
        />
        <View style={[styles.connector, isLoading && connectorStyle]} />
      </View>
      <Column fills style={styles.location}>
        <AppText variant="label">{location}</AppText>
      </Column>
      <AppText variant="caption" color="muted" style={styles.time}>
        {time}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  rail: { alignSelf: 'stretch', alignItems: 'center' },
  connector: { flex: 1, width: SPACING.xxs },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADII.pill, borderWidth: 2 },
  location: { paddingVertical: SPACING.xxs },
  time: { maxWidth: '40%', textAlign: 'right' },
  footer: { justifyContent: 'flex-end' },
  details: { flexGrow: 1, flexBasis: MIN_DETAILS_WIDTH },
});
