import { normalizeLanguageCode } from '../language-code';
import type { ReaderContext } from '../reader-context';
import { findChild, findElements, findText, isTrue, type Languages, type XmlElement } from './xml-element';

/** The import's context with the defaults from the file's HEADER. */
export type BmecatContext = ReaderContext & {
  languages: Languages;
  currency: string;
  supplierName: string;
};

export function createBmecatContext(context: ReaderContext, header?: XmlElement): BmecatContext {
  const catalog = findChild(header, 'CATALOG');
  const languageElements = findElements(catalog, 'LANGUAGE');
  const defaultLanguage =
    languageElements.find(({ attributes }) => isTrue(attributes.default)) ?? languageElements[0];
  return {
    ...context,
    languages: {
      preferred: context.language,
      fileDefault: normalizeLanguageCode(defaultLanguage?.text ?? ''),
    },
    currency: findText(catalog, 'CURRENCY') ?? 'EUR',
    supplierName: findText(findChild(header, 'SUPPLIER'), 'SUPPLIER_NAME') ?? '',
  };
}
