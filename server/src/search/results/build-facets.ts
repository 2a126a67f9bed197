import type { Counter } from '../collections/counter';
import {
  CATEGORY_FACET_ID,
  type FacetIndex,
  FIRST_ATTRIBUTE_FACET_ID,
  MANUFACTURER_FACET_ID,
} from '../indexing/facet-index';
import {
  countAvailable,
  countFacetValues,
  type FacetCounters,
  findPriceRange,
  type PriceRange,
} from './count-facets';
import { getAttributeFacetId } from './facet-selection';
import type { FilteredMatches, ProductFilter } from './product-filter';
import { sortAttributeValues } from './sort-attribute-values';

export const MAX_FACET_VALUE_COUNT = 30;
const MIN_ATTRIBUTE_FACET_COUNT = 4;
const MAX_ATTRIBUTE_FACET_COUNT = 6;

type ValueCount = { value: string; count: number };
type AttributeFacet = { name: string; values: ValueCount[] };
type CountsByFacetId = ReadonlyMap<number, ValueCount[]>;

export type Facets = {
  manufacturers: ValueCount[];
  categories: { id: string; name: string; count: number }[];
  attributes: AttributeFacet[];
  priceRange: PriceRange | null;
  inStockAtBranchCount: number;
  deliverableCount: number;
};

export function buildFacets(
  index: FacetIndex,
  filtered: FilteredMatches,
  { filters, selection, buyer }: ProductFilter,
  counters: FacetCounters,
): Facets {
  const counts = groupByFacet(index, countFacetValues(index, filtered, selection, counters));
  return {
    manufacturers: limitValues(counts.get(MANUFACTURER_FACET_ID) ?? [], filters.manufacturers ?? []),
    categories: buildCategoryFacet(index, counts.get(CATEGORY_FACET_ID) ?? [], filters.categoryId),
    attributes: buildAttributeFacets(index, counts, selection.valuesByAttributeName),
    priceRange: findPriceRange(filtered),
    inStockAtBranchCount: countAvailable(filtered, buyer, 'inStockAtBranch'),
    deliverableCount: countAvailable(filtered, buyer, 'deliverable'),
  };
}

function groupByFacet(index: FacetIndex, valueCounts: Counter): CountsByFacetId {
  const countsByFacetId = new Map<number, ValueCount[]>();
  for (const valueId of valueCounts.keys) {
    const facetValue = index.values[valueId];
    if (!facetValue) continue;
    const valueCount = { value: facetValue.value, count: valueCounts.get(valueId) };
    const counts = countsByFacetId.get(facetValue.facetId);
    if (counts) counts.push(valueCount);
    else countsByFacetId.set(facetValue.facetId, [valueCount]);
  }
  return countsByFacetId;
}

/** Returns the most frequent values, followed by the selected ones that are not among them. */
function limitValues(counts: readonly ValueCount[], selectedValues: readonly string[]): ValueCount[] {
  // Sorting plain numbers is far cheaper than sorting thousands of manufacturers with a comparator.
  const sortedCounts = new Uint32Array(counts.map(({ count }) => count)).toSorted();
  const minCount = sortedCounts.at(-MAX_FACET_VALUE_COUNT) ?? 0;
  const frequentValues = counts
    .filter(({ count }) => count >= minCount)
    .toSorted((left, right) => right.count - left.count || (left.value < right.value ? -1 : 1))
    .slice(0, MAX_FACET_VALUE_COUNT);
  const otherSelectedValues = [...new Set(selectedValues)]
    .filter((value) => !frequentValues.some((entry) => entry.value === value))
    .map((value) => counts.find((entry) => entry.value === value) ?? { value, count: 0 });
  return [...frequentValues, ...otherSelectedValues];
}

/** Lists the categories that hold a match. A count includes the subcategories, as the filter does. */
function buildCategoryFacet(
  index: FacetIndex,
  directCounts: readonly ValueCount[],
  selectedId?: string,
): Facets['categories'] {
  const countsById = new Map(directCounts.map(({ value, count }) => [value, count]));
  const selectedIds = selectedId !== undefined && index.categoriesById.has(selectedId) ? [selectedId] : [];
  const subtreeCounts = [...new Set([...countsById.keys(), ...selectedIds])].map((id) => {
    const subtreeIds = index.categoriesById.get(id)?.subtreeIds ?? [];
    return {
      value: id,
      count: subtreeIds.reduce((sum, subtreeId) => sum + (countsById.get(subtreeId) ?? 0), 0),
    };
  });
  return limitValues(subtreeCounts, selectedIds).map(({ value: id, count }) => ({
    id,
    name: index.categoriesById.get(id)?.name ?? '',
    count,
  }));
}

function buildAttributeFacets(
  index: FacetIndex,
  counts: CountsByFacetId,
  selectedValuesByName: ReadonlyMap<string, string[]>,
): AttributeFacet[] {
  const selectedNames = [...selectedValuesByName.keys()];
  const usefulNames = listUsefulAttributes(index, counts);
  const additionalNames = usefulNames
    .filter((name) => !selectedValuesByName.has(name))
    .slice(0, Math.max(0, MAX_ATTRIBUTE_FACET_COUNT - selectedNames.length));
  // Selecting a value does not move its facet to the top, so the filter sheet keeps its order.
  const names = [...new Set([...usefulNames, ...selectedNames])].filter(
    (name) => selectedValuesByName.has(name) || additionalNames.includes(name),
  );

  return names.map((name) => {
    const values = limitValues(
      counts.get(getAttributeFacetId(index, name)) ?? [],
      selectedValuesByName.get(name) ?? [],
    );
    return { name, values: sortAttributeValues(values) };
  });
}

/** Attributes that most matches have come first. One with a single value only fills up a short list. */
function listUsefulAttributes(index: FacetIndex, counts: CountsByFacetId): string[] {
  const attributes = [...counts]
    .filter(([facetId]) => facetId >= FIRST_ATTRIBUTE_FACET_ID)
    .map(([facetId, values]) => ({
      facetId,
      offersChoice: values.length > 1,
      matchCount: values.reduce((sum, { count }) => sum + count, 0),
    }))
    .toSorted((left, right) => right.matchCount - left.matchCount || left.facetId - right.facetId);
  const withChoice = attributes.filter((attribute) => attribute.offersChoice);
  return [...withChoice, ...attributes.filter((attribute) => !attribute.offersChoice)]
    .slice(0, Math.max(withChoice.length, MIN_ATTRIBUTE_FACET_COUNT))
    .map(({ facetId }) => index.attributeNames[facetId - FIRST_ATTRIBUTE_FACET_ID] ?? '');
}
