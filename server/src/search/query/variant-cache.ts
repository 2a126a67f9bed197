import { LRUCache } from 'lru-cache';
import type { TextIndex } from '../indexing/text-index';
import { findNearMisses } from './find-near-misses';
import { findEquivalentVariants, findLiteralVariants } from './find-variants';
import { countOccurrences, type Variant } from './variant';

// Sizes are counted in occurrences of four bytes each.
const MAX_CACHE_SIZE = 3_000_000;
const MAX_ENTRY_SIZE = 200_000;
const ENTRY_OVERHEAD = 150;

/** Remembers recent lookups, because each keystroke sends the earlier terms of a query again. */
export class VariantCache {
  private readonly variantsByKey = new LRUCache<string, Variant[]>({
    maxSize: MAX_CACHE_SIZE,
    maxEntrySize: MAX_ENTRY_SIZE,
    sizeCalculation: (variants) => ENTRY_OVERHEAD + this.countCopiedOccurrences(variants),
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

  /** A variant that is a view into the index takes no memory of its own. */
  private countCopiedOccurrences(variants: readonly Variant[]): number {
    const indexBuffer = this.index.occurrences.values.buffer;
    return countOccurrences(variants.filter(({ occurrences }) => occurrences.buffer !== indexBuffer));
  }

  private memoize(kind: string, tokens: readonly string[], findVariants: () => Variant[]): Variant[] {
    const key = `${kind} ${tokens.join(' ')}`;
    const cachedVariants = this.variantsByKey.get(key);
    if (cachedVariants) return cachedVariants;

    const variants = findVariants();
    this.variantsByKey.set(key, variants);
    return variants;
  }
}
