-- Written by hand, because drizzle-kit has no virtual tables. OrderSearch fills it at start-up.
CREATE VIRTUAL TABLE `order_search_index` USING fts5(
	tokens,
	content = '',
	detail = none,
	tokenize = "ascii tokenchars '_'"
);
