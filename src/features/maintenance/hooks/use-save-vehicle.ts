import { useDatabase } from '@/db/database-context';
import { type Vehicle, VEHICLE_ID } from '@/db/schema';
import { useServices } from '@/services/services-context';

import { updateVehicle } from '../odometer';
import { useConfirmReading } from './use-confirm-reading';

type SaveVehicle = (
  details: Partial<Pick<Vehicle, 'name' | 'plate'>>,
  odometerKm: number | null,
) => Promise<boolean>;

/**
 * Returns a function that saves the vehicle's details and, unless `odometerKm` is null, a reading
 * taken now. It resolves with false if the driver chose to correct an implausible reading.
 */
export function useSaveVehicle(): SaveVehicle {
  const { clock } = useServices();
  const database = useDatabase();
  const confirmReading = useConfirmReading();

  return async (details, odometerKm) => {
    const reading = odometerKm === null ? null : { odometerKm, odometerReadAt: clock.getTime() };
    if (reading && !(await confirmReading({ ...reading, id: VEHICLE_ID }))) return false;
    await database.write((transaction) => updateVehicle(transaction, { ...details, ...reading }));
    return true;
  };
}
