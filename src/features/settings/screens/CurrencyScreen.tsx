import { FlashList } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SearchBox } from '@/components/form/SearchBox';
import { useConfirm } from '@/components/ui/ConfirmDialog';
import { StackHeader } from '@/components/ui/headers';
import { Column, Divider } from '@/components/ui/layout';
import { MenuRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/states';
import { useFormatter } from '@/i18n/formatter-context';
import { getCurrencyName, searchCurrencies } from '@/lib/currencies';
import { createMoneyFormatter } from '@/lib/money';
import type { ScreenProps } from '@/navigation/routes';
import { SPACING } from '@/theme/tokens';

import { useUpdatePreferences } from '../hooks/use-update-preferences';

const EXAMPLE_CENTS = 10_000;

export function CurrencyScreen({ navigation }: ScreenProps<'CurrencyPicker'>): ReactNode {
  const { t } = useTranslation();
  const { currency, formatMoney, locale } = useFormatter();
  const insets = useSafeAreaInsets();
  const confirm = useConfirm();
  const [searchText, setSearchText] = useState('');
  const { mutate: updatePreferences } = useMutation({
    mutationFn: useUpdatePreferences(),
    onSuccess: () => navigation.goBack(),
  });
  // The current currency and the phone's own come first.
  const matchingCodes = searchCurrencies(searchText);
  const codes = [...new Set([currency, locale.currency, ...matchingCodes])].filter((code) =>
    matchingCodes.includes(code),
  );

  async function selectCurrency(code: string): Promise<void> {
    if (code === currency) return navigation.goBack();
    const isConfirmed = await confirm({
      title: t('settings.changeCurrencyTitle', { name: getCurrencyName(code) }),
      message: t('settings.changeCurrencyMessage', {
        before: formatMoney(EXAMPLE_CENTS),
        after: createMoneyFormatter(locale.languageTag, code).formatMoney(EXAMPLE_CENTS),
      }),
      choices: [{ value: true, label: t('settings.changeCurrency') }],
    });
    if (isConfirmed) updatePreferences({ currency: code });
  }

  return (
    <Screen hasOwnScrollView header={<StackHeader title={t('settings.currency')} />}>
      <Column style={styles.search}>
        <SearchBox
          label={t('settings.searchCurrency')}
          value={searchText}
          onChange={setSearchText}
        />
      </Column>
      <FlashList
        data={codes}
        keyExtractor={(code) => code}
        renderItem={({ item: code }) => (
          <MenuRow
            label={getCurrencyName(code)}
            value={code}
            isSelected={code === currency}
            onPress={() => void selectCurrency(code)}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t('settings.noCurrencyTitle')}
            hint={t('settings.noCurrencyHint')}
          />
        }
        contentContainerStyle={{ paddingBottom: insets.bottom }}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
