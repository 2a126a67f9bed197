/** German plural and adjective endings, and the English plural. */
const ENDINGS = ['e', 'n', 's', 'en', 'er', 'es'];
const PLURAL_ENDINGS = ['e', 'n', 's', 'en'];
const MIN_STEM_LENGTH = 4;

/** Returns `word` without each ending that it has: "klemmen" gives "klemme" and "klemm". */
export function listStems(word: string): string[] {
  return ENDINGS.filter((ending) => word.endsWith(ending))
    .map((ending) => word.slice(0, -ending.length))
    .filter((stem) => stem.length >= MIN_STEM_LENGTH);
}

/** Returns the other forms that `word` may have. Forms that are no German word match nothing. */
export function listInflections(word: string): string[] {
  if (word.length < MIN_STEM_LENGTH) return [];
  return [...listStems(word), ...PLURAL_ENDINGS.map((ending) => word + ending)];
}
