const MAX_SUGGESTION_COUNT = 5;

/** Returns the distinct `recentReferences` that contain `text` and differ from it, in their order. */
export function suggestReferences(recentReferences: string[], text: string): string[] {
  const searchText = text.trim().toLowerCase();
  return [...new Set(recentReferences)]
    .filter((reference) => reference !== text.trim() && reference.toLowerCase().includes(searchText))
    .slice(0, MAX_SUGGESTION_COUNT);
}
