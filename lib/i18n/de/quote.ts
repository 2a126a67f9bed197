import type * as en from '../en';

export const quote: typeof en.quote = {};
