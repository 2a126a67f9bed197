export type ImportProgress = {
  step: string;
  /** The completed share of the step, from 0 to 1. */
  ratio: number;
};

/** What the reader of a format gets from the running import. */
export type ReaderContext = {
  /** ISO 639 code of the preferred language of texts. */
  language: string;
  /** Path of the ETIM release that labels feature codes. */
  etimPath: string | undefined;
  /** Whether a file that may be truncated is refused. */
  requiresCompleteFiles: boolean;
  /** Counts something that is not imported, under a plural such as "quantity tiers". */
  countSkipped: (kind: string, count?: number) => void;
  reportProgress: (progress: ImportProgress) => void;
};
