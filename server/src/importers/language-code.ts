const normalizedCodes = new Map<string, string>();

/** Returns "de" for "de", "de-AT", "deu" and "ger", or undefined if `code` is not an ISO 639 code. */
export function normalizeLanguageCode(code: string): string | undefined {
  const subtag = /^[a-z]{2,3}(?![a-z])/.exec(code.toLowerCase())?.[0];
  if (subtag === undefined) return undefined;
  // Intl.Locale is too slow to construct for each text of a large file.
  if (!normalizedCodes.has(subtag)) normalizedCodes.set(subtag, new Intl.Locale(subtag).language);
  return normalizedCodes.get(subtag);
}
