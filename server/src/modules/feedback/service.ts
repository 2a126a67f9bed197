import { gt } from 'drizzle-orm';
import type { Clock } from '@/domain/clock';
import type { Database } from '../../db/databases';
import { feedback } from '../../db/schema/feedback';
import { retainNewestRows, runInTransaction } from '../../db/statements';
import { type Feed, FEED_PAGE_SIZE } from '../../http/feed';
import type { Feedback, IntegrationFeedback } from './schemas';

// Guests can send feedback, and they must not fill the disk that orders need.
const MAX_STORED_MESSAGE_COUNT = 100_000;

export class FeedbackService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  saveFeedback(input: Feedback, customerNumber: string | null): void {
    const receivedAt = this.clock.now().toISOString();
    runInTransaction(this.database, () => {
      this.database
        .insert(feedback)
        .values({ ...input, customerNumber, receivedAt })
        .run();
      retainNewestRows(this.database, feedback, MAX_STORED_MESSAGE_COUNT);
    });
  }

  getFeed(cursor = 0): Feed<IntegrationFeedback> {
    const items = this.database
      .select()
      .from(feedback)
      .where(gt(feedback.id, cursor))
      .orderBy(feedback.id)
      .limit(FEED_PAGE_SIZE)
      .all();
    return { items, nextCursor: String(items.at(-1)?.id ?? cursor) };
  }
}
