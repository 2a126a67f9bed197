import { getListCount } from '../collections/packed-lists';
import {
  CATEGORY_FACET_ID,
  type FacetIndex,
  findValueId,
  FIRST_ATTRIBUTE_FACET_ID,
  MANUFACTURER_FACET_ID,
} from '../indexing/facet-index';
import type { Filters } from '../search-request';

/** Results of `getFailedFacet` that are no facet id. */
export const NO_FACET = -1;
const SEVERAL_FACETS = -2;
const NOT_EVALUATED = -3;

/** The manufacturers, category and attribute values that a request selects. */
export class FacetSelection {
  readonly valuesByAttributeName = new Map<string, string[]>();
  private readonly selectedFacets: { facetId: number; valueIds: Set<number | undefined> }[] = [];
  /** By combination id. */
  private readonly failedFacets: Int32Array;

  constructor(
    private readonly index: FacetIndex,
    { manufacturers = [], categoryId, attributes = [] }: Filters,
  ) {
    for (const attribute of attributes) {
      const { name, value } = parseAttribute(index, attribute);
      this.valuesByAttributeName.set(name, [...(this.valuesByAttributeName.get(name) ?? []), value]);
    }

    if (manufacturers.length > 0) this.selectValues(MANUFACTURER_FACET_ID, manufacturers);
    if (categoryId !== undefined)
      this.selectValues(CATEGORY_FACET_ID, index.categoriesById.get(categoryId)?.subtreeIds ?? []);
    for (const [name, values] of this.valuesByAttributeName)
      this.selectValues(getAttributeFacetId(index, name), values);

    const combinationCount = this.selectedFacets.length > 0 ? getListCount(index.combinations) : 0;
    this.failedFacets = new Int32Array(combinationCount).fill(NOT_EVALUATED);
  }

  /** Returns the id of the facet whose selection excludes the combination, if there is exactly one. */
  getFailedFacet(combinationId: number): number {
    if (this.selectedFacets.length === 0) return NO_FACET;
    if (this.failedFacets[combinationId] === NOT_EVALUATED) {
      this.failedFacets[combinationId] = this.evaluateCombination(combinationId);
    }
    return this.failedFacets[combinationId] ?? SEVERAL_FACETS;
  }

  private selectValues(facetId: number, values: readonly string[]): void {
    const valueIds = new Set(values.map((value) => findValueId(this.index, facetId, value)));
    this.selectedFacets.push({ facetId, valueIds });
  }

  private evaluateCombination(combinationId: number): number {
    let failedFacet = NO_FACET;
    for (const { facetId, valueIds } of this.selectedFacets) {
      if (this.hasAnyValue(combinationId, valueIds)) continue;
      if (failedFacet !== NO_FACET) return SEVERAL_FACETS;
      failedFacet = facetId;
    }
    return failedFacet;
  }

  private hasAnyValue(combinationId: number, valueIds: ReadonlySet<number | undefined>): boolean {
    const { offsets, values } = this.index.combinations;
    const end = offsets[combinationId + 1] ?? 0;
    for (let offset = offsets[combinationId] ?? 0; offset < end; offset += 1) {
      if (valueIds.has(values[offset])) return true;
    }
    return false;
  }
}

/** An unknown attribute gets an id that no value has. */
export function getAttributeFacetId({ attributeNames }: FacetIndex, name: string): number {
  const attributeIndex = attributeNames.indexOf(name);
  return FIRST_ATTRIBUTE_FACET_ID + (attributeIndex === -1 ? attributeNames.length : attributeIndex);
}

/** Both name and value may contain a colon, so the longest known name decides where `attribute` is split. */
function parseAttribute({ attributeNames }: FacetIndex, attribute: string): { name: string; value: string } {
  const knownNames = attributeNames.filter((name) => attribute.startsWith(`${name}:`));
  const nameLength = Math.max(attribute.indexOf(':'), ...knownNames.map((name) => name.length));
  return { name: attribute.slice(0, nameLength), value: attribute.slice(nameLength + 1) };
}
