import type * as en from '../en';

export const order: typeof en.order = {};
