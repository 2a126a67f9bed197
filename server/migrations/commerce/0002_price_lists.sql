CREATE TABLE `price_lists` (
	`customer_number` text PRIMARY KEY NOT NULL,
	`discounts` text NOT NULL,
	`article_prices` text NOT NULL,
	FOREIGN KEY (`customer_number`) REFERENCES `customers`(`customer_number`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
INSERT INTO `price_lists` (`customer_number`, `discounts`, `article_prices`)
SELECT
	`customer_number`,
	(SELECT json_group_array(json_array(`discount_group`, `discount_basis_points`))
		FROM `discounts` WHERE `customer_number` = `customers`.`customer_number`),
	(SELECT json_group_array(json_array(`article_number`, `price_cents`, `price_unit`))
		FROM `article_prices` WHERE `customer_number` = `customers`.`customer_number`)
FROM `customers`;
--> statement-breakpoint
DROP TABLE `article_prices`;--> statement-breakpoint
DROP TABLE `discounts`;
