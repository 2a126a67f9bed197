import type * as en from '../en';

export const account: typeof en.account = {};
