/**
 * The phone's SQLite schema. A column whose name ends in `At` is an instant in epoch milliseconds.
 * A calendar date is a `YYYY-MM-DD` string. There are no foreign keys, because sync can deliver a
 * child before its parent.
 */
import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const SHIFT_TYPES = ['day', 'night', 'all', 'off'] as const;
export const ENTRY_KINDS = ['earning', 'expense'] as const;
export const PAYMENT_METHODS = ['cash', 'card', 'transfer', 'other'] as const;

export type ShiftType = (typeof SHIFT_TYPES)[number];
export type EntryKind = (typeof ENTRY_KINDS)[number];
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

/** Constant ids, so that two offline phones create the same record. */
export const PREFERENCES_ID = 'preferences';
export const VEHICLE_ID = 'vehicle';

export const preferences = sqliteTable('preferences', {
  id: text().primaryKey(),
  currency: text().notNull(),
  distanceUnit: text({ enum: ['km', 'mi'] }).notNull(),
  dailyGoalCents: integer(),
});

export const vehicles = sqliteTable('vehicle', {
  id: text().primaryKey(),
  name: text().notNull(),
  plate: text().notNull(),
  odometerKm: real(),
  odometerReadAt: integer(),
});

/** `id` equals `startDate`. `endDate` is the last date that the cycle covers. */
export const shiftCycles = sqliteTable('shift_cycle', {
  id: text().primaryKey(),
  startDate: text().notNull(),
  endDate: text(),
  pattern: text({ mode: 'json' }).$type<ShiftType[]>().notNull(),
});

/** `id` equals `date`. A row with source `auto` defers to the cycle. */
export const scheduleDays = sqliteTable('schedule_day', {
  id: text().primaryKey(),
  date: text().notNull(),
  type: text({ enum: SHIFT_TYPES }).notNull(),
  source: text({ enum: ['auto', 'manual'] }).notNull(),
});

export const workdays = sqliteTable(
  'workday',
  {
    id: text().primaryKey(),
    date: text().notNull(),
    state: text({ enum: ['active', 'finished'] }).notNull(),
    startedAt: integer().notNull(),
    endedAt: integer(),
    distanceKm: real().notNull(),
    distanceSource: text({ enum: ['gps', 'manual'] }).notNull(),
    routeEnabled: integer({ mode: 'boolean' }).notNull(),
    deviceId: text().notNull(),
    routePointCount: integer().notNull(),
    gpsDistanceKm: real().notNull(),
  },
  (table) => [
    index('workday_date').on(table.date),
    index('workday_started_at').on(table.startedAt),
    index('workday_state').on(table.state, table.startedAt),
  ],
);

/** Declared `WITHOUT ROWID` in the migration, which drizzle cannot express. */
export const routePoints = sqliteTable(
  'route_point',
  {
    workdayId: text().notNull(),
    recordedAt: integer().notNull(),
    lat: real().notNull(),
    lng: real().notNull(),
    accuracyM: real(),
    speedMps: real(),
  },
  (table) => [primaryKey({ columns: [table.workdayId, table.recordedAt] })],
);

export const cargoTrips = sqliteTable(
  'cargo_trip',
  {
    id: text().primaryKey(),
    workdayId: text(),
    date: text().notNull(),
    loadPlace: text().notNull(),
    loadAt: integer().notNull(),
    unloadPlace: text().notNull(),
    unloadAt: integer().notNull(),
    cargoType: text().notNull(),
    weightKg: real(),
    client: text(),
    transportCostCents: integer().notNull(),
    isPaid: integer({ mode: 'boolean' }).notNull(),
    entryId: text(),
  },
  (table) => [
    index('cargo_trip_date').on(table.date, table.loadAt, table.id),
    index('cargo_trip_is_paid').on(table.isPaid, table.date, table.loadAt, table.id),
    index('cargo_trip_load_at').on(table.loadAt),
    index('cargo_trip_workday_id').on(table.workdayId),
  ],
);

export const entries = sqliteTable(
  'entry',
  {
    id: text().primaryKey(),
    date: text().notNull(),
    kind: text({ enum: ENTRY_KINDS }).notNull(),
    amountCents: integer().notNull(),
    category: text().notNull(),
    paymentMethod: text({ enum: PAYMENT_METHODS }).notNull(),
    memo: text(),
    cargoTripId: text(),
  },
  (table) => [index('entry_date').on(table.date, table.kind, table.category, table.amountCents)],
);

export const maintenanceItems = sqliteTable('maintenance_item', {
  id: text().primaryKey(),
  vehicleId: text().notNull(),
  name: text().notNull(),
  intervalKm: real(),
  intervalMonths: integer(),
  recommended: integer({ mode: 'boolean' }).notNull(),
});

export const maintenanceRecords = sqliteTable(
  'maintenance_record',
  {
    id: text().primaryKey(),
    itemId: text().notNull(),
    date: text().notNull(),
    odometerKm: real().notNull(),
    odometerReadAt: integer().notNull(),
    costCents: integer().notNull(),
    memo: text(),
    entryId: text(),
  },
  (table) => [
    index('maintenance_record_item_id').on(table.itemId, table.date, table.odometerReadAt),
    index('maintenance_record_odometer_read_at').on(table.odometerReadAt),
    index('maintenance_record_entry_id').on(table.entryId),
  ],
);

export const exportFiles = sqliteTable('export_file', {
  id: text().primaryKey(),
  fileName: text().notNull(),
  startDate: text().notNull(),
  endDate: text().notNull(),
  sizeBytes: integer().notNull(),
  createdAt: integer().notNull(),
});

/**
 * One row per record of a synced table. A row whose record is absent is a tombstone. A route point
 * has a row only until it is pushed. Declared `WITHOUT ROWID` in the migration.
 */
export const syncStates = sqliteTable(
  'sync_state',
  {
    table: text('table_name').notNull(),
    recordId: text().notNull(),
    updatedAt: integer().notNull(),
    dirty: integer({ mode: 'boolean' }).notNull(),
    rejectionReason: text(),
  },
  (table) => [
    primaryKey({ columns: [table.table, table.recordId] }),
    index('sync_state_dirty')
      .on(table.table, table.recordId)
      .where(sql`dirty = 1`),
  ],
);

/** The workdays whose route points are still to be downloaded. Not synced. */
export const pendingRoutes = sqliteTable('pending_route', {
  workdayId: text().primaryKey(),
});

/** Values that are not synced but must commit together with records, such as the pull cursor. */
export const localValues = sqliteTable('local_value', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }).notNull(),
});

export type Preferences = typeof preferences.$inferSelect;
export type Vehicle = typeof vehicles.$inferSelect;
export type ShiftCycle = typeof shiftCycles.$inferSelect;
export type ScheduleDay = typeof scheduleDays.$inferSelect;
export type Workday = typeof workdays.$inferSelect;
export type RoutePoint = typeof routePoints.$inferSelect;
export type CargoTrip = typeof cargoTrips.$inferSelect;
export type Entry = typeof entries.$inferSelect;
export type MaintenanceItem = typeof maintenanceItems.$inferSelect;
export type MaintenanceRecord = typeof maintenanceRecords.$inferSelect;
export type ExportFile = typeof exportFiles.$inferSelect;
