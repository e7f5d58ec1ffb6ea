import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Touchable } from '@/components/ui/Touchable';
import { NetCard } from '@/features/totals/NetCard';
import { useFormatter } from '@/i18n/formatter-context';
import { SIZES, SPACING } from '@/theme/tokens';

import { getCategoryLabel, KIND_COLORS } from '../categories';
import {
  type CategoryFilter,
  getSignedCents,
  matchesFilter,
  type MoneyMonth,
} from '../money-month';

interface MonthSummaryProps {
  month: MoneyMonth;
  filter: CategoryFilter | null;
  onFilterChange: (filter: CategoryFilter | null) => void;
}

/** The month's net, income and expenses, and each category's total. */
export function MonthSummary({
  month: { totals, categoryTotals },
  filter,
  onFilterChange,
}: MonthSummaryProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const largestCents = Math.max(...categoryTotals.map((total) => total.amountCents));
  // Hiding the other categories brings the filtered entries into view.
  const shownTotals = filter
    ? categoryTotals.filter((total) => matchesFilter(total, filter))
    : categoryTotals;

  return (
    <>
      <NetCard title={t('totals.net')} totals={totals} />
      {shownTotals.length > 0 && (
        <Card style={styles.categoryCard}>
          {shownTotals.map((total) => (
            <Touchable
              key={`${total.kind} ${total.category}`}
              onPress={() => onFilterChange(filter ? null : total)}
              style={styles.categoryRow}
            >
              <Row>
                <Column fills>
                  <AppText>{getCategoryLabel(total.category)}</AppText>
                </Column>
                <AppText variant="label">
                  {formatter.formatSignedMoney(getSignedCents(total))}
                </AppText>
              </Row>
              <ProgressBar
                progress={total.amountCents / largestCents}
                color={KIND_COLORS[total.kind]}
              />
            </Touchable>
          ))}
        </Card>
      )}
      {filter && (
        <Row>
          <Chip
            label={t('money.filteredBy', { category: getCategoryLabel(filter.category) })}
            accessibleName={t('money.clearFilter')}
            trailingIcon="close"
            onPress={() => onFilterChange(null)}
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  categoryCard: { paddingHorizontal: 0, paddingTop: SPACING.sm, paddingBottom: SPACING.md, gap: 0 },
  categoryRow: {
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
});
