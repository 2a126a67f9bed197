/**
 * Each function returns the elements of one GS1 syntax. An element is an application identifier
 * followed by its value, such as `0109521234543213`.
 */

/** A scanner transmits the FNC1 separator as ASCII GS. */
export const GROUP_SEPARATOR = '\u001d';

/** The elements that need no separator, by their first two digits. `length` includes the identifier. */
const PREDEFINED_LENGTHS = [
  { prefixPattern: /^00/, length: 20 },
  { prefixPattern: /^(0[1-3]|41)/, length: 16 },
  { prefixPattern: /^04/, length: 18 },
  { prefixPattern: /^1[1-9]/, length: 8 },
  { prefixPattern: /^20/, length: 4 },
  { prefixPattern: /^3[1-6]/, length: 10 },
];

const BRACKETED_ELEMENT_PATTERN = /\((\d{2,4})\)([^(]*)/g;
const URL_PATTERN = /^https?:\/\/[^/?#]+([^?#]*)\??([^#]*)/i;
const PATH_ELEMENT_PATTERN = /\/(0[0-2])\/(\d{8,})(?=\/|$)/g;
const QUERY_ELEMENT_PATTERN = /(?:^|&)(0[0-2])=(\d+)(?=&|$)/g;

function matchElements(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern), ([, identifier, value]) => `${identifier}${value}`);
}

function splitSegment(segment: string): string[] {
  const elements: string[] = [];
  let remainder = segment;
  while (remainder !== '') {
    const rule = PREDEFINED_LENGTHS.find(({ prefixPattern }) => prefixPattern.test(remainder));
    const length = rule?.length ?? remainder.length;
    elements.push(remainder.slice(0, length));
    remainder = remainder.slice(length);
  }
  return elements;
}

/** Parses the content of a GS1-128, GS1 DataMatrix or GS1 QR symbol. */
export function parseElementString(data: string): string[] {
  return data.split(GROUP_SEPARATOR).flatMap(splitSegment);
}

/** Parses the form printed below a symbol, such as `(01) 09521234543213 (10) ABC`. */
export function parseBracketedElementString(data: string): string[] {
  return matchElements(data.replaceAll(' ', ''), BRACKETED_ELEMENT_PATTERN);
}

/** Returns only the SSCC and GTIN elements, because the path can start with arbitrary segments. */
export function parseDigitalLink(url: string): string[] {
  const [, path = '', query = ''] = URL_PATTERN.exec(url) ?? [];
  return [...matchElements(path, PATH_ELEMENT_PATTERN), ...matchElements(query, QUERY_ELEMENT_PATTERN)];
}
