import type { Language } from './dictionaries';

const GROUPED_NUMBERS: Record<Language, { pattern: RegExp; groupSeparator: string }> = {
  en: { pattern: /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/, groupSeparator: ',' },
  de: { pattern: /^[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/, groupSeparator: '.' },
};

const UNGROUPED_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;

/**
 * Parses a typed, non-negative number, or returns null. A separator that does not group thousands
 * in `language` is the decimal separator, because the keypad follows the device's region.
 */
export function parseNumber(text: string, language: Language): number | null {
  const { pattern, groupSeparator } = GROUPED_NUMBERS[language];
  const trimmedText = text.trim();
  const ungroupedText = pattern.test(trimmedText) ? trimmedText.replaceAll(groupSeparator, '') : trimmedText;
  return UNGROUPED_NUMBER.test(ungroupedText) ? Number(ungroupedText.replace(',', '.')) : null;
}
