import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { requireNumber } from '@/components/form/field-schemas';
import { FormLoader } from '@/components/form/FormLoader';
import { FormScreen } from '@/components/form/FormScreen';
import { NumberField } from '@/components/form/TextField';
import { useFormatter } from '@/i18n/formatter-context';

import { useSaveVehicle } from '../hooks/use-save-vehicle';
import { loadVehicleDetails, type OdometerEstimate } from '../odometer';
import { createOdometerSchema, formatOdometerEstimate } from '../odometer-input';

export function OdometerFormScreen(): ReactNode {
  return (
    <FormLoader load={loadVehicleDetails}>
      {({ odometer }) => <OdometerForm odometer={odometer} />}
    </FormLoader>
  );
}

function OdometerForm({ odometer }: { odometer: OdometerEstimate | null }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const saveVehicle = useSaveVehicle();
  const form = useForm({
    resolver: standardSchemaResolver(
      v.object({ odometerKm: requireNumber(createOdometerSchema(formatter)) }),
    ),
    defaultValues: { odometerKm: formatOdometerEstimate(odometer, formatter) },
  });
  return (
    <FormScreen
      form={form}
      title={t('odometer.title')}
      saveLabel={t('odometer.save')}
      onSave={({ odometerKm }) => saveVehicle({}, odometerKm)}
    >
      <NumberField
        control={form.control}
        name="odometerKm"
        label={t('odometer.current')}
        trailing={formatter.distanceUnit}
        hint={t('odometer.hint')}
        autoFocus
        selectTextOnFocus
      />
    </FormScreen>
  );
}
