import type { SourceLocation } from '../import-error';
import type { ProductRecord } from '../product-record';
import { StagingTable } from '../staging-table';
import type { BmecatContext } from './bmecat-context';
import { createElementError, findLocalizedTexts, findText, type XmlElement } from './xml-element';

/** Group ids are unique only within one supplier's catalog. */
function createGroupKey(groupId: string | undefined, { supplierName }: BmecatContext): string {
  return ['bmecat', supplierName, groupId].join(';');
}

export function saveCatalogGroup(structure: XmlElement, context: BmecatContext): void {
  const [name = ''] = findLocalizedTexts(structure, 'GROUP_NAME', context.languages);
  context.productGroups.saveGroup({
    key: createGroupKey(findText(structure, 'GROUP_ID'), context),
    parentKey: createGroupKey(findText(structure, 'PARENT_ID'), context),
    // The root stands for the whole catalog and is no category.
    name: structure.attributes.type === 'root' ? '' : name,
  });
}

/** Collects the assignments of products to groups, which follow the products in a file. */
export class GroupAssignments {
  private readonly assignments = new StagingTable<{ groupId: string; location: SourceLocation }>();

  addAssignment(map: XmlElement, { countSkipped }: BmecatContext): void {
    const articleNumber = findText(map, 'PROD_ID');
    const groupId = findText(map, 'CATALOG_GROUP_ID');
    if (!articleNumber || !groupId)
      throw createElementError(map, 'The article number or the group id is missing');

    if (map.attributes.mode === 'delete') countSkipped('removals of an article from a group');
    else if (this.assignments.findValue(articleNumber)) countSkipped('further groups of an article');
    else this.assignments.mergeValue(articleNumber, { groupId, location: map.location });
  }

  *readRecords(context: BmecatContext): Generator<ProductRecord> {
    const entries = this.assignments.readEntries((ratio) =>
      context.reportProgress({ step: 'Assigning the categories', ratio }),
    );
    for (const [articleNumber, { groupId, location }] of entries) {
      const categoryPath = context.productGroups.findCategoryPath(createGroupKey(groupId, context));
      if (categoryPath)
        yield { location, fields: { articleNumber, categoryPath }, isCategoryAssignment: true };
      else context.countSkipped('assignments to a group that no catalog has named');
    }
  }

  close(): void {
    this.assignments.close();
  }
}
