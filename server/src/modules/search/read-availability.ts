import type { Database } from '../../db/databases';
import type { ArticleAvailability } from '../../search/results/availability';
import type { ArticleStock } from '../stock/schemas';

type StockRow = { articleNumber: string; deliveryQty: number; branchQuantities: string };

const SELECT_STOCK = `
  SELECT article_number AS articleNumber, delivery_qty AS deliveryQty, branch_quantities AS branchQuantities
  FROM stock`;

/** Streams every article for which the ERP has sent stock. */
export function* readAvailability(commerce: Database): Generator<ArticleAvailability> {
  for (const row of commerce.$client.prepare<[], StockRow>(SELECT_STOCK).iterate()) {
    yield {
      articleNumber: row.articleNumber,
      isDeliverable: row.deliveryQty > 0,
      branchIds: Object.keys(JSON.parse(row.branchQuantities)),
    };
  }
}

export function toAvailability({ articleNumber, deliveryQty, branches }: ArticleStock): ArticleAvailability {
  const branchIds = branches.filter(({ qty }) => qty > 0).map(({ branchId }) => branchId);
  return { articleNumber, isDeliverable: deliveryQty > 0, branchIds };
}
