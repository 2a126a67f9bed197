import type { Clock } from '@/domain/clock';
import { MAX_ORDER_LINE_COUNT } from '@/domain/limits';
import { isValidStatusTransition, type OrderStatus } from '@/domain/order-status';
import type { OrderRow } from '../../db/schema/orders';
import { ApiError, NotFoundError, ValidationError } from '../../http/errors';
import { type Feed, FEED_PAGE_SIZE } from '../../http/feed';
import type { OrderRepository } from './repository';
import type { Order } from './schemas';

export class OrderService {
  constructor(
    private readonly clock: Clock,
    private readonly orderRepository: OrderRepository,
  ) {}

  getOrder(customerNumber: string, orderId: string): Order {
    const row = this.orderRepository.findById(orderId);
    if (row?.customerNumber !== customerNumber) throw new NotFoundError('Order', orderId);
    return this.orderRepository.loadDetail(row);
  }

  /** The cursor is `<sequence>.<order id>`. The id tells the ERP that a restore has removed orders. */
  getFeed(cursor = '0'): Feed<Order> {
    const [sequence, orderId] = cursor.split('.');
    if (orderId && !this.orderRepository.findById(orderId)) {
      throw new ValidationError({
        field: 'cursor',
        message: `Order ${orderId} does not exist. After a restore, read the feed again without a cursor.`,
      });
    }

    const rows = limitLineCount(this.orderRepository.listSubmittedAfter(Number(sequence), FEED_PAGE_SIZE));
    const lastRow = rows.at(-1);
    return {
      items: rows.map(this.orderRepository.loadDetailLookup(rows)),
      nextCursor: lastRow ? `${lastRow.sequence}.${lastRow.id}` : cursor,
    };
  }

  changeStatus(orderId: string, status: OrderStatus): void {
    const row = this.orderRepository.findById(orderId);
    if (!row) throw new NotFoundError('Order', orderId);
    if (row.status === status) return;
    if (!isValidStatusTransition(row.status, status)) {
      throw new ApiError(
        'INVALID_STATUS_TRANSITION',
        `Order ${orderId} cannot change from ${row.status} to ${status}`,
      );
    }
    this.orderRepository.updateStatus(row.sequence, status, this.clock.now().toISOString());
  }
}

/** Cuts a feed page to as many lines as one order can have, so that it delays no other request. */
function limitLineCount(rows: OrderRow[]): OrderRow[] {
  let lineCount = 0;
  for (const [index, row] of rows.entries()) {
    lineCount += row.lineCount;
    if (lineCount > MAX_ORDER_LINE_COUNT && index > 0) return rows.slice(0, index);
  }
  return rows;
}
