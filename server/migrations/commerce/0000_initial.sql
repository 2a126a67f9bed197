CREATE TABLE `analytics_events` (
	`id` integer PRIMARY KEY NOT NULL,
	`installation_id` text NOT NULL,
	`name` text NOT NULL,
	`properties` text NOT NULL,
	`occurred_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `branches` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`street` text,
	`postcode` text NOT NULL,
	`city` text NOT NULL,
	`phone` text,
	`opening_hours` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `api_keys` (
	`name` text PRIMARY KEY NOT NULL,
	`key_hash` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `api_keys_key_hash_unique` ON `api_keys` (`key_hash`);--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`access_token_hash` text NOT NULL,
	`access_token_expires_at` text NOT NULL,
	`refresh_token_hash` text NOT NULL,
	`refresh_token_expires_at` text NOT NULL,
	`previous_refresh_token_hash` text,
	`previous_refresh_token_expires_at` text,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sessions_access_token_hash_unique` ON `sessions` (`access_token_hash`);--> statement-breakpoint
CREATE INDEX `sessions_user` ON `sessions` (`user_id`);--> statement-breakpoint
CREATE INDEX `sessions_expiry` ON `sessions` (`refresh_token_expires_at`);--> statement-breakpoint
CREATE TABLE `addresses` (
	`customer_number` text NOT NULL,
	`id` text NOT NULL,
	`source` text NOT NULL,
	`name` text NOT NULL,
	`street` text NOT NULL,
	`postcode` text NOT NULL,
	`city` text NOT NULL,
	PRIMARY KEY(`customer_number`, `id`),
	FOREIGN KEY (`customer_number`) REFERENCES `customers`(`customer_number`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `customers` (
	`customer_number` text PRIMARY KEY NOT NULL,
	`company_name` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `users` (
	`id` text PRIMARY KEY NOT NULL,
	`customer_number` text NOT NULL,
	`username` text NOT NULL,
	`normalized_username` text NOT NULL,
	`password_hash` text,
	`is_disabled` integer DEFAULT false NOT NULL,
	`default_branch_id` text NOT NULL,
	`erp_branch_id` text,
	`biometric_enabled` integer DEFAULT false NOT NULL,
	`tracking_consent` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`customer_number`) REFERENCES `customers`(`customer_number`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`default_branch_id`) REFERENCES `branches`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `users_login` ON `users` (`customer_number`,`normalized_username`);--> statement-breakpoint
CREATE TABLE `feedback` (
	`id` integer PRIMARY KEY NOT NULL,
	`category` text NOT NULL,
	`message` text NOT NULL,
	`app_version` text NOT NULL,
	`sent_at` text NOT NULL,
	`received_at` text NOT NULL,
	`customer_number` text
);
--> statement-breakpoint
CREATE TABLE `offers` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`image_url` text NOT NULL,
	`article_numbers` text NOT NULL,
	`valid_from` text,
	`valid_until` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `offers_valid_until` ON `offers` (`valid_until`);--> statement-breakpoint
CREATE TABLE `order_lines` (
	`order_sequence` integer NOT NULL,
	`position` integer NOT NULL,
	`article_number` text NOT NULL,
	`name` text NOT NULL,
	`unit` text NOT NULL,
	`image_url` text,
	`qty` integer NOT NULL,
	`unit_price_cents` integer NOT NULL,
	`price_unit` integer NOT NULL,
	`metal_surcharge_cents` integer NOT NULL,
	`total_cents` integer NOT NULL,
	`quote_line_id` text,
	PRIMARY KEY(`order_sequence`, `position`),
	FOREIGN KEY (`order_sequence`) REFERENCES `orders`(`sequence`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `order_search_texts` (
	`order_sequence` integer PRIMARY KEY NOT NULL,
	`customer_number` text NOT NULL,
	`text` text NOT NULL,
	FOREIGN KEY (`order_sequence`) REFERENCES `orders`(`sequence`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `order_search_texts_customer` ON `order_search_texts` (`customer_number`,`order_sequence`,`text`);--> statement-breakpoint
CREATE TABLE `order_status_changes` (
	`id` integer PRIMARY KEY NOT NULL,
	`order_sequence` integer NOT NULL,
	`status` text NOT NULL,
	`changed_at` text NOT NULL,
	FOREIGN KEY (`order_sequence`) REFERENCES `orders`(`sequence`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `order_status_changes_order` ON `order_status_changes` (`order_sequence`);--> statement-breakpoint
CREATE TABLE `orders` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`number` text NOT NULL,
	`customer_number` text NOT NULL,
	`user_id` text NOT NULL,
	`idempotency_key` text NOT NULL,
	`request_hash` text NOT NULL,
	`created_at` text NOT NULL,
	`status` text NOT NULL,
	`fulfilment` text NOT NULL,
	`branch_id` text,
	`address` text,
	`reference` text NOT NULL,
	`note` text NOT NULL,
	`requested_date` text,
	`total_cents` integer NOT NULL,
	`line_count` integer NOT NULL,
	`image_urls` text NOT NULL,
	FOREIGN KEY (`customer_number`) REFERENCES `customers`(`customer_number`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`branch_id`) REFERENCES `branches`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `orders_id_unique` ON `orders` (`id`);--> statement-breakpoint
CREATE UNIQUE INDEX `orders_idempotency_key` ON `orders` (`customer_number`,`idempotency_key`);--> statement-breakpoint
CREATE INDEX `orders_customer` ON `orders` (`customer_number`,`sequence`);--> statement-breakpoint
CREATE INDEX `orders_customer_status` ON `orders` (`customer_number`,`status`,`sequence`);--> statement-breakpoint
CREATE TABLE `article_prices` (
	`customer_number` text NOT NULL,
	`article_number` text NOT NULL,
	`price_cents` integer NOT NULL,
	`price_unit` integer NOT NULL,
	PRIMARY KEY(`customer_number`, `article_number`),
	FOREIGN KEY (`customer_number`) REFERENCES `customers`(`customer_number`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `discounts` (
	`customer_number` text NOT NULL,
	`discount_group` text NOT NULL,
	`discount_basis_points` integer NOT NULL,
	PRIMARY KEY(`customer_number`, `discount_group`),
	FOREIGN KEY (`customer_number`) REFERENCES `customers`(`customer_number`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `metal_quotations` (
	`metal_code` text PRIMARY KEY NOT NULL,
	`price_cents_per_100_kg` integer NOT NULL,
	`procurement_basis_points` integer NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `quote_lines` (
	`id` text PRIMARY KEY NOT NULL,
	`quote_id` text NOT NULL,
	`position` integer NOT NULL,
	`article_number` text NOT NULL,
	`qty` integer NOT NULL,
	`unit_price_cents` integer NOT NULL,
	`price_unit` integer NOT NULL,
	FOREIGN KEY (`quote_id`) REFERENCES `quotes`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `quote_lines_quote` ON `quote_lines` (`quote_id`,`position`);--> statement-breakpoint
CREATE TABLE `quotes` (
	`id` text PRIMARY KEY NOT NULL,
	`change_sequence` integer NOT NULL,
	`customer_number` text NOT NULL,
	`number` text NOT NULL,
	`valid_until` text NOT NULL,
	`status` text NOT NULL,
	`total_cents` integer NOT NULL,
	`line_count` integer NOT NULL,
	FOREIGN KEY (`customer_number`) REFERENCES `customers`(`customer_number`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `quotes_change_sequence_unique` ON `quotes` (`change_sequence`);--> statement-breakpoint
CREATE INDEX `quotes_customer` ON `quotes` (`customer_number`,`valid_until`);--> statement-breakpoint
CREATE TABLE `stock` (
	`article_number` text PRIMARY KEY NOT NULL,
	`delivery_qty` integer NOT NULL,
	`branch_quantities` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `watch_list_items` (
	`list_id` text NOT NULL,
	`article_number` text NOT NULL,
	`qty` integer,
	`created_at` text NOT NULL,
	`edited_at` text NOT NULL,
	PRIMARY KEY(`list_id`, `article_number`),
	FOREIGN KEY (`list_id`) REFERENCES `watch_lists`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `watch_lists` (
	`id` text PRIMARY KEY NOT NULL,
	`customer_number` text NOT NULL,
	`name` text NOT NULL,
	`name_edited_at` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`is_deleted` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`customer_number`) REFERENCES `customers`(`customer_number`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `watch_lists_customer` ON `watch_lists` (`customer_number`);