import { tokenize } from '../normalize';
import tradeVocabulary from '../trade-vocabulary.json';
import { listStems } from './inflection';

type Phrase = string[];
type Rule = { sources: Phrase[]; targets: Phrase[] };

const RULES = Object.values(tradeVocabulary.synonyms).flat().map(parseRule);
const SYNONYMS_BY_KEY = groupTargetsBySource(RULES);
const TRADE_WORDS = new Set(RULES.flatMap((rule) => rule.sources.flat()));
const PROPERTIES = new Set(
  [tradeVocabulary.synonyms.colors, tradeVocabulary.synonyms.materials, tradeVocabulary.synonyms.properties]
    .flat()
    .flatMap((rule) => parseRule(rule).sources.map((source) => source.join(''))),
);
const STOP_WORDS = new Set(
  tradeVocabulary.stopWords.flatMap((line) => line.split(' ')).map((word) => tokenize(word).join(' ')),
);

/** Returns the phrases that `tokens` also finds. Separators and inflection in `tokens` do not matter. */
export function findSynonyms(tokens: readonly string[]): Phrase[] {
  const key = tokens.join('');
  const knownKey = [key, ...listStems(key)].find((candidate) => SYNONYMS_BY_KEY.has(candidate));
  const synonyms = SYNONYMS_BY_KEY.get(knownKey ?? key) ?? [];
  return synonyms.filter((synonym) => synonym.join(' ') !== tokens.join(' '));
}

export function isTradeWord(word: string): boolean {
  return TRADE_WORDS.has(word) || findSynonyms([word]).length > 0;
}

/** Whether `tokens` describes a product, as a color or a material does, rather than naming it. */
export function isProperty(tokens: readonly string[]): boolean {
  return PROPERTIES.has(tokens.join('')) || tokens[0] === 'ip';
}

export function isStopWord(tokens: readonly string[]): boolean {
  return STOP_WORDS.has(tokens.join(' '));
}

/** "a, b" makes each phrase find the other. "a, b => c, d" makes a and b find c and d. */
function parseRule(rule: string): Rule {
  const [sources = [], targets = sources] = rule.split(' => ').map((side) => side.split(', ').map(tokenize));
  return { sources, targets };
}

function groupTargetsBySource(rules: readonly Rule[]): Map<string, Phrase[]> {
  const targetsByKey = new Map<string, Phrase[]>();
  for (const { sources, targets } of rules) {
    for (const key of new Set(sources.map((source) => source.join('')))) {
      targetsByKey.set(key, [...(targetsByKey.get(key) ?? []), ...targets]);
    }
  }
  return targetsByKey;
}
