import type * as en from '../en';

export const feedback: typeof en.feedback = {};
