const PADDED_GTIN_LENGTH = 14;

/** Returns the lookup key of a barcode, which is the same for its 8, 12, 13 and 14 digit forms. */
export function padGtin(ean: string): string {
  return ean.padStart(PADDED_GTIN_LENGTH, '0');
}
