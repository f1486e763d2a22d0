CREATE TABLE `alarm_rules` (
	`id` text PRIMARY KEY NOT NULL,
	`station_id` text NOT NULL,
	`unit_id` text,
	`metric` text NOT NULL,
	`op` text NOT NULL,
	`threshold` real NOT NULL,
	`duration_s` integer NOT NULL,
	`level` text NOT NULL,
	`deadband` real,
	`revision` integer DEFAULT 1 NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`station_id`) REFERENCES `stations`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`unit_id`) REFERENCES `units`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `alarm_rules_by_station` ON `alarm_rules` (`station_id`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `alarm_rules_by_unit` ON `alarm_rules` (`unit_id`);--> statement-breakpoint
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
CREATE TABLE `chat_messages` (
	`id` text PRIMARY KEY NOT NULL,
	`chat_id` text NOT NULL,
	`sequence` integer NOT NULL,
	`side` text NOT NULL,
	`sender_id` text,
	`text` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`chat_id`) REFERENCES `chats`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`sender_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE UNIQUE INDEX `chat_messages_by_chat` ON `chat_messages` (`chat_id`,`sequence`);--> statement-breakpoint
CREATE INDEX `chat_messages_by_sender` ON `chat_messages` (`sender_id`);--> statement-breakpoint
CREATE TABLE `chats` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`organization_id` text NOT NULL,
	`last_sequence` integer DEFAULT 0 NOT NULL,
	`last_message_at` integer DEFAULT 0 NOT NULL,
	`user_read_sequence` integer DEFAULT 0 NOT NULL,
	`user_unread_count` integer DEFAULT 0 NOT NULL,
	`organization_read_sequence` integer DEFAULT 0 NOT NULL,
	`organization_unread_count` integer DEFAULT 0 NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`organization_id`) REFERENCES `organizations`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `chats_by_user` ON `chats` (`user_id`,`organization_id`);--> statement-breakpoint
CREATE INDEX `chats_by_organization` ON `chats` (`organization_id`,`last_message_at`,`id`);--> statement-breakpoint
CREATE INDEX `chats_unread_by_organization` ON `chats` (`organization_id`,`last_message_at`,`id`,`organization_unread_count`) WHERE organization_unread_count > 0;--> statement-breakpoint
CREATE TABLE `commands` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`station_id` text NOT NULL,
	`unit_id` text,
	`user_id` text,
	`origin` text NOT NULL,
	`action` text NOT NULL,
	`value_pct` real,
	`power_kw` real,
	`mode` text,
	`status` text NOT NULL,
	`failure_code` text,
	`result_code` text,
	`result_text` text,
	`created_at` integer NOT NULL,
	`sent_at` integer,
	`acked_at` integer,
	`finished_at` integer,
	FOREIGN KEY (`station_id`) REFERENCES `stations`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`unit_id`) REFERENCES `units`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE UNIQUE INDEX `commands_id_unique` ON `commands` (`id`);--> statement-breakpoint
CREATE INDEX `commands_by_station` ON `commands` (`station_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `commands_by_unit` ON `commands` (`unit_id`);--> statement-breakpoint
CREATE INDEX `commands_by_user` ON `commands` (`user_id`) WHERE "commands"."user_id" is not null;--> statement-breakpoint
CREATE INDEX `mode_commands_by_age` ON `commands` (`created_at`) WHERE "commands"."origin" = 'mode';--> statement-breakpoint
CREATE UNIQUE INDEX `open_commands_by_unit` ON `commands` (`station_id`,`unit_id`) WHERE "commands"."finished_at" is null;--> statement-breakpoint
CREATE TABLE `temperature_cursors` (
	`station_id` text PRIMARY KEY NOT NULL,
	`next_hour_start` integer NOT NULL,
	`gateway_serial` text,
	`air_temp_c` real,
	FOREIGN KEY (`station_id`) REFERENCES `stations`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `temperature_monitors` (
	`unit_id` text PRIMARY KEY NOT NULL,
	`state` text NOT NULL,
	FOREIGN KEY (`unit_id`) REFERENCES `units`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `events` (
	`id` text PRIMARY KEY NOT NULL,
	`station_id` text NOT NULL,
	`unit_id` text,
	`level` text NOT NULL,
	`source` text NOT NULL,
	`code` text NOT NULL,
	`parameters` text NOT NULL,
	`text` text NOT NULL,
	`ts` integer NOT NULL,
	`condition_key` text,
	`deduplication_key` text,
	`cleared_at` integer,
	`ack_by` text,
	`ack_at` integer,
	FOREIGN KEY (`station_id`) REFERENCES `stations`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`unit_id`) REFERENCES `units`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`ack_by`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `events_by_station` ON `events` (`station_id`,`ts`,`id`);--> statement-breakpoint
CREATE INDEX `events_by_station_and_level` ON `events` (`station_id`,`level`,`ts`,`id`);--> statement-breakpoint
CREATE INDEX `events_by_condition` ON `events` (`station_id`,`condition_key`,`ts`);--> statement-breakpoint
CREATE INDEX `events_by_unit` ON `events` (`unit_id`,`ts`,`id`);--> statement-breakpoint
CREATE INDEX `events_by_acknowledger` ON `events` (`ack_by`) WHERE "events"."ack_by" is not null;--> statement-breakpoint
CREATE INDEX `active_events_by_station` ON `events` (`station_id`,`ts`,`id`) WHERE "events"."cleared_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX `active_events_by_condition` ON `events` (`station_id`,`condition_key`) WHERE "events"."cleared_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX `events_by_deduplication_key` ON `events` (`station_id`,`deduplication_key`) WHERE "events"."deduplication_key" is not null;--> statement-breakpoint
CREATE TABLE `unit_exclusions` (
	`unit_id` text PRIMARY KEY NOT NULL,
	`station_id` text NOT NULL,
	`reason` text NOT NULL,
	`excluded_at` integer NOT NULL,
	FOREIGN KEY (`unit_id`) REFERENCES `units`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`station_id`) REFERENCES `stations`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `unit_exclusions_by_station` ON `unit_exclusions` (`station_id`);--> statement-breakpoint
CREATE TABLE `inflow_calibrations` (
	`station_id` text PRIMARY KEY NOT NULL,
	`settings_key` text NOT NULL,
	`calibrated_at` integer NOT NULL,
	`usable_day_count` integer NOT NULL,
	`validated_model` text,
	`hydraulics` text NOT NULL,
	FOREIGN KEY (`station_id`) REFERENCES `stations`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `device_event_receipts` (
	`station_id` text NOT NULL,
	`serial` text NOT NULL,
	`id` text NOT NULL,
	`active` integer NOT NULL,
	`received_at` integer NOT NULL,
	PRIMARY KEY(`station_id`, `serial`, `id`, `active`),
	FOREIGN KEY (`station_id`) REFERENCES `stations`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `device_event_receipts_by_age` ON `device_event_receipts` (`received_at`);--> statement-breakpoint
CREATE TABLE `gateway_states` (
	`serial` text PRIMARY KEY NOT NULL,
	`closed_pairing_expires_at` integer,
	`configuration_version` integer NOT NULL,
	`acked_configuration_version` integer NOT NULL,
	`stop_level_m` real,
	`locked_out_unit_keys` text NOT NULL,
	FOREIGN KEY (`serial`) REFERENCES `gateways`(`serial`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `gateway_changes` (
	`id` integer PRIMARY KEY NOT NULL,
	`serial` text NOT NULL,
	`released_station_id` text
);
--> statement-breakpoint
CREATE TABLE `gateways` (
	`serial` text PRIMARY KEY NOT NULL,
	`secret_hash` text NOT NULL,
	`supplier_organization_id` text,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`supplier_organization_id`) REFERENCES `organizations`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE TABLE `live_snapshots` (
	`station_id` text PRIMARY KEY NOT NULL,
	`values` text NOT NULL,
	FOREIGN KEY (`station_id`) REFERENCES `stations`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `lockouts` (
	`id` text PRIMARY KEY NOT NULL,
	`station_id` text NOT NULL,
	`unit_id` text NOT NULL,
	`user_id` text,
	`note` text,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`station_id`) REFERENCES `stations`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`unit_id`) REFERENCES `units`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE UNIQUE INDEX `lockouts_by_unit_and_user` ON `lockouts` (`unit_id`,`user_id`);--> statement-breakpoint
CREATE INDEX `lockouts_by_station` ON `lockouts` (`station_id`);--> statement-breakpoint
CREATE INDEX `lockouts_by_user` ON `lockouts` (`user_id`,`id`);--> statement-breakpoint
CREATE TABLE `mode_states` (
	`station_id` text PRIMARY KEY NOT NULL,
	`state_json` text NOT NULL,
	FOREIGN KEY (`station_id`) REFERENCES `stations`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `news_deliveries` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`news_id` text NOT NULL,
	`should_notify` integer NOT NULL,
	`last_user_id` text DEFAULT '' NOT NULL,
	FOREIGN KEY (`news_id`) REFERENCES `news_items`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `news_items` (
	`id` text PRIMARY KEY NOT NULL,
	`organization_id` text NOT NULL,
	`author_id` text,
	`published_at` integer NOT NULL,
	`edited_at` integer,
	`withdrawn_at` integer,
	`title` text NOT NULL,
	`body` text NOT NULL,
	FOREIGN KEY (`organization_id`) REFERENCES `organizations`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`author_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `news_by_organization` ON `news_items` (`organization_id`,`published_at`,`id`);--> statement-breakpoint
CREATE INDEX `news_by_author` ON `news_items` (`author_id`);--> statement-breakpoint
CREATE TABLE `escalations` (
	`event_id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`created_at` integer NOT NULL,
	`due_at` integer NOT NULL,
	`sent_count` integer DEFAULT 0 NOT NULL,
	`failure_count` integer DEFAULT 0 NOT NULL,
	FOREIGN KEY (`event_id`) REFERENCES `events`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `escalations_by_due_time` ON `escalations` (`due_at`);--> statement-breakpoint
CREATE INDEX `escalations_by_user` ON `escalations` (`user_id`,`due_at`);--> statement-breakpoint
CREATE TABLE `notification_preferences` (
	`user_id` text PRIMARY KEY NOT NULL,
	`warnings_enabled` integer NOT NULL,
	`orders_enabled` integer NOT NULL,
	`chat_enabled` integer NOT NULL,
	`news_enabled` integer NOT NULL,
	`quiet_hours_enabled` integer NOT NULL,
	`quiet_hours_start` text NOT NULL,
	`quiet_hours_end` text NOT NULL,
	`escalation_enabled` integer NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `notification_receipts` (
	`sequence` integer NOT NULL,
	`token_hash` text NOT NULL,
	PRIMARY KEY(`sequence`, `token_hash`),
	FOREIGN KEY (`sequence`) REFERENCES `notifications`(`sequence`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `notifications` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`user_id` text NOT NULL,
	`id` text NOT NULL,
	`group_id` text,
	`station_id` text,
	`author_id` text,
	`level` text NOT NULL,
	`category` text NOT NULL,
	`title` text NOT NULL,
	`body` text NOT NULL,
	`target` text,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`station_id`) REFERENCES `stations`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`author_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `notifications_by_user` ON `notifications` (`user_id`,`id`);--> statement-breakpoint
CREATE INDEX `notifications_by_group` ON `notifications` (`user_id`,`group_id`) WHERE "notifications"."group_id" is not null;--> statement-breakpoint
CREATE INDEX `notifications_by_station` ON `notifications` (`station_id`);--> statement-breakpoint
CREATE INDEX `notifications_by_author` ON `notifications` (`author_id`) WHERE "notifications"."author_id" is not null;--> statement-breakpoint
CREATE INDEX `notifications_by_age` ON `notifications` (`created_at`);--> statement-breakpoint
CREATE TABLE `push_clients` (
	`token_hash` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`push_client_id` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`token_hash`) REFERENCES `tokens`(`token_hash`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `push_clients_by_user` ON `push_clients` (`user_id`);--> statement-breakpoint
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
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`uploader_id` text,
	`request_id` text,
	`order_id` text,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`uploaded_at` integer NOT NULL,
	`attached_at` integer,
	FOREIGN KEY (`uploader_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`request_id`) REFERENCES `repair_requests`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`order_id`) REFERENCES `work_orders`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `photos_by_uploader` ON `photos` (`uploader_id`);--> statement-breakpoint
CREATE INDEX `photos_by_request` ON `photos` (`request_id`);--> statement-breakpoint
CREATE INDEX `photos_by_order` ON `photos` (`order_id`);--> statement-breakpoint
CREATE INDEX `unattached_photos` ON `photos` (`request_id`,`order_id`,`uploaded_at`) WHERE "photos"."request_id" is null and "photos"."order_id" is null;--> statement-breakpoint
CREATE TABLE `rate_limit_attempts` (
	`limit_name` text NOT NULL,
	`key` text NOT NULL,
	`expires_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `rate_limit_attempts_key` ON `rate_limit_attempts` (`limit_name`,`key`,`expires_at`);--> statement-breakpoint
CREATE INDEX `rate_limit_attempts_expiry` ON `rate_limit_attempts` (`expires_at`);--> statement-breakpoint
CREATE TABLE `repair_requests` (
	`id` text PRIMARY KEY NOT NULL,
	`station_id` text NOT NULL,
	`organization_id` text NOT NULL,
	`unit_id` text,
	`event_id` text,
	`kind` text NOT NULL,
	`status` text NOT NULL,
	`outcome` text,
	`severity` text,
	`note` text NOT NULL,
	`photo_keys` text NOT NULL,
	`diagnosis` text,
	`failed_items` text DEFAULT '[]' NOT NULL,
	`created_at` integer NOT NULL,
	`closed_at` integer,
	FOREIGN KEY (`station_id`) REFERENCES `stations`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`organization_id`) REFERENCES `organizations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`unit_id`) REFERENCES `units`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`event_id`) REFERENCES `events`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `repair_requests_by_station` ON `repair_requests` (`station_id`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `repair_requests_by_organization` ON `repair_requests` (`organization_id`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `repair_requests_by_status` ON `repair_requests` (`organization_id`,`status`,`created_at`,`id`,`severity`);--> statement-breakpoint
CREATE INDEX `repair_requests_by_unit` ON `repair_requests` (`unit_id`);--> statement-breakpoint
CREATE INDEX `repair_requests_by_event` ON `repair_requests` (`event_id`);--> statement-breakpoint
CREATE UNIQUE INDEX `open_repair_request_by_event` ON `repair_requests` (`event_id`) WHERE "repair_requests"."closed_at" is null;--> statement-breakpoint
CREATE TABLE `request_readings` (
	`request_id` text PRIMARY KEY NOT NULL,
	`finalize_at` integer,
	`readings` text NOT NULL,
	FOREIGN KEY (`request_id`) REFERENCES `repair_requests`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `pending_request_readings` ON `request_readings` (`finalize_at`) WHERE "request_readings"."finalize_at" is not null;--> statement-breakpoint
CREATE TABLE `request_timeline_entries` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`request_id` text NOT NULL,
	`client_id` text,
	`type` text NOT NULL,
	`order_id` text,
	`person_id` text,
	`ts` integer NOT NULL,
	FOREIGN KEY (`request_id`) REFERENCES `repair_requests`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`person_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE UNIQUE INDEX `request_timeline_entries_clientId_unique` ON `request_timeline_entries` (`client_id`);--> statement-breakpoint
CREATE INDEX `timeline_entries_by_request` ON `request_timeline_entries` (`request_id`);--> statement-breakpoint
CREATE INDEX `timeline_entries_by_person` ON `request_timeline_entries` (`person_id`);--> statement-breakpoint
CREATE TABLE `schedules` (
	`id` text PRIMARY KEY NOT NULL,
	`station_id` text NOT NULL,
	`unit_id` text NOT NULL,
	`action` text NOT NULL,
	`value_pct` real,
	`time` text NOT NULL,
	`days` text NOT NULL,
	`enabled` integer NOT NULL,
	`time_zone` text NOT NULL,
	`next_run_at` integer,
	`last_run_at` integer,
	`last_status` text,
	`last_failure_reason` text,
	`last_command_id` text,
	FOREIGN KEY (`station_id`) REFERENCES `stations`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`unit_id`) REFERENCES `units`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`last_command_id`) REFERENCES `commands`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `schedules_by_station` ON `schedules` (`station_id`,`time`,`id`);--> statement-breakpoint
CREATE INDEX `schedules_by_unit` ON `schedules` (`unit_id`,`time`);--> statement-breakpoint
CREATE INDEX `schedules_by_next_run` ON `schedules` (`next_run_at`,`time`);--> statement-breakpoint
CREATE INDEX `schedules_by_last_command` ON `schedules` (`last_command_id`);--> statement-breakpoint
CREATE TABLE `pending_station_deletions` (
	`station_id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `stations` (
	`id` text PRIMARY KEY NOT NULL,
	`owner_id` text NOT NULL,
	`service_organization_id` text,
	`gateway_serial` text,
	`name` text NOT NULL,
	`search_name` text DEFAULT '' NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`time_zone` text NOT NULL,
	`rated_kw` real NOT NULL,
	`level_min` real NOT NULL,
	`level_max` real NOT NULL,
	`net_head_m` real,
	`catchment_area_km2` real,
	`reservoir_area_m_2` real,
	`mode` text DEFAULT 'manual' NOT NULL,
	`target_kw` real,
	`unit_priority` text DEFAULT '[]' NOT NULL,
	`level_settings` text,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`owner_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`service_organization_id`) REFERENCES `organizations`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`gateway_serial`) REFERENCES `gateways`(`serial`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `stations_gatewaySerial_unique` ON `stations` (`gateway_serial`);--> statement-breakpoint
CREATE INDEX `stations_by_owner` ON `stations` (`owner_id`,`search_name`,`id`);--> statement-breakpoint
CREATE INDEX `stations_by_customer` ON `stations` (`service_organization_id`,`owner_id`,`search_name`);--> statement-breakpoint
CREATE INDEX `stations_by_organization` ON `stations` (`service_organization_id`,`search_name`,`id`);--> statement-breakpoint
CREATE TABLE `storage_systems` (
	`id` text PRIMARY KEY NOT NULL,
	`station_id` text NOT NULL,
	`capacity_kwh` real NOT NULL,
	`max_charge_kw` real NOT NULL,
	`max_discharge_kw` real NOT NULL,
	FOREIGN KEY (`station_id`) REFERENCES `stations`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `storage_systems_stationId_unique` ON `storage_systems` (`station_id`);--> statement-breakpoint
CREATE TABLE `units` (
	`id` text PRIMARY KEY NOT NULL,
	`station_id` text NOT NULL,
	`key` text NOT NULL,
	`name` text NOT NULL,
	`sort_index` integer DEFAULT 0 NOT NULL,
	`rated_kw` real NOT NULL,
	`min_kw` real DEFAULT 0 NOT NULL,
	`counter_step_kwh` real DEFAULT 1 NOT NULL,
	`counter_modulus_kwh` real,
	`last_output_pct` real,
	`retired_at` integer,
	FOREIGN KEY (`station_id`) REFERENCES `stations`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `units_by_station_and_key` ON `units` (`station_id`,`key`);--> statement-breakpoint
CREATE TABLE `weather_archive` (
	`station_id` text NOT NULL,
	`date` text NOT NULL,
	`precip_mm` real,
	`mean_temp_c` real,
	PRIMARY KEY(`station_id`, `date`),
	FOREIGN KEY (`station_id`) REFERENCES `stations`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `weather_forecasts` (
	`station_id` text PRIMARY KEY NOT NULL,
	`cell_key` text NOT NULL,
	`fetched_at` integer NOT NULL,
	`report` text NOT NULL,
	FOREIGN KEY (`station_id`) REFERENCES `stations`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `work_order_assignments` (
	`technician_id` text NOT NULL,
	`order_id` text NOT NULL,
	PRIMARY KEY(`technician_id`, `order_id`),
	FOREIGN KEY (`technician_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`order_id`) REFERENCES `work_orders`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `work_order_assignments_by_order` ON `work_order_assignments` (`order_id`);--> statement-breakpoint
CREATE TABLE `work_order_updates` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`client_id` text NOT NULL,
	`order_id` text NOT NULL,
	`technician_id` text,
	`flag` text,
	`content` text NOT NULL,
	`received_at` integer NOT NULL,
	FOREIGN KEY (`order_id`) REFERENCES `work_orders`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`technician_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE UNIQUE INDEX `work_order_updates_clientId_unique` ON `work_order_updates` (`client_id`);--> statement-breakpoint
CREATE INDEX `work_order_updates_by_order` ON `work_order_updates` (`order_id`,`flag`);--> statement-breakpoint
CREATE INDEX `work_order_updates_by_technician` ON `work_order_updates` (`technician_id`);--> statement-breakpoint
CREATE TABLE `work_orders` (
	`id` text PRIMARY KEY NOT NULL,
	`station_id` text NOT NULL,
	`organization_id` text NOT NULL,
	`request_id` text,
	`unit_id` text,
	`technician_id` text,
	`type` text NOT NULL,
	`status` text NOT NULL,
	`severity` text,
	`due_date` text NOT NULL,
	`overdue_at` integer NOT NULL,
	`created_at` integer NOT NULL,
	`closed_at` integer,
	`diagnosis` text,
	`cancellation_cause` text,
	`cancellation_note` text DEFAULT '' NOT NULL,
	`follow_up_request_id` text,
	`report` text NOT NULL,
	FOREIGN KEY (`station_id`) REFERENCES `stations`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`organization_id`) REFERENCES `organizations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`request_id`) REFERENCES `repair_requests`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`unit_id`) REFERENCES `units`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`technician_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `work_orders_by_station` ON `work_orders` (`station_id`,`closed_at`,`id`);--> statement-breakpoint
CREATE INDEX `work_orders_by_technician` ON `work_orders` (`technician_id`,`closed_at`,`id`);--> statement-breakpoint
CREATE INDEX `work_orders_by_organization` ON `work_orders` (`organization_id`,`closed_at`,`due_date`,`id`,`station_id`);--> statement-breakpoint
CREATE INDEX `open_work_orders` ON `work_orders` (`organization_id`,`closed_at`,`created_at`,`id`,`overdue_at`,`severity`,`technician_id`,`due_date`) WHERE "work_orders"."closed_at" is null;--> statement-breakpoint
CREATE INDEX `work_orders_by_request` ON `work_orders` (`request_id`);--> statement-breakpoint
CREATE INDEX `work_orders_by_unit` ON `work_orders` (`unit_id`);