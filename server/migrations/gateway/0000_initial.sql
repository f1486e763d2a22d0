CREATE TABLE `commands` (
	`position` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`command_id` text NOT NULL,
	`command` text NOT NULL,
	`result` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `commands_commandId_unique` ON `commands` (`command_id`);--> statement-breakpoint
CREATE TABLE `frames` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`ts` integer NOT NULL,
	`values_json` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `frames_ts` ON `frames` (`ts`);--> statement-breakpoint
CREATE TABLE `outbox_messages` (
	`position` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`message_id` text NOT NULL,
	`message` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outbox_messages_messageId_unique` ON `outbox_messages` (`message_id`);--> statement-breakpoint
CREATE TABLE `rejected_frames` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`ts` integer NOT NULL,
	`values_json` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `state_entries` (
	`name` text PRIMARY KEY NOT NULL,
	`value_json` text NOT NULL
);
