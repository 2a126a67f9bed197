import type { AxiosInstance } from 'axios';

import { getArticleByName, listOrderableArticles } from '../catalog/common-articles';
import { getOfferImageName } from '../illustrations/render-illustration';
import { getCalendarDate } from './dates';

export const OFFERS = [
  {
    id: 'led-lamps',
    title: 'LED lamps for the darker months',
    artwork: { illustration: { kind: 'ledBulb', tone: 'warm' }, theme: 'cobalt' },
    articles: listOrderableArticles('LED bulbs').slice(0, 24),
    firstDayOffset: -7,
    lastDayOffset: 12,
  },
  {
    id: 'cable-weeks',
    title: 'Cable weeks: stock up on NYM',
    artwork: { illustration: { kind: 'sheathedCable', coreCount: 5 }, theme: 'copper' },
    articles: listOrderableArticles('Sheathed cables').slice(0, 18),
    firstDayOffset: -3,
    lastDayOffset: 18,
  },
  {
    id: 'tool-of-the-month',
    title: 'Tool of the month: 18 V drill',
    artwork: { illustration: { kind: 'cordlessDrill', color: 'teal' }, theme: 'graphite' },
    articles: [getArticleByName('Cordless drill 18 V, 60 Nm, 2×4 Ah')],
    firstDayOffset: -5,
    lastDayOffset: 25,
  },
  {
    id: 'smoke-alarms',
    title: 'Smoke alarms for every flat',
    artwork: { illustration: { kind: 'smokeAlarm' }, theme: 'plum' },
    articles: listOrderableArticles('Smoke alarms'),
    firstDayOffset: -40,
    lastDayOffset: -10,
  },
  {
    id: 'solar-season',
    title: 'Get ready for the solar season',
    artwork: { illustration: { kind: 'solarModule' }, theme: 'forest' },
    articles: listOrderableArticles('Solar modules'),
    firstDayOffset: 14,
    lastDayOffset: 45,
  },
] as const;

/** Writes the offers with their validity relative to `now`. */
export async function putOffers(erp: AxiosInstance, now: Date): Promise<void> {
  for (const offer of OFFERS) {
    await erp.put(`/integration/offers/${offer.id}`, {
      title: offer.title,
      imageUrl: `/media/${getOfferImageName(offer.artwork)}`,
      articleNumbers: offer.articles.map((article) => article.articleNumber),
      validFrom: getCalendarDate(now, offer.firstDayOffset),
      validUntil: getCalendarDate(now, offer.lastDayOffset),
    });
  }
}
