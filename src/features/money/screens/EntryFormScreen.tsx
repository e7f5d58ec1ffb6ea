import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { DateField } from '@/components/form/DateFields';
import {
  createAmountSchema,
  formatAmountInput,
  memoSchema,
  nameSchema,
  requireNumber,
} from '@/components/form/field-schemas';
import { FormLoader } from '@/components/form/FormLoader';
import { FormScreen } from '@/components/form/FormScreen';
import { SuggestionField } from '@/components/form/SuggestionField';
import { TextField } from '@/components/form/TextField';
import { Banner } from '@/components/ui/Banner';
import { useConfirmDeletion } from '@/components/ui/deletion-dialogs';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useDatabase } from '@/db/database-context';
import { ENTRY_KINDS, type EntryKind, PAYMENT_METHODS } from '@/db/schema';
import { useFormatter } from '@/i18n/formatter-context';
import type { ScreenProps } from '@/navigation/routes';

import { getCategoryLabel, isPresetOfKind, resolveCategoryName } from '../categories';
import { AmountField } from '../components/AmountField';
import { CategoryGrid } from '../components/CategoryGrid';
import { PaymentMethodField } from '../components/PaymentMethodField';
import {
  type EntryFormData,
  type EntryLink,
  loadEntryFormData,
  saveLastChoices,
} from '../entry-form-data';
import { deleteEntry, saveEntry } from '../entry-repository';

export function EntryFormScreen({ route }: ScreenProps<'EntryForm'>): ReactNode {
  return (
    <FormLoader load={(reader, newId) => loadEntryFormData(reader, route.params, newId)}>
      {(data) => <EntryForm {...data} />}
    </FormLoader>
  );
}

/** A custom category is edited as the preset "other" with a name. */
function splitCategory(category: string, kind: EntryKind): { preset: string; customName: string } {
  return isPresetOfKind(category, kind)
    ? { preset: category, customName: '' }
    : { preset: 'other', customName: getCategoryLabel(category) };
}

function EntryForm({ entry, isNew, link, choices, customCategories }: EntryFormData): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const database = useDatabase();
  const confirmDeletion = useConfirmDeletion();

  const schema = v.object({
    kind: v.picklist(ENTRY_KINDS),
    amountCents: requireNumber(createAmountSchema(formatter)),
    preset: v.string(),
    customName: nameSchema,
    paymentMethod: v.picklist(PAYMENT_METHODS),
    date: v.string(),
    memo: memoSchema,
  });
  const form = useForm({
    resolver: standardSchemaResolver(schema),
    defaultValues: {
      kind: entry.kind,
      amountCents: formatAmountInput(entry.amountCents, formatter),
      ...splitCategory(entry.category, entry.kind),
      paymentMethod: entry.paymentMethod,
      date: entry.date,
      memo: entry.memo ?? '',
    },
  });
  const { control } = form;
  const [kind, preset] = useWatch({ control, name: ['kind', 'preset'] });

  function changeKind(newKind: EntryKind): void {
    const { category, paymentMethod } = newKind === entry.kind ? entry : choices[newKind];
    form.setValues(
      { kind: newKind, paymentMethod, ...splitCategory(category, newKind) },
      { shouldDirty: !isNew },
    );
  }

  function submitEntry({
    preset: selectedPreset,
    customName,
    ...fields
  }: v.InferOutput<typeof schema>): Promise<void> {
    const isCustom = selectedPreset === 'other' && customName !== '';
    const category = isCustom
      ? resolveCategoryName(customName, customCategories[kind])
      : selectedPreset;
    const savedEntry = { ...entry, ...fields, category };
    return database.write(async (transaction) => {
      await saveEntry(transaction, savedEntry);
      if (isNew) await saveLastChoices(transaction, savedEntry);
    });
  }

  async function removeEntry(): Promise<boolean> {
    const message = link ? t(`money.links.${link.kind}.deleteMessage`) : undefined;
    if (!(await confirmDeletion(t(`money.deleteTitle.${entry.kind}`), message))) return false;
    await database.write((transaction) => deleteEntry(transaction, entry));
    return true;
  }

  return (
    <FormScreen
      form={form}
      title={t(`money.${isNew ? 'new' : 'edit'}.${kind}`)}
      saveLabel={t(`money.save.${kind}`)}
      onSave={submitEntry}
      destructiveAction={
        isNew ? undefined : { label: t(`money.delete.${entry.kind}`), run: removeEntry }
      }
    >
      {link ? (
        <LinkBanner link={link} date={formatter.formatDate(entry.date, 'medium')} />
      ) : (
        <SegmentedControl
          label={t('money.kind')}
          values={ENTRY_KINDS}
          selectedValue={kind}
          getValueLabel={(value) => t(`money.kinds.${value}`)}
          onChange={changeKind}
        />
      )}
      <AmountField control={control} name="amountCents" label={t('money.amount')} />
      <CategoryGrid
        kind={kind}
        selectedCategory={preset}
        onChange={(category) => form.setValue('preset', category, { shouldDirty: true })}
      />
      {preset === 'other' && (
        <SuggestionField
          control={control}
          name="customName"
          label={t('money.customCategory')}
          placeholder={t('common.optional')}
          suggestions={customCategories[kind].map(getCategoryLabel)}
        />
      )}
      <PaymentMethodField control={control} name="paymentMethod" label={t('money.paidBy')} />
      {!link && <DateField control={control} name="date" label={t('form.date')} />}
      <TextField
        control={control}
        name="memo"
        label={t('form.memo')}
        placeholder={t('common.optional')}
        multiline
      />
    </FormScreen>
  );
}

/** A linked entry takes its kind and date from its trip or service record. */
function LinkBanner({ link, date }: { link: EntryLink; date: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openAction =
    link.kind === 'trip'
      ? StackActions.replace('CargoForm', { tripId: link.id })
      : StackActions.replace('ServiceRecordForm', { recordId: link.id });
  return (
    <Banner
      tone="info"
      icon="link"
      message={t(`money.links.${link.kind}.hint`, { date })}
      actions={[
        {
          label: t(`money.links.${link.kind}.open`),
          onPress: () => navigation.dispatch(openAction),
        },
      ]}
    />
  );
}
