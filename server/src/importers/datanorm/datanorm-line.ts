import { LINE_BREAK } from '../../text-files/normalize-text';
import { ImportError, quoteValue, type SourceLocation } from '../import-error';

const MAX_LINE_LENGTH = 10_000;

/** One record of a DATANORM file. Fields are numbered from 1, as in the format's documentation. */
export class DatanormLine {
  readonly text: string;
  readonly location: SourceLocation;
  readonly recordType: string;
  private readonly fields: string[];

  constructor(text: string, location: SourceLocation) {
    this.text = text;
    this.location = location;
    this.fields = text.split(';');
    this.recordType = this.getText(1).toUpperCase();
  }

  get fieldCount(): number {
    return this.fields.length;
  }

  /** Returns '' for a trailing field that is absent. */
  getUntrimmedText(fieldNumber: number): string {
    return this.fields[fieldNumber - 1] ?? '';
  }

  getText(fieldNumber: number): string {
    return this.getUntrimmedText(fieldNumber).trim();
  }

  getOptionalText(fieldNumber: number): string | undefined {
    return this.getText(fieldNumber) || undefined;
  }

  getRequiredText(fieldNumber: number, fieldName: string): string {
    const text = this.getText(fieldNumber);
    if (text === '') throw this.createFieldError(fieldNumber, fieldName, 'a value');
    return text;
  }

  getInteger(fieldNumber: number, fieldName: string): number | undefined {
    const text = this.getText(fieldNumber);
    if (text === '') return undefined;
    if (/^0*\d{1,9}$/.test(text)) return Number(text);
    throw this.createFieldError(fieldNumber, fieldName, 'a whole number of up to 9 digits');
  }

  /** Returns the meaning of a coded field. The code '' stands for an empty field. */
  getCodedValue<Value>(fieldNumber: number, fieldName: string, valuesByCode: Record<string, Value>): Value {
    const value = valuesByCode[this.getText(fieldNumber).toUpperCase()];
    if (value !== undefined) return value;
    const codes = Object.keys(valuesByCode).filter((code) => code !== '');
    throw this.createFieldError(fieldNumber, fieldName, `one of ${codes.join(', ')}`);
  }

  createFieldError(fieldNumber: number, fieldName: string, expectation: string): ImportError {
    return new ImportError(`Expected ${expectation}, found ${quoteValue(this.getText(fieldNumber))}`, {
      ...this.location,
      field: `field ${fieldNumber} (${fieldName})`,
    });
  }
}

/** Yields the lines of each chunk, also the empty one after a final line break. */
export async function* readLines(
  textChunks: AsyncIterable<string>,
  fileName: string,
): AsyncGenerator<DatanormLine[]> {
  let lineNumber = 1;
  let remainder = '';

  function validateLength(text: string): void {
    if (text.length <= MAX_LINE_LENGTH) return;
    throw new ImportError(`The line is longer than ${MAX_LINE_LENGTH} characters`, { fileName, lineNumber });
  }

  function createLine(text: string): DatanormLine {
    validateLength(text);
    return new DatanormLine(text, { fileName, lineNumber: lineNumber++ });
  }

  for await (const chunk of textChunks) {
    // A final CR stays in the remainder, because the next chunk may start with its LF.
    const texts = (remainder + chunk).split(/\r\n|\r(?!$)|\n/);
    remainder = texts.pop() ?? '';
    yield texts.map(createLine);
    validateLength(remainder);
  }
  yield remainder.split(LINE_BREAK).map(createLine);
}
