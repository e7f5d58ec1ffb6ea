import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { ListCard } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/ListRow';
import type { ChoiceProps } from '@/components/ui/SegmentedControl';
import { usePreferences } from '@/features/preferences/PreferencesProvider';
import { useFormatter } from '@/i18n/formatter-context';
import { getCurrencyName } from '@/lib/currencies';
import { APPEARANCES, useTheme } from '@/theme/theme-context';

import { useUpdatePreferences } from '../hooks/use-update-preferences';

const DISTANCE_UNITS = ['km', 'mi'] as const;

/** `isRestoring` hides the synced preferences: editing the defaults would overwrite the real ones. */
export function PreferenceRows({ isRestoring }: { isRestoring: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatter();
  const { currency, distanceUnit, dailyGoalCents } = usePreferences();
  const { appearance, setAppearance } = useTheme();
  const { mutate: updatePreferences } = useMutation({ mutationFn: useUpdatePreferences() });
  const { mutate: changeAppearance } = useMutation({ mutationFn: setAppearance });

  return (
    <ListCard>
      {!isRestoring && (
        <MenuRow
          label={t('settings.currency')}
          value={getCurrencyName(currency)}
          onPress={() => navigation.navigate('CurrencyPicker')}
        />
      )}
      {!isRestoring && (
        <ChoiceRow
          label={t('totals.distance')}
          values={DISTANCE_UNITS}
          selectedValue={distanceUnit}
          getValueLabel={(unit) => t(`settings.distanceUnits.${unit}`)}
          onChange={(unit) => updatePreferences({ distanceUnit: unit })}
        />
      )}
      {!isRestoring && (
        <MenuRow
          label={t('settings.dailyGoal')}
          value={dailyGoalCents === null ? t('settings.noGoal') : formatMoney(dailyGoalCents)}
          onPress={() => navigation.navigate('DailyGoalForm')}
        />
      )}
      <ChoiceRow
        label={t('settings.appearance')}
        values={APPEARANCES}
        selectedValue={appearance}
        getValueLabel={(value) => t(`settings.appearances.${value}`)}
        onChange={changeAppearance}
      />
    </ListCard>
  );
}

function ChoiceRow<Value extends string>(props: ChoiceProps<Value>): ReactNode {
  const { label, values, selectedValue, getValueLabel, onChange } = props;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <MenuRow
        label={label}
        value={getValueLabel(selectedValue)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BottomSheet title={label} onClose={() => setIsSheetOpen(false)}>
          <ListCard>
            {values.map((value) => (
              <MenuRow
                key={value}
                label={getValueLabel(value)}
                isSelected={value === selectedValue}
                onPress={() => {
                  setIsSheetOpen(false);
                  onChange(value);
                }}
              />
            ))}
          </ListCard>
        </BottomSheet>
      )}
    </>
  );
}
