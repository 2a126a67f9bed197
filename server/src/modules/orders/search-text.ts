import type { OrderLine, OrderSummary } from './schemas';

export function buildSearchText(
  { number, reference }: Pick<OrderSummary, 'number' | 'reference'>,
  lines: OrderLine[],
): string {
  const lineTexts = lines.map((line) => `${line.articleNumber} ${line.name}`);
  return splitSearchWords([number, reference, ...lineTexts].join(' ')).join(' ');
}

/** Returns the distinct words of `text` in lower case. */
export function splitSearchWords(text: string): string[] {
  return [...new Set(text.normalize().toLowerCase().match(/\S+/g))];
}
