CREATE TABLE `categories` (
	`id` integer PRIMARY KEY NOT NULL,
	`parent_id` integer,
	`name` text NOT NULL,
	`product_count` integer DEFAULT 0 NOT NULL,
	`image_name` text
);
--> statement-breakpoint
CREATE TABLE `product_groups` (
	`key` text PRIMARY KEY NOT NULL,
	`parent_key` text,
	`name` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `product_gtins` (
	`gtin` text NOT NULL,
	`product_id` integer NOT NULL,
	PRIMARY KEY(`gtin`, `product_id`)
);
--> statement-breakpoint
CREATE TABLE `products` (
	`id` integer PRIMARY KEY NOT NULL,
	`article_number` text NOT NULL,
	`name` text NOT NULL,
	`description` text NOT NULL,
	`manufacturer` text NOT NULL,
	`manufacturer_part_no` text NOT NULL,
	`eans` text NOT NULL,
	`image_names` text NOT NULL,
	`attributes` text NOT NULL,
	`category_id` integer,
	`unit` text NOT NULL,
	`pack_size` integer NOT NULL,
	`list_price_cents` integer,
	`price_unit` integer NOT NULL,
	`source_price_unit` integer DEFAULT 1 NOT NULL,
	`is_net_price` integer DEFAULT false NOT NULL,
	`discount_group` text,
	`is_stock_item` integer NOT NULL,
	`is_new` integer NOT NULL,
	`lead_time_days` integer,
	`is_discontinued` integer NOT NULL,
	`successor_article_number` text,
	`metal_code` text,
	`metal_weight_kg_per_1000_units` real,
	`metal_base_price_cents_per_100_kg` integer
);
--> statement-breakpoint
CREATE UNIQUE INDEX `products_article_number_unique` ON `products` (`article_number`);--> statement-breakpoint
CREATE INDEX `products_new` ON `products` (`id`) WHERE "products"."is_new" = 1;--> statement-breakpoint
CREATE TABLE `search_index_sections` (
	`name` text PRIMARY KEY NOT NULL,
	`build_id` text NOT NULL,
	`format_version` integer NOT NULL,
	`data` blob NOT NULL
);
