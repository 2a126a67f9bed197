import { gt } from 'drizzle-orm';
import type { Database } from '../../db/databases';
import { analyticsEvents } from '../../db/schema/analytics';
import { retainNewestRows, runInTransaction } from '../../db/statements';
import { type Feed, FEED_PAGE_SIZE } from '../../http/feed';
import type { AnalyticsBatch, IntegrationAnalyticsEvent } from './schemas';

// Guests can send events, and they must not fill the disk that orders need.
const MAX_STORED_EVENT_COUNT = 1_000_000;

export class AnalyticsService {
  constructor(private readonly database: Database) {}

  saveEvents({ installationId, events }: AnalyticsBatch): void {
    const rows = events.map((event) => ({ ...event, installationId }));
    runInTransaction(this.database, () => {
      this.database.insert(analyticsEvents).values(rows).run();
      retainNewestRows(this.database, analyticsEvents, MAX_STORED_EVENT_COUNT);
    });
  }

  getFeed(cursor = 0): Feed<IntegrationAnalyticsEvent> {
    const items = this.database
      .select()
      .from(analyticsEvents)
      .where(gt(analyticsEvents.id, cursor))
      .orderBy(analyticsEvents.id)
      .limit(FEED_PAGE_SIZE)
      .all();
    return { items, nextCursor: String(items.at(-1)?.id ?? cursor) };
  }
}
