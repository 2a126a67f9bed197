import type { Database } from '../../db/databases';
import type { ArticleAvailability } from '../../search/results/availability';
import type { ArticleStock } from '../stock/schemas';

type StockRow = { articleNumber: string; isDeliverable: number; branchIds: string | null };

// One row per article instead of one per branch keeps start-up short with many branches.
const SELECT_STOCKED_ARTICLES = `
  SELECT article_number AS articleNumber, qty IS NOT NULL AS isDeliverable, branchIds
  FROM (SELECT article_number, json_group_array(branch_id) AS branchIds FROM branch_stock GROUP BY article_number)
  FULL JOIN delivery_stock USING (article_number)`;

/** Streams every article that has stock anywhere. */
export function* readAvailability(commerce: Database): Generator<ArticleAvailability> {
  for (const row of commerce.$client.prepare<[], StockRow>(SELECT_STOCKED_ARTICLES).iterate()) {
    yield {
      articleNumber: row.articleNumber,
      isDeliverable: row.isDeliverable === 1,
      branchIds: JSON.parse(row.branchIds ?? '[]'),
    };
  }
}

export function toAvailability({ articleNumber, deliveryQty, branches }: ArticleStock): ArticleAvailability {
  const branchIds = branches.filter(({ qty }) => qty > 0).map(({ branchId }) => branchId);
  return { articleNumber, isDeliverable: deliveryQty > 0, branchIds };
}
