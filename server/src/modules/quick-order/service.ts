import { MAX_QUANTITY, normalizeQuantity } from '@/domain/quantity';
import { ApiError, ValidationError } from '../../http/errors';
import { mapInTimeSlices } from '../../map-in-time-slices';
import { MaterialListError } from '../../material-lists/list-error';
import type { ListRow } from '../../material-lists/list-item';
import { convertQuantity, hasUnitMismatch, type Quantity } from '../../material-lists/quantity';
import { readTextList } from '../../material-lists/read-text';
import { isWorkbook, WorkbookQueue } from '../../material-lists/workbook-queue';
import { yieldToEventLoop } from '../../yield-to-event-loop';
import type { ProductWithStock } from '../products/schemas';
import type { BuyerContext, ProductService } from '../products/service';
import type { ItemMatch, ItemMatcher } from './item-matcher';
import type { QuickOrderCandidate, QuickOrderRow } from './schemas';

/** The rows of a batch share their catalog and stock queries. */
const BATCH_ROW_COUNT = 50;

export class QuickOrderService {
  private readonly workbookQueue = new WorkbookQueue();

  constructor(
    private readonly matcher: ItemMatcher,
    private readonly products: ProductService,
  ) {}

  /** Returns an incomplete result once `isAborted` returns true. */
  async resolveList(bytes: Buffer, buyer: BuyerContext, isAborted: () => boolean): Promise<QuickOrderRow[]> {
    const pendingRows = isWorkbook(bytes)
      ? this.workbookQueue.readList(bytes, isAborted)
      : readTextList(bytes);
    const rows = await pendingRows.catch(throwApiError);
    const resolvedRows: QuickOrderRow[] = [];
    for (let start = 0; start < rows.length && !isAborted(); start += BATCH_ROW_COUNT) {
      resolvedRows.push(...(await this.resolveBatch(rows.slice(start, start + BATCH_ROW_COUNT), buyer)));
      await yieldToEventLoop();
    }
    return resolvedRows;
  }

  private async resolveBatch(rows: ListRow[], buyer: BuyerContext): Promise<QuickOrderRow[]> {
    const matchItem = this.matcher.prepareMatching(rows);
    const matchedRows = await mapInTimeSlices(rows, (row) => ({ row, match: matchItem(row) }));
    const productRows = matchedRows.flatMap(({ match }) => match.products.map(({ product }) => product));
    const productQueue = this.products.addPricesAndStock(productRows, buyer);
    return matchedRows.map(({ row, match }) =>
      toQuickOrderRow(row, match, productQueue.splice(0, match.products.length)),
    );
  }
}

function toQuickOrderRow(row: ListRow, match: ItemMatch, products: ProductWithStock[]): QuickOrderRow {
  const quantity = validateConvertedQuantity(row.quantity, products);
  const candidates = products.map((product, index) =>
    toCandidate(product, quantity, match.products[index]?.unmatchedTerms ?? []),
  );
  const problem = quantity.problem ?? getMatchProblem(match);

  return {
    rowNumber: row.rowNumber,
    rawText: row.rawText,
    identifier: match.identifier,
    quantityText: quantity.text,
    requestedQty: quantity.amount,
    qtyOptions: quantity.options,
    qty: candidates[0]?.qty ?? roundQuantity(quantity, quantity.amount, 1),
    status: problem ? 'invalid' : getMatchStatus(match, candidates),
    problem,
    candidates,
  };
}

function throwApiError(error: unknown): never {
  if (!(error instanceof MaterialListError)) throw error;
  if (error.reason === 'tooLarge') throw new ApiError('PAYLOAD_TOO_LARGE', error.message);
  throw new ValidationError({ field: 'body', message: error.message });
}

/** A number of packs can be within the limit while their content exceeds it. */
function validateConvertedQuantity(quantity: Quantity, products: ProductWithStock[]): Quantity {
  const amounts = products.map((product) => convertQuantity(quantity, product) ?? 0);
  const isTooLarge = amounts.length > 0 && amounts.every((amount) => amount > MAX_QUANTITY);
  return isTooLarge ? { ...quantity, problem: 'quantityTooLarge' } : quantity;
}

function roundQuantity({ problem }: Quantity, requestedQty: number | null, packSize: number): number | null {
  return problem ? null : normalizeQuantity(requestedQty ?? packSize, packSize).qty;
}

function toCandidate(
  product: ProductWithStock,
  quantity: Quantity,
  unmatchedTerms: string[],
): QuickOrderCandidate {
  const requestedQty = convertQuantity(quantity, product);
  return Object.assign(product, {
    requestedQty,
    qty: roundQuantity(quantity, requestedQty, product.packSize),
    hasUnitMismatch: hasUnitMismatch(quantity, product),
    unmatchedTerms,
  });
}

function getMatchProblem({ kind }: ItemMatch): QuickOrderRow['problem'] {
  return kind === 'exact' || kind === 'search' ? null : kind;
}

function getMatchStatus({ kind }: ItemMatch, candidates: QuickOrderCandidate[]): QuickOrderRow['status'] {
  const [candidate] = candidates;
  if (!candidate) return 'notFound';
  return kind === 'exact' && candidates.length === 1 && !candidate.hasUnitMismatch ? 'matched' : 'ambiguous';
}
