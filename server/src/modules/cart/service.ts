import type { SupplierClock } from '../../supplier-clock';
import type { ProductRepository } from '../products/repository';
import type { Product } from '../products/schemas';
import type { BuyerContext } from '../products/service';
import { toProduct } from '../products/to-product';
import type { QuoteRepository } from '../quotes/repository';
import type { StockService } from '../stock/service';
import { type CheckedQuoteLine, checkQuoteLines } from './check-quote-lines';
import { priceLine } from './price-line';
import type { CartLine, CartPreview, CartPreviewLine } from './schemas';

export class CartService {
  constructor(
    private readonly clock: SupplierClock,
    private readonly productRepository: ProductRepository,
    private readonly quoteRepository: QuoteRepository,
    private readonly stock: StockService,
  ) {}

  /** Prices a cart for its preview and for its order. A line that cannot be ordered gets an `error`. */
  priceCart(cartLines: CartLine[], buyer: BuyerContext): CartPreview {
    const articleNumbers = cartLines.map((line) => line.articleNumber);
    const products = this.loadProducts(articleNumbers, buyer);
    const successorArticleNumbers = [...products.values()].flatMap(
      (product) => product.successorArticleNumber ?? [],
    );
    const successors = this.loadProducts(successorArticleNumbers, buyer);
    const quoteLines = this.loadQuoteLines(cartLines, buyer);
    const getStock = this.stock.loadStockLookup([...products.values()], buyer.branchId);

    const lines = cartLines.map((line): CartPreviewLine => {
      const product = products.get(line.articleNumber) ?? null;
      const quoteLine = quoteLines.get(line.quoteLineId ?? '');
      return {
        articleNumber: line.articleNumber,
        qty: line.qty,
        quoteLineId: line.quoteLineId ?? null,
        quoteId: quoteLine?.quoteId ?? null,
        product,
        successor: successors.get(product?.successorArticleNumber ?? '') ?? null,
        stock: product && getStock(product),
        ...priceLine(line, product, quoteLine),
      };
    });
    return { lines, totalCents: lines.reduce((totalCents, line) => totalCents + (line.totalCents ?? 0), 0) };
  }

  private loadProducts(articleNumbers: string[], { priceList }: BuyerContext): Map<string, Product> {
    const rows = this.productRepository.listByArticleNumbers(articleNumbers);
    return new Map(rows.map((row) => [row.articleNumber, toProduct(row, priceList)]));
  }

  private loadQuoteLines(
    cartLines: CartLine[],
    { customerNumber }: BuyerContext,
  ): Map<string, CheckedQuoteLine> {
    const ownQuoteLines = this.quoteRepository
      .listLinesByIds(cartLines.flatMap((line) => line.quoteLineId ?? []))
      .filter(({ quote }) => quote.customerNumber === customerNumber);
    return checkQuoteLines(cartLines, ownQuoteLines, this.clock.getToday());
  }
}
