import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { nameSchema } from '@/components/form/field-schemas';
import { FormLoader } from '@/components/form/FormLoader';
import { FormScreen } from '@/components/form/FormScreen';
import { NumberField, TextField } from '@/components/form/TextField';
import { useSaveVehicle } from '@/features/maintenance/hooks/use-save-vehicle';
import { loadVehicleDetails, type VehicleDetails } from '@/features/maintenance/odometer';
import {
  createOdometerSchema,
  formatOdometerEstimate,
} from '@/features/maintenance/odometer-input';
import { useFormatter } from '@/i18n/formatter-context';

export function VehicleFormScreen(): ReactNode {
  return (
    <FormLoader load={loadVehicleDetails}>{(details) => <VehicleForm {...details} />}</FormLoader>
  );
}

function VehicleForm({ vehicle, odometer }: VehicleDetails): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const saveVehicle = useSaveVehicle();
  const estimateText = formatOdometerEstimate(odometer, formatter);
  const form = useForm({
    resolver: standardSchemaResolver(
      v.object({
        name: nameSchema,
        plate: nameSchema,
        odometerKm: createOdometerSchema(formatter),
      }),
    ),
    defaultValues: { name: vehicle.name, plate: vehicle.plate, odometerKm: estimateText },
  });
  const { control } = form;

  return (
    <FormScreen
      form={form}
      title={t('settings.vehicle')}
      saveLabel={t('settings.saveVehicle')}
      // An untouched estimate is not a reading.
      onSave={({ odometerKm, ...details }) =>
        saveVehicle(details, form.getValues('odometerKm') === estimateText ? null : odometerKm)
      }
    >
      <TextField
        control={control}
        name="name"
        label={t('settings.vehicleName')}
        placeholder={t('settings.vehicleNameExample')}
        autoFocus={vehicle.name === ''}
      />
      <TextField
        control={control}
        name="plate"
        label={t('settings.plate')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <NumberField
        control={control}
        name="odometerKm"
        label={t('odometer.current')}
        trailing={formatter.distanceUnit}
        hint={t('odometer.hint')}
      />
    </FormScreen>
  );
}
