import { and, desc, eq, ne, sql } from 'drizzle-orm';
import { isFinalOrderStatus, ORDER_STATUSES } from '@/domain/order-status';
import type { Database } from '../../db/databases';
import { orderLines, orders } from '../../db/schema/orders';
import type { OrderRepository } from './repository';
import type { OrderLine, OrderPage, OrderQuery, OrderSummary } from './schemas';
import type { OrderSearch } from './search';

const ORDER_PAGE_SIZE = 30;
const ACTIVE_STATUSES = ORDER_STATUSES.filter((status) => !isFinalOrderStatus(status));

/** Lists one customer's orders, newest first. It selects them by index alone, and then loads their rows. */
export class OrderHistoryService {
  private readonly selectByStatus;
  private readonly selectRecentLines;

  constructor(
    database: Database,
    private readonly orderRepository: OrderRepository,
    private readonly orderSearch: OrderSearch,
  ) {
    const customerNumber = sql.placeholder('customerNumber');
    this.selectByStatus = database
      .select({ sequence: orders.sequence })
      .from(orders)
      .where(and(eq(orders.customerNumber, customerNumber), eq(orders.status, sql.placeholder('status'))))
      .orderBy(desc(orders.sequence))
      .limit(sql.placeholder('limit'))
      .prepare();
    this.selectRecentLines = database
      .select({ articleNumber: orderLines.articleNumber, qty: orderLines.qty })
      .from(orders)
      .innerJoin(orderLines, eq(orderLines.orderSequence, orders.sequence))
      .where(and(eq(orders.customerNumber, customerNumber), ne(orders.status, 'cancelled')))
      .orderBy(desc(orders.sequence), orderLines.position)
      .limit(sql.placeholder('limit'))
      .prepare();
  }

  listOrders(customerNumber: string, query: OrderQuery): OrderPage {
    const sequences = this.listSequences(customerNumber, query);
    const pageSequences = sequences.slice(0, ORDER_PAGE_SIZE);
    return {
      items: this.orderRepository.listSummaries(pageSequences),
      nextCursor: sequences.length > ORDER_PAGE_SIZE ? String(pageSequences.at(-1)) : null,
    };
  }

  listActiveOrders(customerNumber: string, limit: number): OrderSummary[] {
    const sequences = ACTIVE_STATUSES.flatMap((status) =>
      this.selectByStatus.all({ customerNumber, status, limit }),
    )
      .map((row) => row.sequence)
      .toSorted((left, right) => right - left);
    return this.orderRepository.listSummaries(sequences.slice(0, limit));
  }

  listRecentLines(customerNumber: string, limit: number): Pick<OrderLine, 'articleNumber' | 'qty'>[] {
    return this.selectRecentLines.all({ customerNumber, limit });
  }

  /** Returns one more than a page if there is a next page. */
  private listSequences(customerNumber: string, { q = '', cursor, idempotencyKey }: OrderQuery): number[] {
    if (idempotencyKey) {
      const row = this.orderRepository.findByIdempotencyKey(customerNumber, idempotencyKey);
      return row ? [row.sequence] : [];
    }
    return this.orderSearch.findSequences(customerNumber, q, {
      cursor: cursor || Infinity,
      limit: ORDER_PAGE_SIZE + 1,
    });
  }
}
