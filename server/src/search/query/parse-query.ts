import { isNumber, locateTokens } from '../normalize';
import { getShape, isLabeledValue } from './shapes';
import { createTerm, groupUnseparatedTokens, isLongWord, listTokens, mergeAdjacent, type Term } from './term';
import { isStopWord } from './vocabulary';

/** Matching gives each term one bit of a 32-bit integer. */
const MAX_TERM_COUNT = 24;

const QUANTITY_SEPARATOR = /^(\s+|-)$/;
const RANGE_SEPARATOR = /^ \p{Dash} $/u;
const LABEL_SEPARATOR = /^[\s.:-]+$/;
const PART_NUMBER_SEPARATOR = /^[\p{Dash}/.+()]+$/u;

// Shapes as `getShape` writes them, with a space between the two groups.
const NUMBER_BEFORE_UNIT = /^[nx]*n u$/;
const TWO_NUMBERS = /^n nu?$/;
const SPACED_TIMES_SIGN = /n x(n|$)|nx n/;

/** Type A and type AC are different safety devices, so the one is never completed to the other. */
const RCD_TYPE_A = /^type?a$/;

/** Splits a query into terms: "NYM-J 3 x 1,5 mm² grau" gives NYM-J, 3 x 1,5 mm² and grau. */
export function parseQuery(query: string): Term[] {
  const groups = mergeAdjacent(groupUnseparatedTokens(locateTokens(query)), (left, right) => {
    const separator = query.slice(left.at(-1)?.end, right[0]?.start);
    return continuesTerm(listTokens(left), separator, listTokens(right));
  });
  const terms = groups.map((group) => createTerm(group, query));
  const lastTerm = terms.pop();
  if (!lastTerm) return [];

  const isPrefix = !RCD_TYPE_A.test(lastTerm.tokens.join(''));
  return [...terms.filter((term) => !isStopWord(term.tokens)), { ...lastTerm, isPrefix }];
}

/** Joins the surplus terms into one, so that a product still has to match all of a long query. */
export function limitTermCount(terms: Term[], query: string): Term[] {
  if (terms.length <= MAX_TERM_COUNT) return terms;
  const offset = terms[MAX_TERM_COUNT - 1]?.start;
  const remainder = query.slice(offset);
  return [...terms.slice(0, MAX_TERM_COUNT - 1), createTerm(locateTokens(remainder), remainder, offset)];
}

function continuesTerm(left: string[], separator: string, right: string[]): boolean {
  return [continuesQuantity, continuesLabel, continuesPartNumber].some((rule) =>
    rule(left, separator, right),
  );
}

/** "40 A", "3-polig", "3 x 1,5", "0,5 - 4" */
function continuesQuantity(left: string[], separator: string, right: string[]): boolean {
  const shape = `${getShape(left)} ${getShape(right)}`;
  if (RANGE_SEPARATOR.test(separator)) return TWO_NUMBERS.test(shape);
  if (!QUANTITY_SEPARATOR.test(separator)) return false;
  return NUMBER_BEFORE_UNIT.test(shape) || SPACED_TIMES_SIGN.test(shape);
}

/** "Typ A", "IP 44", "Cat. 7" */
function continuesLabel(left: string[], separator: string, right: string[]): boolean {
  return left.length === 1 && LABEL_SEPARATOR.test(separator) && isLabeledValue([...left, ...right]);
}

/** "221-413" and "J-Y(St)Y", but not "LF-Kanal", "40A/30mA" or "40/0,03" */
function continuesPartNumber(left: string[], separator: string, right: string[]): boolean {
  const leftToken = left.at(-1) ?? '';
  const rightToken = right[0] ?? '';
  if (!PART_NUMBER_SEPARATOR.test(separator) || isLongWord(leftToken) || isLongWord(rightToken)) return false;

  const followsRating = getShape(left) === 'nu' && isNumber(rightToken);
  const startsRating = separator === '/' && (rightToken.startsWith('0.') || getShape(right) === 'nu');
  return !followsRating && !startsRating;
}
