import { findUnit } from '../search/units';
import { cleanLine } from './clean-line';
import type { ListItem } from './list-item';
import { createAmbiguousQuantity, parseQuantity, type Quantity, UNSTATED_QUANTITY } from './quantity';
import { UNIT_SPELLINGS } from './units';

const NUMBER = String.raw`(?<number>\d{1,2} 000(?!\d)|\d{1,9}(?:[.,'’]\d{1,3}){0,2})`;
const INTEGER = String.raw`(?<number>-?(?:0|[1-9]\d{0,5})(?:[.,]\d{3})?)`;
const WORD_END = String.raw`\.?(?=$|[ ,;:)])`;
const COUNT_UNIT = `(?<unit>${UNIT_SPELLINGS.piece}|${UNIT_SPELLINGS.pack})${WORD_END}`;
const LENGTH_UNIT = `(?<unit>${UNIT_SPELLINGS.meter}|${UNIT_SPELLINGS.kilometer})${WORD_END}`;
const TIMES = '(?<unit>[x×*])';
const CODE = String.raw`(?=\S*\d)[^\s;]{5,}`;

/** Not inside a size or a type, such as 3x1,5 or 3 x 1,5 or 221-413. */
const NUMBER_START = String.raw`(?<=[ ;:(]|\D,)(?<!(?:^| )\d{1,3}(?: ?mm)? [x×] )`;

/** What follows the x in "3x1,5", "2x36W" and "40 x 60", but not in "2x100m" or "10x 221-413". */
const SECOND_DIMENSION = String.raw`(?! ?[\d.,]+ ?m\b)(?:\d{1,4}(?![\d-])| \d{1,3}(?:[.,]\d+)?(?:$| (?!\d{5})|²|q?mm))`;

/** The ways to write a quantity, from the most to the least certain. The first match wins. */
const QUANTITY_PATTERNS = Object.values({
  '5 10410016': String.raw`^(?<number>\d{1,4}(?:[.,]\d{1,3})?)(?:[;,]? |;)(?=\d{5,}$|\d+-[\d-]+$)`,
  '10410016 5': String.raw`(?<=^${CODE}[ ;])(?<number>-?\d[\d.,]{0,9})$`,
  '10410016 (5)': String.raw`(?<=^${CODE} )\(${INTEGER}\)$`,
  '2x 50er Pack Wago': String.raw`^${NUMBER}(?: ?[x×] ?| )\d+er[ -]?${COUNT_UNIT}`,
  '10x LS B16': `^${NUMBER} ?${TIMES}(?!${SECOND_DIMENSION})(?!(?<= x)\\p{L})`,
  '2 Ringe NYM': `^${NUMBER} ?${COUNT_UNIT}`,
  'Wago 221-413, 2 Pack': String.raw`${NUMBER_START}(?<!(?:à|a|je) )${NUMBER} ?${COUNT_UNIT}(?=\)?$| (?:à|a|je) )`,
  'LS B16 10x': String.raw`${NUMBER_START}${NUMBER} ?${TIMES}(?=\)?$| ?\d+ ?m$)`,
  'LS B16 x 10': String.raw`(?:(?<!(?:^| )m?[\d.,]{1,4}) |(?<=\d{5}))${TIMES} ?${INTEGER}$`,
  'LS B16 Menge: 10': String.raw`\b(?:menge|anzahl|qty|quantity)[:.]? ?${NUMBER}(?: ?${LENGTH_UNIT})?`,
  'LS B16, 10': String.raw`(?:[;=] ?|[:,] | [-–] |(?<=\p{L}|\d{3}),)${INTEGER}$`,
  '100m NYM': `^${NUMBER} ?${LENGTH_UNIT}`,
  '10 Steckdosen': String.raw`^(?<number>[1-9]\d{0,2}(?:[.,]\d{3}|[05]0)?)(?:[;,:]? |;)(?![x×*] ?\d)(?=.*\p{L})`,
  '10410016 5 LS B16': String.raw`(?<=^\d{6,} )(?<number>\d{1,4}) (?![x×*] ?\d)`,
  'NYM 100m': String.raw`${NUMBER_START}${NUMBER} ?${LENGTH_UNIT}(?=\)?$)`,
  'Wago 2 Pack für oben': `${NUMBER_START}${NUMBER} ?${COUNT_UNIT}`,
  'NYM 100m für oben': `${NUMBER_START}${NUMBER} ?${LENGTH_UNIT}`,
}).map((source) => new RegExp(source, 'iu'));

const LENGTH = new RegExp(`(?<=^|[ (])${NUMBER} ?${LENGTH_UNIT}`, 'iu');

/** The punctuation and the linking words that a removed quantity leaves behind. */
const QUANTITY_REMAINDERS = /\( ?\)|^[ ,;:=–-]*(?:(?:of|von|à|a|je|x) )?|(?: x)?[ ,;:=–-]{1,5}$/gi;

const LEADING_ARTICLE_NUMBER = /^\d{6,}(?= )/;
export const TRAILING_NUMBER = / ([1-9]\d{0,3})$/;

/** True for the number in "16 A Sicherung" or "2 fach Rahmen". */
function isTechnicalValue(match: RegExpExecArray): boolean {
  if (match.groups?.unit) return false;
  const [nextWord = ''] = match.input.slice(match.index + match[0].length).split(/[ .²]/, 1);
  return findUnit(nextWord.toLowerCase()) !== undefined;
}

function findQuantityMatch(text: string): RegExpExecArray | null {
  for (const pattern of QUANTITY_PATTERNS) {
    const match = pattern.exec(text);
    if (match && !isTechnicalValue(match)) return match;
  }
  return null;
}

export function findMetersEach(description: string, { unit }: Quantity): number | undefined {
  if (unit !== 'piece' && unit !== 'pack') return undefined;
  return parseQuantity(LENGTH.exec(description)?.[0] ?? '').amount ?? undefined;
}

function listIdentifiers(description: string): string[] {
  return [description, ...(LEADING_ARTICLE_NUMBER.exec(description) ?? [])];
}

/** An article number is matched without confirmation, so a number after its description has to be asked for. */
function suggestQuantity(text: string): Quantity {
  const numberText = LEADING_ARTICLE_NUMBER.test(text) && TRAILING_NUMBER.exec(text)?.[1];
  return numberText ? createAmbiguousQuantity([numberText], null) : UNSTATED_QUANTITY;
}

/** Splits a line of free text into the item and its quantity. */
export function parseLine(line: string): ListItem {
  const text = cleanLine(line);
  const match = findQuantityMatch(text);
  if (!match)
    return { identifiers: listIdentifiers(text), description: text, quantity: suggestQuantity(text) };

  const textBefore = text.slice(0, match.index).trim();
  const textAfter = text.slice(match.index + match[0].length).trim();
  const description = `${textBefore} ${textAfter}`.replace(QUANTITY_REMAINDERS, '').trim();
  const { number = '', unit = '' } = match.groups ?? {};
  const quantity = parseQuantity(`${number} ${unit}`.trim());
  return {
    identifiers: listIdentifiers(description),
    description,
    quantity: { ...quantity, metersEach: findMetersEach(description, quantity) },
  };
}
