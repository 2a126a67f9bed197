import { calculatePrice, type PriceList } from '../../src/modules/pricing/calculate-price';
import type { SearchRequest, SortOrder } from '../../src/search/search-request';
import { CATEGORIES, type TestProduct } from './test-engine';

type Predicate = (product: TestProduct) => boolean;

/** A search without an index. It knows only terms that are written exactly as in the names. */
export function searchByScanning(products: TestProduct[], request: SearchRequest, priceList: PriceList) {
  const matches = products.filter((product) => !product.isDiscontinued && isMatch(product, request));
  const predicates = Object.entries(createPredicates(request, priceList));
  const filterExcept = (ignoredFacet?: string) =>
    matches.filter((product) =>
      predicates.every(([facet, accepts]) => facet === ignoredFacet || accepts(product)),
    );

  const hits = sortProducts(filterExcept(), request.sort, priceList);
  const prices = filterExcept('price').flatMap(
    (product) => calculatePrice(product, priceList)?.netPriceCents ?? [],
  );
  const attributeNames = [...new Set(matches.flatMap((product) => Object.keys(product.attributes)))];
  return {
    totalCount: hits.length,
    productIds: hits
      .slice((request.page - 1) * request.size, request.page * request.size)
      .map(({ id }) => id),
    manufacturers: countValues(filterExcept('manufacturer').map((product) => product.manufacturer)),
    categories: countCategories(filterExcept('category'), request.filters.categoryId),
    attributes: countValues(
      attributeNames.flatMap((name) => filterExcept(name).map((product) => formatAttribute(product, name))),
    ),
    priceRange: prices.length > 0 ? { minCents: Math.min(...prices), maxCents: Math.max(...prices) } : null,
    inStockAtBranchCount: filterExcept('inStockAtBranch').filter((product) => product.isInStockAtBranch)
      .length,
    deliverableCount: filterExcept('deliverable').filter((product) => product.isDeliverable).length,
  };
}

function isMatch(product: TestProduct, { query, filters }: SearchRequest) {
  if (query !== undefined) return query.split(' ').every((term) => product.name.split(' ').includes(term));
  return filters.categoryId === undefined ? product.isNew : isInCategory(product, filters.categoryId);
}

function createPredicates({ filters }: SearchRequest, priceList: PriceList) {
  const { manufacturers = [], attributes = [], categoryId, minPriceCents, maxPriceCents } = filters;
  const predicates: Record<string, Predicate> = {
    manufacturer: (product) => manufacturers.length === 0 || manufacturers.includes(product.manufacturer),
    category: (product) => categoryId === undefined || isInCategory(product, categoryId),
    inStockAtBranch: (product) => !filters.inStockAtBranch || product.isInStockAtBranch,
    deliverable: (product) => !filters.deliverable || product.isDeliverable,
    isNew: (product) => !filters.isNew || product.isNew,
    price: (product) => {
      if (minPriceCents === undefined && maxPriceCents === undefined) return true;
      const cents = calculatePrice(product, priceList)?.netPriceCents;
      return cents !== undefined && cents >= (minPriceCents ?? 0) && cents <= (maxPriceCents ?? Infinity);
    },
  };
  for (const [name = ''] of attributes.map((attribute) => attribute.split(':'))) {
    predicates[name] = (product) => attributes.includes(formatAttribute(product, name));
  }
  return predicates;
}

function formatAttribute(product: TestProduct, name: string) {
  return name in product.attributes ? `${name}:${product.attributes[name]}` : '';
}

function isInCategory(product: TestProduct, categoryId: string) {
  const parentId = CATEGORIES.find(({ id }) => id === product.categoryId)?.parentId;
  return [product.categoryId, parentId].includes(Number(categoryId));
}

function countCategories(products: TestProduct[], selectedId?: string) {
  const listedIds = new Set([...products.map((product) => String(product.categoryId)), String(selectedId)]);
  return countValues(
    [...listedIds].flatMap((id) => products.filter((product) => isInCategory(product, id)).map(() => id)),
  );
}

function countValues(values: string[]) {
  const counts: Record<string, number> = {};
  for (const value of values.filter(Boolean)) counts[value] = (counts[value] ?? 0) + 1;
  return counts;
}

/** `products` are in article number order, which the stable sort keeps among equal prices. */
function sortProducts(products: TestProduct[], sort: SortOrder, priceList: PriceList) {
  if (sort === 'articleNumber') return products;
  const getSortKey = (product: TestProduct) => {
    const price = calculatePrice(product, priceList);
    if (!price) return Number.MAX_SAFE_INTEGER;
    return ((sort === 'priceDesc' ? -1 : 1) * price.netPriceCents) / price.priceUnit;
  };
  return products.toSorted((left, right) => getSortKey(left) - getSortKey(right));
}
