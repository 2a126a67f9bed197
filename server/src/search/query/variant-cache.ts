import { LRUCache } from 'lru-cache';
import type { TextIndex } from '../indexing/text-index';
import { findNearMisses } from './find-near-misses';
import { findEquivalentVariants, findLiteralVariants } from './find-variants';
import { countOccurrences, type Variant } from './variant';

// Sizes are counted in occurrences of four bytes each.
const MAX_CACHE_SIZE = 1_000_000;
const MAX_ENTRY_SIZE = 50_000;
const ENTRY_OVERHEAD = 300;

/** Remembers recent lookups, because each keystroke sends the earlier terms of a query again. */
export class VariantCache {
  private readonly variantsByKey = new LRUCache<string, Variant[], () => Variant[]>({
    maxSize: MAX_CACHE_SIZE,
    maxEntrySize: MAX_ENTRY_SIZE,
    sizeCalculation: (variants) => ENTRY_OVERHEAD + countOccurrences(variants),
    memoMethod: (_key, _staleVariants, { context: findVariants }) => findVariants(),
  });

  constructor(private readonly index: TextIndex) {}

  findLiteralVariants(tokens: readonly string[], isPrefix: boolean): Variant[] {
    return this.memoize(isPrefix ? 'prefix' : 'literal', tokens, () =>
      findLiteralVariants(this.index, tokens, isPrefix),
    );
  }

  findEquivalentVariants(tokens: readonly string[]): Variant[] {
    return this.memoize('equivalent', tokens, () => findEquivalentVariants(this.index, tokens));
  }

  findNearMisses(tokens: readonly string[]): Variant[] {
    return this.memoize('nearMiss', tokens, () => findNearMisses(this.index, tokens));
  }

  private memoize(kind: string, tokens: readonly string[], findVariants: () => Variant[]): Variant[] {
    return this.variantsByKey.memo(`${kind} ${tokens.join(' ')}`, { context: findVariants });
  }
}
