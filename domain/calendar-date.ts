/** Returns a function that gives the `YYYY-MM-DD` date of an instant in the IANA `timeZone`. */
export function createCalendarDateFormatter(timeZone: string): (instant: Date) => string {
  const dateFormat = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  return (instant) => {
    const [month, day, year] = dateFormat.format(instant).split('/');
    return `${year}-${month}-${day}`;
  };
}
