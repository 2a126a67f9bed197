import * as de from './de';
import * as en from './en';

export type Language = 'en' | 'de';

/** English defines the keys. A key that German lacks fails the type check. */
export type Dictionary = typeof en;

export const DICTIONARIES: Record<Language, Dictionary> = { en, de };

function isLanguage(languageCode: string): languageCode is Language {
  return Object.hasOwn(DICTIONARIES, languageCode);
}

/** Returns the first supported language of `languageCodes`, or English. */
export function selectLanguage(languageCodes: string[]): Language {
  return languageCodes.find(isLanguage) ?? 'en';
}
