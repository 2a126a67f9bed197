import { addDays } from 'date-fns/addDays';

import { createCalendarDateFormatter } from '@/domain/calendar-date';

const SUPPLIER_TIME_ZONE = 'Europe/Berlin';

const formatCalendarDate = createCalendarDateFormatter(SUPPLIER_TIME_ZONE);

/** Returns the supplier's `YYYY-MM-DD` date `dayOffset` days after `instant`. */
export function getCalendarDate(instant: Date, dayOffset = 0): string {
  return formatCalendarDate(addDays(instant, dayOffset));
}
