import { createCalendarDateFormatter } from '@/domain/calendar-date';
import type { Clock } from '@/domain/clock';

export type SupplierClock = Clock & {
  /** Returns today's `YYYY-MM-DD` date in the supplier's time zone. */
  getToday: () => string;
};

export function createSupplierClock(clock: Clock, timeZone: string): SupplierClock {
  const formatCalendarDate = createCalendarDateFormatter(timeZone);
  return { now: () => clock.now(), getToday: () => formatCalendarDate(clock.now()) };
}
