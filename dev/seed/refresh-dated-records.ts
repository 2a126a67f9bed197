import type { AxiosInstance } from 'axios';

import { getCalendarDate } from './commerce/dates';
import { putOffers } from './commerce/offers';
import { extendOpenQuotes } from './commerce/quotes';
import { readSeedState, writeSeedState } from './seed-files';

/** Moves offers and open quotes to today's date, so that an old data directory still shows them. */
export async function refreshDatedRecords(
  dataDirectory: string,
  erp: AxiosInstance,
  now: Date,
): Promise<void> {
  const state = readSeedState(dataDirectory);
  const today = getCalendarDate(now);
  if (state.referenceDate === today) {
    return;
  }
  await putOffers(erp, now);
  await extendOpenQuotes(erp, now);
  writeSeedState(dataDirectory, { ...state, referenceDate: today });
}
