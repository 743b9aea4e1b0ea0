CREATE TABLE `assistant_messages` (
	`id` text PRIMARY KEY NOT NULL,
	`role` text NOT NULL,
	`text` text NOT NULL,
	`citations` text NOT NULL,
	`reply_kind` text,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `assistant_messages_by_time` ON `assistant_messages` (`created_at`);--> statement-breakpoint
CREATE TABLE `local_state` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `progress_photos` (
	`id` text PRIMARY KEY NOT NULL,
	`taken_at` integer NOT NULL,
	`file_name` text NOT NULL,
	`note` text
);
--> statement-breakpoint
CREATE INDEX `progress_photos_by_time` ON `progress_photos` (`taken_at`);--> statement-breakpoint
CREATE TABLE `courses` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`set_up_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `dose_logs` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`course_id` text NOT NULL,
	`vial_id` text NOT NULL,
	`scheduled_for` integer,
	`taken_at` integer NOT NULL,
	`dose_mcg` real NOT NULL,
	`vial_mg` real NOT NULL,
	`water_ml` real NOT NULL,
	`site_id` text,
	`note` text
);
--> statement-breakpoint
CREATE INDEX `dose_logs_by_time` ON `dose_logs` (`taken_at`);--> statement-breakpoint
CREATE INDEX `dose_logs_by_course` ON `dose_logs` (`course_id`,`taken_at`);--> statement-breakpoint
CREATE INDEX `dose_logs_by_occurrence` ON `dose_logs` (`course_id`,`scheduled_for`);--> statement-breakpoint
CREATE INDEX `dose_logs_by_vial` ON `dose_logs` (`vial_id`,`taken_at`);--> statement-breakpoint
CREATE INDEX `dose_logs_by_site` ON `dose_logs` (`site_id`,`taken_at`);--> statement-breakpoint
CREATE TABLE `level_readings` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`vial_id` text NOT NULL,
	`at` integer NOT NULL,
	`remaining_ml` real NOT NULL
);
--> statement-breakpoint
CREATE INDEX `level_readings_by_vial` ON `level_readings` (`vial_id`);--> statement-breakpoint
CREATE TABLE `pauses` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`course_id` text NOT NULL,
	`from` integer NOT NULL,
	`until` integer
);
--> statement-breakpoint
CREATE INDEX `pauses_by_course` ON `pauses` (`course_id`);--> statement-breakpoint
CREATE TABLE `schedule_versions` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`course_id` text NOT NULL,
	`from` text NOT NULL,
	`time_zone` text NOT NULL,
	`type` text NOT NULL,
	`interval_days` integer,
	`weekdays` text,
	`days_on` integer,
	`days_off` integer,
	`times` text NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `schedule_versions_by_course` ON `schedule_versions` (`course_id`);--> statement-breakpoint
CREATE TABLE `side_effects` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`at` integer NOT NULL,
	`symptom` text NOT NULL,
	`severity` integer NOT NULL,
	`dose_log_id` text,
	`note` text
);
--> statement-breakpoint
CREATE INDEX `side_effects_by_time` ON `side_effects` (`at`);--> statement-breakpoint
CREATE INDEX `side_effects_by_dose_log` ON `side_effects` (`dose_log_id`);--> statement-breakpoint
CREATE TABLE `skips` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`course_id` text NOT NULL,
	`scheduled_for` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `skips_by_course` ON `skips` (`course_id`,`scheduled_for`);--> statement-breakpoint
CREATE TABLE `vial_archives` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`course_id` text NOT NULL,
	`vial_id` text NOT NULL,
	`archived_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `vial_archives_by_vial` ON `vial_archives` (`vial_id`);--> statement-breakpoint
CREATE TABLE `vials` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`course_id` text NOT NULL,
	`previous_vial_id` text,
	`compound_id` text,
	`custom_name` text,
	`vial_mg` real NOT NULL,
	`water_ml` real NOT NULL,
	`dose_mcg` real NOT NULL,
	`dose_unit` text NOT NULL,
	`syringe_ml` real NOT NULL,
	`blend` text NOT NULL,
	`reconstituted_at` text NOT NULL,
	`shelf_life_days` integer NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `vials_by_course` ON `vials` (`course_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `vials_by_previous_vial` ON `vials` (`previous_vial_id`);--> statement-breakpoint
CREATE TABLE `weight_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`at` integer NOT NULL,
	`kg` real NOT NULL,
	`source` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `weight_entries_by_time` ON `weight_entries` (`at`);--> statement-breakpoint
CREATE TABLE `deletion_markers` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_queue` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`record_id` text NOT NULL,
	`kind` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sync_queue_by_record` ON `sync_queue` (`record_id`);--> statement-breakpoint
CREATE TABLE `unknown_fields` (
	`record_id` text PRIMARY KEY NOT NULL,
	`fields` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `unreadable_records` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`sealed_data` text NOT NULL
);
