import { randomUUID } from 'node:crypto';
import { and, desc, eq, getTableColumns, gt, max, sql } from 'drizzle-orm';
import type { OrderStatus } from '@/domain/order-status';
import type { Database } from '../../db/databases';
import { branches } from '../../db/schema/branches';
import { users } from '../../db/schema/customers';
import {
  orderLines,
  type OrderRow,
  orders,
  orderStatusChanges,
  reservedOrderSequences,
} from '../../db/schema/orders';
import { createRowDecoder, isInJsonArray, prepareInsert, runInTransaction } from '../../db/statements';
import { groupBy } from '../../group-by';
import { selectPreviewImageUrls } from '../media/image-url';
import type { Order, OrderLine, OrderSummary } from './schemas';
import type { OrderSearch } from './search';
import { buildSearchText } from './search-text';
import { toOrderSummary } from './to-order-summary';

const ORDER_NUMBER_PREFIX = 'SO-';
const ORDER_NUMBER_OFFSET = 100_000;

const SUMMARY_COLUMNS = { ...getTableColumns(orders), branchName: branches.name };
const { orderSequence: lineSequence, position: linePosition, ...LINE_COLUMNS } = getTableColumns(orderLines);

const decodeOrderRow = createRowDecoder(getTableColumns(orders));
const decodeLine = createRowDecoder(LINE_COLUMNS);
const decodeSummaryRow = createRowDecoder(SUMMARY_COLUMNS);

type NewOrder = Omit<OrderRow, 'sequence' | 'id' | 'number' | 'status' | 'lineCount' | 'imageUrls'>;

export class OrderRepository {
  private readonly selectById;
  private readonly selectByIdempotencyKey;
  private readonly selectBySequences;
  private readonly selectLastSequence;
  private readonly selectLastReservedSequence;
  private readonly selectUsersAndBranches;
  private readonly selectLines;
  private readonly selectStatusChanges;
  private readonly insertOrderRow;
  private readonly insertLine;

  constructor(
    private readonly database: Database,
    private readonly orderSearch: OrderSearch,
  ) {
    this.selectById = database
      .select()
      .from(orders)
      .where(eq(orders.id, sql.placeholder('orderId')))
      .prepare();
    this.selectByIdempotencyKey = database
      .select()
      .from(orders)
      .where(
        and(
          eq(orders.customerNumber, sql.placeholder('customerNumber')),
          eq(orders.idempotencyKey, sql.placeholder('idempotencyKey')),
        ),
      )
      .prepare();
    this.selectBySequences = database
      .select(SUMMARY_COLUMNS)
      .from(orders)
      .leftJoin(branches, eq(branches.id, orders.branchId))
      .where(isInJsonArray(orders.sequence, 'sequences'))
      .orderBy(desc(orders.sequence))
      .prepare();
    this.selectLastSequence = database
      .select({ sequence: max(orders.sequence) })
      .from(orders)
      .prepare();
    this.selectLastReservedSequence = database
      .select({ sequence: max(reservedOrderSequences.lastSequence) })
      .from(reservedOrderSequences)
      .prepare();
    this.selectUsersAndBranches = database
      .select({ sequence: orders.sequence, username: users.username, branch: branches })
      .from(orders)
      .innerJoin(users, eq(users.id, orders.userId))
      .leftJoin(branches, eq(branches.id, orders.branchId))
      .where(isInJsonArray(orders.sequence, 'sequences'))
      .prepare();
    this.selectLines = database
      .select({ ...LINE_COLUMNS, lineSequence })
      .from(orderLines)
      .where(isInJsonArray(lineSequence, 'sequences'))
      .orderBy(lineSequence, linePosition)
      .prepare();
    this.selectStatusChanges = database
      .select()
      .from(orderStatusChanges)
      .where(isInJsonArray(orderStatusChanges.orderSequence, 'sequences'))
      .orderBy(orderStatusChanges.orderSequence, orderStatusChanges.id)
      .prepare();
    this.insertOrderRow = prepareInsert(database, orders);
    this.insertLine = prepareInsert(database, orderLines);
  }

