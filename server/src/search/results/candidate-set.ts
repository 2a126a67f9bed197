import { Bitset, sortDistinct } from '../collections/bitset';
import { selectTop } from '../collections/select-top';
import { PRODUCT_INDEX_SHIFT } from '../indexing/text-index';

/** From this many matches on, it pays to read their columns in product index order instead of at random. */
const MIN_SORTED_COUNT = 30_000;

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

  constructor(productCount: number) {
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

  has(productIndex: number): boolean {
    return this.members.has(productIndex);
  }

  add(productIndex: number, initialScore: number): void {
    const slot = this.size;
    this.size += 1;
    this.members.set(productIndex, true);
    this.slots[productIndex] = slot;
    this.productIndexes[slot] = productIndex;
    this.termMasks[slot] = 0;
    this.scores[slot] = initialScore;
    this.lastClauseIds[slot] = 0;
  }

  /** Returns the first position from `start` at which a member occurs, or the length of `occurrences`. */
  findNextOccurrence(occurrences: Uint32Array, start: number): number {
    return this.members.findNextMember(occurrences, start, PRODUCT_INDEX_SHIFT);
  }

  /** Only a member's first match of a clause counts. `clauseId` starts at 1. */
  recordMatch(productIndex: number, clauseId: number, termMask: number, score: number): void {
    const slot = this.slots[productIndex] ?? 0;
    if (this.lastClauseIds[slot] === clauseId) return;
    this.lastClauseIds[slot] = clauseId;
    this.termMasks[slot] = (this.termMasks[slot] ?? 0) | termMask;
    this.scores[slot] = (this.scores[slot] ?? 0) + score;
  }

  getTermMask(productIndex: number): number {
    return this.termMasks[this.slots[productIndex] ?? 0] ?? 0;
  }

  getScore(productIndex: number): number {
    return this.scores[this.slots[productIndex] ?? 0] ?? 0;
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
}
