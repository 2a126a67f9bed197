import type { ListedProductRow } from '../../db/schema/catalog';
import { isDistinctiveCode, type ListItem } from '../../material-lists/list-item';
import { isRoundedIdentifier } from '../../text-files/spreadsheet-identifier';
import type { BarcodeLookup, ProductRepository } from '../products/repository';
import type { SearchService } from '../search/service';

const MAX_CANDIDATE_COUNT = 5;

/** A product that lacks a larger share of the row's words is no candidate. */
const MAX_UNMATCHED_WORD_SHARE = 2 / 3;

/** What a spreadsheet may have stripped from the start of an article number or an EAN. */
const STRIPPED_ZEROS = ['0', '00', '000'];

type MatchedProduct = { product: ListedProductRow; unmatchedTerms: string[] };

export type ItemMatch = {
  /** The text that led to `products`. */
  identifier: string;
  kind: 'exact' | 'search' | 'discontinued' | 'roundedIdentifier';
  products: MatchedProduct[];
};

function toMatchedProducts(products: ListedProductRow[]): MatchedProduct[] {
  return products.slice(0, MAX_CANDIDATE_COUNT).map((product) => ({ product, unmatchedTerms: [] }));
}

/** Labels print an EAN in groups of digits. */
function removeDigitGrouping(identifier: string): string {
  return /^[\d ]+$/.test(identifier) ? identifier.replaceAll(' ', '') : identifier;
}

function listPaddedCodes(code: string): string[] {
  return /^\d+$/.test(code) ? STRIPPED_ZEROS.map((zeros) => zeros + code) : [];
}

/** Finds the products that a row of a material list may mean. */
export class ItemMatcher {
  constructor(
    private readonly productRepository: ProductRepository,
    private readonly search: SearchService,
  ) {}

  /** Looks up the identifiers of all `items` at once, and returns a function that matches one of them. */
  prepareMatching(items: ListItem[]): (item: ListItem) => ItemMatch {
    const spellings = items
      .flatMap((item) => item.identifiers.map(removeDigitGrouping))
      .flatMap((code) => [code, code.toUpperCase(), ...listPaddedCodes(code)]);
    const listByBarcode = this.productRepository.loadBarcodeLookup([...new Set(spellings)]);
    return (item) => this.matchItem(item, listByBarcode);
  }

  private matchItem(item: ListItem, listByBarcode: BarcodeLookup): ItemMatch {
    for (const identifier of new Set(item.identifiers)) {
      const products = this.listByIdentifier(identifier, listByBarcode);
      if (products.length > 0) return this.createExactMatch(identifier, products);
    }

    const { partNumber = '', manufacturer = '' } = item;
    const products = this.listByPartNumber(partNumber, manufacturer);
    return products.length > 0 ? this.createExactMatch(partNumber, products) : this.searchItem(item);
  }

  private createExactMatch(identifier: string, products: ListedProductRow[]): ItemMatch {
    const currentProducts = products.filter((product) => !product.isDiscontinued);
    if (currentProducts.length > 0) {
      return { identifier, kind: 'exact', products: toMatchedProducts(currentProducts) };
    }

    const successorNumbers = new Set(products.flatMap((product) => product.successorArticleNumber ?? []));
    const successors = this.productRepository
      .listByArticleNumbers([...successorNumbers])
      .filter((successor) => !successor.isDiscontinued);
    return { identifier, kind: 'discontinued', products: toMatchedProducts(successors) };
  }

  private listByIdentifier(identifier: string, listByBarcode: BarcodeLookup): ListedProductRow[] {
    const code = removeDigitGrouping(identifier);
    for (const spelling of new Set([code, code.toUpperCase()])) {
      const products = listByBarcode(spelling);
      if (products.length > 0) return products;
    }
    if (!isDistinctiveCode(code)) return [];

    const products = [...listPaddedCodes(code).flatMap(listByBarcode), ...this.listByPartNumber(identifier)];
    return [...new Map(products.map((product) => [product.id, product])).values()];
  }

  private listByPartNumber(partNumber: string, manufacturer = ''): ListedProductRow[] {
    const isSpecific = manufacturer === '' ? isDistinctiveCode(partNumber) : partNumber !== '';
    if (!isSpecific) return [];
    return this.productRepository
      .listByIds(this.search.findIdsByPartNumber(partNumber))
      .filter((product) => product.manufacturer.toLowerCase().includes(manufacturer.toLowerCase()));
  }

  private searchItem({ identifiers, partNumber = '', manufacturer = '', description }: ListItem): ItemMatch {
    const itemText = `${description} ${partNumber}`.trim() || (identifiers[0] ?? '');
    const identifier = identifiers.find(isDistinctiveCode) ?? itemText;
    if (isRoundedIdentifier(itemText)) return { identifier, kind: 'roundedIdentifier', products: [] };

    const products = itemText ? this.searchProducts(`${manufacturer} ${itemText}`.trim()) : [];
    return { identifier, kind: 'search', products };
  }

  private searchProducts(query: string): MatchedProduct[] {
    const maxUnmatchedCount = query.split(' ').length * MAX_UNMATCHED_WORD_SHARE;
    const hits = this.search
      .findCandidates(query, MAX_CANDIDATE_COUNT)
      .filter((hit) => hit.unmatchedTerms.length <= maxUnmatchedCount);
    // Products are never deleted, so there is a row for every id.
    return this.productRepository
      .listByIds(hits.map((hit) => hit.productId))
      .map((product, index) => ({ product, unmatchedTerms: hits[index]?.unmatchedTerms ?? [] }));
  }
}