  findById(orderId: string): OrderRow | undefined {
    return this.selectById.get({ orderId });
  }

  findByIdempotencyKey(customerNumber: string, idempotencyKey: string): OrderRow | undefined {
    return this.selectByIdempotencyKey.get({ customerNumber, idempotencyKey });
  }

  /** Returns the newest order first. */
  listSummaries(sequences: number[]): OrderSummary[] {
    return this.selectBySequences
      .values({ sequences: JSON.stringify(sequences) })
      .map(decodeSummaryRow)
      .map((row) => toOrderSummary(row, row.branchName));
  }

  listSubmittedAfter(sequence: number, limit: number): OrderRow[] {
    return this.database
      .select()
      .from(orders)
      .where(gt(orders.sequence, sequence))
      .orderBy(orders.sequence)
      .limit(limit)
      .values()
      .map(decodeOrderRow);
  }

  loadDetail(row: OrderRow): Order {
    return this.loadDetailLookup([row])(row);
  }

  /** Reads the details of all `rows` in three queries, and returns a lookup into the result. */
  loadDetailLookup(rows: OrderRow[]): (row: OrderRow) => Order {
    const sequences = JSON.stringify(rows.map((row) => row.sequence));
    const usersAndBranches = new Map(
      this.selectUsersAndBranches.all({ sequences }).map((row) => [row.sequence, row]),
    );
    const lineValues = groupBy(this.selectLines.values({ sequences }), (values) => values.at(-1));
    const statusChanges = groupBy(this.selectStatusChanges.all({ sequences }), (row) => row.orderSequence);

    return (row) => {
      const { sequence, customerNumber, note, requestedDate, address } = row;
      const { username = '', branch = null } = usersAndBranches.get(sequence) ?? {};
      return Object.assign(toOrderSummary(row, branch?.name ?? null), {
        customerNumber,
        username,
        note,
        requestedDate,
        address,
        branch,
        lines: (lineValues.get(sequence) ?? []).map(decodeLine),
        statusHistory: (statusChanges.get(sequence) ?? []).map(({ status, changedAt }) => ({
          status,
          changedAt,
        })),
      });
    };
  }

  /** Has to run inside a transaction. */
  insertOrder(order: NewOrder, lines: OrderLine[]): OrderRow {
    const orderSequence = this.getNextSequence();
    const row: OrderRow = {
      ...order,
      sequence: orderSequence,
      id: randomUUID(),
      number: `${ORDER_NUMBER_PREFIX}${ORDER_NUMBER_OFFSET + orderSequence}`,
      status: 'submitted',
      lineCount: lines.length,
      imageUrls: selectPreviewImageUrls(lines.map((line) => line.imageUrl)),
    };
    this.insertOrderRow(row);
    for (const [position, line] of lines.entries()) this.insertLine({ orderSequence, position, ...line });
    this.orderSearch.addOrder({
      orderSequence,
      customerNumber: row.customerNumber,
      text: buildSearchText(row, lines),
    });
    this.insertStatusChange(orderSequence, row.status, row.createdAt);
    return row;
  }

  updateStatus(orderSequence: number, status: OrderStatus, changedAt: string): void {
    runInTransaction(this.database, () => {
      this.database.update(orders).set({ status }).where(eq(orders.sequence, orderSequence)).run();
      this.insertStatusChange(orderSequence, status, changedAt);
    });
  }

  private getNextSequence(): number {
    const lastSequence = this.selectLastSequence.get()?.sequence ?? 0;
    return Math.max(lastSequence, this.selectLastReservedSequence.get()?.sequence ?? 0) + 1;
  }

  private insertStatusChange(orderSequence: number, status: OrderStatus, changedAt: string): void {
    this.database.insert(orderStatusChanges).values({ orderSequence, status, changedAt }).run();
  }
}
