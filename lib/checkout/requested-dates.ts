import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { isWeekend } from 'date-fns/isWeekend';
import { parseISO } from 'date-fns/parseISO';

const SELECTABLE_PERIOD_DAYS = 28;

/** Returns Monday to Friday of the four weeks after `today`. All dates are `YYYY-MM-DD`. */
export function listSelectableDates(today: string): string[] {
  return Array.from({ length: SELECTABLE_PERIOD_DAYS }, (_, index) => addDays(parseISO(today), index + 1))
    .filter((date) => !isWeekend(date))
    .map((date) => formatISO(date, { representation: 'date' }));
}
