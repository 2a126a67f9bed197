import { useMemo } from 'react';

import { createCalendarDateFormatter } from '@/domain/calendar-date';

import { useAppServices } from '../services/services-context';
import { useAppConfig } from './use-app-config';

/** Returns the `YYYY-MM-DD` date in the supplier's time zone, by which cached offers and quotes expire. */
export function useSupplierToday(): string {
  const { clock } = useAppServices();
  const timeZone = useAppConfig().data?.timeZone ?? 'UTC';
  const formatCalendarDate = useMemo(() => createCalendarDateFormatter(timeZone), [timeZone]);
  return formatCalendarDate(clock.now());
}
