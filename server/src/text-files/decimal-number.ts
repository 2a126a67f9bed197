export type DecimalSeparator = '.' | ',';

export type ParsedNumber = { value: number } | { problem: 'notANumber' | 'ambiguous' | 'otherSeparator' };

const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^([+-]?(?:\d+|[1-9]\d{0,2}(?:[,\s'’]\d{3})+|(?=\.)))(?:\.(\d+))?(e[+-]?\d{1,2})?$/i,
  ',': /^([+-]?(?:\d+|[1-9]\d{0,2}(?:[.\s'’]\d{3})+|(?=,)))(?:,(\d+))?(e[+-]?\d{1,2})?$/i,
};

function readNumber(text: string, decimalSeparator: DecimalSeparator): number | null {
  const match = NUMBER_PATTERNS[decimalSeparator].exec(text);
  if (!match) return null;
  const [, integerPart = '', fraction = '0', exponent = ''] = match;
  return Number(`${integerPart.replace(/[^\d-]/g, '')}.${fraction}${exponent}`);
}

/** Returns the decimal separator that `text` proves: ',' for "12,5", but null for "12" and "1,234". */
export function detectDecimalSeparator(text: string): DecimalSeparator | null {
  const allowsPoint = NUMBER_PATTERNS['.'].test(text);
  const allowsComma = NUMBER_PATTERNS[','].test(text);
  if (allowsPoint === allowsComma) return null;
  return allowsPoint ? '.' : ',';
}

/**
 * Reads a number by its file's convention. With a `decimalSeparator` of null, the file has shown none,
 * and only a text that means the same in both conventions is accepted.
 */
export function parseNumber(text: string, decimalSeparator: DecimalSeparator | null): ParsedNumber {
  if (/^\d+$/.test(text)) return { value: Number(text) };
  const ownSeparator = detectDecimalSeparator(text);
  const value = readNumber(text, decimalSeparator ?? ownSeparator ?? '.');
  if (value === null) return { problem: ownSeparator ? 'otherSeparator' : 'notANumber' };
  const isAmbiguous = !decimalSeparator && !ownSeparator && value !== readNumber(text, ',');
  return isAmbiguous ? { problem: 'ambiguous' } : { value };
}
