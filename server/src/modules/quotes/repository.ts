import { desc, eq, gt, sql } from 'drizzle-orm';
import { calculateTotalCents } from '@/domain/money';
import type { QuoteStatus } from '@/domain/quote-status';
import type { Database } from '../../db/databases';
import { type QuoteLineRow, quoteLines, type QuoteRow, quotes } from '../../db/schema/quotes';
import { isInJsonArray, prepareInsert, runInTransaction } from '../../db/statements';
import type { QuoteInput } from './schemas';

export type LineWithQuote = { line: QuoteLineRow; quote: QuoteRow };

const NEXT_CHANGE_SEQUENCE = sql`(select coalesce(max(${quotes.changeSequence}), 0) + 1 from ${quotes})`;

export class QuoteRepository {
  private readonly selectById;
  private readonly selectByCustomer;
  private readonly selectLinesByQuote;
  private readonly selectLinesByIds;
  private readonly insertLine;

  constructor(private readonly database: Database) {
    this.selectById = database
      .select()
      .from(quotes)
      .where(eq(quotes.id, sql.placeholder('quoteId')))
      .prepare();
    this.selectByCustomer = database
      .select()
      .from(quotes)
      .where(eq(quotes.customerNumber, sql.placeholder('customerNumber')))
      .orderBy(desc(quotes.validUntil))
      .prepare();
    this.selectLinesByQuote = database
      .select()
      .from(quoteLines)
      .where(eq(quoteLines.quoteId, sql.placeholder('quoteId')))
      .orderBy(quoteLines.position)
      .prepare();
    this.selectLinesByIds = database
      .select({ line: quoteLines, quote: quotes })
      .from(quoteLines)
      .innerJoin(quotes, eq(quotes.id, quoteLines.quoteId))
      .where(isInJsonArray(quoteLines.id, 'lineIds'))
      .prepare();
    this.insertLine = prepareInsert(database, quoteLines);
  }

  findById(quoteId: string): QuoteRow | undefined {
    return this.selectById.get({ quoteId });
  }

  listByCustomer(customerNumber: string): QuoteRow[] {
    return this.selectByCustomer.all({ customerNumber });
  }

  listChangedAfter(changeSequence: number, limit: number): QuoteRow[] {
    return this.database
      .select()
      .from(quotes)
      .where(gt(quotes.changeSequence, changeSequence))
      .orderBy(quotes.changeSequence)
      .limit(limit)
      .all();
  }

  listLines(quoteId: string): QuoteLineRow[] {
    return this.selectLinesByQuote.all({ quoteId });
  }

  listLinesByIds(lineIds: string[]): LineWithQuote[] {
    return this.selectLinesByIds.all({ lineIds: JSON.stringify(lineIds) });
  }

  setStatus(quoteId: string, status: QuoteStatus): void {
    this.database
      .update(quotes)
      .set({ status, changeSequence: NEXT_CHANGE_SEQUENCE })
      .where(eq(quotes.id, quoteId))
      .run();
  }

  saveQuote(quoteId: string, { lines, status = 'open', ...header }: QuoteInput): void {
    const row = {
      ...header,
      id: quoteId,
      status,
      totalCents: calculateTotalCents(lines),
      lineCount: lines.length,
      changeSequence: NEXT_CHANGE_SEQUENCE,
    };
    runInTransaction(this.database, () => {
      this.database.insert(quotes).values(row).onConflictDoUpdate({ target: quotes.id, set: row }).run();
      this.database.delete(quoteLines).where(eq(quoteLines.quoteId, quoteId)).run();
      for (const [position, line] of lines.entries()) this.insertLine({ ...line, quoteId, position });
    });
  }
}
