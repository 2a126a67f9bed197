CREATE TABLE `product_groups` (
	`key` text PRIMARY KEY NOT NULL,
	`parent_key` text,
	`name` text NOT NULL
);
