import type { EtimRelease } from './bmecat/etim-release';
import type { ProductGroupStore } from './product-group-store';

export type ImportProgress = {
  step: string;
  /** The completed share of the step, from 0 to 1. */
  ratio: number;
};

/** What the reader of a format gets from the running import. */
export type ReaderContext = {
  /** ISO 639 code of the preferred language of texts. */
  language: string;
  /** The supplier's calendar date, which decides between prices with validity dates. */
  today: string;
  etim: EtimRelease | null;
  productGroups: ProductGroupStore;
  /** Whether a file that may be truncated is refused. */
  requiresCompleteFiles: boolean;
  /** Counts something that is not imported, under a plural such as "quantity tiers". */
  countSkipped: (kind: string, count?: number) => void;
  reportProgress: (progress: ImportProgress) => void;
};
