import type { Schemas } from '../../api/api-types';

const byCode: Record<Schemas['ErrorCode'], string> = {
  UNAUTHENTICATED: 'Please sign in again.',
  INVALID_CREDENTIALS: 'Customer number, user name or password is not correct.',
  INVALID_REFRESH_TOKEN: 'Please sign in again.',
  INCORRECT_PASSWORD: 'That is not your current password.',
  NOT_FOUND: 'This no longer exists, or it belongs to another account.',
  PRICE_CHANGED: 'Prices have changed. Check the new total before you order.',
  PRODUCT_NOT_ORDERABLE: 'An item in your cart can no longer be ordered.',
  QUOTE_EXPIRED: 'The quote has expired.',
  QUOTE_NOT_OPEN: 'The quote is no longer open.',
  IDEMPOTENCY_KEY_REUSED: 'Your earlier order has already reached us.',
  INVALID_STATUS_TRANSITION: 'The order can no longer be changed.',
  PAYLOAD_TOO_LARGE: 'That is too much at once. Split it into smaller parts.',
  VALIDATION_FAILED: 'Some details are not valid. Check them and try again.',
  RATE_LIMITED: 'Too many attempts. Wait a few minutes and try again.',
  INTERNAL_ERROR: 'There is a problem on our side. Please try again.',
  SERVICE_UNAVAILABLE: 'The shop is briefly unavailable. Please try again.',
};

export const errors = {
  byCode,
  noConnectionTitle: 'No connection',
  noConnection: 'This needs a connection. Check your signal and try again.',
  unexpectedTitle: 'That did not load',
  unexpected: 'Something went wrong. Please try again.',
  notFoundTitle: 'Nothing here',
  unknownLink: 'This link does not lead anywhere in Ferrule.',
  goHome: 'Go to Home',
  crashTitle: 'Something went wrong',
  crashMessage: 'Your cart and your lists are safe.',
  reload: 'Reload',
};
