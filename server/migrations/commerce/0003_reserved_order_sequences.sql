CREATE TABLE `reserved_order_sequences` (
	`last_sequence` integer PRIMARY KEY NOT NULL
);
