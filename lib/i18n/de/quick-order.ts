import type * as en from '../en';

export const quickOrder: typeof en.quickOrder = {};
