// Input limits that the app's forms and the server's schemas share.

export const MAX_ORDER_LINE_COUNT = 2000;
export const MAX_ORDER_REFERENCE_LENGTH = 35;
export const MAX_ORDER_NOTE_LENGTH = 250;

export const MAX_ADDRESS_FIELD_LENGTH = 100;
export const MAX_POSTCODE_LENGTH = 10;

export const MIN_SEARCH_QUERY_LENGTH = 2;
export const MAX_SEARCH_QUERY_LENGTH = 200;
export const SEARCH_PAGE_SIZE = 30;

export const MAX_WATCH_LIST_NAME_LENGTH = 60;

export const MIN_FEEDBACK_LENGTH = 10;
export const MAX_FEEDBACK_LENGTH = 2000;

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
