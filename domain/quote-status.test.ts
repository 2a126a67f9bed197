import { getQuoteStatus } from './quote-status';

describe('getQuoteStatus', () => {
  it('keeps a quote open on its validUntil date', () => {
    expect(getQuoteStatus({ status: 'open', validUntil: '2027-03-31' }, '2027-03-31')).toBe('open');
  });

  it('expires an open quote on the next day', () => {
    expect(getQuoteStatus({ status: 'open', validUntil: '2027-03-31' }, '2027-04-01')).toBe('expired');
  });

  it.each(['accepted', 'declined'] as const)('never expires a quote that is %s', (status) => {
    expect(getQuoteStatus({ status, validUntil: '2027-03-31' }, '2027-04-01')).toBe(status);
  });
});
