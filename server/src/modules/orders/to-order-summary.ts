import type { OrderRow } from '../../db/schema/orders';
import type { OrderSummary } from './schemas';

export function toOrderSummary(row: OrderRow, branchName: string | null): OrderSummary {
  return {
    id: row.id,
    number: row.number,
    createdAt: row.createdAt,
    status: row.status,
    reference: row.reference,
    fulfilment: row.fulfilment,
    branchId: row.branchId,
    branchName,
    addressId: row.address?.id ?? null,
    totalCents: row.totalCents,
    lineCount: row.lineCount,
    imageUrls: row.imageUrls,
  };
}
