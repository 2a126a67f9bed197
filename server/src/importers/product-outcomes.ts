import { isDeepStrictEqual } from 'node:util';
import type { ProductRow } from '../db/schema/catalog';

type Outcome = 'added' | 'changed' | 'unchanged' | 'discontinued' | 'resumed';

export type OutcomeCounts = Record<`${Exclude<Outcome, 'resumed'>}Count`, number>;

export function getOutcome(stored: ProductRow | undefined, merged: ProductRow): Outcome {
  if (!stored) return 'added';
  if (merged.isDiscontinued && !stored.isDiscontinued) return 'discontinued';
  if (stored.isDiscontinued && !merged.isDiscontinued) return 'resumed';
  return isDeepStrictEqual(stored, merged) ? 'unchanged' : 'changed';
}

/** What an import has done to each product that its sources mention. */
export class ProductOutcomes {
  /** An array, because product ids are consecutive. */
  private readonly outcomesByProductId: Outcome[] = [];

  hasOutcome(productId: number): boolean {
    return this.outcomesByProductId[productId] !== undefined;
  }

  /** A product that several sources mention counts once, by its first change that is not undone. */
  recordOutcome(productId: number, outcome: Outcome): void {
    const earlierOutcome = this.outcomesByProductId[productId] ?? 'unchanged';
    if (earlierOutcome === 'unchanged') this.outcomesByProductId[productId] = outcome;
    else if (earlierOutcome === 'discontinued' && outcome === 'resumed')
      this.outcomesByProductId[productId] = outcome;
  }

  countOutcomes(): OutcomeCounts {
    const counts = { added: 0, changed: 0, unchanged: 0, discontinued: 0, resumed: 0 };
    for (const outcome of Object.values(this.outcomesByProductId)) counts[outcome] += 1;
    return {
      addedCount: counts.added,
      changedCount: counts.changed + counts.resumed,
      unchangedCount: counts.unchanged,
      discontinuedCount: counts.discontinued,
    };
  }
}
