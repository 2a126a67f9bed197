import type * as en from '../en';

export const scanner: typeof en.scanner = {};
