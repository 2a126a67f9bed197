const LEADING_QUANTITY = /^(?<number>-?\d+(?:[.,]\d+)?)\s*(?:(?<prefix>[mk])[AVW])?/;
const FACTORS_BY_PREFIX: Record<string, number> = { m: 0.001, k: 1000 };

const collator = new Intl.Collator('de', { numeric: true });

/** Sorts quantities by size ("0,75 mm²", "1,5 mm²", "10 mm²"), and all other values after them by name. */
export function sortAttributeValues<Entry extends { value: string }>(entries: readonly Entry[]): Entry[] {
  return entries
    .map((entry) => ({ entry, size: parseSize(entry.value) }))
    .toSorted((left, right) =>
      left.size === right.size
        ? collator.compare(left.entry.value, right.entry.value)
        : left.size - right.size,
    )
    .map(({ entry }) => entry);
}

function parseSize(value: string): number {
  const { number, prefix = '' } = LEADING_QUANTITY.exec(value)?.groups ?? {};
  if (number === undefined) return Infinity;
  return Number(number.replace(',', '.')) * (FACTORS_BY_PREFIX[prefix] ?? 1);
}
