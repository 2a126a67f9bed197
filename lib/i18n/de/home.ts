import type * as en from '../en';

export const home: typeof en.home = {};
