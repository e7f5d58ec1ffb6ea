import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { DateTimeField } from '@/components/form/DateFields';
import {
  createCostSchema,
  createQuantitySchema,
  formatAmountInput,
  formatQuantityInput,
  nameSchema,
  nullableNameSchema,
  requiredNameSchema,
} from '@/components/form/field-schemas';
import { FormLoader } from '@/components/form/FormLoader';
import { FormScreen } from '@/components/form/FormScreen';
import { SuggestionField } from '@/components/form/SuggestionField';
import { SwitchField } from '@/components/form/SwitchField';
import { NumberField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/layout';
import { useDatabase } from '@/db/database-context';
import { useDatabaseQuery } from '@/db/query-hooks';
import { PAYMENT_METHODS } from '@/db/schema';
import { PaymentMethodField } from '@/features/money/components/PaymentMethodField';
import { useFormatter } from '@/i18n/formatter-context';
import { getLocalDate } from '@/lib/dates';
import type { ScreenProps } from '@/navigation/routes';

import { useDeleteTrip } from '../hooks/use-delete-trip';
import { loadTripFormData, type TripFormData } from '../trip-form-data';
import { getTripDate, saveTrip } from '../trip-repository';

const WEIGHT_LIMIT_KG = 1_000_000;

export function CargoFormScreen({ route }: ScreenProps<'CargoForm'>): ReactNode {
  return (
    <FormLoader load={(reader, newId) => loadTripFormData(reader, route.params, newId)}>
      {(data) => <CargoForm {...data} />}
    </FormLoader>
  );
}

function CargoForm({ initialTrip, savedTrip, suggestions }: TripFormData): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const database = useDatabase();
  const deleteTrip = useDeleteTrip();
  const { id } = initialTrip;

  const schema = v.pipe(
    v.object({
      loadPlace: requiredNameSchema,
      loadAt: v.number(),
      unloadPlace: requiredNameSchema,
      unloadAt: v.number(),
      cargoType: nameSchema,
      weightKg: createQuantitySchema(formatter, 'kg', { limit: WEIGHT_LIMIT_KG, allowsZero: true }),
      client: nullableNameSchema,
      transportCostCents: createCostSchema(formatter),
      paymentMethod: v.picklist(PAYMENT_METHODS),
      isPaid: v.boolean(),
    }),
    v.forward(
      v.partialCheck(
        [['loadAt'], ['unloadAt']],
        (trip) => trip.unloadAt >= trip.loadAt,
        t('cargo.unloadBeforeLoad'),
      ),
      ['unloadAt'],
    ),
  );
  const form = useForm({
    resolver: standardSchemaResolver(schema),
    defaultValues: {
      ...initialTrip,
      weightKg: formatQuantityInput(initialTrip.weightKg, formatter),
      client: initialTrip.client ?? '',
      transportCostCents: formatAmountInput(initialTrip.transportCostCents, formatter),
    },
  });
  const { control } = form;
  const loadAt = useWatch({ control, name: 'loadAt' });
  const { data: date = getLocalDate(loadAt) } = useDatabaseQuery({
    key: ['trip-date', id, loadAt],
    tables: ['workday'],
    load: (reader) => getTripDate(reader, savedTrip, loadAt),
  });
  const dateText = formatter.formatDate(date, 'medium');
  const wasEarningDeleted =
    savedTrip !== null && savedTrip.transportCostCents > 0 && !savedTrip.earning;

  /** In a new trip, the unloading time follows the loading time until the driver sets it. */
  function handleLoadTimeChange(time: number, previousTime: number): void {
    const unloadAt = form.getValues('unloadAt');
    const isFollowing =
      !savedTrip && unloadAt - previousTime === initialTrip.unloadAt - initialTrip.loadAt;
    if (isFollowing) form.setValue('unloadAt', unloadAt + time - previousTime);
    void form.trigger('unloadAt');
  }

  return (
    <FormScreen
      form={form}
      title={savedTrip ? t('cargo.editTrip') : t('cargo.newTrip')}
      saveLabel={t('cargo.save')}
      onSave={(values) => database.write((transaction) => saveTrip(transaction, { ...values, id }))}
      destructiveAction={
        savedTrip ? { label: t('cargo.delete'), run: () => deleteTrip(savedTrip) } : undefined
      }
    >
      <SuggestionField
        control={control}
        name="loadPlace"
        label={t('cargo.loadPlace')}
        suggestions={suggestions.places}
        autoFocus={initialTrip.loadPlace === ''}
      />
      <DateTimeField
        control={control}
        name="loadAt"
        label={t('cargo.loading')}
        hint={
          date === getLocalDate(loadAt)
            ? undefined
            : t('cargo.countsOnShiftDate', { date: dateText })
        }
        onChange={handleLoadTimeChange}
      />
      <SuggestionField
        control={control}
        name="unloadPlace"
        label={t('cargo.unloadPlace')}
        suggestions={suggestions.places}
      />
      <DateTimeField
        control={control}
        name="unloadAt"
        label={t('cargo.unloading')}
        onChange={() => void form.trigger('unloadAt')}
      />
      <Divider />
      <NumberField
        control={control}
        name="transportCostCents"
        label={t('cargo.transportCost')}
        trailing={formatter.currency}
        placeholder="0"
        hint={
          wasEarningDeleted
            ? t('cargo.earningDeletedHint')
            : t('cargo.costHint', { date: dateText })
        }
      />
      <PaymentMethodField control={control} name="paymentMethod" label={t('money.paidBy')} />
      <SwitchField
        control={control}
        name="isPaid"
        label={t('cargo.paid')}
        hint={t('cargo.paidHint')}
      />
      <Divider />
      <SuggestionField
        control={control}
        name="cargoType"
        label={t('cargo.cargoType')}
        placeholder={t('common.optional')}
        suggestions={suggestions.cargoTypes}
      />
      <NumberField
        control={control}
        name="weightKg"
        label={t('cargo.weight')}
        trailing="kg"
        placeholder={t('common.optional')}
      />
      <SuggestionField
        control={control}
        name="client"
        label={t('cargo.client')}
        placeholder={t('common.optional')}
        suggestions={suggestions.clients}
      />
      {savedTrip && (
        <Button
          label={t('cargo.repeat')}
          variant="accent"
          icon="repeat"
          onPress={() =>
            navigation.dispatch(StackActions.replace('CargoForm', { repeatedTripId: id }))
          }
        />
      )}
    </FormScreen>
  );
}
