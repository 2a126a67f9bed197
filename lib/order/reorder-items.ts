import { isConnectionError } from '../api/api-error';
import type { Schemas } from '../api/api-types';
import type { RequestedItem } from '../product/orderable-product';
import type { UserContext } from '../services/core-services';

/** An order line has no pack size. The cart corrects it, and the price, before it can be ordered. */
function createOfflineItem(line: Schemas['OrderLine']): RequestedItem {
  const product = {
    ...line,
    imageUrls: line.imageUrl ? [line.imageUrl] : [],
    packSize: 1,
    netPriceCents: line.unitPriceCents,
    isDiscontinued: false,
    successorArticleNumber: null,
  };
  return { ...line, product };
}

/** Returns the order's lines with their current products, or as they were ordered when offline. */
export async function listReorderItems(
  { api, connectivityStore }: UserContext,
  { lines }: Schemas['Order'],
): Promise<RequestedItem[]> {
  if (connectivityStore.getState().isOffline) return lines.map(createOfflineItem);
  try {
    const body = { lines: lines.map(({ articleNumber, qty }) => ({ articleNumber, qty })) };
    const preview = await api.post('/cart/preview', { body });
    return lines.map((line, index) => ({ ...line, product: preview.lines[index]?.product ?? null }));
  } catch (error) {
    if (isConnectionError(error)) return lines.map(createOfflineItem);
    throw error;
  }
}
