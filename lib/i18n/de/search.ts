import type * as en from '../en';

export const search: typeof en.search = {};
