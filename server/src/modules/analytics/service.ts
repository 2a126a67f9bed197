import { gt } from 'drizzle-orm';
import type { Database } from '../../db/databases';
import { analyticsEvents } from '../../db/schema/analytics';
import { type Feed, FEED_PAGE_SIZE } from '../../http/feed';
import type { AnalyticsBatch, IntegrationAnalyticsEvent } from './schemas';

export class AnalyticsService {
  constructor(private readonly database: Database) {}

  saveEvents({ installationId, events }: AnalyticsBatch): void {
    const rows = events.map((event) => ({ ...event, installationId }));
    this.database.insert(analyticsEvents).values(rows).run();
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
