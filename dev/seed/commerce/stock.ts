import type { AxiosInstance } from 'axios';

import type { ArticleStock } from '@/server/src/modules/stock/schemas';

import { type Article, findKnownArticle, isDiscontinued, isStockItem } from '../catalog/article';
import { getRandomFraction } from '../random';
import { BRANCHES, DEFAULT_BRANCH_ID } from './branches';

/** `inStockShare` of the articles are in stock, each with goods worth up to `maxValueCents`. */
type StockPolicy = { inStockShare: number; maxValueCents: number };

const WAREHOUSE_POLICY = { inStockShare: 0.97, maxValueCents: 2_500_000 };
const BRANCH_POLICY = { inStockShare: 0.65, maxValueCents: 150_000 };

/** Keeps a request below the API's limit of 5,000 quantities. */
const ARTICLES_PER_REQUEST = 700;

function createQuantity(article: Article, locationId: string, policy: StockPolicy): number {
  const fillRatio = getRandomFraction(`stock:${locationId}:${article.articleNumber}`) / policy.inStockShare;
  if (fillRatio >= 1 || article.listPriceCents === null) {
    return 0;
  }
  const packPriceCents = (article.listPriceCents * article.packSize) / article.priceUnit;
  return Math.ceil((fillRatio * policy.maxValueCents) / packPriceCents) * article.packSize;
}

function createArticleStock(article: Article): ArticleStock {
  const knownArticle = findKnownArticle(article.manufacturer, article.name);
  return {
    articleNumber: article.articleNumber,
    deliveryQty: knownArticle?.deliveryQty ?? createQuantity(article, 'warehouse', WAREHOUSE_POLICY),
    branches: BRANCHES.map(({ id }) => ({
      branchId: id,
      qty:
        knownArticle && id === DEFAULT_BRANCH_ID
          ? knownArticle.branchQty
          : createQuantity(article, id, BRANCH_POLICY),
    })),
  };
}

export async function putStock(erp: AxiosInstance, articles: Article[]): Promise<void> {
  const items = articles
    .filter((article) => isStockItem(article) && !isDiscontinued(article))
    .map(createArticleStock);
  for (let offset = 0; offset < items.length; offset += ARTICLES_PER_REQUEST) {
    await erp.put('/integration/stock', { items: items.slice(offset, offset + ARTICLES_PER_REQUEST) });
  }
}
