import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import {
  createDistanceSchema,
  createQuantitySchema,
  formatDistanceInput,
  formatQuantityInput,
  requiredNameSchema,
} from '@/components/form/field-schemas';
import { FormLoader } from '@/components/form/FormLoader';
import { FormScreen } from '@/components/form/FormScreen';
import { NumberField, TextField } from '@/components/form/TextField';
import { useConfirmDeletion } from '@/components/ui/deletion-dialogs';
import type { Reader } from '@/db/database';
import { useDatabase } from '@/db/database-context';
import { findRecord, saveRecord } from '@/db/records';
import { type MaintenanceItem, VEHICLE_ID } from '@/db/schema';
import { useFormatter } from '@/i18n/formatter-context';
import type { ScreenProps } from '@/navigation/routes';

import { deleteItem } from '../maintenance-repository';

const DISTANCE_LIMIT = 1_000_000;
const MONTH_LIMIT = 241;

export function ItemFormScreen({ route }: ScreenProps<'MaintenanceItemForm'>): ReactNode {
  const { itemId } = route.params;

  async function loadItem(reader: Reader, newId: string): Promise<MaintenanceItem | null> {
    if (itemId !== undefined) return findRecord(reader, 'maintenance_item', itemId);
    return {
      id: newId,
      vehicleId: VEHICLE_ID,
      name: '',
      intervalKm: null,
      intervalMonths: null,
      recommended: false,
    };
  }

  return (
    <FormLoader load={loadItem}>
      {(item) => <ItemForm item={item} isNew={itemId === undefined} />}
    </FormLoader>
  );
}

function ItemForm({ item, isNew }: { item: MaintenanceItem; isNew: boolean }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const database = useDatabase();
  const confirmDeletion = useConfirmDeletion();

  const schema = v.pipe(
    v.object({
      name: requiredNameSchema,
      intervalKm: createDistanceSchema(formatter, {
        limit: DISTANCE_LIMIT,
        savedKm: item.intervalKm,
      }),
      intervalMonths: createQuantitySchema(formatter, 'months', {
        limit: MONTH_LIMIT,
        isWhole: true,
      }),
    }),
    v.forward(
      v.check(
        (values) => values.intervalKm !== null || values.intervalMonths !== null,
        t('maintenance.intervalRequired'),
      ),
      ['intervalMonths'],
    ),
  );
  const form = useForm({
    resolver: standardSchemaResolver(schema),
    defaultValues: {
      name: item.name,
      intervalKm: formatDistanceInput(item.intervalKm, formatter),
      intervalMonths: formatQuantityInput(item.intervalMonths, formatter),
    },
  });
  const { control } = form;

  async function removeItem(): Promise<boolean> {
    if (
      !(await confirmDeletion(t('maintenance.deleteItemTitle'), t('maintenance.deleteItemMessage')))
    )
      return false;
    await database.write((transaction) => deleteItem(transaction, item.id));
    return true;
  }

  return (
    <FormScreen
      form={form}
      title={isNew ? t('maintenance.newItem') : t('maintenance.editItem')}
      saveLabel={t('maintenance.saveItem')}
      onSave={(values) =>
        database.write((transaction) =>
          saveRecord(transaction, 'maintenance_item', { ...item, ...values }),
        )
      }
      destructiveAction={
        isNew ? undefined : { label: t('maintenance.deleteItem'), run: removeItem }
      }
    >
      <TextField
        control={control}
        name="name"
        label={t('maintenance.itemName')}
        placeholder={t('maintenance.itemNameExample')}
        autoFocus={isNew}
      />
      <NumberField
        control={control}
        name="intervalKm"
        label={t('maintenance.distanceInterval')}
        trailing={formatter.distanceUnit}
      />
      <NumberField
        control={control}
        name="intervalMonths"
        label={t('maintenance.timeInterval')}
        inputMode="numeric"
        trailing={t('maintenance.monthUnit')}
        hint={t('maintenance.intervalHint')}
      />
    </FormScreen>
  );
}
