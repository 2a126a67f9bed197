import type { FacetIndex } from '../indexing/facet-index';
import { tokenize } from '../normalize';
import { listInflections } from './inflection';
import { getWord, type Term } from './term';
import { findSynonyms } from './vocabulary';

/** Finds categories by name, for words such as "tools" that no product's name contains. */
export class CategoryNames {
  private readonly categories: { id: string; tokens: string[] }[];

  constructor({ categoriesById }: FacetIndex) {
    this.categories = Array.from(categoriesById, ([id, { name }]) => ({ id, tokens: tokenize(name) }));
  }

  /** Returns the ids of the categories whose names contain every term. */
  findCategoryIds(terms: readonly Term[]): string[] {
    if (terms.length === 0 || terms.some((term) => getWord(term.tokens) === undefined)) return [];
    const predicates = terms.map(createTokenPredicate);
    return this.categories
      .filter(({ tokens }) => predicates.every((matchesToken) => tokens.some(matchesToken)))
      .map(({ id }) => id);
  }
}

function createTokenPredicate({ tokens, isPrefix }: Term): (token: string) => boolean {
  const typedWord = tokens.join('');
  const words = [typedWord, ...findSynonyms(tokens).map((synonym) => synonym.join(''))];
  const forms = new Set([...words, ...words.flatMap(listInflections)]);
  return (token) => forms.has(token) || (isPrefix && token.startsWith(typedWord));
}
