import type * as en from '../en';

export const catalog: typeof en.catalog = {};
