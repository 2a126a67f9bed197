import { findUnit } from './units';

const SQUARE_MILLIMETERS = /mm\^?[2²](?!\d)|(?<=\d)²/u;
const THOUSANDS = /(?<!\d\.)[1-9]\d?\.\d00(?!\.?\d)/u;
// Not decimal: the dots of a part number (40.52.9.024) and the commas of a list (IP44,16A or E27,827).
const DECIMAL = /(?<!\d\.|ip)(?:0[.,]\d{1,3}|[1-9]\d{0,2}[.,]\d{1,2})(?!\.?\d)/u;
const INTEGER = /\d+/u;
const MULTIPLICATION_SIGN = /(?<=\d\s*)[×*](?=\s*\d)/u;
const INCH_MARK = /(?<=\d)["″”“]/u;
const LETTERS = /(?!ø(?!\p{L}))\p{L}[\p{L}\p{M}]*/u;

const TOKEN_PATTERN = new RegExp(
  [SQUARE_MILLIMETERS, THOUSANDS, DECIMAL, INTEGER, MULTIPLICATION_SIGN, INCH_MARK, LETTERS]
    .map((pattern) => pattern.source)
    .join('|'),
  'giu',
);

const TOKENS_BY_SYMBOL = new Map([
  ['mm²', 'qmm'],
  ['mm2', 'qmm'],
  ['mm^2', 'qmm'],
  ['²', 'qmm'],
  ['×', 'x'],
  ['*', 'x'],
  ['"', 'zoll'],
  ['″', 'zoll'],
  ['”', 'zoll'],
  ['“', 'zoll'],
]);

const TRANSLITERATIONS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ß: 'ss', µ: 'u', μ: 'u' };

/** A normalized token and the offsets of its source in the text. */
export type LocatedToken = { token: string; start: number; end: number };

/** Splits `text` into normalized numbers and runs of letters: "NYM-J 3×1,5" gives nym, j, 3, x, 1.5. */
export function tokenize(text: string): string[] {
  return normalizeTokens(text.match(TOKEN_PATTERN) ?? []);
}

/** Like `tokenize`, but keeps where each token came from. */
export function locateTokens(text: string): LocatedToken[] {
  const matches = [...text.matchAll(TOKEN_PATTERN)];
  const tokens = normalizeTokens(matches.map((match) => match[0]));
  return matches.map((match, index) => ({
    token: tokens[index] ?? '',
    start: match.index,
    end: match.index + match[0].length,
  }));
}

/** Drops case and separators, but not a decimal point: "H07V-K 2,5" and "H07V-K 25" stay different. */
export function normalizePartNumber(partNumber: string): string {
  return tokenize(partNumber).join('');
}

export function removePunctuation(text: string): string {
  return foldLetters(text.toLowerCase()).replaceAll(/[^\p{L}\d]/gu, '');
}

export function findWordsWithUmlauts(text: string): string[] {
  return text.toLowerCase().match(/(?<![a-z])[a-z]*[äöüß][a-zäöüß]*/g) ?? [];
}

export function isNumber(token: string): boolean {
  const firstCharacter = token.charAt(0);
  return firstCharacter >= '0' && firstCharacter <= '9';
}

function normalizeTokens(sources: readonly string[]): string[] {
  return sources.map((source, index) => {
    if (isNumber(source)) return normalizeNumber(source);

    const lowerCaseSource = source.toLowerCase();
    const token = TOKENS_BY_SYMBOL.get(lowerCaseSource) ?? foldLetters(lowerCaseSource);
    const followsNumber = index > 0 && isNumber(sources[index - 1] ?? '');
    return followsNumber ? (findUnit(token) ?? token) : token;
  });
}

/** Integers keep their leading zeros. "1,50" becomes "1.5", and "4.000" becomes "4000". */
function normalizeNumber(source: string): string {
  if (!/[.,]/.test(source)) return source;
  if (THOUSANDS.test(source)) return source.replace('.', '');
  return String(Number(source.replace(',', '.')));
}

function foldLetters(lowerCaseText: string): string {
  if (/^\p{ASCII}*$/u.test(lowerCaseText)) return lowerCaseText;
  const foldedText = lowerCaseText
    .normalize('NFC')
    .replaceAll(/[äöüßµμ]/g, (letter) => TRANSLITERATIONS[letter] ?? letter)
    .normalize('NFKD')
    .replaceAll(/\p{M}/gu, '');
  // A few letters decompose to nothing but a mark, and the index reserves the empty token.
  return foldedText === '' ? lowerCaseText : foldedText;
}
