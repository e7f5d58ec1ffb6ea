import type { IconName } from '@/components/ui/Icon';
import { type MaintenanceItem, VEHICLE_ID } from '@/db/schema';
import { t } from '@/i18n';

const RECOMMENDED_ITEMS = [
  { key: 'engine-oil', icon: 'water-outline', intervalKm: 10_000, intervalMonths: 12 },
  { key: 'tires', icon: 'disc-outline', intervalKm: 40_000, intervalMonths: null },
  { key: 'brake-pads', icon: 'stop-circle-outline', intervalKm: 30_000, intervalMonths: null },
  { key: 'coolant', icon: 'snow-outline', intervalKm: null, intervalMonths: 24 },
] as const;

/** The id derives from the key, so that two offline phones add the same item. */
function getRecommendedId(key: string): string {
  return `recommended-${key}`;
}

/** Returns the recommended items that `items` holds neither by id nor by name. */
export function listMissingRecommendedItems(items: MaintenanceItem[]): MaintenanceItem[] {
  return RECOMMENDED_ITEMS.map(({ key, intervalKm, intervalMonths }) => ({
    id: getRecommendedId(key),
    vehicleId: VEHICLE_ID,
    name: t(`maintenance.recommendedNames.${key}`),
    intervalKm,
    intervalMonths,
    recommended: true,
  })).filter(
    ({ id, name }) =>
      !items.some((item) => item.id === id || item.name.toLowerCase() === name.toLowerCase()),
  );
}

export function getItemIcon(itemId: string): IconName {
  const recommendedItem = RECOMMENDED_ITEMS.find(({ key }) => getRecommendedId(key) === itemId);
  return recommendedItem?.icon ?? 'build-outline';
}
