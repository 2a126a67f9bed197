import type { ProductColumns } from '../indexing/product-columns';
import type { Clause } from '../query/clause';
import type { ExpandedQuery } from '../query/expand-query';
import { CandidateSet } from './candidate-set';
import { ProductSetCache } from './product-set-cache';

const NO_TERM = 0;

/** The best partial matches are looked for among this share of the catalog. */
const CANDIDATE_SHARE = 0.012;
const MIN_CANDIDATE_LIMIT = 2000;
/** Products that match nothing but the most frequent term rank last, so a few of them are enough. */
const MAX_LAST_TERM_CANDIDATE_COUNT = 200;
/** Bounds the search for candidates when a filter holds for hardly any product. */
const MAX_REJECTION_COUNT = 150_000;
/** A shorter occurrence list is scanned faster than its product set is built. */
export const MIN_PRODUCT_SET_SIZE = 30_000;

export type ProductPredicate = (productIndex: number) => boolean;

type ClauseOptions = {
  termMask?: number;
  excludedMask?: number;
  limit?: number;
  isAdmitted?: ProductPredicate;
};

/** Scores the products for one query at a time. Its results are valid until the next call of `match`. */
export class Matcher {
  private readonly candidates: CandidateSet;
  private readonly productSets: ProductSetCache;
  private allTermsMask = NO_TERM;
  private clauseId = 0;

  constructor(private readonly products: ProductColumns) {
    this.candidates = new CandidateSet(products.baseScores);
    this.productSets = new ProductSetCache(products.ids.length);
  }

  /** With `isAccepted`, only the products for which it holds become candidates. */
  match({ exactClause, termClauses, adjacencyClauses }: ExpandedQuery, isAccepted?: ProductPredicate): void {
    this.candidates.clear();
    this.clauseId = 0;
    this.allTermsMask = getTermBit(termClauses.length) - 1;

    const isAdmitted = isAccepted && limitRejections(isAccepted);
    this.applyClause(exactClause, {
      termMask: this.allTermsMask,
      limit: this.products.ids.length,
      isAdmitted,
    });
    const rarestFirst = [...termClauses.entries()].toSorted(
      ([, left], [, right]) => left.occurrenceCount - right.occurrenceCount,
    );
    for (const [order, [termIndex, clause]] of rarestFirst.entries()) {
      const limit = this.getCandidateLimit(order, termClauses.length);
      this.applyClause(clause, { termMask: getTermBit(termIndex), limit, isAdmitted });
    }
    for (const clause of adjacencyClauses) this.applyClause(clause, {});
  }

  /** Adjusts the score of the candidates that occur in `clause` and do not match the term. */
  addNearMisses(clause: Clause, termIndex: number): void {
    this.applyClause(clause, { excludedMask: getTermBit(termIndex) });
  }

  listFullMatches(): Uint32Array {
    return this.candidates.listMatching(this.allTermsMask);
  }

  selectBestPartialMatches(limit: number, isAccepted: ProductPredicate = () => true): number[] {
    return this.candidates.selectBest(
      limit,
      (productIndex) =>
        this.candidates.getTermMask(productIndex) !== this.allTermsMask && isAccepted(productIndex),
    );
  }

  matchesTerm(productIndex: number, termIndex: number): boolean {
    return (this.candidates.getTermMask(productIndex) & getTermBit(termIndex)) !== 0;
  }

  getScore(productIndex: number): number {
    return this.candidates.getScore(productIndex);
  }

  /**
   * Every full match has the rarest term, so all its products become candidates. Limiting the other
   * terms can leave out a partial match, but never a full one.
   */
  private getCandidateLimit(order: number, termCount: number): number {
    if (order === 0) return this.products.ids.length;
    const limit = Math.max(MIN_CANDIDATE_LIMIT, Math.ceil(CANDIDATE_SHARE * this.products.ids.length));
    const isLastTerm = order === termCount - 1;
    return isLastTerm ? Math.min(limit, this.candidates.size + MAX_LAST_TERM_CANDIDATE_COUNT) : limit;
  }

  /** Adds the products of `clause` until there are `limit` candidates, and scores the candidates in it. */
  private applyClause(
    clause: Clause,
    { termMask = NO_TERM, excludedMask = NO_TERM, limit = 0, isAdmitted }: ClauseOptions,
  ): void {
    const { candidates } = this;
    this.clauseId += 1;
    const effect = { clauseId: this.clauseId, termMask, excludedMask };
    for (const alternative of clause.alternatives) {
      const { occurrences } = alternative;
      const position = candidates.addOccurrences(alternative, effect, limit, isAdmitted);
      const remainingCount = occurrences.length - position;
      if (remainingCount < Math.max(MIN_PRODUCT_SET_SIZE, candidates.size))
        candidates.scoreOccurrences(alternative, effect, position);
      else candidates.scoreProductSet(alternative, effect, this.productSets.getProductSet(occurrences));
    }
  }
}

function getTermBit(termIndex: number): number {
  return 1 << termIndex;
}

/** Stops evaluating `isAdmitted` after `MAX_REJECTION_COUNT` rejections, and admits nothing from then on. */
function limitRejections(isAdmitted: ProductPredicate): ProductPredicate {
  let rejectionCount = 0;
  return (productIndex) => {
    if (rejectionCount <= MAX_REJECTION_COUNT && isAdmitted(productIndex)) return true;
    rejectionCount += 1;
    return false;
  };
}
