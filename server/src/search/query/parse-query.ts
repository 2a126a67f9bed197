import { isNumber, type LocatedToken, locateTokens } from '../normalize';
import { getShape } from './quantities';
import { createTerm, groupUnseparatedTokens, mergeAdjacent, type Term } from './term';
import { isStopWord } from './vocabulary';

/** Shorter runs of letters are taken for parts of a type designation, as in NYM-J or M22-XL-G. */
const MIN_WORD_LENGTH = 4;
const PART_NUMBER_SEPARATOR = /^[\p{Dash}/.+()]+$/u;

/** Splits a query into terms: "NYM-J 3 x 1,5 mm² grau" gives NYM-J, 3 x 1,5 mm² and grau. */
export function parseQuery(query: string): Term[] {
  const groups = mergeAdjacent(groupUnseparatedTokens(locateTokens(query)), (left, right) => {
    const separator = query.slice(left.at(-1)?.end, right[0]?.start);
    return continuesQuantity(left, separator, right) || continuesPartNumber(left, separator, right);
  });
  return groups
    .map((group, index) => ({ ...createTerm(group, query), isPrefix: index === groups.length - 1 }))
    .filter((term) => term.isPrefix || !isStopWord(term.tokens));
}

export function isLongWord(token: string): boolean {
  return token.length >= MIN_WORD_LENGTH && !isNumber(token);
}

/** "40 A", "3-polig", "3 x 1,5" */
function continuesQuantity(left: LocatedToken[], separator: string, right: LocatedToken[]): boolean {
  if (!/^(\s+|-)$/.test(separator)) return false;
  const shape = `${getGroupShape(left)} ${getGroupShape(right)}`;
  return /^[nx]*n u$|n x(n|$)|nx n/.test(shape);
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
