import { listSelectableDates } from './requested-dates';

describe('listSelectableDates', () => {
  it('starts tomorrow and skips the weekend', () => {
    expect(listSelectableDates('2027-01-07').slice(0, 2)).toEqual(['2027-01-08', '2027-01-11']);
  });

  it('lists 20 distinct days across a change to summer time', () => {
    expect(new Set(listSelectableDates('2027-03-20')).size).toBe(20);
  });
});
