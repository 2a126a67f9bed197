import { groupBy } from '../../group-by';
import type { OfferService } from '../offers/service';
import type { OrderHistoryService } from '../orders/history-service';
import type { BuyerContext, ProductService } from '../products/service';
import type { BuyAgainItem, Home } from './schemas';

const NEW_PRODUCT_COUNT = 12;
const ACTIVE_ORDER_COUNT = 10;
const BUY_AGAIN_ITEM_COUNT = 12;
const BUY_AGAIN_CANDIDATE_COUNT = 36;
const RECENT_LINE_COUNT = 200;

export class HomeService {
  constructor(
    private readonly offers: OfferService,
    private readonly products: ProductService,
    private readonly orderHistory: OrderHistoryService,
  ) {}

  getHome(buyer: BuyerContext): Home {
    return {
      offers: this.offers.listCurrentOffers(),
      newProducts: this.products.listNewProducts(NEW_PRODUCT_COUNT, buyer),
      activeOrders: this.orderHistory.listActiveOrders(buyer.customerNumber, ACTIVE_ORDER_COUNT),
      buyAgain: this.listBuyAgainItems(buyer),
    };
  }

  /** Ranks the articles of the recent order lines by frequency, then by recency. */
  private listBuyAgainItems(buyer: BuyerContext): BuyAgainItem[] {
    const recentLines = this.orderHistory.listRecentLines(buyer.customerNumber, RECENT_LINE_COUNT);
    const linesByArticleNumber = groupBy(recentLines, (line) => line.articleNumber);
    const articleNumbers = [...linesByArticleNumber]
      .toSorted(([, leftLines], [, rightLines]) => rightLines.length - leftLines.length)
      .slice(0, BUY_AGAIN_CANDIDATE_COUNT)
      .map(([articleNumber]) => articleNumber);

    return this.products
      .listProducts(articleNumbers, buyer)
      .filter((product) => !product.isDiscontinued && product.netPriceCents !== null)
      .slice(0, BUY_AGAIN_ITEM_COUNT)
      .map((product) => ({
        product,
        lastQty: linesByArticleNumber.get(product.articleNumber)?.[0]?.qty ?? product.packSize,
      }));
  }
}
