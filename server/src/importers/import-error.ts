const MAX_QUOTED_VALUE_LENGTH = 60;

export type SourceLocation = { fileName: string; lineNumber: number };

type ErrorLocation = { fileName: string; lineNumber?: number; field?: string };

function formatLocation({ fileName, lineNumber, field }: ErrorLocation): string {
  return [fileName, lineNumber && `line ${lineNumber}`, field].filter(Boolean).join(', ');
}

/** A refused import. The message tells the operator what to correct. */
export class ImportError extends Error {
  override readonly name = 'ImportError';

  constructor(reason: string, location?: ErrorLocation) {
    super(location ? `${formatLocation(location)}: ${reason}` : reason);
  }
}

/** Quotes a value from a file for the terminal: shortened, with control characters escaped. */
export function quoteValue(value: string): string {
  const isTooLong = value.length > MAX_QUOTED_VALUE_LENGTH;
  return JSON.stringify(isTooLong ? `${value.slice(0, MAX_QUOTED_VALUE_LENGTH)}…` : value);
}
