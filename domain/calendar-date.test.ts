import { createCalendarDateFormatter } from './calendar-date';

describe('createCalendarDateFormatter', () => {
  it.each([
    ['2027-03-31T21:59:59Z', '2027-03-31'],
    ['2027-03-31T22:00:00Z', '2027-04-01'],
    ['2027-12-31T22:59:59Z', '2027-12-31'],
    ['2027-12-31T23:00:00Z', '2028-01-01'],
  ])('dates %s as %s in Berlin', (instant, expected) => {
    expect(createCalendarDateFormatter('Europe/Berlin')(new Date(instant))).toBe(expected);
  });
});
