import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { DateField } from '@/components/form/DateFields';
import { Field } from '@/components/form/Field';
import {
  createCostSchema,
  formatAmountInput,
  formatDistanceInput,
  memoSchema,
  requireNumber,
} from '@/components/form/field-schemas';
import { FormLoader } from '@/components/form/FormLoader';
import { FormScreen } from '@/components/form/FormScreen';
import { SwitchField } from '@/components/form/SwitchField';
import { NumberField, TextField } from '@/components/form/TextField';
import { Chip } from '@/components/ui/Chip';
import { useConfirmLinkedDeletion } from '@/components/ui/deletion-dialogs';
import { Row } from '@/components/ui/layout';
import { useDatabase } from '@/db/database-context';
import { useFormatter } from '@/i18n/formatter-context';
import { getEndOfLocalDate, type IsoDate } from '@/lib/dates';
import type { ScreenProps } from '@/navigation/routes';
import { useToday } from '@/services/time-hooks';

import { useConfirmReading } from '../hooks/use-confirm-reading';
import {
  deleteServiceRecord,
  getOdometerReadTime,
  saveServiceRecord,
} from '../maintenance-repository';
import { estimateOdometer } from '../odometer';
import { createOdometerSchema, formatOdometerEstimate } from '../odometer-input';
import { loadServiceRecordFormData, type ServiceRecordFormData } from '../service-record-form-data';

export function ServiceRecordFormScreen({ route }: ScreenProps<'ServiceRecordForm'>): ReactNode {
  return (
    <FormLoader load={(reader, newId) => loadServiceRecordFormData(reader, route.params, newId)}>
      {(data) => <ServiceRecordForm {...data} />}
    </FormLoader>
  );
}

function ServiceRecordForm({
  id,
  itemId,
  savedRecord,
  expense,
  items,
  odometer,
}: ServiceRecordFormData): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const database = useDatabase();
  const today = useToday();
  const confirmReading = useConfirmReading();
  const confirmDeletion = useConfirmLinkedDeletion();

  const schema = v.object({
    itemId: v.string(),
    date: v.pipe(v.string(), v.maxValue(today, t('maintenance.dateInFuture'))),
    odometerKm: requireNumber(createOdometerSchema(formatter, savedRecord?.odometerKm)),
    costCents: createCostSchema(formatter),
    booksExpense: v.boolean(),
    memo: memoSchema,
  });
  const form = useForm({
    resolver: standardSchemaResolver(schema),
    defaultValues: {
      itemId,
      date: savedRecord?.date ?? today,
      odometerKm: savedRecord
        ? formatDistanceInput(savedRecord.odometerKm, formatter)
        : formatOdometerEstimate(odometer, formatter),
      costCents: formatAmountInput(
        expense?.amountCents ?? savedRecord?.costCents ?? null,
        formatter,
      ),
      booksExpense: expense !== null || !savedRecord?.costCents,
      memo: savedRecord?.memo ?? '',
    },
  });
  const { control } = form;
  const { field: itemField } = useController({ control, name: 'itemId' });

  /** Replaces a new record's odometer with the estimate for `date`, unless the driver typed one. */
  async function prefillOdometer(date: IsoDate): Promise<void> {
    const estimate = await database.read((reader) =>
      estimateOdometer(reader, getEndOfLocalDate(date)),
    );
    if (savedRecord || form.getFieldState('odometerKm').isDirty) return;
    form.resetField('odometerKm', { defaultValue: formatOdometerEstimate(estimate, formatter) });
  }

  async function submitRecord(values: v.InferOutput<typeof schema>): Promise<boolean> {
    const record = { ...values, id };
    const odometerReadAt = await database.read((reader) => getOdometerReadTime(reader, record));
    const isReadingUnchanged =
      savedRecord?.odometerKm === record.odometerKm && savedRecord.date === record.date;
    if (!isReadingUnchanged && !(await confirmReading({ ...record, odometerReadAt }))) return false;
    await database.write((transaction) => saveServiceRecord(transaction, record));
    return true;
  }

  async function removeRecord(): Promise<boolean> {
    const choice = await confirmDeletion(
      t('maintenance.deleteRecordTitle'),
      expense && {
        question: t('maintenance.deleteExpenseQuestion', {
          amount: formatter.formatMoney(expense.amountCents),
        }),
        deleteLabel: t('maintenance.deleteBoth'),
        keepLabel: t('maintenance.deleteRecordOnly'),
      },
    );
    if (choice === null) return false;
    await database.write((transaction) =>
      deleteServiceRecord(transaction, id, { keepsExpense: choice === 'keepLinked' }),
    );
    return true;
  }

  return (
    <FormScreen
      form={form}
      title={savedRecord ? t('maintenance.editRecord') : t('maintenance.newRecord')}
      saveLabel={t('maintenance.saveRecord')}
      onSave={submitRecord}
      destructiveAction={
        savedRecord ? { label: t('maintenance.deleteRecord'), run: removeRecord } : undefined
      }
    >
      <Field label={t('maintenance.item')}>
        <Row wraps role="radiogroup" aria-label={t('maintenance.item')}>
          {items.map((item) => (
            <Chip
              key={item.id}
              label={item.name}
              isSelected={item.id === itemField.value}
              onPress={() => itemField.onChange(item.id)}
            />
          ))}
        </Row>
      </Field>
      <DateField
        control={control}
        name="date"
        label={t('form.date')}
        onChange={(date) => void prefillOdometer(date)}
      />
      <NumberField
        control={control}
        name="odometerKm"
        label={t('odometer.title')}
        trailing={formatter.distanceUnit}
        hint={!savedRecord && odometer ? t('odometer.estimateHint') : undefined}
      />
      <NumberField
        control={control}
        name="costCents"
        label={t('maintenance.cost')}
        trailing={formatter.currency}
        placeholder="0"
      />
      <SwitchField
        control={control}
        name="booksExpense"
        label={t('maintenance.bookExpense')}
        hint={t('maintenance.bookExpenseHint')}
      />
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
