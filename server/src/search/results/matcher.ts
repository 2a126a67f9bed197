import { encodeOccurrence, getProductIndex } from '../indexing/text-index';
import type { Clause, ExpandedQuery } from '../query/expand-terms';

/** Each term takes one bit of a 32-bit mask. */
export const MAX_TERM_COUNT = 24;

/** Higher than any sum of term scores. */
const EXACT_MATCH_SCORE = 1_000_000;
const EXACT_MATCH_MASK = 2 ** (MAX_TERM_COUNT + 1) - 1;
const NO_CLAUSE = 0;

/**
 * Accumulates which terms each product matches, and its score. The arrays are as long as the catalog, so
 * one matcher serves all queries, and its results are valid until the next call of `match`. It never
 * sees a customer's data.
 */
export class Matcher {
  /** By product index: the number of the last clause that it matched. The other arrays are valid where it is set. */
  private readonly lastClauseNumbers: Uint8Array;
  private readonly termMasks: Int32Array;
  private readonly scores: Int32Array;
  private readonly candidates: Uint32Array;
  private candidateCount = 0;
  private clauseNumber = NO_CLAUSE;

  constructor(productCount: number) {
    this.lastClauseNumbers = new Uint8Array(productCount);
    this.termMasks = new Int32Array(productCount);
    this.scores = new Int32Array(productCount);
    this.candidates = new Uint32Array(productCount);
  }

  /** `exactMatches` count as matching every term. Their lists come in descending rank. */
  match({ termClauses, bonusClauses }: ExpandedQuery, exactMatches: readonly number[][]): void {
    this.lastClauseNumbers.fill(NO_CLAUSE);
    this.candidateCount = 0;
    this.clauseNumber = NO_CLAUSE;

    const exactClause = exactMatches.map((productIndexes, rank) => ({
      score: EXACT_MATCH_SCORE * (exactMatches.length - rank),
      occurrenceLists: [
        Uint32Array.from(productIndexes, (productIndex) => encodeOccurrence(productIndex, 0)),
      ],
    }));
    this.addClause(exactClause, EXACT_MATCH_MASK);
    for (const [termIndex, clause] of termClauses.entries()) this.addClause(clause, 1 << termIndex);
    for (const clause of bonusClauses) this.addClause(clause, 0);
  }

  /** Returns the products that match at least one term. */
  getCandidates(): Uint32Array {
    return this.candidates.subarray(0, this.candidateCount);
  }

  /** Returns the products that match all `termCount` terms. Terms beyond `MAX_TERM_COUNT` match nothing. */
  getFullMatches(termCount: number): Uint32Array {
    const fullMatches: number[] = [];
    for (let position = 0; position < this.candidateCount; position += 1) {
      const productIndex = this.candidates[position] ?? 0;
      if (this.isFullMatch(productIndex, termCount)) fullMatches.push(productIndex);
    }
    return new Uint32Array(fullMatches);
  }

  isFullMatch(productIndex: number, termCount: number): boolean {
    const requiredMask = (1 << Math.min(termCount, MAX_TERM_COUNT + 1)) - 1;
    return ((this.termMasks[productIndex] ?? 0) & requiredMask) === requiredMask;
  }

  matchesTerm(productIndex: number, termIndex: number): boolean {
    return ((this.termMasks[productIndex] ?? 0) & (1 << Math.min(termIndex, MAX_TERM_COUNT))) !== 0;
  }

  getScore(productIndex: number): number {
    return this.scores[productIndex] ?? 0;
  }

  private addClause(clause: Clause, termMask: number): void {
    this.clauseNumber += 1;
    for (const { score, occurrenceLists } of clause) {
      for (const occurrences of occurrenceLists) this.addOccurrences(occurrences, score, termMask);
    }
  }

  private addOccurrences(occurrences: Uint32Array, score: number, termMask: number): void {
    const { lastClauseNumbers, termMasks, scores, clauseNumber } = this;
    for (let position = 0; position < occurrences.length; position += 1) {
      const productIndex = getProductIndex(occurrences[position] ?? 0);
      const lastClauseNumber = lastClauseNumbers[productIndex];
      if (lastClauseNumber === clauseNumber) continue;
      if (lastClauseNumber === NO_CLAUSE) {
        if (termMask === 0) continue;
        this.addCandidate(productIndex);
      }
      lastClauseNumbers[productIndex] = clauseNumber;
      termMasks[productIndex] = (termMasks[productIndex] ?? 0) | termMask;
      scores[productIndex] = (scores[productIndex] ?? 0) + score;
    }
  }

  private addCandidate(productIndex: number): void {
    this.candidates[this.candidateCount] = productIndex;
    this.candidateCount += 1;
    this.termMasks[productIndex] = 0;
    this.scores[productIndex] = 0;
  }
}
