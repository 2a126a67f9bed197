import { type Article, isDiscontinued } from './article';
import { generateCatalog } from './generate-catalog';

/** The articles that every seed size contains. Offers, quotes, orders and watch lists use only these. */
export const COMMON_ARTICLES = generateCatalog('small');

/** Returns the first manufacturer's article with this `name`. */
export function getArticleByName(name: string): Article {
  const article = COMMON_ARTICLES.find((candidate) => candidate.name === name);
  if (article === undefined) {
    throw new Error(`Article is not in the small catalog: name=${name}`);
  }
  return article;
}

export function listOrderableArticles(categoryName: string): Article[] {
  return COMMON_ARTICLES.filter(
    (article) =>
      article.categoryPath.includes(categoryName) &&
      article.listPriceCents !== null &&
      !isDiscontinued(article),
  );
}
