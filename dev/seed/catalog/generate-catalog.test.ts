import { KNOWN_ARTICLES } from '../known-articles';
import { type Article, isDiscontinued } from './article';
import { generateCatalog } from './generate-catalog';

const smallCatalog = generateCatalog('small');
const defaultCatalog = generateCatalog('default');
const defaultArticlesByNumber = new Map(defaultCatalog.map((article) => [article.articleNumber, article]));

function collectCategoryPaths(articles: Article[]) {
  return new Set(articles.map((article) => article.categoryPath.join(' > ')));
}

function hasValidCheckDigit(ean: string) {
  const digits = Array.from(ean.padStart(14, '0'), Number);
  return digits.reduce((sum, digit, index) => sum + digit * (index % 2 === 0 ? 3 : 1), 0) % 10 === 0;
}

describe('generateCatalog', () => {
  it('returns the same articles on every call', () => {
    expect(generateCatalog('small')).toEqual(smallCatalog);
  });

  it('keeps the articles of the small catalog unchanged in the default catalog', () => {
    const counterparts = smallCatalog.map((article) => defaultArticlesByNumber.get(article.articleNumber));

    expect(counterparts).toEqual(smallCatalog);
  });

  it('puts every family in the small catalog', () => {
    expect(collectCategoryPaths(smallCatalog)).toEqual(collectCategoryPaths(defaultCatalog));
  });

  it('puts every known article in the small catalog', () => {
    const articleNumbers = smallCatalog.map((article) => article.articleNumber);

    const missingArticles = Object.values(KNOWN_ARTICLES).filter(
      (article) => !articleNumbers.includes(article.articleNumber),
    );

    expect(missingArticles).toEqual([]);
  });

  it('assigns each article number once', () => {
    expect(defaultArticlesByNumber.size).toBe(defaultCatalog.length);
  });

  it('uses 8-digit article numbers', () => {
    expect(defaultCatalog.filter((article) => !/^\d{8}$/.test(article.articleNumber))).toEqual([]);
  });

  it('uses each name once per manufacturer', () => {
    const titles = new Set(defaultCatalog.map((article) => `${article.manufacturer} ${article.name}`));

    expect(titles.size).toBe(defaultCatalog.length);
  });

  it('gives every EAN a valid check digit', () => {
    expect(defaultCatalog.filter((article) => !hasValidCheckDigit(article.ean))).toEqual([]);
  });

  it('gives every discontinued article a successor that is on sale', () => {
    const successors = defaultCatalog.flatMap(({ successorArticleNumber }) =>
      successorArticleNumber === null ? [] : [defaultArticlesByNumber.get(successorArticleNumber)],
    );

    expect(successors.filter((successor) => successor === undefined || isDiscontinued(successor))).toEqual(
      [],
    );
  });
});
