import type { ProductRow } from '../../db/schema/catalog';
import type { WatchListRow } from '../../db/schema/watch-lists';
import { getMainImageUrl, PREVIEW_IMAGE_COUNT, selectPreviewImageUrls } from '../media/image-url';
import type { ItemRow } from './repository';
import type { WatchListSummary } from './schemas';

export function listPreviewArticleNumbers(itemRows: ItemRow[]): string[] {
  return itemRows.slice(0, PREVIEW_IMAGE_COUNT).map((item) => item.articleNumber);
}

export function toSummary(
  { id, name, createdAt, updatedAt }: WatchListRow,
  itemRows: ItemRow[],
  products: Map<string, ProductRow>,
): WatchListSummary {
  const previewProducts = listPreviewArticleNumbers(itemRows).flatMap(
    (articleNumber) => products.get(articleNumber) ?? [],
  );
  return {
    id,
    name,
    createdAt,
    updatedAt,
    itemCount: itemRows.length,
    articleNumbers: itemRows.map((item) => item.articleNumber),
    imageUrls: selectPreviewImageUrls(previewProducts.map(getMainImageUrl)),
  };
}
