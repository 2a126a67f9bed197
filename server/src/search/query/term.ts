import { isNumber, type LocatedToken } from '../normalize';

/** Shorter runs of letters are taken for abbreviations or parts of a designation, as in NYM-J. */
const MIN_WORD_LENGTH = 4;

/** Tokens that have to stand together in a product, such as a word, a size or a part number. */
export type Term = {
  /** The term as the user typed it, and its offset in the query. */
  text: string;
  start: number;
  tokens: string[];
  /** The user may still be typing it, so it also matches as a prefix. */
  isPrefix: boolean;
  /** `tokens` holds the correction of a typo in `text`. */
  isCorrected: boolean;
  /** It is one of the parts that a typed word or part number was split into. */
  isFragment: boolean;
};

/** `locatedTokens` refer to `source`, which starts at `sourceOffset` in the query. */
export function createTerm(locatedTokens: readonly LocatedToken[], source: string, sourceOffset = 0): Term {
  const start = locatedTokens[0]?.start ?? 0;
  return {
    text: source.slice(start, locatedTokens.at(-1)?.end),
    start: sourceOffset + start,
    tokens: listTokens(locatedTokens),
    isPrefix: false,
    isCorrected: false,
    isFragment: false,
  };
}

export function listTokens(locatedTokens: readonly LocatedToken[]): string[] {
  return locatedTokens.map(({ token }) => token);
}

/** Returns the only token if it consists of letters. */
export function getWord(tokens: readonly string[]): string | undefined {
  const [token = ''] = tokens;
  return tokens.length === 1 && !isNumber(token) ? token : undefined;
}

export function isLongWord(token: string): boolean {
  return token.length >= MIN_WORD_LENGTH && !isNumber(token);
}

/** Appends each group to the one before it wherever `belongsTogether` holds. */
export function mergeAdjacent<Item>(
  groups: readonly Item[][],
  belongsTogether: (left: Item[], right: Item[]) => boolean,
): Item[][] {
  const mergedGroups: Item[][] = [];
  for (const group of groups) {
    const previousGroup = mergedGroups.at(-1);
    if (previousGroup && belongsTogether(previousGroup, group)) previousGroup.push(...group);
    else mergedGroups.push([...group]);
  }
  return mergedGroups;
}

/** Groups the tokens that no character separates: "NYM-J 3x1,5" gives NYM, J and 3x1,5. */
export function groupUnseparatedTokens(locatedTokens: readonly LocatedToken[]): LocatedToken[][] {
  return mergeAdjacent(
    locatedTokens.map((locatedToken) => [locatedToken]),
    (left, right) => left.at(-1)?.end === right[0]?.start,
  );
}
