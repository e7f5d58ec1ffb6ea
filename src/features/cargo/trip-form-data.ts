import type { Reader } from '@/db/database';
import { getCurrentWorkDate, loadWorkdays } from '@/features/workday/workday-repository';
import { getDayRange, getLocalTime, type IsoDate, truncateToMinute } from '@/lib/dates';
import type { StackParamList } from '@/navigation/routes';

import { loadTripSuggestions, type TripSuggestions } from './trip-queries';
import {
  DEFAULT_PAYMENT_METHOD,
  findTripDetails,
  type TripDetails,
  type TripInput,
} from './trip-repository';

const DEFAULT_LOAD_HOUR = 8;

export interface TripFormData {
  initialTrip: TripInput;
  /** Null for a new trip. */
  savedTrip: TripDetails | null;
  suggestions: TripSuggestions;
}

export async function loadTripFormData(
  reader: Reader,
  parameters: StackParamList['CargoForm'],
  newId: string,
): Promise<TripFormData | null> {
  const suggestions = await loadTripSuggestions(reader);
  if ('tripId' in parameters) {
    const savedTrip = await findTripDetails(reader, parameters.tripId);
    return savedTrip && { initialTrip: savedTrip, savedTrip, suggestions };
  }

  const { date, repeatedTripId } = parameters;
  const repeatedTrip = repeatedTripId ? await findTripDetails(reader, repeatedTripId) : null;
  const loadAt = await getDefaultLoadTime(reader, date);
  const initialTrip: TripInput = {
    loadPlace: '',
    unloadPlace: '',
    cargoType: '',
    weightKg: null,
    client: null,
    transportCostCents: 0,
    paymentMethod: DEFAULT_PAYMENT_METHOD,
    ...repeatedTrip,
    id: newId,
    loadAt,
    unloadAt: loadAt + (repeatedTrip ? repeatedTrip.unloadAt - repeatedTrip.loadAt : 0),
    isPaid: false,
  };
  return { initialTrip, savedTrip: null, suggestions };
}

/** Now for the current work date. For another date, the start of its workday or of its morning. */
async function getDefaultLoadTime(reader: Reader, date: IsoDate | undefined): Promise<number> {
  if (date === undefined || date === (await getCurrentWorkDate(reader)))
    return truncateToMinute(reader.currentTime);
  const [workday] = await loadWorkdays(reader, getDayRange(date));
  return workday ? truncateToMinute(workday.startedAt) : getLocalTime(date, DEFAULT_LOAD_HOUR);
}
