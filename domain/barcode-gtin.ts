const GTIN_PATTERN = /^(\d{8}|\d{12,14})$/;
const PADDED_GTIN_LENGTH = 14;

/** Indicator digits 1 to 8 mark a carton. The 12 digits after them are those of the item inside. */
const CARTON_GTIN_PATTERN = /^[1-8](\d{12})\d$/;

/** Returns the GS1 modulo-10 check digit. The weights alternate between 3 and 1 from the right. */
export function calculateCheckDigit(payload: string): number {
  const weightedSum = Array.from(payload, Number)
    .reverse()
    .reduce((sum, digit, index) => sum + digit * (index % 2 === 0 ? 3 : 1), 0);
  return (10 - (weightedSum % 10)) % 10;
}

export function hasValidCheckDigit(digits: string): boolean {
  return digits.endsWith(String(calculateCheckDigit(digits.slice(0, -1))));
}

/** True for 8, 12, 13 or 14 digits, whatever the check digit. */
export function hasGtinFormat(code: string): boolean {
  return GTIN_PATTERN.test(code);
}

export function isValidGtin(code: string): boolean {
  return hasGtinFormat(code) && hasValidCheckDigit(code);
}

/** Returns the 14-digit form that all forms of a GTIN share, and any other `code` unchanged. */
export function normalizeGtin(code: string): string {
  return hasGtinFormat(code) ? code.padStart(PADDED_GTIN_LENGTH, '0') : code;
}

/** Returns the EAN-13 of the item inside a carton, or null if `code` is not the GTIN of a carton. */
export function getContainedGtin(code: string): string | null {
  const payload = CARTON_GTIN_PATTERN.exec(code)?.[1];
  return payload && isValidGtin(code) ? `${payload}${calculateCheckDigit(payload)}` : null;
}
