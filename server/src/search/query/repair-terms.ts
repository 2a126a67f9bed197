import type { TextIndex } from '../indexing/text-index';
import { isNumber, locateTokens, tokenize } from '../normalize';
import { correctTypo } from './correct-typo';
import { type CachedIndex, findTermVariants } from './expand-query';
import { isCatalogWord, isPartOfCatalogWord } from './find-words';
import { isBreakerRating, isLabeledValue, isQuantity } from './shapes';
import { createTerm, getWord, groupUnseparatedTokens, type Term } from './term';
import { isTradeWord } from './vocabulary';

const MIN_MODIFIER_LENGTH = 3;
const MIN_HEAD_LENGTH = 4;

/** Corrects or splits the terms that the catalog does not know as they were typed. */
export function repairTerms(index: CachedIndex, terms: readonly Term[]): Term[] {
  return terms.flatMap((term) => {
    const word = getWord(term.tokens);
    return word === undefined ? repairDesignation(index, term) : repairWord(index, term, word);
  });
}

/** Returns `query` with its typos corrected, or null if `terms` holds no correction. */
export function formatCorrectedQuery(index: TextIndex, query: string, terms: readonly Term[]): string | null {
  const correctedTerms = terms.filter((term) => term.isCorrected);
  if (correctedTerms.length === 0) return null;
  return correctedTerms.reduceRight((text, term) => {
    const word = term.tokens.join('');
    return (
      text.slice(0, term.start) +
      (index.spellings.get(word) ?? word) +
      text.slice(term.start + term.text.length)
    );
  }, query);
}

function repairWord(index: CachedIndex, term: Term, word: string): Term[] {
  if (isTradeWord(word) || isPartOfCatalogWord(index.text, word)) return [term];

  const compoundParts = splitCompound(index.text, term);
  const isWrittenApart = hasMatches(index, term);
  const correction = isWrittenApart ? undefined : correctTypo(index.text, word);
  if (!correction || (compoundParts && correction.editCount > 1)) return compoundParts ?? [term];
  return [{ ...term, tokens: [correction.word], isCorrected: true }];
}

/** Splits "Wagoklemme" into "Wago" and "klemme", with the longest possible last part. */
function splitCompound(index: TextIndex, term: Term): Term[] | undefined {
  const isKnownWord = (word: string): boolean => isTradeWord(word) || isCatalogWord(index, word);
  for (let offset = MIN_MODIFIER_LENGTH; offset <= term.text.length - MIN_HEAD_LENGTH; offset += 1) {
    const parts = [sliceTerm(term, 0, offset), sliceTerm(term, offset, term.text.length)];
    if (parts.every((part) => isKnownWord(part.tokens.join('')))) return parts;
  }
  return undefined;
}

function sliceTerm(term: Term, start: number, end: number): Term {
  const text = term.text.slice(start, end);
  return {
    ...term,
    text,
    start: term.start + start,
    tokens: tokenize(text),
    isPrefix: false,
    isFragment: true,
  };
}

/** Splits "T5-8W-840" at its separators and "nym3x1,5" after its letters. */
function repairDesignation(index: CachedIndex, term: Term): Term[] {
  const isIndivisible = [isQuantity, isBreakerRating, isLabeledValue].some((isKind) => isKind(term.tokens));
  if (isIndivisible || hasMatches(index, term)) return [term];

  const locatedTokens = locateTokens(term.text);
  const groups = groupUnseparatedTokens(locatedTokens);
  const [firstToken = ''] = term.tokens;
  const startsWithWord = !isNumber(firstToken) && firstToken.length > 1 && isQuantity(term.tokens.slice(1));
  if (groups.length === 1 && !startsWithWord) return [term];

  const parts = groups.length > 1 ? groups : [locatedTokens.slice(0, 1), locatedTokens.slice(1)];
  return repairTerms(
    index,
    parts.map((part) => ({ ...createTerm(part, term.text, term.start), isFragment: true })),
  );
}

function hasMatches(index: CachedIndex, term: Term): boolean {
  return findTermVariants(index, term).length > 0;
}
