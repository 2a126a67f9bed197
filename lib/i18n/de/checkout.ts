import type * as en from '../en';

export const checkout: typeof en.checkout = {};
