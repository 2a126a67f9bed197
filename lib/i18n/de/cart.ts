import type * as en from '../en';

export const cart: typeof en.cart = {};
