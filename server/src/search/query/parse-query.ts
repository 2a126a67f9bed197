import { isNumber, type LocatedToken, locateTokens } from '../normalize';
import { getShape, isLabeledValue } from './quantities';
import { createTerm, groupUnseparatedTokens, isLongWord, mergeAdjacent, type Term } from './term';
import { isStopWord } from './vocabulary';

/** Matching gives each term one bit of a 32-bit integer. */
const MAX_TERM_COUNT = 24;
const PART_NUMBER_SEPARATOR = /^[\p{Dash}/.+()]+$/u;

/** Splits a query into terms: "NYM-J 3 x 1,5 mm² grau" gives NYM-J, 3 x 1,5 mm² and grau. */
export function parseQuery(query: string): Term[] {
  const groups = mergeAdjacent(groupUnseparatedTokens(locateTokens(query)), (left, right) => {
    const separator = query.slice(left.at(-1)?.end, right[0]?.start);
    return [continuesQuantity, continuesLabel, continuesPartNumber].some((rule) =>
      rule(left, separator, right),
    );
  });
  return groups
    .map((group, index) => ({ ...createTerm(group, query), isPrefix: index === groups.length - 1 }))
    .filter((term) => term.isPrefix || !isStopWord(term.tokens));
}

/** Joins the surplus terms into one, so that a product still has to match all of a long query. */
export function limitTermCount(terms: Term[], query: string): Term[] {
  if (terms.length <= MAX_TERM_COUNT) return terms;
  const offset = terms[MAX_TERM_COUNT - 1]?.start;
  const remainder = query.slice(offset);
  return [...terms.slice(0, MAX_TERM_COUNT - 1), createTerm(locateTokens(remainder), remainder, offset)];
}

/** "40 A", "3-polig", "3 x 1,5" */
function continuesQuantity(left: LocatedToken[], separator: string, right: LocatedToken[]): boolean {
  if (!/^(\s+|-)$/.test(separator)) return false;
  const shape = `${getGroupShape(left)} ${getGroupShape(right)}`;
  return /^[nx]*n u$|n x(n|$)|nx n/.test(shape);
}

/** "Typ A", "IP 44", "Cat. 7" */
function continuesLabel(left: LocatedToken[], separator: string, right: LocatedToken[]): boolean {
  return (
    /^[\s.:-]+$/.test(separator) &&
    isLabeledValue([...left, ...right].map(({ token }) => token)) &&
    left.length === 1
  );
}

/** "221-413" and "J-Y(St)Y", but not "LF-Kanal", "40A/30mA" or "40/0,03" */
function continuesPartNumber(left: LocatedToken[], separator: string, right: LocatedToken[]): boolean {
  if (!PART_NUMBER_SEPARATOR.test(separator)) return false;
  const leftToken = left.at(-1)?.token ?? '';
  const rightToken = right[0]?.token ?? '';
  if (isLongWord(leftToken) || isLongWord(rightToken)) return false;
  if (getGroupShape(left) === 'nu' && isNumber(rightToken)) return false;
  return !(separator === '/' && (rightToken.startsWith('0.') || getGroupShape(right) === 'nu'));
}

function getGroupShape(group: readonly LocatedToken[]): string {
  return getShape(group.map(({ token }) => token));
}
