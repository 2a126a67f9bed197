import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import type { Clock } from '@/domain/clock';

import type { Dictionary } from './dictionaries';

/** An ISO timestamp, a `YYYY-MM-DD` date or epoch milliseconds. */
type DateInput = string | number;

export type DateFormatters = {
  /** "31 Jan", with the year if it is not the current one. */
  formatDate: (date: DateInput) => string;
  /** "Today", "Yesterday" or the date. */
  formatDay: (date: DateInput) => string;
  /** "Mon 31 Jan" */
  formatDateWithWeekday: (date: DateInput) => string;
  /** "Yesterday 16:41" */
  formatDateTime: (instant: DateInput) => string;
  /** "06:58" for today, and with the day for an earlier one. */
  formatRecentTime: (instant: DateInput) => string;
};

// Unlike the Date constructor, parseISO reads a date without a time as local midnight.
function parseDate(date: DateInput): Date {
  return typeof date === 'string' ? parseISO(date) : new Date(date);
}

export function createDateFormatters(t: Dictionary, clock: Clock): DateFormatters {
  const { locale } = t.common;
  const dayMonthFormat = new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'short' });
  const fullDateFormat = new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'short', year: 'numeric' });
  const weekdayFormat = new Intl.DateTimeFormat(locale, { weekday: 'short' });
  const timeFormat = new Intl.DateTimeFormat(locale, { hour: '2-digit', minute: '2-digit' });

  function getAgeInDays(date: DateInput): number {
    return differenceInCalendarDays(clock.now(), parseDate(date));
  }

  function formatDate(date: DateInput): string {
    const parsedDate = parseDate(date);
    const isCurrentYear = parsedDate.getFullYear() === clock.now().getFullYear();
    return (isCurrentYear ? dayMonthFormat : fullDateFormat).format(parsedDate);
  }

  function formatDay(date: DateInput): string {
    const ageInDays = getAgeInDays(date);
    if (ageInDays === 0) return t.common.today;
    if (ageInDays === 1) return t.common.yesterday;
    return formatDate(date);
  }

  function formatTime(instant: DateInput): string {
    return timeFormat.format(parseDate(instant));
  }

  function formatDateTime(instant: DateInput): string {
    return `${formatDay(instant)} ${formatTime(instant)}`;
  }

  return {
    formatDate,
    formatDay,
    formatDateWithWeekday: (date) => `${weekdayFormat.format(parseDate(date))} ${formatDate(date)}`,
    formatDateTime,
    formatRecentTime: (instant) =>
      getAgeInDays(instant) === 0 ? formatTime(instant) : formatDateTime(instant),
  };
}
