const MAX_NGRAM_LENGTH = 3;

/** The index's tokenizer splits at punctuation, and its query syntax gives punctuation a meaning. */
function replacePunctuation(text: string): string {
  return text.replace(/[^\p{L}\p{N}]/gu, '_');
}

function listNgrams(word: string, length: number): string[] {
  const ngrams: string[] = [];
  for (let end = length; end <= word.length; end++) ngrams.push(word.slice(end - length, end));
  return ngrams;
}

/** With the customer number in each token, a search reads no postings of other customers. */
function joinTokens(customerNumber: string, ngrams: string[]): string {
  const prefix = replacePunctuation(customerNumber);
  return Array.from(new Set(ngrams), (ngram) => `${prefix}_${ngram}`).join(' ');
}

/** Returns a token for each substring of one to three characters in `words`. */
export function buildIndexTokens(customerNumber: string, words: string[]): string {
  const ngrams = words
    .map(replacePunctuation)
    .flatMap((word) => [
      ...listNgrams(word, 1),
      ...listNgrams(word, 2),
      ...listNgrams(word, MAX_NGRAM_LENGTH),
    ]);
  return joinTokens(customerNumber, ngrams);
}

/** Returns tokens that every order containing all `words` has. Other orders can have them too. */
export function buildQueryTokens(customerNumber: string, words: string[]): string {
  const ngrams = words
    .map(replacePunctuation)
    .flatMap((word) => listNgrams(word, Math.min(word.length, MAX_NGRAM_LENGTH)));
  return joinTokens(customerNumber, ngrams);
}
