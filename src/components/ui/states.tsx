import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { ColorName } from '@/theme/colors';
import { SIZES, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Button } from './Button';
import { type IconName, IconTile } from './Icon';
import { Column } from './layout';

/** Most reads finish sooner, and then no spinner flashes. */
const SPINNER_DELAY_MS = 400;

interface EmptyStateProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  hint: string;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, iconColor, title, hint, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconTile name={icon} color={iconColor} size={SIZES.tile * 2} />
      <Column gap="xs">
        <AppText variant="metric" role="heading" style={styles.centeredText}>
          {title}
        </AppText>
        <AppText color="muted" style={styles.centeredText}>
          {hint}
        </AppText>
      </Column>
      {children && (
        <Column gap="md" style={styles.actions}>
          {children}
        </Column>
      )}
    </View>
  );
}

export function ErrorState({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      iconColor="expense"
      title={t('common.loadFailedTitle')}
      hint={t('common.loadFailedHint')}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

function LoadingState(): ReactNode {
  const { t } = useTranslation();
  const [isSpinnerVisible, setIsSpinnerVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSpinnerVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View style={styles.container}>
      {isSpinnerVisible && <ActivityIndicator aria-label={t('common.loading')} />}
    </View>
  );
}

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the query's data, or its loading or error state. A failed rerun hides outdated data. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  if (query.isError) return <ErrorState onRetry={() => void query.refetch()} />;
  return query.data === undefined ? <LoadingState /> : children(query.data);
}

const MAX_ACTION_WIDTH = 294;

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  centeredText: { textAlign: 'center' },
  actions: { width: '100%', maxWidth: MAX_ACTION_WIDTH, marginTop: SPACING.sm },
});
