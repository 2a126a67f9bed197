import { calculateLineTotalCents } from '@/domain/money';
import { getQuoteStatus } from '@/domain/quote-status';
import type { ProductRow } from '../../db/schema/catalog';
import type { QuoteLineRow, QuoteRow } from '../../db/schema/quotes';
import { ApiError, NotFoundError, ValidationError } from '../../http/errors';
import { type Feed, FEED_PAGE_SIZE } from '../../http/feed';
import type { SupplierClock } from '../../supplier-clock';
import { getMainImageUrl } from '../media/image-url';
import type { ProductRepository } from '../products/repository';
import type { QuoteRepository } from './repository';
import type { IntegrationQuote, Quote, QuoteInput, QuoteLine, QuoteSummary } from './schemas';

export class QuoteService {
  constructor(
    private readonly clock: SupplierClock,
    private readonly quoteRepository: QuoteRepository,
    private readonly productRepository: ProductRepository,
  ) {}

  listQuotes(customerNumber: string): QuoteSummary[] {
    const today = this.clock.getToday();
    return this.quoteRepository.listByCustomer(customerNumber).map((row) => toQuoteSummary(row, today));
  }

  getQuote(customerNumber: string, quoteId: string): Quote {
    const row = this.quoteRepository.findById(quoteId);
    if (row?.customerNumber !== customerNumber) throw new NotFoundError('Quote', quoteId);

    const lineRows = this.quoteRepository.listLines(quoteId);
    const products = this.productRepository.indexByArticleNumber(lineRows.map((line) => line.articleNumber));
    const lines = lineRows.map((line) => toQuoteLine(line, products.get(line.articleNumber)));
    return { ...toQuoteSummary(row, this.clock.getToday()), lines };
  }

  /** Declining a declined quote succeeds, so that the request can be retried. */
  declineQuote(customerNumber: string, quoteId: string): Quote {
    const quote = this.getQuote(customerNumber, quoteId);
    if (quote.status === 'expired')
      throw new ApiError('QUOTE_EXPIRED', `Quote ${quoteId} expired: validUntil=${quote.validUntil}`);
    if (quote.status === 'accepted') throw new ApiError('QUOTE_NOT_OPEN', `Quote ${quoteId} is accepted`);
    if (quote.status === 'open') this.quoteRepository.setStatus(quoteId, 'declined');
    return { ...quote, status: 'declined' };
  }

  getFeed(cursor = 0): Feed<IntegrationQuote> {
    const today = this.clock.getToday();
    const rows = this.quoteRepository.listChangedAfter(cursor, FEED_PAGE_SIZE);
    return {
      items: rows.map((row) => ({ ...toQuoteSummary(row, today), customerNumber: row.customerNumber })),
      nextCursor: String(rows.at(-1)?.changeSequence ?? cursor),
    };
  }

  /** An accepted or declined quote is final: repeating its status is a no-op, and anything else a conflict. */
  saveQuote(quoteId: string, input: QuoteInput): void {
    const storedStatus = this.quoteRepository.findById(quoteId)?.status;
    if (storedStatus === 'accepted' || storedStatus === 'declined') {
      if (input.status === storedStatus) return;
      throw new ApiError('QUOTE_NOT_OPEN', `Quote ${quoteId} is ${storedStatus} and cannot be changed`);
    }
    this.assertKnownArticles(input);
    this.assertUnusedLineIds(quoteId, input);
    this.quoteRepository.saveQuote(quoteId, input);
  }

  private assertKnownArticles({ lines }: QuoteInput): void {
    const articleNumbers = lines.map((line) => line.articleNumber);
    const products = this.productRepository.indexByArticleNumber(articleNumbers);
    const index = articleNumbers.findIndex((articleNumber) => !products.has(articleNumber));
    if (index === -1) return;
    throw new ValidationError({
      field: `lines.${index}.articleNumber`,
      message: `Unknown article ${articleNumbers[index]}`,
    });
  }

  private assertUnusedLineIds(quoteId: string, { lines }: QuoteInput): void {
    const lineIds = lines.map((line) => line.id);
    const conflict = this.quoteRepository.listLinesByIds(lineIds).find(({ quote }) => quote.id !== quoteId);
    if (!conflict) return;
    throw new ValidationError({
      field: `lines.${lineIds.indexOf(conflict.line.id)}.id`,
      message: `Line id ${conflict.line.id} belongs to quote ${conflict.quote.id}`,
    });
  }
}

function toQuoteSummary(row: QuoteRow, today: string): QuoteSummary {
  const { id, number, validUntil, totalCents, lineCount } = row;
  return { id, number, validUntil, status: getQuoteStatus(row, today), totalCents, lineCount };
}

function toQuoteLine(line: QuoteLineRow, product: ProductRow | undefined): QuoteLine {
  return {
    id: line.id,
    articleNumber: line.articleNumber,
    qty: line.qty,
    unitPriceCents: line.unitPriceCents,
    priceUnit: line.priceUnit,
    name: product?.name ?? line.articleNumber,
    unit: product?.unit ?? '',
    packSize: product?.packSize ?? 1,
    imageUrl: product ? getMainImageUrl(product) : null,
    totalCents: calculateLineTotalCents(line),
  };
}
