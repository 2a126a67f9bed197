import { stripVTControlCharacters } from 'node:util';

export const LINE_BREAK = /\r\n|\r|\n/g;

/** A character that is not printable Latin-1, or a surplus space. Most texts have neither. */
const MAY_NEED_NORMALIZING = /[^ -~¡-ÿ]|^ | $| {2}/;

/** Composes accents, and turns each run of white space and control characters into one space. */
export function normalizeLine(text: string): string {
  if (!MAY_NEED_NORMALIZING.test(text)) return text;
  return stripVTControlCharacters(text)
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize();
}

/** Like `normalizeLine`, but keeps line breaks and single empty lines. */
export function normalizeMultilineText(text: string): string {
  if (!MAY_NEED_NORMALIZING.test(text)) return text;
  return text
    .split(LINE_BREAK)
    .map(normalizeLine)
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
