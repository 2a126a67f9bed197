import { ImportError, quoteValue } from '../import-error';
import type { DatanormLine } from './datanorm-line';

export type DatanormVersion = 4 | 5;

function validateCurrency(line: DatanormLine, currency: string): void {
  if (currency === '' || currency.toUpperCase() === 'EUR') return;
  throw new ImportError(`Expected EUR, found ${quoteValue(currency)}`, {
    ...line.location,
    field: 'currency',
  });
}

export function isHeader(line: DatanormLine): boolean {
  return /^V[\s;\d]/.test(line.text);
}

/** Returns the version that a V record states, and refuses other versions and currencies. */
export function readHeaderVersion(line: DatanormLine): DatanormVersion {
  if (line.recordType === 'V') {
    if (!/^0?5\d?$/.test(line.getText(2))) throw line.createFieldError(2, 'version', '050');
    validateCurrency(line, line.getText(5));
    return 5;
  }
  // The fixed-width header is read from its end, because editing and re-encoding shift its columns.
  const [, version = '04', currency = ''] = /(0\d)([A-Z]{2,3})[\s;]*$/.exec(line.text) ?? [];
  if (version !== '04') {
    throw new ImportError(`Expected DATANORM 4 or 5, found ${version}`, {
      ...line.location,
      field: 'version',
    });
  }
  validateCurrency(line, currency);
  return 4;
}

const VERSION_4_LAYOUT_TESTS: Record<string, (line: DatanormLine) => boolean> = {
  A: (line) => /^\d{0,2}$/.test(line.getText(4)) && !/^\d+$/.test(line.getText(9)),
  B: (line) => ['N', 'A'].includes(line.getText(2)),
  T: (line) => line.getText(4) === '' && line.fieldCount > 7,
  D: (line) => line.fieldCount > 9,
  P: (line) => line.getText(2) === 'A',
  S: (line) => line.getText(2) === '',
};

/** Tells the version of a record from its layout, for a file that has no V record. */
export function inferVersion(line: DatanormLine): DatanormVersion {
  return VERSION_4_LAYOUT_TESTS[line.recordType]?.(line) ? 4 : 5;
}
