CREATE TABLE `group_members` (
	`id` text PRIMARY KEY NOT NULL,
	`group_id` text NOT NULL,
	`contact_id` text NOT NULL,
	`phone_number_id` text NOT NULL,
	`phone_number` text NOT NULL,
	`raw_phone_number` text NOT NULL,
	`label` text NOT NULL,
	`display_name` text NOT NULL,
	`first_name` text NOT NULL,
	`is_unavailable` integer NOT NULL,
	FOREIGN KEY (`group_id`) REFERENCES `groups`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `group_members_group_id` ON `group_members` (`group_id`);--> statement-breakpoint
CREATE TABLE `groups` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`name_key` text NOT NULL,
	`source` text NOT NULL,
	`device_group_id` text,
	`device_group_key` text,
	`is_new` integer NOT NULL,
	`send_mode` text,
	`contact_count` integer NOT NULL,
	`preview_names` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `groups_nameKey_unique` ON `groups` (`name_key`);--> statement-breakpoint
CREATE TABLE `send_batches` (
	`send_id` text NOT NULL,
	`batch_index` integer NOT NULL,
	`status` text NOT NULL,
	`recipients` text NOT NULL,
	PRIMARY KEY(`send_id`, `batch_index`),
	FOREIGN KEY (`send_id`) REFERENCES `send_records`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `send_records` (
	`id` text PRIMARY KEY NOT NULL,
	`group_id` text,
	`group_name` text NOT NULL,
	`body` text NOT NULL,
	`mode` text NOT NULL,
	`created_at` integer NOT NULL,
	`status` text NOT NULL,
	`batch_count` integer NOT NULL,
	`recipient_count` integer NOT NULL,
	`reached_count` integer NOT NULL,
	`pending_count` integer NOT NULL,
	`unconfirmed_count` integer NOT NULL,
	`recipients` text NOT NULL,
	FOREIGN KEY (`group_id`) REFERENCES `groups`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `send_records_created_at` ON `send_records` (`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `send_records_group_id` ON `send_records` (`group_id`);--> statement-breakpoint
CREATE INDEX `send_records_pending_count` ON `send_records` (`pending_count`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`import_done` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `support_reports` (
	`id` text PRIMARY KEY NOT NULL,
	`category` text NOT NULL,
	`description` text NOT NULL,
	`reply_email` text,
	`app_version` text NOT NULL,
	`platform` text NOT NULL,
	`locale` text NOT NULL,
	`state` text NOT NULL,
	`attempts` integer NOT NULL,
	`next_attempt_at` integer NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `templates` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`body` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL
);
