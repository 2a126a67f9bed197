import {
  GROUP_SEPARATOR,
  parseBracketedElementString,
  parseDigitalLink,
  parseElementString,
} from './barcode-gs1';
import { hasValidCheckDigit, isValidGtin, normalizeGtin } from './barcode-gtin';

export type BarcodeError = 'shippingLabel' | 'invalidCheckDigit' | 'unsupported';
export type UnknownCodeReason = 'shippingLabel' | 'invalidCheckDigit' | 'notFound';

/** `code` is a GTIN or an article number. Only the catalog can tell which. */
export type ParsedBarcode = { code: string } | { error: BarcodeError };

const SYMBOLOGY_PREFIX_PATTERN = /^\][A-Za-z]\d/;
const GS1_SYMBOLOGY_PREFIX_PATTERN = /^\](C1|d2|Q3|e0|J1)/;
const COMPOSITE_SEPARATOR = '|]e0';
const PRODUCT_LINK_PATTERN = /^ferrule:\/\/\/?product\/([^/?#]+)/i;
const WEB_LINK_PATTERN = /^https?:\/\//i;
const BRACKETED_PATTERN = /^\(\d{2,4}\)/;

/** Identifier 01 is the GTIN of the item, and 02 that of a shipment's content. Older links omit the padding. */
const GTIN_ELEMENT_PATTERN = /^0[12](\d{8}|\d{12,14})$/;
const SSCC_ELEMENT_PATTERN = /^00\d{18}$/;
const FULL_LENGTH_KEY_PATTERN = /^(0[12]\d{14}|00\d{18})$/;
const KEY_IDENTIFIER_LENGTH = 2;

const PLAIN_CODE_PATTERN = /^[\p{L}\d][\p{L}\d ._,+*#()/-]{0,99}$/u;
const GROUPED_DIGITS_PATTERN = /^[\d ]+$/;

/** Eight digits are left out, because they are more often an article number than an EAN-8. */
const LONG_GTIN_PATTERN = /^\d{12,14}$/;
const SSCC_PATTERN = /^\d{18}$/;

function extractGtin(elements: string[]): ParsedBarcode {
  const gtin = elements.find((element) => GTIN_ELEMENT_PATTERN.test(element))?.slice(KEY_IDENTIFIER_LENGTH);
  if (gtin) return isValidGtin(gtin) ? { code: normalizeGtin(gtin) } : { error: 'invalidCheckDigit' };
  const hasSscc = elements.some((element) => SSCC_ELEMENT_PATTERN.test(element));
  return { error: hasSscc ? 'shippingLabel' : 'unsupported' };
}

function parsePlainCode(data: string): ParsedBarcode {
  const code = GROUPED_DIGITS_PATTERN.test(data) ? data.replaceAll(' ', '') : data;
  return PLAIN_CODE_PATTERN.test(code) ? { code } : { error: 'unsupported' };
}

function parseEncodedCode(encodedCode: string): ParsedBarcode {
  try {
    return parsePlainCode(decodeURIComponent(encodedCode));
  } catch {
    return { error: 'unsupported' };
  }
}

/**
 * Extracts the product code from scanned or typed `text`. The check digit of a plain code is not
 * verified, because catalogs contain EANs with a wrong one.
 */
export function parseBarcode(text: string): ParsedBarcode {
  const [symbol = ''] = text.trim().split(COMPOSITE_SEPARATOR);
  const data = symbol.replace(SYMBOLOGY_PREFIX_PATTERN, '');

  const linkedCode = PRODUCT_LINK_PATTERN.exec(data)?.[1];
  if (linkedCode) return parseEncodedCode(linkedCode);
  if (WEB_LINK_PATTERN.test(data)) return extractGtin(parseDigitalLink(data));
  if (BRACKETED_PATTERN.test(data)) return extractGtin(parseBracketedElementString(data));

  // Most cameras omit the symbology prefix, so an element string is also recognized by its content.
  const elements = parseElementString(data);
  const isElementString =
    GS1_SYMBOLOGY_PREFIX_PATTERN.test(symbol) ||
    data.includes(GROUP_SEPARATOR) ||
    elements.some((element) => FULL_LENGTH_KEY_PATTERN.test(element));
  return isElementString ? extractGtin(elements) : parsePlainCode(data);
}

/** Returns the likely reason why the catalog has no product for `code`. */
export function diagnoseUnknownCode(code: string): UnknownCodeReason {
  if (LONG_GTIN_PATTERN.test(code) && !hasValidCheckDigit(code)) return 'invalidCheckDigit';
  if (SSCC_PATTERN.test(code) && hasValidCheckDigit(code)) return 'shippingLabel';
  return 'notFound';
}
