import { isConnectionError } from '../api/api-error';
import type { Schemas } from '../api/api-types';
import type { CartLine } from '../cart/cart-store';
import { listCachedProducts } from '../product/cached-products';
import type { OrderableProduct, RequestedItem } from '../product/orderable-product';
import type { UserServices } from '../services/user-services';

/** An order line has no pack size, so its product gets 1 until the cart's next preview. */
function createProductFromLine(line: Schemas['OrderLine'] | CartLine): OrderableProduct {
  return {
    packSize: 1,
    ...line,
    imageUrls: line.imageUrl ? [line.imageUrl] : [],
    netPriceCents: line.unitPriceCents,
    isDiscontinued: false,
    successorArticleNumber: null,
  };
}

/** Takes each product from the cart, else from the cache, else from the order itself. */
function listOfflineItems(
  { cartStore, queryClient }: UserServices,
  lines: Schemas['OrderLine'][],
): RequestedItem[] {
  const cartLines = cartStore.getState().lines.filter((line) => !line.quote);
  const knownProducts = [...listCachedProducts(queryClient), ...cartLines.map(createProductFromLine)];
  const productsByArticleNumber = new Map(knownProducts.map((product) => [product.articleNumber, product]));
  return lines.map((line) => ({
    ...line,
    product: productsByArticleNumber.get(line.articleNumber) ?? createProductFromLine(line),
  }));
}

/** Returns the order's lines with their current products, or with the last known ones when offline. */
export async function listReorderItems(
  services: UserServices,
  { lines }: Schemas['Order'],
): Promise<RequestedItem[]> {
  if (services.connectivityStore.getState().isOffline) return listOfflineItems(services, lines);
  try {
    const body = { lines: lines.map(({ articleNumber, qty }) => ({ articleNumber, qty })) };
    const preview = await services.api.post('/cart/preview', { body });
    return lines.map((line, index) => ({ ...line, product: preview.lines[index]?.product ?? null }));
  } catch (error) {
    if (isConnectionError(error)) return listOfflineItems(services, lines);
    throw error;
  }
}
