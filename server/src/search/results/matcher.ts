import type { ProductColumns } from '../indexing/product-columns';
import { getProductIndex, isInHeading } from '../indexing/text-index';
import type { Alternative, Clause } from '../query/clause';
import type { ExpandedQuery } from '../query/expand-query';
import { CandidateSet } from './candidate-set';

const NO_TERM = 0;

/** Scores the products for one query at a time. Its results are valid until the next call of `match`. */
export class Matcher {
  /** Whether `candidateLimit` may have left out partial matches. It never leaves out a full match. */
  isTruncated = false;
  private readonly candidates: CandidateSet;
  private allTermsMask = NO_TERM;
  private clauseId = 0;

  constructor(private readonly products: ProductColumns) {
    this.candidates = new CandidateSet(products.ids.length);
  }

  /**
   * Every full match has the rarest term, so all its products become candidates. The other terms add
   * candidates only up to `candidateLimit`, rare ones first, and from then on just score those there are.
   */
  match({ exactClause, termClauses, adjacencyClauses }: ExpandedQuery, candidateLimit: number): void {
    this.candidates.clear();
    this.clauseId = 0;
    this.allTermsMask = getTermBit(termClauses.length) - 1;

    this.addClause(exactClause, this.allTermsMask, Infinity);
    const rarestFirst = [...termClauses.entries()].toSorted(
      ([, left], [, right]) => left.occurrenceCount - right.occurrenceCount,
    );
    for (const [order, [termIndex, clause]] of rarestFirst.entries()) {
      this.addClause(clause, getTermBit(termIndex), order === 0 ? Infinity : candidateLimit);
    }
    for (const clause of adjacencyClauses) this.addClause(clause, NO_TERM, 0);
    this.isTruncated = termClauses.length > 1 && this.candidates.size >= candidateLimit;
  }

  /** Raises the score of the candidates that occur in `clause` and do not match the term. */
  addNearMisses(clause: Clause, termIndex: number): void {
    this.clauseId += 1;
    for (const alternative of clause.alternatives) this.scoreNearMisses(alternative, termIndex);
  }

  listFullMatches(): Uint32Array {
    return this.candidates.listMatching(this.allTermsMask);
  }

  selectBestPartialMatches(limit: number, isAccepted: (productIndex: number) => boolean): number[] {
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

  private addClause(clause: Clause, termMask: number, candidateLimit: number): void {
    this.clauseId += 1;
    for (const alternative of clause.alternatives) {
      this.addCandidates(alternative.occurrences, candidateLimit);
      this.scoreCandidates(alternative, termMask);
    }
  }

  private addCandidates(occurrences: Uint32Array, candidateLimit: number): void {
    const { candidates, products } = this;
    for (let position = 0; position < occurrences.length && candidates.size < candidateLimit; position += 1) {
      const productIndex = getProductIndex(occurrences[position] ?? 0);
      if (!candidates.has(productIndex)) candidates.add(productIndex, products.baseScores[productIndex] ?? 0);
    }
  }

  private scoreCandidates(alternative: Alternative, termMask: number): void {
    const { candidates, clauseId } = this;
    const { occurrences } = alternative;
    for (let position = 0; position < occurrences.length; position += 1) {
      const occurrence = occurrences[position] ?? 0;
      const productIndex = getProductIndex(occurrence);
      if (candidates.has(productIndex))
        candidates.recordMatch(productIndex, clauseId, termMask, scoreOccurrence(occurrence, alternative));
    }
  }

  private scoreNearMisses(alternative: Alternative, termIndex: number): void {
    const { candidates, clauseId } = this;
    const { occurrences } = alternative;
    for (let position = 0; position < occurrences.length; position += 1) {
      const occurrence = occurrences[position] ?? 0;
      const productIndex = getProductIndex(occurrence);
      if (!candidates.has(productIndex) || this.matchesTerm(productIndex, termIndex)) continue;
      candidates.recordMatch(productIndex, clauseId, NO_TERM, scoreOccurrence(occurrence, alternative));
    }
  }
}

function getTermBit(termIndex: number): number {
  return 1 << termIndex;
}

function scoreOccurrence(occurrence: number, { headingScore, score }: Alternative): number {
  return isInHeading(occurrence) ? headingScore : score;
}
