import { Interner } from '../collections/interner';
import { type PackedLists, PackedListsBuilder } from '../collections/packed-lists';
import { tokenize } from '../normalize';
import type { IndexedCategory, IndexedProduct } from './read-catalog';

export const MANUFACTURER_FACET_ID = 0;
export const CATEGORY_FACET_ID = 1;
export const FIRST_ATTRIBUTE_FACET_ID = 2;

type CategoryEntry = {
  name: string;
  /** The ids of the category and of all its descendants. */
  subtreeIds: string[];
  /** The products directly in the category, without discontinued ones. */
  productIndexes: Uint32Array;
};

/**
 * Products with the same manufacturer, category and attributes share one combination of facet values.
 * Filters and counts work on combinations, of which there are usually far fewer than products.
 */
export type FacetIndex = {
  categoriesById: Map<string, CategoryEntry>;
  /** The attribute at index i has the facet id `FIRST_ATTRIBUTE_FACET_ID + i`. */
  attributeNames: string[];
  /** By value id. The value of a category is its id. */
  values: { facetId: number; value: string }[];
  valueIdsByKey: Map<string, number>;
  /** By combination id: its value ids. */
  combinations: PackedLists;
  /** By product index. */
  combinationIds: Uint32Array;
  /** By the first token of a manufacturer's name. */
  productCountsByManufacturerWord: Map<string, number>;
};

export function findValueId(index: FacetIndex, facetId: number, value: string): number | undefined {
  return index.valueIdsByKey.get(getValueKey(facetId, value));
}

export class FacetIndexBuilder {
  private readonly attributeNames = new Interner<string>();
  private readonly values = new Interner<FacetIndex['values'][number]>();
  private readonly combinations = new Interner<number[]>();
  private readonly combinationIds: number[] = [];
  private readonly productCountsByManufacturerWord = new Map<string, number>();
  private readonly productsByCategoryId: Map<number | null, number[]>;

  constructor(private readonly categories: readonly IndexedCategory[]) {
    this.productsByCategoryId = new Map(categories.map((category) => [category.id, []]));
  }

  addProduct(product: IndexedProduct, productIndex: number): void {
    const valueIds = this.internValues(product);
    this.combinationIds.push(this.combinations.intern(valueIds.join(), valueIds));
    if (!product.isDiscontinued) this.productsByCategoryId.get(product.categoryId)?.push(productIndex);

    const [word = ''] = tokenize(product.manufacturer);
    this.productCountsByManufacturerWord.set(word, (this.productCountsByManufacturerWord.get(word) ?? 0) + 1);
  }

  build(): FacetIndex {
    const combinations = new PackedListsBuilder();
    for (const valueIds of this.combinations.values) combinations.addList(valueIds);
    return {
      categoriesById: this.buildCategories(),
      attributeNames: this.attributeNames.values,
      values: this.values.values,
      valueIdsByKey: this.values.idsByKey,
      combinations: combinations.build(),
      productCountsByManufacturerWord: this.productCountsByManufacturerWord,
      combinationIds: new Uint32Array(this.combinationIds),
    };
  }

  private internValues({ manufacturer, categoryId, attributes }: IndexedProduct): number[] {
    const facetValues = [
      { facetId: MANUFACTURER_FACET_ID, value: manufacturer },
      { facetId: CATEGORY_FACET_ID, value: String(categoryId ?? '') },
      ...Object.entries(attributes).map(([name, value]) => ({
        facetId: FIRST_ATTRIBUTE_FACET_ID + this.attributeNames.intern(name, name),
        value,
      })),
    ];
    return facetValues
      .filter(({ value }) => value !== '')
      .map((facetValue) => this.values.intern(getValueKey(facetValue.facetId, facetValue.value), facetValue));
  }

  private buildCategories(): Map<string, CategoryEntry> {
    const entries = new Map<string, CategoryEntry>();
    for (const { id, name } of this.categories) {
      const productIndexes = new Uint32Array(this.productsByCategoryId.get(id) ?? []);
      entries.set(String(id), { name, subtreeIds: [], productIndexes });
    }

    const parentIds = new Map(this.categories.map((category) => [category.id, category.parentId]));
    for (const { id } of this.categories) {
      let ancestorId: number | null = id;
      while (ancestorId !== null) {
        entries.get(String(ancestorId))?.subtreeIds.push(String(id));
        ancestorId = parentIds.get(ancestorId) ?? null;
      }
    }
    return entries;
  }
}

function getValueKey(facetId: number, value: string): string {
  return `${facetId}:${value}`;
}
