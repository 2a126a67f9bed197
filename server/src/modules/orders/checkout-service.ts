import { hash } from 'node:crypto';
import type { Database } from '../../db/databases';
import type { OrderRow } from '../../db/schema/orders';
import { runInTransaction } from '../../db/statements';
import { ApiError, ValidationError } from '../../http/errors';
import type { SupplierClock } from '../../supplier-clock';
import type { AddressService } from '../addresses/service';
import type { BranchService } from '../branches/service';
import type { CartService } from '../cart/service';
import type { BuyerContext } from '../products/service';
import type { QuoteRepository } from '../quotes/repository';
import type { OrderRepository } from './repository';
import type { Order, OrderRequest } from './schemas';
import { toOrderLines } from './to-order-lines';

type Submission = {
  request: OrderRequest;
  idempotencyKey: string;
  userId: string;
  buyer: BuyerContext;
};

export class CheckoutService {
  constructor(
    private readonly database: Database,
    private readonly clock: SupplierClock,
    private readonly orderRepository: OrderRepository,
    private readonly quoteRepository: QuoteRepository,
    private readonly cart: CartService,
    private readonly branches: BranchService,
    private readonly addresses: AddressService,
  ) {}

  /** The key is looked up before any business check, so a retry succeeds even if prices have changed since. */
  submitOrder(submission: Submission): Order {
    const row = runInTransaction(
      this.database,
      () => this.findSubmittedOrder(submission) ?? this.createOrder(submission),
    );
    return this.orderRepository.loadDetail(row);
  }

  private findSubmittedOrder({ request, idempotencyKey, buyer }: Submission): OrderRow | undefined {
    const row = this.orderRepository.findByIdempotencyKey(buyer.customerNumber, idempotencyKey);
    if (row && row.requestHash !== hashRequest(request)) {
      throw new ApiError(
        'IDEMPOTENCY_KEY_REUSED',
        `Idempotency-Key ${idempotencyKey} created order ${row.number} from a different body`,
      );
    }
    return row;
  }

  private createOrder({ request, idempotencyKey, userId, buyer }: Submission): OrderRow {
    const destination = this.getDestination(request, buyer.customerNumber);
    const requestedDate = this.getRequestedDate(request);
    const pricedCart = this.cart.priceCart(request.lines, buyer);
    const lines = toOrderLines(pricedCart, request.expectedTotalCents);

    const quoteIds = new Set(pricedCart.lines.flatMap((line) => line.quoteId ?? []));
    for (const quoteId of quoteIds) this.quoteRepository.setStatus(quoteId, 'accepted');

    const order = {
      ...destination,
      customerNumber: buyer.customerNumber,
      userId,
      idempotencyKey,
      requestHash: hashRequest(request),
      createdAt: this.clock.now().toISOString(),
      reference: request.reference,
      note: request.note,
      requestedDate,
      totalCents: pricedCart.totalCents,
    };
    return this.orderRepository.insertOrder(order, lines);
  }

  private getDestination(
    { fulfilment, branchId, addressId }: OrderRequest,
    customerNumber: string,
  ): Pick<OrderRow, 'fulfilment' | 'branchId' | 'address'> {
    if (fulfilment === 'delivery') {
      if (!addressId) throw new ValidationError({ field: 'addressId', message: 'Required for delivery' });
      return { fulfilment, branchId: null, address: this.addresses.getAddress(customerNumber, addressId) };
    }
    if (!branchId) throw new ValidationError({ field: 'branchId', message: 'Required for pickup' });
    this.branches.assertExists(branchId);
    return { fulfilment, branchId, address: null };
  }

  private getRequestedDate({ requestedDate = null }: OrderRequest): string | null {
    const today = this.clock.getToday();
    if (requestedDate === null || requestedDate >= today) return requestedDate;
    throw new ValidationError({
      field: 'requestedDate',
      message: `${requestedDate} is before today, ${today}`,
    });
  }
}

/** zod emits keys in the schema's order, so equal requests serialize equally. */
function hashRequest(request: OrderRequest): string {
  return hash('sha256', JSON.stringify(request));
}
