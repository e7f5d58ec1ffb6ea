import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/layout';
import { SPACING } from '@/theme/tokens';

export const QuickAddRow = memo(function QuickAddRow(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const sharedProps = { variant: 'secondary', style: styles.button } as const;
  return (
    <Row wraps>
      <Button
        {...sharedProps}
        label={t('money.kinds.earning')}
        accessibleName={t('money.add.earning')}
        icon="add-circle-outline"
        iconColor="income"
        onPress={() => navigate('EntryForm', { kind: 'earning' })}
      />
      <Button
        {...sharedProps}
        label={t('money.kinds.expense')}
        accessibleName={t('money.add.expense')}
        icon="receipt-outline"
        iconColor="expense"
        onPress={() => navigate('EntryForm', { kind: 'expense' })}
      />
      <Button
        {...sharedProps}
        label={t('tabs.Cargo')}
        accessibleName={t('cargo.add')}
        icon="cube-outline"
        iconColor="accent"
        onPress={() => navigate('CargoForm', {})}
      />
    </Row>
  );
});

const styles = StyleSheet.create({
  button: { flexGrow: 1, gap: SPACING.xs + SPACING.xxs, paddingHorizontal: SPACING.xs },
});
