import type { ProductColumns } from '../indexing/product-columns';
import { getProductIndex, isInHeading } from '../indexing/text-index';
import type { Alternative, Clause } from '../query/clause';
import type { ExpandedQuery } from '../query/expand-query';
import { CandidateSet } from './candidate-set';

const NO_TERM = 0;

/** The best partial matches are looked for among this share of the catalog. */
const CANDIDATE_SHARE = 0.012;
const MIN_CANDIDATE_LIMIT = 2000;
/** Products that match nothing but the most frequent term rank last, so a few of them are enough. */
const MAX_LAST_TERM_CANDIDATE_COUNT = 200;
/** Bounds the search for candidates when `isAdmitted` holds for hardly any product. */
const MAX_REJECTION_COUNT = 150_000;

export type ProductPredicate = (productIndex: number) => boolean;

/** Scores the products for one query at a time. Its results are valid until the next call of `match`. */
export class Matcher {
  private readonly candidates: CandidateSet;
  private allTermsMask = NO_TERM;
  private clauseId = 0;
  private rejectionCount = 0;

  constructor(private readonly products: ProductColumns) {
    this.candidates = new CandidateSet(products.ids.length);
  }

  /** With `isAdmitted`, only the products for which it holds become candidates. */
  match({ exactClause, termClauses, adjacencyClauses }: ExpandedQuery, isAdmitted?: ProductPredicate): void {
    this.candidates.clear();
    this.clauseId = 0;
    this.rejectionCount = 0;
    this.allTermsMask = getTermBit(termClauses.length) - 1;

    this.addCandidates(exactClause, Infinity, isAdmitted);
    this.scoreCandidates(exactClause, this.allTermsMask);
    const rarestFirst = [...termClauses.entries()].toSorted(
      ([, left], [, right]) => left.occurrenceCount - right.occurrenceCount,
    );
    for (const [order, [termIndex, clause]] of rarestFirst.entries()) {
      this.addCandidates(clause, this.getCandidateLimit(order, termClauses.length), isAdmitted);
      this.scoreCandidates(clause, getTermBit(termIndex));
    }
    for (const clause of adjacencyClauses) this.scoreCandidates(clause, NO_TERM);
  }

  /** Adjusts the score of the candidates that occur in `clause` and do not match the term. */
  addNearMisses(clause: Clause, termIndex: number): void {
    this.scoreCandidates(clause, NO_TERM, getTermBit(termIndex));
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
    if (order === 0) return Infinity;
    const limit = Math.max(MIN_CANDIDATE_LIMIT, CANDIDATE_SHARE * this.products.ids.length);
    const isLastTerm = order === termCount - 1;
    return isLastTerm ? Math.min(limit, this.candidates.size + MAX_LAST_TERM_CANDIDATE_COUNT) : limit;
  }

  private addCandidates(clause: Clause, limit: number, isAdmitted?: ProductPredicate): void {
    const { candidates, products } = this;
    for (const { occurrences } of clause.alternatives) {
      for (let position = 0; position < occurrences.length && candidates.size < limit; position += 1) {
        const productIndex = getProductIndex(occurrences[position] ?? 0);
        if (candidates.has(productIndex)) continue;
        if (isAdmitted && !isAdmitted(productIndex)) this.rejectionCount += 1;
        else candidates.add(productIndex, products.baseScores[productIndex] ?? 0);
        if (this.rejectionCount > MAX_REJECTION_COUNT) return;
      }
    }
  }

  /** Adds the clause's score and `termMask` to its candidates, except those that match `excludedMask`. */
  private scoreCandidates(clause: Clause, termMask: number, excludedMask = NO_TERM): void {
    this.clauseId += 1;
    for (const alternative of clause.alternatives) this.scoreAlternative(alternative, termMask, excludedMask);
  }

  private scoreAlternative(alternative: Alternative, termMask: number, excludedMask: number): void {
    const { candidates, clauseId } = this;
    const { occurrences } = alternative;
    let position = candidates.findNextOccurrence(occurrences, 0);
    while (position < occurrences.length) {
      const occurrence = occurrences[position] ?? 0;
      const productIndex = getProductIndex(occurrence);
      if (excludedMask === NO_TERM || (candidates.getTermMask(productIndex) & excludedMask) === 0)
        candidates.recordMatch(productIndex, clauseId, termMask, scoreOccurrence(occurrence, alternative));
      position = candidates.findNextOccurrence(occurrences, position + 1);
    }
  }
}

function getTermBit(termIndex: number): number {
  return 1 << termIndex;
}

function scoreOccurrence(occurrence: number, { headingScore, score }: Alternative): number {
  return isInHeading(occurrence) ? headingScore : score;
}
