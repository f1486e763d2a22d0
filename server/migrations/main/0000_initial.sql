CREATE TABLE `server_keys` (
	`name` text PRIMARY KEY NOT NULL,
	`value` blob NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sign_in_codes` (
	`identifier` text PRIMARY KEY NOT NULL,
	`code_hash` blob,
	`failed_attempt_count` integer NOT NULL,
	`language` text NOT NULL,
	`sent_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sign_in_codes_sent` ON `sign_in_codes` (`sent_at`);--> statement-breakpoint
CREATE TABLE `tokens` (
	`token_hash` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`last_used_at` integer NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `tokens_user` ON `tokens` (`user_id`);--> statement-breakpoint
CREATE INDEX `tokens_last_used` ON `tokens` (`last_used_at`);--> statement-breakpoint
CREATE TABLE `users` (
	`id` text PRIMARY KEY NOT NULL,
	`role` text,
	`display_name` text DEFAULT '' NOT NULL,
	`phone` text,
	`email` text,
	`org_id` text,
	`language` text DEFAULT 'en' NOT NULL,
	`time_zone` text DEFAULT 'UTC' NOT NULL,
	`push_client_id` text,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`org_id`) REFERENCES `organizations`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `users_phone_unique` ON `users` (`phone`);--> statement-breakpoint
CREATE UNIQUE INDEX `users_email_unique` ON `users` (`email`);--> statement-breakpoint
CREATE INDEX `users_organization` ON `users` (`org_id`,`display_name`,`id`);--> statement-breakpoint
CREATE TABLE `organizations` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`is_default` integer DEFAULT false NOT NULL,
	`dispatcher_invitation_code` text NOT NULL,
	`technician_invitation_code` text NOT NULL,
	`service_code` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `organizations_dispatcher_code` ON `organizations` (`dispatcher_invitation_code`);--> statement-breakpoint
CREATE UNIQUE INDEX `organizations_technician_code` ON `organizations` (`technician_invitation_code`);--> statement-breakpoint
CREATE UNIQUE INDEX `organizations_service_code` ON `organizations` (`service_code`);--> statement-breakpoint
CREATE UNIQUE INDEX `organizations_default` ON `organizations` (`is_default`) WHERE is_default = 1;--> statement-breakpoint
CREATE TABLE `rate_limit_attempts` (
	`limit_name` text NOT NULL,
	`key` text NOT NULL,
	`expires_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `rate_limit_attempts_key` ON `rate_limit_attempts` (`limit_name`,`key`,`expires_at`);--> statement-breakpoint
CREATE INDEX `rate_limit_attempts_expiry` ON `rate_limit_attempts` (`expires_at`);