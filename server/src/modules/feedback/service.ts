import { gt } from 'drizzle-orm';
import type { Clock } from '@/domain/clock';
import type { Database } from '../../db/databases';
import { feedback } from '../../db/schema/feedback';
import { type Feed, FEED_PAGE_SIZE } from '../../http/feed';
import type { Feedback, IntegrationFeedback } from './schemas';

export class FeedbackService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  saveFeedback(input: Feedback, customerNumber: string | null): void {
    const receivedAt = this.clock.now().toISOString();
    this.database
      .insert(feedback)
      .values({ ...input, customerNumber, receivedAt })
      .run();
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
