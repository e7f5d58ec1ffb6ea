CREATE TABLE `cargo_trip` (
	`id` text PRIMARY KEY NOT NULL,
	`workday_id` text,
	`date` text NOT NULL,
	`load_place` text NOT NULL,
	`load_at` integer NOT NULL,
	`unload_place` text NOT NULL,
	`unload_at` integer NOT NULL,
	`cargo_type` text NOT NULL,
	`weight_kg` real,
	`client` text,
	`transport_cost_cents` integer NOT NULL,
	`is_paid` integer NOT NULL,
	`entry_id` text
);
--> statement-breakpoint
CREATE INDEX `cargo_trip_date` ON `cargo_trip` (`date`,`load_at`,`id`);--> statement-breakpoint
CREATE INDEX `cargo_trip_is_paid` ON `cargo_trip` (`is_paid`,`date`,`load_at`,`id`);--> statement-breakpoint
CREATE INDEX `cargo_trip_load_at` ON `cargo_trip` (`load_at`);--> statement-breakpoint
CREATE INDEX `cargo_trip_workday_id` ON `cargo_trip` (`workday_id`);--> statement-breakpoint
CREATE TABLE `entry` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`kind` text NOT NULL,
	`amount_cents` integer NOT NULL,
	`category` text NOT NULL,
	`payment_method` text NOT NULL,
	`memo` text,
	`cargo_trip_id` text
);
--> statement-breakpoint
CREATE INDEX `entry_date` ON `entry` (`date`,`kind`,`category`,`amount_cents`);--> statement-breakpoint
CREATE TABLE `export_file` (
	`id` text PRIMARY KEY NOT NULL,
	`file_name` text NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `local_value` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `maintenance_item` (
	`id` text PRIMARY KEY NOT NULL,
	`vehicle_id` text NOT NULL,
	`name` text NOT NULL,
	`interval_km` real,
	`interval_months` integer,
	`recommended` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `maintenance_record` (
	`id` text PRIMARY KEY NOT NULL,
	`item_id` text NOT NULL,
	`date` text NOT NULL,
	`odometer_km` real NOT NULL,
	`odometer_read_at` integer NOT NULL,
	`cost_cents` integer NOT NULL,
	`memo` text,
	`entry_id` text
);
--> statement-breakpoint
CREATE INDEX `maintenance_record_item_id` ON `maintenance_record` (`item_id`,`date`,`odometer_read_at`);--> statement-breakpoint
CREATE INDEX `maintenance_record_odometer_read_at` ON `maintenance_record` (`odometer_read_at`);--> statement-breakpoint
CREATE INDEX `maintenance_record_entry_id` ON `maintenance_record` (`entry_id`);--> statement-breakpoint
CREATE TABLE `pending_route` (
	`workday_id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `preferences` (
	`id` text PRIMARY KEY NOT NULL,
	`currency` text NOT NULL,
	`distance_unit` text NOT NULL,
	`daily_goal_cents` integer
);
--> statement-breakpoint
CREATE TABLE `route_point` (
	`workday_id` text NOT NULL,
	`recorded_at` integer NOT NULL,
	`lat` real NOT NULL,
	`lng` real NOT NULL,
	`accuracy_m` real,
	`speed_mps` real,
	PRIMARY KEY(`workday_id`, `recorded_at`)
) WITHOUT ROWID;
--> statement-breakpoint
CREATE TABLE `schedule_day` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`type` text NOT NULL,
	`source` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `shift_cycle` (
	`id` text PRIMARY KEY NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text,
	`pattern` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_state` (
	`table_name` text NOT NULL,
	`record_id` text NOT NULL,
	`updated_at` integer NOT NULL,
	`dirty` integer NOT NULL,
	`rejection_reason` text,
	PRIMARY KEY(`table_name`, `record_id`)
) WITHOUT ROWID;
--> statement-breakpoint
CREATE INDEX `sync_state_dirty` ON `sync_state` (`table_name`,`record_id`) WHERE dirty = 1;--> statement-breakpoint
CREATE TABLE `vehicle` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`plate` text NOT NULL,
	`odometer_km` real,
	`odometer_read_at` integer
);
--> statement-breakpoint
CREATE TABLE `workday` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`state` text NOT NULL,
	`started_at` integer NOT NULL,
	`ended_at` integer,
	`distance_km` real NOT NULL,
	`distance_source` text NOT NULL,
	`route_enabled` integer NOT NULL,
	`device_id` text NOT NULL,
	`route_point_count` integer NOT NULL,
	`gps_distance_km` real NOT NULL
);
--> statement-breakpoint
CREATE INDEX `workday_date` ON `workday` (`date`);--> statement-breakpoint
CREATE INDEX `workday_started_at` ON `workday` (`started_at`);--> statement-breakpoint
CREATE INDEX `workday_state` ON `workday` (`state`,`started_at`);