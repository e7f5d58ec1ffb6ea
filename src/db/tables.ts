import * as schema from './schema';

/** The synced tables that have an `id` column, keyed by their name in SQLite and on the wire. */
export const RECORD_TABLES = {
  preferences: schema.preferences,
  vehicle: schema.vehicles,
  shift_cycle: schema.shiftCycles,
  schedule_day: schema.scheduleDays,
  workday: schema.workdays,
  cargo_trip: schema.cargoTrips,
  entry: schema.entries,
  maintenance_item: schema.maintenanceItems,
  maintenance_record: schema.maintenanceRecords,
  export_file: schema.exportFiles,
};

export type RecordTableName = keyof typeof RECORD_TABLES;
export type RecordOf<Name extends RecordTableName> = (typeof RECORD_TABLES)[Name]['$inferSelect'];
export type TableName =
  RecordTableName | 'route_point' | 'sync_state' | 'local_value' | 'pending_route';

export const RECORD_TABLE_NAMES = Object.keys(RECORD_TABLES) as RecordTableName[];
