import { Bitset, sortDistinct } from '../collections/bitset';
import { selectTop } from '../collections/select-top';
import { getProductIndex, isInHeading, PRODUCT_INDEX_SHIFT } from '../indexing/text-index';
import type { Alternative } from '../query/clause';
import type { ProductSet } from './product-set-cache';

/** From this many matches on, it pays to read their columns in product index order instead of at random. */
const MIN_SORTED_COUNT = 30_000;

/** What a match of one clause does to a member. */
export type ClauseEffect = {
  /** From 1. Only a member's first match of a clause counts. */
  clauseId: number;
  /** The terms that the member matches from then on. */
  termMask: number;
  /** A member that matches one of these terms stays as it is. */
  excludedMask: number;
};

/**
 * The products that match at least one term, each with its score and one bit per matched term.
 * The arrays are as long as the catalog, so one set is cleared and reused for all queries.
 * It holds nothing that is specific to a customer.
 */
export class CandidateSet {
  size = 0;
  /** Small enough for the CPU cache, which makes rejecting a product cheap. */
  private readonly members: Bitset;
  /** By product index: a member's position in the arrays below. */
  private readonly slots: Uint32Array;
  private readonly productIndexes: Uint32Array;
  private readonly termMasks: Int32Array;
  private readonly scores: Int32Array;
  private readonly lastClauseIds: Uint8Array;
  private readonly resultBuffer: Uint32Array;

  /** A member starts with its entry in `baseScores`, which is by product index. */
  constructor(private readonly baseScores: Uint8Array) {
    const productCount = baseScores.length;
    this.members = new Bitset(productCount);
    this.slots = new Uint32Array(productCount);
    this.productIndexes = new Uint32Array(productCount);
    this.termMasks = new Int32Array(productCount);
    this.scores = new Int32Array(productCount);
    this.lastClauseIds = new Uint8Array(productCount);
    this.resultBuffer = new Uint32Array(productCount);
  }

  clear(): void {
    this.members.clear();
    this.size = 0;
  }

  /** Adds and scores the products of `alternative` while `size` is below `limit`. Returns where it stopped. */
  addOccurrences(
    alternative: Alternative,
    effect: ClauseEffect,
    limit: number,
    isAdmitted?: (productIndex: number) => boolean,
  ): number {
    const { occurrences } = alternative;
    let position = 0;
    for (; position < occurrences.length && this.size < limit; position += 1) {
      const occurrence = occurrences[position] ?? 0;
      const productIndex = getProductIndex(occurrence);
      const score = selectScore(alternative, isInHeading(occurrence));
      if (this.members.has(productIndex)) this.recordMatch(this.getSlot(productIndex), effect, score);
      else if (!isAdmitted || isAdmitted(productIndex)) this.add(productIndex, effect, score);
    }
    return position;
  }

  /** Scores the members among the occurrences of `alternative` from `start` on. */
  scoreOccurrences(alternative: Alternative, effect: ClauseEffect, start: number): void {
    const { occurrences } = alternative;
    let position = this.members.findNextMember(occurrences, start, PRODUCT_INDEX_SHIFT);
    while (position < occurrences.length) {
      const occurrence = occurrences[position] ?? 0;
      const score = selectScore(alternative, isInHeading(occurrence));
      this.recordMatch(this.getSlot(getProductIndex(occurrence)), effect, score);
      position = this.members.findNextMember(occurrences, position + 1, PRODUCT_INDEX_SHIFT);
    }
  }

  /** Like `scoreOccurrences`, but looks each member up in the product set of `alternative`. */
  scoreProductSet(
    alternative: Alternative,
    effect: ClauseEffect,
    { products, headingProducts }: ProductSet,
  ): void {
    for (let slot = 0; slot < this.size; slot += 1) {
      const productIndex = this.productIndexes[slot] ?? 0;
      if (!products.has(productIndex)) continue;
      this.recordMatch(slot, effect, selectScore(alternative, headingProducts.has(productIndex)));
    }
  }

  getTermMask(productIndex: number): number {
    return this.termMasks[this.getSlot(productIndex)] ?? 0;
  }

  getScore(productIndex: number): number {
    return this.scores[this.getSlot(productIndex)] ?? 0;
  }

  /** Returns the members that match every term of `termMask`. The next call overwrites the result. */
  listMatching(termMask: number): Uint32Array {
    let count = 0;
    for (let slot = 0; slot < this.size; slot += 1) {
      if (((this.termMasks[slot] ?? 0) & termMask) !== termMask) continue;
      this.resultBuffer[count] = this.productIndexes[slot] ?? 0;
      count += 1;
    }
    const matching = this.resultBuffer.subarray(0, count);
    return count < MIN_SORTED_COUNT ? matching : sortDistinct(matching, this.slots.length);
  }

  /** Returns the `limit` eligible members with the highest scores. */
  selectBest(limit: number, isEligible: (productIndex: number) => boolean): number[] {
    const getSortKey = (_: number, slot: number): number => -(this.scores[slot] ?? 0);
    return selectTop(this.productIndexes.subarray(0, this.size), { limit, getSortKey, isEligible });
  }

  private getSlot(productIndex: number): number {
    return this.slots[productIndex] ?? 0;
  }

  private add(productIndex: number, { clauseId, termMask }: ClauseEffect, score: number): void {
    const slot = this.size;
    this.size += 1;
    this.members.set(productIndex, true);
    this.slots[productIndex] = slot;
    this.productIndexes[slot] = productIndex;
    this.lastClauseIds[slot] = clauseId;
    this.termMasks[slot] = termMask;
    this.scores[slot] = (this.baseScores[productIndex] ?? 0) + score;
  }

  private recordMatch(slot: number, { clauseId, termMask, excludedMask }: ClauseEffect, score: number): void {
    const matchedTerms = this.termMasks[slot] ?? 0;
    if (this.lastClauseIds[slot] === clauseId || (matchedTerms & excludedMask) !== 0) return;
    this.lastClauseIds[slot] = clauseId;
    this.termMasks[slot] = matchedTerms | termMask;
    this.scores[slot] = (this.scores[slot] ?? 0) + score;
  }
}

function selectScore({ headingScore, score }: Alternative, isHeadingMatch: boolean): number {
  return isHeadingMatch ? headingScore : score;
}
