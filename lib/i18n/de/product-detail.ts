import type * as en from '../en';

export const productDetail: typeof en.productDetail = {};
