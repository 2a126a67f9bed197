import { UNIT_SPELLINGS } from './units';

const DATE = String.raw`\d{1,4}[./-]\d{1,2}(?:[./-]\d{2,4}|\.)?`;
const TIME = String.raw`\d{1,2}:\d{2}(?::\d{2})?(?: ?[ap]m| uhr)?`;
const TIMESTAMP = `(?:${DATE},? ${TIME}|${TIME}(?:,? ${DATE})?)`;
const SENDER = String.raw`(?:[^:\d]{1,40}|\+[\d -]{6,20}):(?: |$)`;

/** Text around an item, in the order in which it is removed. */
const DECORATIONS = {
  chatPrefix: new RegExp(String.raw`^(?:\[${TIMESTAMP}\]|${TIMESTAMP}(?: [-–])?) (?:${SENDER})?`, 'i'),
  checkbox: /^(?:[-*] )?\[[ x]?\] ?/i,
  bullet: /^(?:[-–—*+>•·◦‣●○■□☐✓→ ]|\p{Extended_Pictographic}|\uFE0F)+/u,
  numbering: /^(?:pos(?:ition|\.)? ?\d+(?:\.\d+)*[.:)]? |\(?\d{1,4}\.?\) ?|(?:\d{1,4}\.)+(?: |(?=\p{L})))/iu,
  positionBeforeArticleNumber: /^\d{1,3} (?=\d{6,} \d{1,4}(?: |$))/,
  openingWords: /^(?:(?:bitte|und|noch|dazu|außerdem|ich|wir|brauchen?|please|and|also|we|need|ca\.?),? )+/i,
  prices: /(?: \d[\d.,]{0,9}[.,]\d\d ?(?:€|EUR)| [€£$] ?\d[\d.,]{0,12}){1,3}$/,
  closingWords: /(?:,? (?:bitte|danke|bestellen|mitbringen|please|thanks)){0,3}[!?.,;]{0,3}$/i,
  identifierLabel:
    /(?<=^| )(?:(?:art(?:ikel|icle)?[. -]{0,2}(?:nummer|number|nr|no)?|ean|gtin)[.: ]{1,3}|#)(?=\d{5})/i,
};

const GERMAN_NUMBER_WORDS = 'ein(?:en?)? zwei drei vier fünf sechs sieben acht neun zehn elf zwölf'.split(
  ' ',
);
const ENGLISH_NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');

/** An English word counts only before a pack unit, because "two way switch" names a product. */
const LEADING_NUMBER_WORDS = GERMAN_NUMBER_WORDS.map(
  (germanWord, index) =>
    new RegExp(
      `^${germanWord}(?= |mal )|^${ENGLISH_NUMBER_WORDS[index]}(?= (?:${UNIT_SPELLINGS.pack}) )`,
      'i',
    ),
);

/** British trade usage: "10no.", "6 off" and "x10". Upper case is left out, because "2NO" counts contacts. */
const BRITISH_COUNT = /^(?:(\d{1,4}) ?(?:[Nn][or]\.?|off)|x(\d{1,4})) /;

function replaceNumberWord(text: string): string {
  return LEADING_NUMBER_WORDS.reduce((result, word, index) => result.replace(word, String(index + 1)), text);
}

/** A spreadsheet quotes the cells of a single column if they hold a comma or an inch mark. */
function removeQuotes(line: string): string {
  return /^"(.*)"$/.exec(line)?.[1]?.replaceAll('""', '"') ?? line;
}

/** Reduces a line from a chat or a note to the item and its quantity. */
export function cleanLine(line: string): string {
  let text = removeQuotes(line);
  for (const pattern of Object.values(DECORATIONS)) text = text.replace(pattern, '');
  return replaceNumberWord(text).replace(BRITISH_COUNT, '$1$2 pcs ');
}
