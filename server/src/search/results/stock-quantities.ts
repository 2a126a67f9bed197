import type { ArticleStock, Quantities } from '../../modules/stock/schemas';

/** The slot of every product that no branch has stocked. Its quantities stay 0. */
const EMPTY_SLOT = 0;

/**
 * Quantities by product id. Branches stock a small part of the catalog, so those products get consecutive
 * slots, and the unused end of each branch's array never becomes resident.
 */
export class StockQuantities {
  private readonly deliveryQuantities: Float64Array;
  private readonly slots: Uint32Array;
  private readonly quantitiesByBranchId = new Map<string, Float64Array>();
  private lastSlot = EMPTY_SLOT;

  constructor(maxProductId: number) {
    this.deliveryQuantities = new Float64Array(maxProductId + 1);
    this.slots = new Uint32Array(maxProductId + 1);
  }

  get(productId: number, branchId: string): Quantities {
    return {
      deliveryQty: this.deliveryQuantities[productId] ?? 0,
      branchQty: this.quantitiesByBranchId.get(branchId)?.[this.getSlot(productId)] ?? 0,
    };
  }

  update(productId: number, { deliveryQty, branches }: ArticleStock): void {
    this.deliveryQuantities[productId] = deliveryQty;
    for (const quantities of this.quantitiesByBranchId.values()) quantities[this.getSlot(productId)] = 0;
    for (const { branchId, qty } of branches) {
      if (qty > 0) this.getBranchQuantities(branchId)[this.assignSlot(productId)] = qty;
    }
  }

  private getSlot(productId: number): number {
    return this.slots[productId] ?? EMPTY_SLOT;
  }

  private assignSlot(productId: number): number {
    if (this.getSlot(productId) === EMPTY_SLOT) {
      this.lastSlot += 1;
      this.slots[productId] = this.lastSlot;
    }
    return this.getSlot(productId);
  }

  private getBranchQuantities(branchId: string): Float64Array {
    const quantities = this.quantitiesByBranchId.get(branchId) ?? new Float64Array(this.slots.length);
    this.quantitiesByBranchId.set(branchId, quantities);
    return quantities;
  }
}
