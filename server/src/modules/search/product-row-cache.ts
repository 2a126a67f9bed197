import { LRUCache } from 'lru-cache';
import type { ListedProductRow } from '../../db/schema/catalog';
import type { ProductRepository } from '../products/repository';

const MAX_CACHED_ROW_COUNT = 20_000;

/** The rows of recent results, which the next keystroke mostly shows again. Valid for one import. */
export class ProductRowCache {
  private readonly rowsById = new LRUCache<number, ListedProductRow>({ max: MAX_CACHED_ROW_COUNT });

  constructor(private readonly productRepository: ProductRepository) {}

  /** Keeps the order of `ids`. */
  listByIds(ids: readonly number[]): ListedProductRow[] {
    const cachedRows = ids.map((id) => this.rowsById.get(id));
    const missingIds = ids.filter((_, position) => !cachedRows[position]);
    if (missingIds.length > 0) {
      for (const row of this.productRepository.listByIds(missingIds)) this.rowsById.set(row.id, row);
    }
    return ids
      .map((id, position) => cachedRows[position] ?? this.rowsById.peek(id))
      .filter((row) => row !== undefined);
  }
}
