import type { UseQueryResult } from '@tanstack/react-query';

import { useScreenQuery } from '@/db/query-hooks';
import { useToday } from '@/services/time-hooks';

import {
  loadMaintenanceOverview,
  MAINTENANCE_TABLES,
  type MaintenanceOverview,
} from '../maintenance-overview';

export function useMaintenanceOverview(): UseQueryResult<MaintenanceOverview> {
  return useScreenQuery({
    key: ['maintenance', useToday()],
    tables: MAINTENANCE_TABLES,
    load: loadMaintenanceOverview,
    keepsPreviousData: true,
  });
}
