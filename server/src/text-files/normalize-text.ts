import { stripVTControlCharacters } from 'node:util';

export const LINE_BREAK = /\r\n|\r|\n/g;

/** Composes accents, and turns each run of white space and control characters into one space. */
export function normalizeLine(text: string): string {
  return stripVTControlCharacters(text)
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize();
}

/** Like `normalizeLine`, but keeps line breaks and single empty lines. */
export function normalizeMultilineText(text: string): string {
  return text
    .split(LINE_BREAK)
    .map(normalizeLine)
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
