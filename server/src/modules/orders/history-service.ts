import { and, desc, eq, gt, inArray, lt, ne, sql } from 'drizzle-orm';
import { isFinalOrderStatus, ORDER_STATUSES } from '@/domain/order-status';
import type { Database } from '../../db/databases';
import { branches } from '../../db/schema/branches';
import { orderLines, orders, orderSearchTexts } from '../../db/schema/orders';
import type { OrderLine, OrderPage, OrderQuery, OrderSummary } from './schemas';
import { splitSearchWords } from './search-text';
import { toOrderSummary } from './to-order-summary';

const ORDER_PAGE_SIZE = 30;
const ACTIVE_STATUSES = ORDER_STATUSES.filter((status) => !isFinalOrderStatus(status));

/** Lists one customer's orders, newest first. */
export class OrderHistoryService {
  private readonly selectActiveOrders;
  private readonly selectRecentLines;

  constructor(private readonly database: Database) {
    const isOwn = eq(orders.customerNumber, sql.placeholder('customerNumber'));
    // The unary plus makes SQLite filter by the status index instead of walking the whole history in order.
    this.selectActiveOrders = database
      .select({ order: orders, branchName: branches.name })
      .from(orders)
      .leftJoin(branches, eq(branches.id, orders.branchId))
      .where(and(isOwn, inArray(orders.status, ACTIVE_STATUSES)))
      .orderBy(desc(sql`+${orders.sequence}`))
      .limit(sql.placeholder('limit'))
      .prepare();
    this.selectRecentLines = database
      .select({ articleNumber: orderLines.articleNumber, qty: orderLines.qty })
      .from(orders)
      .innerJoin(orderLines, eq(orderLines.orderSequence, orders.sequence))
      .where(and(isOwn, ne(orders.status, 'cancelled')))
      .orderBy(desc(orders.sequence), orderLines.position)
      .limit(sql.placeholder('limit'))
      .prepare();
  }

  listOrders(customerNumber: string, { q = '', cursor, idempotencyKey }: OrderQuery): OrderPage {
    const conditions = [
      eq(orders.customerNumber, customerNumber),
      cursor ? lt(orders.sequence, cursor) : undefined,
      idempotencyKey ? eq(orders.idempotencyKey, idempotencyKey) : undefined,
      ...splitSearchWords(q).map((word) => gt(sql`instr(${orderSearchTexts.text}, ${word})`, 0)),
    ];
    const rows = this.database
      .select({ order: orders, branchName: branches.name })
      .from(orders)
      .leftJoin(orderSearchTexts, eq(orderSearchTexts.orderSequence, orders.sequence))
      .leftJoin(branches, eq(branches.id, orders.branchId))
      .where(and(...conditions))
      .orderBy(desc(orders.sequence))
      .limit(ORDER_PAGE_SIZE + 1)
      .all();

    const pageRows = rows.slice(0, ORDER_PAGE_SIZE);
    return {
      items: pageRows.map(({ order, branchName }) => toOrderSummary(order, branchName)),
      nextCursor: rows.length > ORDER_PAGE_SIZE ? String(pageRows.at(-1)?.order.sequence) : null,
    };
  }

  listActiveOrders(customerNumber: string, limit: number): OrderSummary[] {
    return this.selectActiveOrders
      .all({ customerNumber, limit })
      .map(({ order, branchName }) => toOrderSummary(order, branchName));
  }

  listRecentLines(customerNumber: string, limit: number): Pick<OrderLine, 'articleNumber' | 'qty'>[] {
    return this.selectRecentLines.all({ customerNumber, limit });
  }
}
