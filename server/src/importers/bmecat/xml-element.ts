import { parseNumber } from '../../text-files/decimal-number';
import { ImportError, quoteValue, type SourceLocation } from '../import-error';
import { normalizeLanguageCode } from '../language-code';

export type XmlElement = {
  /** The local name, spelled as in BMEcat 2005. */
  name: string;
  /** The name as the file spells it, for messages. */
  sourceName: string;
  attributes: Record<string, string>;
  text: string;
  children: XmlElement[];
  location: SourceLocation;
};

export type Languages = {
  preferred: string;
  /** The language of elements that have no `lang` attribute. */
  fileDefault: string | undefined;
};

function collectChildren(parents: XmlElement[], name: string): XmlElement[] {
  const matches: XmlElement[] = [];
  for (const { children } of parents) {
    for (const child of children) if (child.name === name) matches.push(child);
  }
  return matches;
}

/** Returns the descendants at `path`, in document order. */
export function findElements(parent: XmlElement | undefined, ...path: string[]): XmlElement[] {
  let elements = parent ? [parent] : [];
  for (const name of path) elements = collectChildren(elements, name);
  return elements;
}

export function findChild(parent: XmlElement | undefined, name: string): XmlElement | undefined {
  return parent?.children.find((child) => child.name === name);
}

/** Returns undefined for a child that is absent or empty. */
export function findText(parent: XmlElement | undefined, name: string): string | undefined {
  return findChild(parent, name)?.text || undefined;
}

/** BMEcat allows its truth values in any case. */
export function isTrue(text: string | undefined): boolean {
  return /^(true|1)$/i.test(text ?? '');
}

export function createElementError(element: XmlElement, reason: string): ImportError {
  return new ImportError(reason, { ...element.location, field: element.sourceName });
}

/** BMEcat prescribes a decimal point. A comma is accepted where it can mean only one thing. */
export function findNumber(parent: XmlElement | undefined, name: string): number | undefined {
  const element = findChild(parent, name);
  if (!element?.text) return undefined;
  const parsed = parseNumber(element.text, element.text.includes(',') ? null : '.');
  if ('value' in parsed) return parsed.value;
  throw createElementError(
    element,
    `Expected a number with a decimal point and no thousands separator, found ${quoteValue(element.text)}`,
  );
}

/** Returns the texts of the children in the preferred language, else the file's, else the first one. */
export function findLocalizedTexts(
  parent: XmlElement | undefined,
  name: string,
  languages: Languages,
): string[] {
  const elements = findElements(parent, name).filter(({ text }) => text !== '');
  if (elements.length < 2) return elements.map(({ text }) => text);

  const translations = elements.map(({ text, attributes }) => ({
    text,
    language: attributes.lang ? normalizeLanguageCode(attributes.lang) : languages.fileDefault,
  }));
  const chosen =
    translations.find(({ language }) => language === languages.preferred) ??
    translations.find(({ language }) => language === languages.fileDefault) ??
    translations[0];
  return translations.filter(({ language }) => language === chosen?.language).map(({ text }) => text);
}
