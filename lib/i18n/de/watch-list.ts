import type * as en from '../en';

export const watchList: typeof en.watchList = {};
